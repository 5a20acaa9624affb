import { toFix } from './fix';

// expo-location's web watch mixes up its own ids with the browser's and then reports nothing, so this asks the browser.

export async function readPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });

    return state === 'prompt' ? 'undecided' : state;
}

export const askPermission = () => new Promise(resolve => navigator.geolocation.getCurrentPosition(
    () => resolve('granted'),
    error => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
    { maximumAge: Infinity, timeout: 0 }
));

/** A page cannot open the browser's settings. */
export const openSystemSettings = async () => false;

export function watchFixes(onFix) {
    const id = navigator.geolocation.watchPosition(
        position => onFix(toFix(position)), null, { enableHighAccuracy: true, maximumAge: 60_000 }
    );

    return () => navigator.geolocation.clearWatch(id);
}

/** A browser has no compass. */
export const watchHeading = () => () => {};
