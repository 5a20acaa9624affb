import { SECOND } from '../time';

const K = globalThis.K ?? {};
const SECONDS_AT_STOP = K.dwell ?? 25;
const STREET_SPEED = (K.v1 ?? 25) / 3.6;
const OPEN_ROAD_SPEED = (K.v2 ?? 50) / 3.6;
const STREET_METRES = K.sm ?? 800;
const USUAL_PACE_WEIGHT = K.w ?? 2400;
const PACE_LIMIT = K.pl ?? 1.3;

export const runningSeconds = metres => SECONDS_AT_STOP + Math.min(metres, STREET_METRES) / STREET_SPEED
    + Math.max(0, metres - STREET_METRES) / OPEN_ROAD_SPEED;

export function paceOf(approaches) {
    const total = key => approaches.reduce((sum, approach) => sum + approach[key], USUAL_PACE_WEIGHT);

    return Math.min(PACE_LIMIT, Math.max(1 / PACE_LIMIT, total('listedSeconds') / total('usualSeconds')));
}

export function laterTimes(layout, { stopIndex, endIndex }, leavesAt, pace) {
    const start = layout[stopIndex].seconds;

    return layout.slice(stopIndex + 1, endIndex + 1).map(({ seconds }) => leavesAt + Math.round((seconds - start) * pace * SECOND));
}
