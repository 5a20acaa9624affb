import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// A browser has no native driver, and warns if it is asked for.
export const NATIVE_DRIVER = Platform.OS !== 'web';

/** Whether things may move. They stay still until the phone has said that the rider has not asked for less motion. */
export function useMotion() {
    const [allowed, setAllowed] = useState(false);

    useEffect(() => {
        AccessibilityInfo.isReduceMotionEnabled().then(reduced => setAllowed(!reduced));
    }, []);

    return allowed;
}
