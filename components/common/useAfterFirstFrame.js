import { useEffect, useState } from 'react';

import { afterPaint } from '../../includes/live/afterPaint';

/**
 * False until a component has drawn its first frame with `ready` true. It changes in one go: FlashList cannot be
 * interrupted while it renders, and a long render that could be would start again at every tick of the clock.
 */
export function useAfterFirstFrame(ready = true) {
    const [drawn, setDrawn] = useState(false);

    useEffect(() => (ready ? afterPaint(() => setDrawn(true)) : undefined), [ready]);

    return drawn;
}
