import { afterPaint } from './afterPaint';
import { SECOND } from '../rules/time';

// Long enough for the first times on a slow phone, and short enough for a rider whose GPS never answers.
const LONGEST_WAIT = 4 * SECOND;

let release;
const shown = new Promise(resolve => {
    release = resolve;
});

/** A screen calls this once it has drawn the answer to its first request, or has none to wait for. */
export function firstTimesAreShown() {
    afterPaint(release);
}

/** Work that the first times do not need waits for this, to leave them the network and the processor. */
export const afterFirstTimes = () => Promise.race([shown, new Promise(resolve => setTimeout(resolve, LONGEST_WAIT))]);
