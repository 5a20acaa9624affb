import { DATAMALL_URL } from '../../../includes/rules/connection';

const mockConfig = {};
const mockKeychain = new Map();

jest.mock('expo-constants', () => ({ expoConfig: mockConfig }));
// The library's own JavaScript runs, with its checks on names and values. Only its native module is replaced.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
    getValueWithKeyAsync: async name => mockKeychain.get(name) ?? null,
    setValueWithKeyAsync: async (value, name) => mockKeychain.set(name, value)
}));

function build({ key = '', url = '', hostUri }) {
    Object.assign(process.env, { EXPO_PUBLIC_DATAMALL_KEY: key, EXPO_PUBLIC_DATAMALL_URL: url });
    mockConfig.hostUri = hostUri;

    return require('../../../includes/device/connection');
}

afterEach(() => {
    delete process.env.EXPO_PUBLIC_DATAMALL_KEY;
    delete process.env.EXPO_PUBLIC_DATAMALL_URL;
    jest.restoreAllMocks();
    mockKeychain.clear();
});

test.each(['abc==', ' “abc==” '])('the built-in key %j goes to DataMall, and never to the development address', async key => {
    expect(await build({ key, url: 'http://localhost:8787' }).readConnection())
        .toEqual({ baseUrl: DATAMALL_URL, key: 'abc==', riderGivesKey: false });
});

test.each([
    ['http://localhost:8787', '192.168.1.20:8081', 'http://192.168.1.20:8787'],
    ['http://localhost:8787', '[fd00::12]:8081', 'http://[fd00::12]:8787'],
    ['http://localhost:8787', undefined, 'http://localhost:8787'],
    ['https://stand-in.example/', '192.168.1.20:8081', 'https://stand-in.example']
])('%s, with the development server at %s, is reached at %s and gets no key', async (url, hostUri, origin) => {
    const { readConnection, storeKey } = build({ url, hostUri });
    await storeKey('abc==');

    expect(await readConnection()).toEqual({ baseUrl: `${origin}/ltaodataservice`, key: null, riderGivesKey: false });
});

test('a build without a key keeps the rider’s in the secure store, and asks again if it cannot be read', async () => {
    const { readConnection, storeKey } = build({});
    const none = { baseUrl: DATAMALL_URL, key: null, riderGivesKey: true };
    expect(await readConnection()).toEqual(none);

    await storeKey('abc==');
    expect([await readConnection(), [...mockKeychain.values()]]).toEqual([{ ...none, key: 'abc==' }, ['abc==']]);

    jest.spyOn(mockKeychain, 'get').mockImplementation(() => {
        throw new Error('Could not decrypt the value');
    });
    expect(await readConnection()).toEqual(none);
});
