import { AppState } from 'react-native';

// iOS is 'inactive' under a permission dialog or the Control Centre, where the app is still in view.
const inView = state => state !== 'background';

export const isForeground = () => inView(AppState.currentState);

/** Calls `listener(isForeground)` when the app comes into view or leaves it. Returns how to stop. */
export function onForegroundChange(listener) {
    let last = isForeground();
    const subscription = AppState.addEventListener('change', state => {
        if (inView(state) === last) return;
        last = inView(state);
        listener(last);
    });

    return () => subscription.remove();
}
