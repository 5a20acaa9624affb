import { gap, toPoint } from './layout';

const K = globalThis.K ?? {};
const POSITION_ERROR = K.pe ?? 12;
const BEND_SHARE = K.bs ?? 0.3;
const USUAL_SLACK = K.us ?? 0.005;
const END_SHARE = K.es ?? 0.2;
const TAIL = K.tail ?? 4;
const ETA_ERROR = K.ee ?? 0.35;
const ETA_SLACK = K.sl ?? 90;
const OFF_ROUTE = K.off ?? 150;
const AT_STOP = 30;
const JUST_PAST = 300;
const DUE = 60;

const surprise = deviations => (TAIL + 1) / 2 * Math.log(1 + deviations ** 2 / TAIL);

function fitHop(from, hop, position) {
    const { point: to, straight, road } = hop;
    const behind = gap(from, position);
    const ahead = gap(position, to);
    if (behind + ahead > road + 2 * OFF_ROUTE) return null;

    const along = straight > 0 ? (behind ** 2 - ahead ** 2 + straight ** 2) / (2 * straight) : 0;
    const aside = Math.sqrt(Math.max(0, behind ** 2 - along ** 2));
    const overshoot = Math.max(0, -along, along - straight);
    const bend = Math.sqrt((road * (1 + USUAL_SLACK)) ** 2 - straight ** 2) / 2;
    const fraction = behind / (behind + ahead || 1);
    const spread = POSITION_ERROR + BEND_SHARE * bend * (END_SHARE + (1 - END_SHARE) * 4 * fraction * (1 - fraction));
    const endSpread = POSITION_ERROR * (K.ep ?? 0.5) + (K.eb ?? 0.3) * (road - straight);
    if (Math.hypot(aside, overshoot) > bend + OFF_ROUTE) return null;

    return { fraction, cost: Math.log(spread) + (K.lp ?? 0.5) * Math.log(road + POSITION_ERROR) + surprise(Math.hypot(aside / spread, overshoot / endSpread)) };
}

export function placeBus(layout, { startIndex, stopIndex }, departure, listedSeconds) {
    const position = toPoint(departure);
    const stop = layout[stopIndex];
    const fromStop = stop.point ? gap(stop.point, position) : Infinity;
    const atStop = { bus: { nextIndex: stopIndex, fraction: 1, stopsAway: 0 }, usualSeconds: 0, cost: 0 };
    if (fromStop <= AT_STOP && (listedSeconds <= DUE || stopIndex === startIndex)) return atStop;

    let best = null;
    for (let nextIndex = startIndex + 1; nextIndex <= stopIndex; nextIndex++) {
        const before = layout[nextIndex - 1];
        const hop = layout[nextIndex];
        const fit = hop.straight !== null && fitHop(before.point, hop, position);
        if (!fit) continue;

        const usualSeconds = stop.seconds - hop.seconds + (1 - fit.fraction) * (hop.seconds - before.seconds);
        const cost = fit.cost + surprise(Math.log((listedSeconds + ETA_SLACK) / (usualSeconds + ETA_SLACK)) / ETA_ERROR);
        if (!best || cost < best.cost) {
            best = { bus: { nextIndex, fraction: fit.fraction, stopsAway: stopIndex - nextIndex + 1 }, usualSeconds, cost };
        }
    }

    return best ?? (listedSeconds <= DUE && fromStop <= JUST_PAST ? atStop : null);
}
