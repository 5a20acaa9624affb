import { createHash } from 'node:crypto';
import path from 'node:path';

import { parseRouteStops, parseStops } from '../../includes/datamall/parseTables';
import { metresBetween } from '../../includes/rules/distance';
import { groupRoutes } from '../../includes/rules/routes';
import { SECOND } from '../../includes/rules/time';
import { readJson } from '../recordedData';
import { seededRandom } from '../seededRandom';

const TABLES = ['BusStops', 'BusServices', 'BusRoutes'];
export const DWELL = 25 * SECOND;
// The first kilometre of a hop is town traffic; the rest is open road.
const TOWN_MS_PER_M = 165;
const OPEN_MS_PER_M = 70;

const digest = text => createHash('sha256').update(text).digest();

/** Random numbers that are the same whenever they are asked for by the same name. */
export const randomFor = (...name) => seededRandom(digest(name.join(' ')).readUInt32LE());

function hopTime(from, to) {
    const listed = from.distanceKm === null ? 0 : (to.distanceKm - from.distanceKm) * 1000;
    const metres = Math.max(listed, metresBetween(from, to), 50);

    return DWELL + Math.min(metres, 1000) * TOWN_MS_PER_M + Math.max(metres - 1000, 0) * OPEN_MS_PER_M;
}

/** A route's calls: its known stops, each with its position, its visit and the running time from the first. */
function callsOf(route, stopsByCode) {
    const calls = [];
    const visits = new Map();

    for (const { stopCode, distanceKm, hours } of route.stops.filter(stop => stopsByCode.has(stop.stopCode))) {
        const { lat, lon } = stopsByCode.get(stopCode);
        const before = calls.at(-1);
        visits.set(stopCode, (visits.get(stopCode) ?? 0) + 1);
        const call = { stopCode, distanceKm, hours, lat, lon, visit: visits.get(stopCode) };
        call.after = before ? before.after + hopTime(before, call) : 0;
        calls.push(call);
    }

    return calls;
}

/** Where a bus is after this much running time. */
export function positionAfter({ calls }, elapsed) {
    const next = calls.findIndex(call => call.after > elapsed);
    const to = calls.at(next);
    const from = next > 0 ? calls[next - 1] : to;
    const share = from === to ? 0 : Math.max(0, (elapsed - from.after - DWELL) / (to.after - from.after - DWELL));

    return { lat: from.lat + (to.lat - from.lat) * share, lon: from.lon + (to.lon - from.lon) * share };
}

/** A folder of the three tables, or an object of their rows, made ready to serve and to simulate. */
export function loadNetwork(source) {
    const tables = Object.fromEntries(TABLES.map(name => {
        const rows = typeof source === 'string' ? readJson(path.join(source, `${name}.json`)) : source[name] ?? [];
        if (!Array.isArray(rows)) throw new Error(`${name} must be a list of rows: the "value" lists of its pages, joined.`);

        return [name, rows];
    }));
    const stopsByCode = new Map(parseStops(tables.BusStops).map(stop => [stop.code, stop]));
    const operators = new Map(tables.BusRoutes.map(row => [row?.ServiceNo, row?.Operator]));
    const routes = groupRoutes(parseRouteStops(tables.BusRoutes)).map(route => ({
        serviceNo: route.serviceNo,
        direction: route.direction,
        operator: operators.get(route.serviceNo),
        originCode: route.stops[0].stopCode,
        destinationCode: route.stops.at(-1).stopCode,
        calls: callsOf(route, stopsByCode)
    }));

    // Nobody boards at the end of a route, so no bus is listed there.
    const boarding = new Map();
    for (const route of routes) {
        for (const { stopCode } of route.calls.slice(0, -1)) {
            boarding.set(stopCode, (boarding.get(stopCode) ?? new Set()).add(route));
        }
    }

    return {
        id: digest(JSON.stringify(tables)).toString('hex', 0, 4),
        tables,
        stopsByCode,
        routes,
        /** `[{route, calls}]`: the routes that can be boarded at a stop, with their calls there. */
        routesAt: stopCode => [...boarding.get(stopCode) ?? []]
            .map(route => ({ route, calls: route.calls.slice(0, -1).filter(call => call.stopCode === stopCode) }))
    };
}
