import { useState } from 'react';

import { refreshStops } from '../../includes/live/arrivals';

/** The props of a pull to refresh. The Refresh button calls the same `onRefresh`. */
export function useRefresh() {
    const [refreshing, setRefreshing] = useState(false);

    async function onRefresh() {
        setRefreshing(true);
        await refreshStops();
        setRefreshing(false);
    }

    return { refreshing, onRefresh };
}
