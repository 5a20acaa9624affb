const indexesOf = (route, stopCode) => route.stops.flatMap((stop, index) => (stop.stopCode === stopCode ? [index] : []));

function tripOn(route, stopCode, { originCode, destinationCode, visit }) {
    const visits = indexesOf(route, stopCode);
    if (visits.length === 0) return null;

    const lastIndex = route.stops.length - 1;
    const origin = indexesOf(route, originCode).find(index => index <= visits.at(-1));
    const startIndex = origin ?? 0;
    // LTA can count a second visit that the table lacks, as when a bus enters an interchange and then leaves it.
    const ownVisits = visits.filter(index => index >= startIndex);
    const stopIndex = ownVisits[visit - 1] ?? (visit > 1 ? ownVisits.at(-1) : ownVisits[0]);
    // A figure-of-eight passes its terminal halfway and goes on.
    const destinations = indexesOf(route, destinationCode).filter(index => index >= stopIndex && index > startIndex);
    const destination = destinations.includes(lastIndex) ? lastIndex : destinations[0];
    const endIndex = destination ?? lastIndex;

    // The destination says most about the direction, then the origin; a whole trip is likelier than a short one.
    const misfit = (destination === undefined ? 8 : 0) + (origin === undefined ? 4 : 0)
        + (visit > ownVisits.length ? 2 : 0) + (startIndex > 0 || endIndex < lastIndex ? 1 : 0);

    return { misfit, trip: { route, startIndex, stopIndex, endIndex } };
}

/** The trips that agree best with a departure's origin, destination and visit. Twin loops give more than one. */
export function tripsFor(routes, stopCode, departure) {
    const found = routes.map(route => tripOn(route, stopCode, departure)).filter(Boolean);
    const least = Math.min(...found.map(({ misfit }) => misfit));

    return found.filter(({ misfit }) => misfit === least).map(({ trip }) => trip);
}

/** The whole trip that a rider would board here: in `direction` if that calls, and else one that goes on from here. */
export function usualTrip(routes, stopCode, direction) {
    const trips = tripsFor(routes, stopCode, { visit: 1 });

    return trips.find(trip => trip.route.direction === direction)
        ?? trips.find(trip => trip.stopIndex < trip.endIndex)
        ?? trips[0];
}
