import { SECOND } from '../time';
import { layOut } from './layout';
import { placeBus } from './placement';
import { laterTimes, paceOf } from './timing';
import { tripsFor, usualTrip } from './trips';

// A marker that would slip back by less than this many hops is held. More is a correction, and is shown.
const JITTER_HOPS = 1;

const NOT_ON_ROUTE = {
    route: null, startIndex: null, stopIndex: null, endIndex: null, bus: null, reason: 'notOnRoute', laterTimes: []
};

/**
 * Each departure of one service at one stop, laid on its route:
 * `{route, startIndex, stopIndex, endIndex, bus, reason, laterTimes}`. `now` is when the reply was received.
 * docs/route.md describes the fields and the method.
 */
export function traceDepartures({ routes, stopsByCode, stopCode, departures, now }) {
    const layouts = new Map(routes.map(route => [route, layOut(route, stopsByCode)]));

    const sightings = departures.map(departure => {
        const trips = tripsFor(routes, stopCode, departure);
        const listedSeconds = Math.max(0, departure.estimatedArrival - now) / SECOND;
        const located = departure.monitored && departure.lat !== null;
        const [best] = (located ? trips : [])
            .map(trip => ({ trip, listedSeconds, ...placeBus(layouts.get(trip.route), trip, departure, listedSeconds) }))
            .filter(({ bus }) => bus)
            .sort((a, b) => a.cost - b.cost);

        return best ? { ...best, reason: null } : { trip: trips[0], bus: null, reason: located ? 'offRoute' : 'noPosition' };
    });

    return sightings.map(({ trip, bus, reason }, index) => {
        if (!trip) return NOT_ON_ROUTE;

        const pace = paceOf(sightings.filter(other => other.bus && other.trip.route === trip.route));
        const { estimatedArrival } = departures[index];

        return { ...trip, bus, reason, laterTimes: laterTimes(layouts.get(trip.route), trip, { estimatedArrival, now, pace }) };
    });
}

/** The same shape, without a bus or times, for a service that has no departure. `direction` may be null. */
export function traceService({ routes, stopCode, direction }) {
    const trip = usualTrip(routes, stopCode, direction);

    return trip ? { ...trip, bus: null, reason: 'noPosition', laterTimes: [] } : NOT_ON_ROUTE;
}

/** `trace`, with its marker kept where the same bus stood at the last poll if it would slip a little backwards. */
export function holdPosition(previousTrace, trace) {
    const before = previousTrace?.bus;
    if (!before || !trace.bus) return trace;

    const sameVisit = previousTrace.route.direction === trace.route.direction && previousTrace.stopIndex === trace.stopIndex;
    const slip = before.nextIndex + before.fraction - trace.bus.nextIndex - trace.bus.fraction;

    return sameVisit && slip > 0 && slip < JITTER_HOPS ? { ...trace, bus: before } : trace;
}
