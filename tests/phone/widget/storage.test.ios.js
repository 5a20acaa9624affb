import appConfig from '../../../app.config';
import { RECEIVED, ROWS, snapshotOf } from '../../widget/sample';

let mockExpoGo;
const mockExtra = appConfig.extra;

jest.mock('expo', () => ({ isRunningInExpoGo: () => mockExpoGo }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: mockExtra } }));

// The library's own JavaScript runs. Only its native module is replaced.
function start({ expoGo }) {
    const native = { setString: jest.fn(), reloadWidget: jest.fn() };

    jest.resetModules();
    jest.useFakeTimers({ now: RECEIVED });
    mockExpoGo = expoGo;
    globalThis.expo.modules.ExtensionStorage = native;

    return { native, ...require('../../../includes/device/widget') };
}

test('Check 12: the timeline goes to the App Group as one string, and then the widget is reloaded', async () => {
    const { native, hasWidget, showInWidget } = start({ expoGo: false });

    await showInWidget(snapshotOf(ROWS));

    const [[key, json, group]] = native.setString.mock.calls;

    expect(hasWidget).toBe(true);
    expect([key, group]).toEqual(['timeline', `group.${appConfig.ios.bundleIdentifier}`]);
    expect(JSON.parse(json)[0]).toMatchObject({ date: RECEIVED, title: 'Aft Jln Wajek' });
    expect(native.reloadWidget.mock.invocationCallOrder[0]).toBeGreaterThan(native.setString.mock.invocationCallOrder[0]);
});

test('Expo Go has no widget, and nothing is written', async () => {
    const { native, hasWidget, showInWidget } = start({ expoGo: true });

    await showInWidget(snapshotOf(ROWS));

    expect(hasWidget).toBe(false);
    expect(native.setString).not.toHaveBeenCalled();
});
