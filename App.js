import { useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import Navigation from './components/app/Navigation';
import Overlays from './components/app/Overlays';
import SchemeProvider from './components/app/SchemeProvider';
import StartGate from './components/app/StartGate';
import { launch } from './includes/live/launch';

export default function App() {
    // Started here and not in index.js, which Android also runs to redraw the widget with the app closed.
    useState(launch);

    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <SchemeProvider>
                <StartGate>
                    <Navigation />
                </StartGate>
                <Overlays />
            </SchemeProvider>
        </SafeAreaProvider>
    );
}
