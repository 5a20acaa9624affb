import { followBus } from './followBus';
import { holdPosition } from './route/trace';

// Folding a single stop would save no room.
const FEWEST_FOLDED = 2;

/**
 * One poll's buses as `{id, trace}`. A bus keeps its id from the poll before, so that its marker glides, and its
 * place if it would slip back. A poll is `{departures, receivedAt}`; the one before also has its `buses`.
 */
export function carryBuses(before, poll, traces) {
    const buses = traces.map((trace, index) => ({ id: `${poll.receivedAt}-${index}`, trace }));

    before?.buses.forEach((earlier, was) => {
        const index = followBus(before, was, poll);
        if (index >= 0) buses[index] = { id: earlier.id, trace: holdPosition(earlier.trace, traces[index]) };
    });

    return buses;
}

/**
 * The approach as it is drawn, from the furthest bus down to the rider's stop: `{stop: index}`, `{marker: bus}` just
 * before that bus's next stop, and `{fold: count}` for stops where nothing happens.
 * `trace` is the chosen bus's; `buses` are `{id, trace}` and may be on other routes or visits.
 */
export function approachLine(trace, buses, unfolded) {
    const marked = buses
        .filter(bus => bus.trace.bus && bus.trace.route.direction === trace.route.direction)
        // On a loop, a bus bound for the other visit may be past this one, or be the chosen vehicle itself.
        .filter(bus => bus.trace.bus.nextIndex <= trace.stopIndex)
        .filter(bus => bus.trace === trace || !isSameVehicle(bus.trace, trace))
        .sort((a, b) => a.trace.bus.fraction - b.trace.bus.fraction);
    const nextStops = marked.map(bus => bus.trace.bus.nextIndex);
    const kept = new Set([trace.stopIndex, ...nextStops.flatMap(index => [index - 1, index])]);

    const line = [];
    let skipped = [];
    for (let index = Math.max(0, Math.min(...kept)); index <= trace.stopIndex; index++) {
        if (!kept.has(index)) {
            skipped.push({ stop: index });
            continue;
        }
        line.push(...(unfolded || skipped.length < FEWEST_FOLDED ? skipped : [{ fold: skipped.length, before: index }]));
        line.push(...marked.filter(bus => bus.trace.bus.nextIndex === index).map(marker => ({ marker })), { stop: index });
        skipped = [];
    }

    return line;
}

function isSameVehicle(a, b) {
    return Boolean(b.bus) && a.stopIndex !== b.stopIndex
        && a.bus.nextIndex === b.bus.nextIndex && a.bus.fraction === b.bus.fraction;
}
