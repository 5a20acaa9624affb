import { runTogether } from './database';
import { columns, openTransitDatabase, readRecords } from './transitDatabase';
import { groupRoutes } from '../rules/routes';

const COLUMNS = {
    stops: ['code', 'description', 'roadName', 'lat', 'lon'],
    services: ['serviceNo', 'direction', 'operator'],
    routeStops: ['serviceNo', 'direction', 'stopSequence', 'stopCode', 'distanceKm', 'hours']
};
// Small enough that preparing one batch holds up no frame.
const BATCH = 1000;

/** Replaces all three tables at once. The rows wait in `staged` for one transaction, so a kill leaves the old ones whole. */
export async function replaceTables(tables) {
    const database = await openTransitDatabase();
    await database.execAsync('CREATE TEMP TABLE IF NOT EXISTS staged (name TEXT, rows TEXT); DELETE FROM staged');

    for (const [name, fields] of Object.entries(COLUMNS)) {
        for (let from = 0; from < tables[name].length; from += BATCH) {
            const rows = tables[name].slice(from, from + BATCH).map(record => fields.map(field => record[field]));
            await database.runAsync('INSERT INTO staged VALUES (?, ?)', [name, JSON.stringify(rows)]);
        }
    }

    const swaps = Object.entries(COLUMNS).map(([name, fields]) => `DELETE FROM ${name};
        INSERT OR REPLACE INTO ${name} SELECT ${fields.map((_, index) => `value ->> ${index}`)}
        FROM staged, json_each(staged.rows) WHERE staged.name = '${name}';`);
    await runTogether(database, `${swaps.join('')} DELETE FROM staged`);
}

export const readStops = () => readRecords(columns(...COLUMNS.stops), 'FROM stops');

export async function hasStoredRoutes() {
    const database = await openTransitDatabase();

    return Boolean(await database.getFirstAsync('SELECT 1 FROM routeStops LIMIT 1'));
}

export async function readRoutes(serviceNo) {
    const fields = columns(...COLUMNS.routeStops.filter(name => name !== 'hours'));

    return groupRoutes(await readRecords(fields, 'FROM routeStops WHERE serviceNo = ?', serviceNo));
}

const SAME_ROUTE = 'FROM routeStops WHERE serviceNo = here.serviceNo AND direction = here.direction';

/** Each time that a route leaves this stop. A route's last stop is left out, as DataMall lists no bus there. */
export const readCalls = stopCode => readRecords(
    {
        ...columns('serviceNo', 'direction'),
        hours: 'json(hours)',
        originCode: `(SELECT stopCode ${SAME_ROUTE} ORDER BY stopSequence LIMIT 1)`,
        destinationCode: `(SELECT stopCode ${SAME_ROUTE} ORDER BY stopSequence DESC LIMIT 1)`
    },
    `FROM routeStops AS here WHERE stopCode = ? AND stopSequence < (SELECT max(stopSequence) ${SAME_ROUTE})`,
    stopCode
);
