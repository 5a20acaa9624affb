import { createElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';

import { loadDeferred, useDeferred } from './deferred';
import { afterFirstTimes } from '../../includes/live/firstTimes';
import { useNotices } from '../../includes/live/notices';

function ToastsWhenLoaded() {
    const Toasts = useDeferred('Toasts');

    return Toasts ? createElement(Toasts) : null;
}

/** Fetches the rest of the app once the first times show, and draws toasts over every screen. */
export default function Overlays() {
    const toast = useNotices(notices => notices.toast);

    useEffect(() => {
        // On a phone there is nothing to download, so the icons need not wait.
        if (Platform.OS === 'web') afterFirstTimes().then(loadDeferred);
        else loadDeferred();
        // A toast needs the deferred code, so it is also the moment to try again after a failed download.
    }, [toast]);

    return toast && <ErrorBoundary fallback={null} resetKeys={[toast]}><ToastsWhenLoaded /></ErrorBoundary>;
}
