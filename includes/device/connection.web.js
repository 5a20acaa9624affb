import { readBaseUrl } from '../rules/connection';

/** A page never holds or asks for a key: whatever serves this address adds it. */
export async function readConnection() {
    return { baseUrl: readBaseUrl(process.env.EXPO_PUBLIC_DATAMALL_URL ?? ''), key: null, riderGivesKey: false };
}
