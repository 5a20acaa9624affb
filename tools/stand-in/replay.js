import { MINUTE, startOfDay } from '../../includes/rules/time';
import { readJson, readJsonLines } from '../recordedData';
import { lineOf, PUBLISHED_AFTER } from './crowd';
import { writeInstant } from './wire';

const INSTANT = /\d{4}-\d\d-\d\dT[\d:]{8}\+08:00/g;

const instantsIn = rows => (JSON.stringify(rows).match(INSTANT) ?? []).map(Date.parse);
const shift = (rows, by) => JSON.parse(JSON.stringify(rows).replace(INSTANT, text => writeInstant(Date.parse(text) + by)));
const lineAmong = stations => stations.map(row => lineOf(row.Station)).find(Boolean);

/** `[what it answers, its rows at a given time]`, or null for a reply of no known kind. */
function readRecording(record) {
    const { BusStopCode, Services, value } = record?.reply ?? record ?? {};
    const recordedAt = Date.parse(record?.recordedAt);

    // A reply that does not say when it was recorded is taken to be from a minute before its first bus.
    if (Array.isArray(Services)) {
        return [
            `arrivals ${BusStopCode}`,
            now => shift(Services, now - (recordedAt || Math.min(...instantsIn(Services)) - MINUTE))
        ];
    }
    if (value?.[0]?.Station) {
        return [
            `live ${lineAmong(value)}`,
            now => shift(value, now - (recordedAt || Math.max(...instantsIn(value)) + PUBLISHED_AFTER))
        ];
    }
    if (value?.[0]?.Stations) {
        return [`forecast ${lineAmong(value[0].Stations)}`, now => shift(value, startOfDay(now) - Date.parse(value[0].Date))];
    }

    return null;
}

/** Reads files of recorded replies. The result gives a stop's or a line's rows as if recorded `now`, or undefined. */
export function loadReplay(files) {
    const recordings = new Map(
        files.flatMap(file =>
            (file.endsWith('.jsonl') ? readJsonLines(file) : [readJson(file)]).map(record => {
                const recording = readRecording(record);
                if (!recording)
                    throw new Error(`${file} holds something other than a BusArrival, PCDRealTime or PCDForecast reply.`);

                return recording;
            })
        )
    );

    return (kind, code, now) => recordings.get(`${kind} ${code}`)?.(now);
}
