import { DAY, dayOfWeek, MINUTE, startOfDay } from './time';

const MINUTES_A_DAY = DAY / MINUTE;
// A first bus listed before this is a late-night trip of the day before.
const SERVICE_DAY_STARTS = 4 * 60;
// Into `hours`, from Sunday to Saturday.
const COLUMN = [2, 0, 0, 0, 0, 0, 1];

/** `{first, last}` as instants for the service day that begins at `midnight`; null if none runs, undefined if unknown. */
function hoursOn(hours, midnight) {
    const listed = hours[COLUMN[dayOfWeek(midnight)]];
    if (!listed) return undefined;
    if (listed.length === 0) return null;

    const first = listed[0] < SERVICE_DAY_STARTS ? listed[0] + MINUTES_A_DAY : listed[0];
    const last = listed[1] < first ? listed[1] + MINUTES_A_DAY : listed[1];

    return { first: midnight + first * MINUTE, last: midnight + last * MINUTE };
}

/**
 * The service day under way at `now`, or else the next one, as `{first, last, running}`. Null where the table cannot
 * say. Each of `timetables` is the `hours` of one call at the stop: a loop has several.
 */
export function serviceDay(timetables, now) {
    // It starts from yesterday, whose last bus may still be to come.
    for (let day = -1; day <= 7; day++) {
        const spans = timetables.map(hours => hoursOn(hours, startOfDay(now) + day * DAY));
        if (day >= 0 && spans.includes(undefined)) return null;

        const known = spans.filter(Boolean);
        const first = Math.min(...known.map(span => span.first));
        const last = Math.max(...known.map(span => span.last));
        if (now < last + MINUTE) return { first, last, running: now >= first };
    }

    return null;
}
