import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import App from '../../../App';
import { DATAMALL_URL } from '../../../includes/rules/connection';
import { toRegion } from '../../../includes/rules/mapView';
import { dataMall, KEY, resetDataMall, setSwitches } from '../../support/fakeDataMall';
import { resetCentre } from '../../support/fakeNotificationCentre';
import { disk } from '../../support/fakeSqlite';

// The phone's own files, which a browser never runs, drawn from the real App. Native modules are stand-ins.
jest.mock('axios', () => require('../../support/fakeDataMall').axios);
jest.mock('expo-sqlite', () => require('../../support/fakeSqlite'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-notifications', () => require('../../support/fakeNotificationCentre').expoNotifications);
jest.mock('react-native-notify-kit', () => require('../../support/fakeNotificationCentre').notifyKit);
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0', extra: { hasGoogleMapsKey: true } } }));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(async () => null), setItemAsync: jest.fn() }));
jest.mock('expo-location', () => ({
    Accuracy: { High: 4 },
    getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
    getLastKnownPositionAsync: async () => ({
        coords: { latitude: 1.2932, longitude: 103.8521, accuracy: 300 },
        timestamp: Date.now()
    }),
    watchPositionAsync: jest.fn(async () => ({ remove() {} })),
    watchHeadingAsync: jest.fn(async () => ({ remove() {} }))
}));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('../../../includes/device/widget', () => ({ hasWidget: false }));

const SIZE = { width: 390, height: 700 };

async function wait(milliseconds) {
    for (let waited = 0; waited < milliseconds; waited += 100) await act(() => jest.advanceTimersByTimeAsync(100));
}

async function press(target) {
    fireEvent.press(target);
    await wait(1000);
}

const button = name => screen.getByRole('button', { name });
const marker = name => screen.UNSAFE_getAllByType('Marker').find(({ props }) => name.test(props.accessibilityLabel));
const fillsOf = node => [
    ...new Set(node.findAll(({ props }) => /^#/.test(props.fill?.toString())).map(({ props }) => props.fill))
];

test(`Check 9, M6: on ${Platform.OS}, a build goes from its key to times, a route, an alert, the map and favourites`, async () => {
    await disk.engine;
    jest.useFakeTimers({ now: Date.parse('2026-08-24T08:00:00+08:00'), doNotFake: ['nextTick', 'setImmediate'] });
    require('react-native').Dimensions.set({ window: { ...SIZE, scale: 2, fontScale: 1 } });
    resetCentre({ platform: Platform.OS });
    resetDataMall();
    setSwitches({ script: { '06501': [{ serviceNo: '10', buses: [{ minutes: 6.9, load: 'SEA' }] }] } });
    const mapView = { animateToRegion: jest.fn() };
    render(<App />, { createNodeMock: ({ type }) => (type === 'MapView' ? mapView : null) });
    await wait(500);

    // Built without a key, it asks for one and sends nothing until it has it.
    expect(dataMall.requests).toEqual([]);
    SecureStore.setItemAsync.mockImplementation(async (name, key) => SecureStore.getItemAsync.mockResolvedValue(key));
    fireEvent.changeText(screen.getByLabelText('Account key'), ` AccountKey: ${KEY}\n`);
    await press(button('Save key'));
    await wait(3000);
    expect(dataMall.requests[0]).toMatchObject({ url: `${DATAMALL_URL}/BusStops`, headers: { AccountKey: KEY } });

    const nearest = within(screen.getByTestId('nearest-stop'));
    expect(nearest.getByRole('progressbar', { name: 'Locating…' })).toBeOnTheScreen();
    const row = button('Bus 10 to Balestier Ter, 6 minutes, seats available');
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'save' } });
    await press(row);
    expect(within(screen.getByTestId('stop-card')).getByTestId('bus-marker')).toBeOnTheScreen();

    await press(button(/^Alert me for Bus 10/));
    await press(button('Save'));
    expect(screen.getByTestId('countdown')).toHaveTextContent(/6 min/);
    await press(button('Close'));

    await press(screen.getByRole('tab', { name: 'Map' }));
    fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: SIZE } });
    const map = screen.UNSAFE_getByType('MapView');
    const showAt = zoom => fireEvent(map, 'regionChangeComplete', toRegion({ lat: 1.2932, lon: 103.8521, zoom }, SIZE));
    expect(map.props.initialRegion).toMatchObject({ latitude: 1.2932, longitude: 103.8521 });

    showAt(14.9);
    expect(marker(/^Bus stop/)).toBeUndefined();
    showAt(15);
    await act(async () => Location.watchHeadingAsync.mock.calls[0][0]({ trueHeading: -1, magHeading: 91 }));
    await wait(1000);
    expect(fillsOf(marker(/06501/))).toEqual(['#1565d8']);
    expect(fillsOf(marker(/^City Hall station/)).sort()).toEqual(['#189E4A', '#D62821']);
    expect(marker(/06501/).props.tracksViewChanges).toBe(false);
    expect(marker(/Your position/).findAllByProps({ transform: 'rotate(90 22 22)' })).not.toEqual([]);

    await press(button('Locate me'));
    expect(mapView.animateToRegion).toHaveBeenLastCalledWith(toRegion({ lat: 1.2932, lon: 103.8521, zoom: 17 }, SIZE));
    await press(marker(/06509/));
    expect(screen.getByTestId('stop-card')).toHaveTextContent(/Opp City Hall Stn/);
    await press(button('Close'));

    await press(screen.getByRole('tab', { name: 'Favourites' }));
    const favourite = screen.getByTestId('favourite');
    expect(favourite.props.accessibilityActions.map(({ name }) => name)).toEqual(['up', 'down', 'delete']);
    fireEvent(favourite, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await wait(500);
    expect(screen.getByText('Star a stop or long-press a bus to save it.')).toBeOnTheScreen();
    expect(screen.getByText('Removed 10 · City Hall Stn')).toBeOnTheScreen();
}, 240_000);
