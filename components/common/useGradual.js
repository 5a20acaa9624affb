import { startTransition, useEffect, useState } from 'react';

/**
 * How many of a long list's rows to draw so far: `first` at once, which should fill the screen, and the rest a few at
 * a time in the background, where a tap can interrupt them.
 */
export function useGradual(total, first, step = first) {
    const [count, setCount] = useState(first);

    useEffect(() => {
        if (count >= total) return undefined;
        let timer;
        const frame = requestAnimationFrame(() => {
            timer = setTimeout(() => startTransition(() => setCount(count + step)));
        });

        return () => {
            cancelAnimationFrame(frame);
            clearTimeout(timer);
        };
    }, [count, total, step]);

    return count;
}
