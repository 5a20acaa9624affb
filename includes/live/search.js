import { useEffect, useMemo } from 'react';
import { create } from 'zustand';

import { useNearby } from './nearby';
import { useTables } from './tables';
import { createSearch } from '../rules/search';
import { STATIONS } from '../rules/stations';

// Indexing this many stops holds up no keystroke.
const SLICE = 400;

const useIndex = create(() => ({ stops: null, search: null }));

async function buildIndex(stops) {
    useIndex.setState({ stops });
    const search = createSearch();
    search.add(STATIONS);

    for (let from = 0; from < stops.length; from += SLICE) {
        await new Promise(resolve => setTimeout(resolve));
        if (useIndex.getState().stops !== stops) return;
        search.add(stops.slice(from, from + SLICE));
    }
    useIndex.setState({ search });
}

/** The stops and stations that match, best first, or null while the index is being built. */
export function useSearchResults(text) {
    const stops = useTables(tables => tables.stops);
    const search = useIndex(index => index.search);
    const centre = useNearby(nearby => nearby.centre);

    useEffect(() => {
        if (useIndex.getState().stops !== stops) buildIndex(stops);
    }, [stops]);

    return useMemo(() => search?.find(text, centre) ?? null, [search, text, centre]);
}
