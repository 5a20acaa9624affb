import { buildSheets } from '../../includes/theme';

// Everything that the first times do not need. It is one file in a browser, because Metro loads whatever two
// such files share at the start. Each part still runs only when it is first asked for.
export const PARTS = {
    AboutScreen: () => require('../settings/AboutScreen').default,
    AlertCards: () => require('../alerts/AlertCards').default,
    AlertSetup: () => require('../alerts/AlertSetup').default,
    FavouritesScreen: () => require('../favourites/FavouritesScreen').default,
    Glyph: () => require('@react-native-vector-icons/material-design-icons').default,
    KeyScreen: () => require('../settings/KeyScreen').default,
    MapScreen: () => require('../map/MapScreen').default,
    SearchResults: () => require('../search/SearchResults').default,
    SettingsScreen: () => require('../settings/SettingsScreen').default,
    StationScreen: () => require('../station/StationScreen').default,
    Toasts: () => require('./Toasts').default
};

/** The same code in the order that riders are likely to need it, with the large libraries as steps of their own. */
export const WARM_UP = [
    PARTS.AlertSetup,
    buildSheets,
    PARTS.SearchResults,
    () => require('react-native-worklets'),
    () => require('react-native-reanimated'),
    () => require('react-native-gesture-handler'),
    () => require('react-native-sortables'),
    ...Object.values(PARTS),
    // Again, for the parts that have run since.
    buildSheets
];
