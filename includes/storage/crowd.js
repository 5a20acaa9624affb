import { columns, openTransitDatabase, readRecords } from './transitDatabase';

const FIELDS = ['line', 'kind', 'stationCode', 'start', 'end', 'level'];

/** A line's stored 'live' or 'forecast' readings, as `{readings, fetchedAt, source}`. */
export async function readCrowd(kind, line) {
    const readings = await readRecords(
        columns(...FIELDS, 'fetchedAt', 'source'), 'FROM crowdReadings WHERE kind = ? AND line = ?', kind, line
    );

    return { readings, fetchedAt: readings[0]?.fetchedAt ?? 0, source: readings[0]?.source ?? '' };
}

/** A kill between the two statements leaves no readings, and they are fetched again. */
export async function replaceCrowd(kind, line, { readings, fetchedAt, source }) {
    const database = await openTransitDatabase();
    await database.runAsync('DELETE FROM crowdReadings WHERE kind = ? AND line = ?', [kind, line]);
    await database.runAsync(
        `INSERT INTO crowdReadings SELECT ${FIELDS.map(field => `value ->> '${field}'`)}, ?, ? FROM json_each(?)`,
        [fetchedAt, source, JSON.stringify(readings)]
    );
}
