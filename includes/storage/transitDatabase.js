import { deleteDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from './database';

const NAME = 'transit.db';
const MIGRATIONS = [
    `CREATE TABLE stops (code TEXT PRIMARY KEY, description TEXT, roadName TEXT, lat REAL, lon REAL) WITHOUT ROWID;
    CREATE TABLE services (serviceNo TEXT, direction INTEGER, operator TEXT, PRIMARY KEY (serviceNo, direction)) WITHOUT ROWID;
    CREATE TABLE routeStops (
        serviceNo TEXT, direction INTEGER, stopSequence INTEGER, stopCode TEXT, distanceKm REAL, hours TEXT,
        PRIMARY KEY (serviceNo, direction, stopSequence)
    ) WITHOUT ROWID;
    CREATE INDEX routeStopsByStop ON routeStops (stopCode);
    CREATE TABLE crowdReadings (
        line TEXT, kind TEXT, stationCode TEXT, start INTEGER, "end" INTEGER, level TEXT, fetchedAt INTEGER, source TEXT
    )`
];

let opening = null;

/** Everything that can be downloaded again. */
export function openTransitDatabase() {
    opening ??= openDatabase(NAME, MIGRATIONS).catch(error => {
        opening = null;
        throw error;
    });

    return opening;
}

/** Throws a damaged file away, to be downloaded again. */
export async function discardTransitDatabase() {
    // An open file cannot be deleted, so until it has gone a reader gets the closed one, and cannot open it again.
    try {
        await (await opening)?.closeAsync();
        await deleteDatabaseAsync(NAME);
    } finally {
        opening = null;
    }
}

/** A query's rows as objects. They cross from SQLite as one JSON text, which is several times quicker than row by row. */
export async function readRecords(fields, source, ...params) {
    const database = await openTransitDatabase();
    const pairs = Object.entries(fields).map(([name, expression]) => `'${name}', ${expression}`).join();
    const { records } = await database.getFirstAsync(
        `SELECT json_group_array(json_object(${pairs})) AS records ${source}`,
        params
    );

    return JSON.parse(records);
}

export const columns = (...names) => Object.fromEntries(names.map(name => [name, `"${name}"`]));
