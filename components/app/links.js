import { getStateFromPath } from '@react-navigation/native';

const LONGEST_PATH = 200;

const config = {
    initialRouteName: 'Tabs',
    screens: {
        Tabs: { screens: { Nearby: '', Map: 'map', Favourites: 'favourites' } },
        Stop: 'stop/:code',
        Station: 'station/:code',
        Search: 'search',
        Settings: 'settings',
        About: 'about',
        NotFound: '*'
    }
};

/** A link names a screen and nothing more: React Navigation would read a query as instructions. */
function readLink(link) {
    const path = link.slice(0, LONGEST_PATH).replace(/[?#].*/s, '').toLowerCase();

    try {
        return getStateFromPath(path, config);
    } catch {
        return getStateFromPath('/not-found', config);
    }
}

export const linking = { prefixes: ['livebus://'], config, getStateFromPath: readLink };
