import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useSettings } from '../../includes/live/settings';
import { SchemeContext } from '../../includes/theme';
import { PALETTES } from '../../includes/theme/palette';

export default function SchemeProvider({ children }) {
    const system = useColorScheme() === 'dark' ? 'dark' : 'light';
    const chosen = useSettings(settings => settings.theme);
    const scheme = chosen === 'system' ? system : chosen;

    useEffect(() => {
        setBackgroundColorAsync(PALETTES[scheme].background);
    }, [scheme]);

    return (
        <SchemeContext value={scheme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {children}
        </SchemeContext>
    );
}
