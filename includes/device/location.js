import {
    Accuracy, getForegroundPermissionsAsync, getLastKnownPositionAsync, requestForegroundPermissionsAsync, watchHeadingAsync,
    watchPositionAsync
} from 'expo-location';
import { Linking } from 'react-native';

import { toFix } from './fix';

const toPermission = ({ status }) => (status === 'undetermined' ? 'undecided' : status);

export const readPermission = async () => toPermission(await getForegroundPermissionsAsync());
export const askPermission = async () => toPermission(await requestForegroundPermissionsAsync());

export async function openSystemSettings() {
    await Linking.openSettings();

    return true;
}

// A watch is refused while location is switched off for the whole phone. Nearby then goes on saying "Locating…".
function stopperOf(starting) {
    const subscription = starting.catch(() => null);

    return async () => (await subscription)?.remove();
}

/** Reports the last known position, so that nothing waits for GPS, and then each new one. Returns how to stop. */
export function watchFixes(onFix) {
    // A position can still be on its way when the watch ends, as when the permission has just been withdrawn.
    let watching = true;
    const report = position => watching && position && onFix(toFix(position));

    getLastKnownPositionAsync().then(report, () => {});
    const stop = stopperOf(watchPositionAsync(
        // Android's dialog would otherwise come back each time the watch is renewed.
        { accuracy: Accuracy.High, distanceInterval: 10, timeInterval: 3000, mayShowUserSettingsDialog: false },
        report
    ));

    return () => {
        watching = false;

        return stop();
    };
}

/** Reports degrees clockwise from north. True north is −1 until there is a fix; in Singapore the two hardly differ. */
export const watchHeading = onHeading =>
    stopperOf(watchHeadingAsync(({ trueHeading, magHeading }) => onHeading(trueHeading >= 0 ? trueHeading : magHeading)));
