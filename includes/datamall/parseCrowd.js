import { readEach, readInstant, readText } from './fields';
import { MINUTE } from '../rules/time';

const SLOT = 30 * MINUTE;
const LEVELS = new Map([['l', 'low'], ['m', 'moderate'], ['h', 'high']]);

const readLevel = value => LEVELS.get(readText(value).toLowerCase()) ?? 'na';
const readCode = value => readText(value).toUpperCase();

/** The readings of a PCDRealTime reply, or null if the body is not such a reply. */
export function parseLiveCrowd(body, trainLine) {
    if (!Array.isArray(body?.value)) return null;

    return readEach(body.value, row => {
        const stationCode = readCode(row.Station);
        const start = readInstant(row.StartTime);
        const end = readInstant(row.EndTime);

        return stationCode && start !== null && end !== null
            && { stationCode, line: trainLine, start, end, level: readLevel(row.CrowdLevel), kind: 'live' };
    });
}

/** The half-hour slots of a PCDForecast reply, or null if the body is not such a reply. */
export function parseCrowdForecast(body, trainLine) {
    if (!Array.isArray(body?.value)) return null;

    const readStation = station => readEach(station.Interval, slot => {
        const stationCode = readCode(station.Station);
        const start = readInstant(slot.Start);

        return stationCode && start !== null
            && { stationCode, line: trainLine, start, end: start + SLOT, level: readLevel(slot.CrowdLevel), kind: 'forecast' };
    });

    return readEach(body.value, day => readEach(day.Stations, readStation)).flat(2);
}
