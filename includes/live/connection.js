import { create } from 'zustand';

import { refreshStops } from './arrivals';
import { refreshTables } from './tableRefresh';
import { useTables } from './tables';
import { setConnection } from '../datamall/request';
import { readConnection, storeKey } from '../device/connection';
import { readKey } from '../rules/connection';

/** `riderGivesKey` is true in a phone build made without a key. The key itself stays out of the screens' reach. */
export const useConnection = create(() => ({ riderGivesKey: false, needsKey: false }));

export async function connect() {
    const { riderGivesKey, ...connection } = await readConnection();
    setConnection(connection);
    useConnection.setState({ riderGivesKey, needsKey: riderGivesKey && !connection.key });
}

/** Resolves once there is what it takes to ask DataMall. */
export async function whenConnected() {
    if (useConnection.getState().needsKey) await new Promise(resolve => useConnection.subscribe(resolve));
}

/** Resolves to null, or to why the key was not saved: 'unreadable' or 'storage'. */
export async function saveKey(text) {
    const key = readKey(text);
    if (!key) return 'unreadable';

    try {
        await storeKey(key);
    } catch {
        return 'storage';
    }

    await connect();
    refreshStops();
    if (useTables.getState().failure) refreshTables();

    return null;
}
