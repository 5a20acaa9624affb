import { useTables } from '../../includes/live/tables';
import { SECOND } from '../../includes/rules/time';

const PAUSE = SECOND / 4;

const pause = () => new Promise(resolve => setTimeout(resolve, PAUSE));

/** Runs the deferred code a piece at a time while the rider reads, so that no later tap has to. */
export async function warmUp(pieces) {
    for (const run of pieces) {
        do await pause(); while (useTables.getState().download);

        try {
            run();
        } catch {
            // The screen that needs it will fail in the same way, and can say so.
        }
    }
}
