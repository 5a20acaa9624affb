import fs from 'node:fs';
import path from 'node:path';

import { parseRouteStops, parseServices, parseStops } from '../includes/datamall/parseTables';
import { groupRoutes } from '../includes/rules/routes';

// Recorded DataMall data is read in place from beside the repository, and may be absent.
const FOLDER = path.resolve(__dirname, '../../shared/data');

export const hasRecordedData = fs.existsSync(FOLDER);
export const recordedPath = (...parts) => path.join(FOLDER, ...parts);
export const MAIN_TABLES = recordedPath('tables', '2026-08-22');

export const readJson = file => JSON.parse(fs.readFileSync(file, 'utf8'));
export const readJsonLines = file => fs.readFileSync(file, 'utf8').split('\n').filter(line => line.trim()).map(JSON.parse);

/** A folder of BusStops, BusServices and BusRoutes as the app's own records. */
export function readTables(folder) {
    const stops = parseStops(readJson(path.join(folder, 'BusStops.json')));
    const routeStops = parseRouteStops(readJson(path.join(folder, 'BusRoutes.json')));

    return {
        stops,
        stopsByCode: new Map(stops.map(stop => [stop.code, stop])),
        services: parseServices(readJson(path.join(folder, 'BusServices.json'))),
        routeStops,
        routes: groupRoutes(routeStops)
    };
}
