import { SECOND } from './time';

const POLL_EVERY = 30 * SECOND;
const BACK_OFF = 1.5;
const LONGEST_WAIT = 120 * SECOND;
// LTA's own outages have answered 401 for a while, so one refusal says little about the key.
const REFUSALS_TO_BLAME_KEY = 3;
// The Date header is cut to the second and takes time to arrive. A smaller difference is that, not a wrong clock.
const HEADER_NOISE = 3 * SECOND;

/** How long to leave a stop after its last poll. Asking while offline costs DataMall nothing, so that never slows. */
export function pollWait({ failure, failures }) {
    return !failure || failure === 'offline' ? POLL_EVERY : Math.min(POLL_EVERY * BACK_OFF ** failures, LONGEST_WAIT);
}

export const isKeyToBlame = ({ failure, failures }) => failure === 'key' && failures >= REFUSALS_TO_BLAME_KEY;

/** A reply with no body is DataMall's way to say "no buses" at night, but a fault while buses were still due. */
export const expectsBuses = (board, now) =>
    Boolean(board?.services.some(service => service.departures.some(bus => bus.estimatedArrival > now)));

/**
 * True time less the phone's clock. The server stamped its reply at some moment between `sentAt` and `receivedAt`, so
 * the offset in use stays for as long as it fits that, and minutes do not jump with the network's delay.
 */
export function clockOffsetFrom({ serverTime, sentAt, receivedAt }, current) {
    if (serverTime === null) return 0;

    const fits = offset => serverTime >= sentAt + offset - HEADER_NOISE && serverTime <= receivedAt + offset + HEADER_NOISE;

    return [0, current].find(fits) ?? serverTime + SECOND / 2 - receivedAt;
}
