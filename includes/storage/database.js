import { openDatabaseAsync } from 'expo-sqlite';

import { filesFree } from './filesFree';

let lastOpening = null;
let firstRefusal = null;

/** Runs statements all or not at all. One call holds the connection throughout, so no other write can join them. */
export async function runTogether(database, statements) {
    try {
        await database.execAsync(`BEGIN; ${statements}; COMMIT;`);
    } catch (error) {
        // After a full disk SQLite has rolled back already, and refuses to again.
        await database.execAsync('ROLLBACK').catch(() => {});
        throw error;
    }
}

async function migrate(database, migrations) {
    // Each page is a call to the file system, which is slow in a browser. The size applies only to a new file.
    await database.execAsync('PRAGMA page_size = 16384; PRAGMA temp_store = MEMORY');
    const { user_version: version } = await database.getFirstAsync('PRAGMA user_version');
    if (version > migrations.length) throw new Error('Stored by a newer release');

    for (let next = version; next < migrations.length; next++) {
        await runTogether(database, `${migrations[next]}; PRAGMA user_version = ${next + 1}`);
    }
}

/** Opens a database and brings it up to date. `migrations[n]` takes version n to n + 1; a released one never changes. */
export function openDatabase(name, migrations) {
    // One at a time: in a browser, a second open fails while the first is still starting SQLite.
    const opening = (lastOpening ?? filesFree()).then(async () => {
        const database = await openDatabaseAsync(name).catch(error => {
            // In a browser only the first refusal gives the cause, and every later one says this.
            firstRefusal ??= error;
            throw /Invalid VFS state/.test(error) ? firstRefusal : error;
        });
        try {
            await migrate(database, migrations);
        } catch (error) {
            await database.closeAsync();
            throw error;
        }

        return database;
    });
    lastOpening = opening.catch(() => {});

    return opening;
}

const FAULTS = {
    otherTab: /NoModificationAllowed|createSyncAccessHandle/,
    full: /disk is full|SQLITE_FULL|quota|no space/i,
    corrupt: /malformed|not a database|no such (table|column)|JSON/i,
    newer: /newer release/
};

/** Why storage failed: 'otherTab', 'full', 'corrupt', 'newer' or 'unknown'. SQLite's codes reach us only as text. */
export const storageFault = error => Object.keys(FAULTS).find(fault => FAULTS[fault].test(String(error))) ?? 'unknown';
