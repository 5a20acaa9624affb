import { openDatabase } from './database';

const MIGRATIONS = [
    `CREATE TABLE favourites (
        id TEXT PRIMARY KEY,
        kind TEXT NOT NULL,
        stopCode TEXT,
        serviceNo TEXT,
        stationCode TEXT,
        name TEXT NOT NULL,
        sortOrder INTEGER NOT NULL,
        createdAt INTEGER NOT NULL
    );
    CREATE UNIQUE INDEX favouritesOnce ON favourites (kind, ifnull(stopCode, ''), ifnull(serviceNo, ''), ifnull(stationCode, ''));
    CREATE TABLE alerts (
        id TEXT PRIMARY KEY,
        stopCode TEXT NOT NULL,
        serviceNo TEXT NOT NULL,
        targetArrival INTEGER NOT NULL,
        leadMin INTEGER NOT NULL,
        state TEXT NOT NULL,
        deviceToken TEXT NOT NULL DEFAULT '',
        liveActivityId TEXT,
        createdAt INTEGER NOT NULL,
        details TEXT
    )`
];

let opening = null;

/** The rider's own data, in a file of its own: nothing that happens to the downloaded tables can touch it. */
export function openRiderDatabase() {
    opening ??= openDatabase('rider.db', MIGRATIONS).catch(error => {
        opening = null;
        throw error;
    });

    return opening;
}
