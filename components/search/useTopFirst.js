import { useEffect, useMemo, useState } from 'react';

import { afterPaint } from '../../includes/live/afterPaint';

const ABOVE_KEYBOARD = 5;

/** The results to draw. Those above the keyboard change in the frame of the keystroke, and the rest in the next. */
export function useTopFirst(results) {
    const [drawn, setDrawn] = useState(null);

    useEffect(() => afterPaint(() => setDrawn(results)), [results]);

    return useMemo(() => {
        if (!results || results === drawn || results.length <= ABOVE_KEYBOARD) return results;
        const top = results.slice(0, ABOVE_KEYBOARD);
        if (top.every((place, index) => place === drawn?.[index])) return drawn;

        return [...top, ...drawn?.slice(ABOVE_KEYBOARD, results.length) ?? []];
    }, [results, drawn]);
}
