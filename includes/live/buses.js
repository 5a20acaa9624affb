import { useMemo, useState } from 'react';

import { useAlerts } from './alerts';
import { useRoutes, useTables } from './tables';
import { findAlert } from '../rules/alerts';
import { followBus } from '../rules/followBus';
import { traceDepartures } from '../rules/route/trace';
import { carryBuses } from '../rules/routeLine';

const NONE = [];

/** One row of a stop's services: the `board`, the `row`, and its buses as a `poll` of `{departures, receivedAt}`. */
export function useServicePoll({ polls: { board }, rows }, rowKey) {
    const row = rows.find(({ key }) => key === rowKey);
    const departures = row?.service?.departures ?? NONE;
    const receivedAt = board?.receivedAt ?? 0;

    return { board, row, poll: useMemo(() => ({ departures, receivedAt }), [departures, receivedAt]) };
}

/** Where the bus that the rider picked, `{index}`, stands now that later polls have shifted the slots. −1 once it is gone. */
export function useFollowedBus(pick, poll) {
    const [last, setLast] = useState({ pick, poll, index: pick?.index ?? -1 });
    if (last.pick === pick && last.poll === poll) return last.index;

    const index = last.pick === pick ? followBus(last.poll, last.index, poll) : pick?.index ?? -1;
    setLast({ pick, poll, index });

    return index;
}

/** The service's `routes`, undefined until they are here, and the poll's `buses` laid on them. */
export function useBusesOnRoute(stopCode, serviceNo, poll) {
    const routes = useRoutes(serviceNo);
    const stopsByCode = useTables(tables => tables.stopsByCode);
    const traces = useMemo(
        () => (routes
            ? traceDepartures({ routes, stopsByCode, stopCode, departures: poll.departures, now: poll.receivedAt })
            : NONE),
        [routes, stopsByCode, stopCode, poll]
    );

    const [last, setLast] = useState(() => ({ ...poll, traces, buses: carryBuses(null, poll, traces) }));
    if (last.traces === traces) return { routes, buses: last.buses };

    const buses = carryBuses(last, poll, traces);
    setLast({ ...poll, traces, buses });

    return { routes, buses };
}

/** For each row of a stop that has alerts, by its key, the indexes of the buses that they are on. */
export function useAlertedBuses(stopCode, rows) {
    const active = useAlerts(alerts => alerts.active);

    return useMemo(() => Object.fromEntries(rows.map(({ key, serviceNo, service }) => [
        key,
        (service?.departures ?? [])
            .flatMap((departure, index) => (findAlert(active, { stopCode, serviceNo, departure }) ? [index] : []))
    ]).filter(([, indexes]) => indexes.length > 0)), [rows, active, stopCode]);
}
