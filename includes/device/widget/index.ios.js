import { ExtensionStorage } from '@bacons/apple-targets';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';

import { timelineEntries } from './timeline';

export const hasWidget = !isRunningInExpoGo();

/** WidgetKit runs no JavaScript, so there is nothing to register. */
export function registerWidget() {}

export async function showInWidget(snapshot) {
    if (!hasWidget) return;

    new ExtensionStorage(Constants.expoConfig.extra.appGroup).set(
        'timeline',
        JSON.stringify(timelineEntries(snapshot, Date.now()))
    );
    ExtensionStorage.reloadWidget();
}
