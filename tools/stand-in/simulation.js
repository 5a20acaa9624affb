import { serviceDay } from '../../includes/rules/serviceHours';
import { MINUTE, SECOND } from '../../includes/rules/time';
import { seededRandom } from '../seededRandom';
import { DWELL, positionAfter, randomFor } from './network';
import { writeService } from './wire';

// Traffic puts a bus up to twice this far ahead of its timetable or behind it, and never moves it backwards.
const SWAY = 45 * SECOND;
const SWAY_PERIOD = 15 * MINUTE;
const LOADS = ['SEA', 'SEA', 'SEA', 'SDA', 'SDA', 'LSD'];
const TYPES = ['SD', 'SD', 'SD', 'DD', 'DD', 'DD', 'BD'];
// Two trips that may be running late, and enough after them to fill three slots.
const TRIPS_AROUND = [-1, 0, 1, 2, 3, 4];

function timetableOf(route) {
    const random = randomFor(route.serviceNo, route.direction);
    const headway = (7 + 4 * random()) * MINUTE;

    return { headway, phase: headway * random(), seed: Math.floor(random() * 2 ** 32) };
}

/** Everything about a trip follows from its number and the time, so every stop and every poll sees the same bus. */
function tripAt(timetable, number, now) {
    const random = seededRandom(timetable.seed + Math.imul(number, 7919));
    const departure = timetable.phase + (number + 0.25 * random()) * timetable.headway;
    const swayPhase = 2 * Math.PI * random();
    const sinceDeparture = now - departure;
    const sway = SWAY * (Math.sin(swayPhase + 2 * Math.PI * Math.max(sinceDeparture, 0) / SWAY_PERIOD) - Math.sin(swayPhase));
    const elapsed = sinceDeparture + sway;
    const fullness = random() + 0.15 * Math.sin(elapsed / (10 * MINUTE));

    return {
        departure,
        elapsed,
        monitored: sinceDeparture >= 0,
        load: sinceDeparture >= 0 ? LOADS[Math.max(0, Math.min(LOADS.length - 1, Math.floor(fullness * LOADS.length)))] : 'SEA',
        type: TYPES[Math.floor(random() * TYPES.length)],
        wheelchair: random() < 0.95
    };
}

// Where the table cannot say, the bus runs.
const isWithinHours = (call, instant) => serviceDay([call.hours], instant)?.running ?? true;

function nextBuses(route, calls, now, serviceHours) {
    const timetable = timetableOf(route);
    const { originCode, destinationCode } = route;

    return calls
        .flatMap(call => {
            const latest = Math.floor((now - call.after - timetable.phase) / timetable.headway);

            return TRIPS_AROUND.map(step => tripAt(timetable, latest + step, now))
                .filter(trip => trip.elapsed <= call.after + DWELL)
                .filter(trip => !serviceHours || isWithinHours(call, trip.departure + call.after))
                .map(trip => ({ ...trip, visit: call.visit, arrival: now + call.after - trip.elapsed }));
        })
        .sort((a, b) => a.arrival - b.arrival)
        .slice(0, 3)
        .map(bus => ({ ...bus, originCode, destinationCode, ...bus.monitored && positionAfter(route, bus.elapsed) }));
}

/** The `Services` of a stop at an instant. */
export function simulatedServices(network, stopCode, now, serviceHours) {
    return network.routesAt(stopCode).flatMap(({ route, calls }) => {
        const buses = nextBuses(route, calls, now, serviceHours);

        return buses.length > 0 ? [writeService(route, buses)] : [];
    });
}
