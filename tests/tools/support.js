import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { parseArrivals } from '../../includes/datamall/parseArrivals';
import { startStandIn } from '../../tools/stand-in/server';

export const NOON = Date.parse('2026-08-21T12:00:00+08:00');
export const CITY_HALL = '06501';

const cleanUps = [];
afterEach(() => Promise.all(cleanUps.splice(0).map(cleanUp => cleanUp())));

/** A started server, which is closed after the test. */
export async function forThisTest(starting) {
    const server = await starting;
    cleanUps.push(server.close);

    return server;
}

/** A folder with these files, which is removed after the test. */
export function folderOf(files) {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'live-bus-'));
    cleanUps.push(() => fs.rmSync(folder, { recursive: true }));
    for (const [name, content] of Object.entries(files)) fs.writeFileSync(path.join(folder, name), content);

    return folder;
}

/** A request that is sent exactly as written, where fetch would mend its path and headers. */
export const ask = (origin, options) => new Promise((resolve, reject) => {
    http.request(origin, { agent: false, ...options }, async response => {
        const bytes = await buffer(response);
        resolve({ status: response.statusCode, headers: response.headers, bytes, text: bytes.toString() });
    }).on('error', reject).end(options.body);
});

/** A stand-in whose clock stands at a Friday noon, with ways to read it as the app does. */
export async function standInAtNoon(options) {
    const standIn = await forThisTest(startStandIn({ now: () => NOON, ...options }));
    const get = address => ask(standIn.origin, { path: `/ltaodataservice${address}` });
    const json = async address => JSON.parse((await get(address)).text);

    return { ...standIn, get, json, services: async code => parseArrivals(await json(`/v3/BusArrival?BusStopCode=${code}`)) };
}
