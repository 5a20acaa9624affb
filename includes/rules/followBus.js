import { metresBetween } from './distance';
import { MINUTE, SECOND } from './time';

// DataMall gives no vehicle id, so every way of pairing the buses of two polls is priced, and the cheapest wins.
// A cost is the negative logarithm of a likelihood, with times in seconds: one more unit is e times less likely.

const SLOTS = 3;
// How an ETA moves in a minute: it slips a little, and its spread grows with the root of the time.
const SLIP = 5;
const SPREAD = 22;
// A bus leaves the list about this long after its ETA, give or take the same again.
const LISTED_LATE = 45;
const USUAL_HEADWAY = 720;
const BUNCHED_WITHIN = 2 * MINUTE;
// Nine buses in ten go no faster than this from one poll to the next.
const BRISK_METRES_A_SECOND = 6;

const COST = {
    withdrawn: 6,
    pushedOut: 1,
    joinedBehind: Math.log(USUAL_HEADWAY),
    joinedClose: Math.log(USUAL_HEADWAY) + 2,
    joinedAhead: Math.log(USUAL_HEADWAY) + 5,
    overtook: 0.5,
    otherTrip: 7,
    otherVehicle: 6,
    otherPlan: 2.5,
    otherLoad: 3,
    tooFar: 4,
    lostPosition: 3
};

/** How far an ETA may have moved between the polls, counting only the time until the bus was due. */
function expectedDrift(bus, { from, to }) {
    const minutes = Math.max(1, (Math.min(to, bus.estimatedArrival) - from) / MINUTE);

    return { slip: SLIP * minutes, spread: SPREAD * Math.sqrt(minutes) };
}

/** The chance that the bus has called at the stop and left by the later poll. */
function chanceOfHavingLeft(bus, span) {
    const { slip, spread } = expectedDrift(bus, span);
    const overdue = (span.to - bus.estimatedArrival) / SECOND - slip - LISTED_LATE;

    return 1 / (1 + Math.exp(-overdue / (spread + LISTED_LATE / 3)));
}

const differ = (a, b) => Boolean(a && b && a !== b);

function costOfLooks(was, is, span) {
    const placed = [was, is].every(bus => Number.isFinite(bus.lat));
    const minutes = Math.max(1, (span.to - span.from) / MINUTE);
    const gained = Math.max(0, was.estimatedArrival - is.estimatedArrival);
    const reach = BRISK_METRES_A_SECOND * (minutes * MINUTE + gained) / SECOND;

    return (differ(was.visit, is.visit) || differ(was.destinationCode, is.destinationCode) ? COST.otherTrip : 0)
        // Until a bus sets off, its type is only what was planned.
        + (differ(was.busType, is.busType) ? (was.monitored ? COST.otherVehicle : COST.otherPlan) : 0)
        + (differ(was.load, is.load) ? Math.max(0, COST.otherLoad - Math.log(minutes)) : 0)
        + (placed ? Math.min(COST.tooFar, (metresBetween(was, is) / reach) ** 2 / 2) : 0)
        + (was.monitored && !is.monitored ? COST.lostPosition : 0);
}

function costOfPair(was, is, span) {
    const { slip, spread } = expectedDrift(was, span);
    const surprise = ((is.estimatedArrival - was.estimatedArrival) / SECOND - slip) / spread;
    // Student's t with two degrees of freedom: real ETAs leap far more often than a bell curve allows.
    const drift = Math.log(Math.sqrt(8) * spread) + 1.5 * Math.log(1 + surprise ** 2 / 2);
    // A bus that was about due cannot be held up for long, since it has hardly any road left.
    const isBackOnTheRoad = surprise > 0 && is.estimatedArrival - span.to > MINUTE;
    const stalled = isBackOnTheRoad ? -Math.log(1 - 0.95 * chanceOfHavingLeft(was, span)) : 0;

    return drift + stalled + costOfLooks(was, is, span);
}

const lastTime = departures => Math.max(...departures.map(bus => bus.estimatedArrival));

function costOfLeaving(bus, after, span) {
    if (after.length >= SLOTS && bus.estimatedArrival > lastTime(after)) return COST.pushedOut;

    return -Math.log(chanceOfHavingLeft(bus, span) + Math.exp(-COST.withdrawn));
}

/** A new bus is expected behind the known ones, give or take how far the last of them may have moved. */
function costOfJoining(bus, before, span) {
    const last = before[before.length - 1];
    const slack = expectedDrift(last, span).spread * SECOND;
    const gap = bus.estimatedArrival - last.estimatedArrival;
    if (gap < -slack) return COST.joinedAhead;

    return gap < BUNCHED_WITHIN ? COST.joinedClose : COST.joinedBehind;
}

function cheapestPairing(before, after, span) {
    const pairs = before.map(was => after.map(is => costOfPair(was, is, span)));
    const leaving = before.map(bus => costOfLeaving(bus, after, span));
    const joining = after.map(bus => costOfJoining(bus, before, span));
    let best = { cost: Infinity, places: [] };

    function extend(places, cost) {
        const next = places.length;
        if (next === before.length) {
            const total = joining.reduce((sum, price, place) => sum + (places.includes(place) ? 0 : price), cost);
            if (total < best.cost) best = { cost: total, places };

            return;
        }
        after.forEach((_, place) => {
            if (places.includes(place)) return;
            const overtaken = places.filter(other => other > place).length;
            extend([...places, place], cost + pairs[next][place] + overtaken * COST.overtook);
        });
        extend([...places, -1], cost + leaving[next]);
    }
    extend([], 0);

    return best.places;
}

/**
 * Where the bus at `index` of one poll stands in a later one, or -1 if it is no longer listed.
 * `before` and `after` are `{ departures, receivedAt }` of one service row, which has at most three buses.
 */
export function followBus(before, index, after) {
    if (!before.departures[index]) return -1;
    const span = { from: before.receivedAt, to: Math.max(before.receivedAt, after.receivedAt) };

    return cheapestPairing(before.departures, after.departures, span)[index] ?? -1;
}

/**
 * The buses of a board's row for this service and direction, or none. A service can stand twice, once for each
 * direction, and a short trip shares only one of its ends with the rest of its row.
 */
export function departuresOf(board, { serviceNo, destinationCode, originCode }) {
    const rows = board.services.filter(service => service.serviceNo === serviceNo).map(service => service.departures);
    const rowWith = test => rows.find(departures => departures.some(test));

    return rowWith(bus => bus.destinationCode === destinationCode && bus.originCode === originCode)
        ?? rowWith(bus => !differ(bus.destinationCode, destinationCode))
        ?? rowWith(bus => bus.originCode === originCode)
        ?? [];
}
