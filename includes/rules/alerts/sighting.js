import { departuresOf, followBus } from '../followBus';

/** What one poll says of one bus, in an alert's fields. `row` and `slot` let the next poll find the bus again. */
export function sightingOf(board, departures, slot) {
    const { estimatedArrival, originCode, destinationCode, visit, load, monitored } = departures[slot];

    return {
        targetArrival: estimatedArrival,
        originCode,
        destinationCode,
        visit,
        load,
        monitored,
        seenAt: board.receivedAt,
        sample: Boolean(board.sample),
        row: departures,
        slot
    };
}

const pollOf = sighting => ({ departures: sighting.row, receivedAt: sighting.seenAt });

/** Whether two sightings of one service at one stop are of the same bus. */
export function isSameBus(a, b) {
    const [earlier, later] = a.seenAt <= b.seenAt ? [a, b] : [b, a];

    return a.destinationCode === b.destinationCode && followBus(pollOf(earlier), earlier.slot, pollOf(later)) === later.slot;
}

/** Looks for an earlier sighting's bus on a later board. `sighting` is null if it is not there. */
export function findAgain(serviceNo, earlier, board) {
    const departures = departuresOf(board, { ...earlier, serviceNo });
    const slot = followBus(pollOf(earlier), earlier.slot, { departures, receivedAt: board.receivedAt });

    return { serviceListed: departures.length > 0, sighting: slot < 0 ? null : sightingOf(board, departures, slot) };
}
