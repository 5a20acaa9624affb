import { randomFor } from './network';
import { writeInstant } from './wire';
import { STATIONS } from '../../includes/rules/stations';
import { HOUR, MINUTE, startOfDay } from '../../includes/rules/time';

const READING = 10 * MINUTE;
const SLOT = 30 * MINUTE;
// LTA publishes a reading this long after its end, at the soonest.
export const PUBLISHED_AFTER = 11 * MINUTE;
// [hour, height, hours wide]
const PEAKS = [[8.25, 1, 1.4], [12.75, 0.55, 1.5], [18.25, 1, 2]];

const platforms = STATIONS.flatMap(station => station.platforms.map(platform => ({
    ...platform, busyness: 0.5 + 0.4 * randomFor(platform.code)() + 0.2 * (station.platforms.length - 1)
})));
const platformsOf = line => platforms.filter(platform => platform.trainLine === line);

function levelAt({ busyness }, instant) {
    const hour = (instant - startOfDay(instant)) / HOUR;
    const rush = Math.max(...PEAKS.map(([peak, height, width]) => height * Math.exp(-(((hour - peak) / width) ** 2))));

    return ['l', 'm', 'h'][Math.min(2, Math.floor(busyness * rush / 0.35))];
}

export const lineOf = stationCode => platforms.find(platform => platform.code === stationCode)?.trainLine;

/** The `value` of PCDRealTime. */
export function liveCrowd(line, now) {
    const end = Math.floor((now - PUBLISHED_AFTER) / READING) * READING;

    return platformsOf(line).map(platform => ({
        Station: platform.code,
        StartTime: writeInstant(end - READING),
        EndTime: writeInstant(end),
        CrowdLevel: levelAt(platform, end)
    }));
}

/** The `value` of PCDForecast. */
export function crowdForecast(line, now) {
    const starts = Array.from({ length: 48 }, (_, slot) => startOfDay(now) + slot * SLOT);
    const Stations = platformsOf(line).map(platform => ({
        Station: platform.code,
        Interval: starts.map(start => ({ Start: writeInstant(start), CrowdLevel: levelAt(platform, start) }))
    }));

    return Stations.length > 0 ? [{ Date: writeInstant(starts[0]), Stations }] : [];
}
