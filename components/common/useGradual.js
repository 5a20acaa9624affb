import { startTransition, useEffect, useState } from 'react';

import { afterPaint } from '../../includes/live/afterPaint';

/** How many of a long list's rows to draw so far: `first` at once, and the rest a few at a time, where a tap can interrupt. */
export function useGradual(total, first, step = first) {
    const [count, setCount] = useState(first);
    const unfinished = count < total;

    useEffect(
        () => (unfinished ? afterPaint(() => startTransition(() => setCount(count + step))) : undefined),
        [count, unfinished, step]
    );

    return count;
}
