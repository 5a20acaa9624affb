export default {
    appName: 'Live Bus Arrivals',
    back: 'Back',
    close: 'Close',
    retry: 'Retry',
    refresh: 'Refresh',
    loading: 'Loading…',
    openSettings: 'Open Settings',
    tabs: { Nearby: 'Nearby', Map: 'Map', Favourites: 'Favourites' },
    welcome: {
        title: 'Your next bus, the moment you open the app',
        why: 'The app needs your location to find the nearest stop. It is used only while the app is open, and never leaves this device.',
        allow: 'Allow location',
        skip: 'Choose a stop instead'
    },
    location: {
        locating: 'Locating…',
        rough: 'Rough location',
        off: 'Location is off. Turn it on, or search for a stop.',
        allow: 'Use my location',
        waiting: 'Finding the nearest stop. If this takes long, check that location is switched on.',
        far: 'You are far from every bus stop. Choose a stop to see what is near it.',
        choose: 'Choose a stop',
        place: 'Your place',
        change: 'Choose another place',
        makePlace: 'Set as place',
        makePlaceFor: 'Set %{name} as your place',
        browserSettings: 'Allow it in this site’s settings, beside the browser’s address bar.'
    },
    nearby: {
        walking: 'Within walking distance',
        further: 'Next nearest stops',
        stations: 'MRT stations',
        twin: 'Also here: %{name}',
        openStop: 'Opens this stop'
    },
    tables: {
        loadingStops: 'Loading bus stops…',
        connect: 'Connect to load stops',
        offline: 'The list of stops is downloaded once, and then works offline.',
        delayed: 'LTA did not send the whole list. The app will keep trying.',
        key: 'LTA refused the request. The DataMall key is the likely cause.',
        storage: 'The list could not be stored on this device.'
    },
    stop: {
        code: 'Stop %{code}',
        unknown: 'This stop is not in the list of stops.',
        badCode: 'That is not a stop code. A stop code has five digits.',
        save: 'Save this stop',
        saved: 'Saved in Favourites',
        pick: 'Choose a stop to see all its buses.'
    },
    favourites: {
        empty: 'Star a stop or long-press a bus to save it.',
        bus: '%{serviceNo} · %{name}',
        saveBus: 'Save this bus',
        saved: 'Saved %{label}',
        removed: 'Removed %{label}',
        already: 'Already in Favourites',
        limit: 'You have %{count} favourites, the most there can be. Remove one to add this.',
        undo: 'Undo',
        remove: 'Remove',
        hint: 'Hold and drag to reorder. Swipe sideways to delete.',
        edit: 'Edit',
        done: 'Done',
        delete: 'Delete %{label}',
        up: 'Move %{label} up',
        down: 'Move %{label} down',
        retired: 'This stop is no longer in use.',
        retiredStation: 'This station is no longer in use.',
        notListed: 'This bus is not listed at this stop right now.'
    },
    search: {
        title: 'Search',
        field: 'Stop, road, station or code',
        clear: 'Clear search',
        station: 'Station',
        hint: 'Try “Orchard station”, “opposite Bugis” or 83139.',
        nothing: 'Nothing matches. Check the spelling, or try the road’s name.'
    },
    station: {
        unknown: 'There is no station with this code.',
        save: 'Save this station',
        now: 'Platform now',
        noLevel: 'No reading',
        level: { low: 'Not crowded', moderate: 'Moderate', high: 'Crowded', na: 'No forecast' },
        forecast: 'Forecast for the rest of today',
        quietest: 'Quietest at %{from}, until %{to}',
        allQuiet: 'Quiet for the rest of the day',
        noForecast: 'No forecast for the rest of today.',
        failed: 'The forecast could not be loaded. The app will try again.'
    },
    map: {
        locate: 'Locate me',
        you: 'Your position',
        zoomIn: 'Zoom in',
        zoomOut: 'Zoom out',
        tooFar: 'Zoom in to see stops',
        stop: 'Bus stop %{name}, %{code}',
        station: '%{name} station, %{codes}'
    },
    settings: {
        title: 'Settings',
        theme: 'Appearance',
        themes: { system: 'System', light: 'Light', dark: 'Dark' },
        tables: 'Stops and routes',
        tablesAge: { zero: 'Downloaded less than a day ago.', one: 'Downloaded a day ago.', other: 'Downloaded %{count} days ago.' },
        tablesMissing: 'Not fully downloaded yet.',
        tablesWeekly: 'They are renewed every week.',
        tablesFailed: 'The last download failed, and what was stored is kept.',
        download: 'Refresh now',
        noWidget: 'The home screen widget and Android’s ticking countdown come with the installed app, not with a browser or Expo Go.',
        aboutRow: 'Version, credits and licences'
    },
    key: {
        title: 'DataMall key',
        why: 'Bus times come from LTA DataMall, which gives a free key at datamall.lta.gov.sg. Yours is kept in this phone’s secure store and sent only to LTA.',
        stored: 'A key is stored on this phone. Enter another to replace it.',
        field: 'Account key',
        save: 'Save key',
        saved: 'Key saved',
        unreadable: 'That does not look like a key. Paste the AccountKey from LTA’s email.',
        storage: 'The key could not be stored on this phone. Try again.'
    },
    aboutApp: {
        title: 'About',
        version: 'Version %{version}',
        privacy: 'There is no account. Your location, favourites and alerts stay on this device.',
        credits: 'Data',
        lta: 'Contains bus and crowd information from LTA DataMall, made available under the Singapore Open Data Licence, version 1.0. This app is not endorsed by LTA.',
        mrtdown: 'Station names and positions are adapted from MRTDown, under CC BY 4.0.',
        licences: 'Open-source licences'
    },
    storage: {
        otherTab: 'Live Bus Arrivals is open in another tab. Close that tab, then reload this one.',
        full: 'This device’s storage is full, so that was not saved. What was saved before is safe.',
        corrupt: 'Your saved favourites and alerts could not be read. Their file has been left as it is.',
        newer: 'Your favourites and alerts were saved by a newer version. Update the app to see them.',
        unknown: 'This device’s storage could not be used, so that was not saved.',
        tablesReset: 'The stored stops were damaged and will be downloaded again. Your favourites are safe.',
        settingsReset: 'A setting could not be read and has been reset.'
    },
    broken: {
        title: 'This screen could not be shown',
        body: 'Your favourites and alerts are safe. Check the connection, and try again.',
        notFound: 'There is no page at this address.',
        home: 'Go to Nearby'
    }
};
