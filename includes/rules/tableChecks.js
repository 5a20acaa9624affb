import { DAY } from './time';

const REFRESH_AFTER = 7 * DAY;
// Real tables disagree by up to 0.4%: a service with no route, a route through an unlisted stop.
const MOST_MISSING = 0.01;

const routeKeys = rows => new Set(rows.map(row => `${row.direction} ${row.serviceNo}`));

function covers(present, wanted) {
    return present.size > 0 && [...wanted].filter(key => !present.has(key)).length <= wanted.size * MOST_MISSING;
}

/** A download can stop early without an error. The three tables name each other's rows, which gives it away. */
export function tablesAgree({ stops, services, routeStops }) {
    const routed = routeKeys(routeStops);
    const listed = routeKeys(services);

    return covers(routed, listed) && covers(listed, routed)
        && covers(new Set(stops.map(stop => stop.code)), new Set(routeStops.map(routeStop => routeStop.stopCode)));
}

/** A refresh dated in the future was made under a wrong clock, and would otherwise never come due. */
export const isRefreshDue = (lastRefreshAt, now) => lastRefreshAt === null || Math.abs(now - lastRefreshAt) >= REFRESH_AFTER;
