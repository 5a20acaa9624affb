import { useEffect, useState } from 'react';

import { afterPaint } from '../../includes/live/afterPaint';

/** False for a component's first frame. It changes in one go, as FlashList cannot be interrupted while it renders. */
export function useAfterFirstFrame() {
    const [drawn, setDrawn] = useState(false);

    useEffect(() => afterPaint(() => setDrawn(true)), []);

    return drawn;
}
