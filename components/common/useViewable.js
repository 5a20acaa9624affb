import { useCallback, useState } from 'react';

/** The keys of a FlashList's items that are on screen, and the handler that keeps them so. Only those are polled. */
export function useViewable() {
    const [keys, setKeys] = useState(() => new Set());

    return [keys, useCallback(({ viewableItems }) => setKeys(new Set(viewableItems.map(({ item }) => item.key))), [])];
}
