import { create } from 'zustand';

import { DEFAULT_SETTINGS, readSettings, writeSettings } from '../storage/settings';
import { t } from '../text';
import { reportStorageError, showToast } from './notices';

export const useSettings = create(() => DEFAULT_SETTINGS);

export function changeSettings(changes) {
    useSettings.setState(changes);

    return writeSettings(useSettings.getState()).catch(reportStorageError);
}

export async function loadSettings() {
    const { settings, damaged } = await readSettings();
    useSettings.setState(settings);

    if (damaged) {
        showToast(t('storage.settingsReset'));
        await changeSettings({});
    }
}
