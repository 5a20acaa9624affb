import { MINUTE, SECOND } from '../time';

const KM_PER_HOUR = 1000 / 3600;

// Slowing, boarding and pulling out. More riders board at a station or an interchange.
const STOP_SECONDS = 20;
const BUSY_STOP_SECONDS = 50;
// A hop begins at the speed of a street with traffic lights. What is left of a long one is open road.
const STREET_METRES = 400;
const STREET_SPEED = 25 * KM_PER_HOUR;
const OPEN_ROAD_SPEED = 55 * KM_PER_HOUR;
// A road that is this much longer than the straight line turns at a junction, and waits there.
const TURN_METRES = 300;
const TURN_SECONDS = 45;
// Everything takes this much longer in the city centre, fading to nothing at its edge.
const CITY_DELAY = 0.4;
const CITY_METRES = 4000;

// The usual pace weighs as much as this many seconds of the listed buses' own, so one red light changes little.
const USUAL_PACE_SECONDS = 2700;
const PACE_LIMIT = 1.3;
// LTA's times lag a due bus by up to this. One that is later still has been held up, and so are its later stops.
const USUAL_LAG = MINUTE;

/** The usual seconds for one hop and the stop that ends it. Lengths are in metres. */
export function hopSeconds({ road, straight, fromCity, busy }) {
    const driving = Math.min(road, STREET_METRES) / STREET_SPEED + Math.max(0, road - STREET_METRES) / OPEN_ROAD_SPEED;
    const turning = TURN_SECONDS * Math.min(1, (road - (straight ?? road)) / TURN_METRES);
    const crowding = 1 + CITY_DELAY * Math.max(0, 1 - fromCity / CITY_METRES);

    return (driving + turning + (busy ? BUSY_STOP_SECONDS : STOP_SECONDS)) * crowding;
}

/** How much longer than usual the road takes now, from `{listedSeconds, usualSeconds}` of each bus on its way. */
export function paceOf(approaches) {
    const total = key => approaches.reduce((sum, approach) => sum + approach[key], USUAL_PACE_SECONDS);

    return Math.min(PACE_LIMIT, Math.max(1 / PACE_LIMIT, total('listedSeconds') / total('usualSeconds')));
}

/** The instant at each stop after the rider's, to the end of the trip. None is in the past. */
export function laterTimes(layout, { stopIndex, endIndex }, { estimatedArrival, now, pace }) {
    const here = Math.max(estimatedArrival, now - USUAL_LAG);

    return layout.slice(stopIndex + 1, endIndex + 1)
        .map(({ seconds }) => Math.max(now, here + Math.round((seconds - layout[stopIndex].seconds) * pace) * SECOND));
}
