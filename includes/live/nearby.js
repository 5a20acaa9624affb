import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import { chooseNearby } from '../rules/nearby';
import { watchStop } from './arrivals';
import { useLocation } from './location';
import { changeSettings, useSettings } from './settings';
import { useTables } from './tables';

/**
 * `around` is `{stop, distanceM}`, nearest first, measured from `centre`. `isPlace` says that the centre is the stop
 * that the rider chose. `fromFix` says that it is this run's fix, and not a position stored by an earlier one.
 */
export const useNearby = create(() => ({ around: [], centre: null, isPlace: false, fromFix: false }));

export const nearestStop = () => useNearby.getState().around[0]?.stop;

function positionOfRider() {
    const { permission, fix } = useLocation.getState();
    const { lastLat: lat, lastLon: lon } = useSettings.getState();
    if (permission === 'denied' || permission === 'undecided') return null;
    if (fix) return { lat: fix.lat, lon: fix.lon };

    return lat === null || lon === null ? null : { lat, lon };
}

function update() {
    const { stops, stopsByCode } = useTables.getState();
    // Until the whole table is here, the stored view stands.
    if (stops.length === 0) return;

    const before = useNearby.getState();
    const next = chooseNearby(stops, positionOfRider(), stopsByCode.get(useSettings.getState().placeCode));
    useNearby.setState(replaceEqualDeep(before, { ...next, fromFix: useLocation.getState().fix !== null }), true);
}

/** Makes a stop the rider's place, for whenever their position is of no use. */
export const choosePlace = stopCode => changeSettings({ placeCode: stopCode, lastLat: null, lastLon: null });

/** Keeps Nearby's list right, and its first stop polled whatever screen is showing. */
export function startNearby() {
    let watched = {};
    const watchNearest = () => {
        const stopCode = nearestStop()?.code;
        if (stopCode === watched.stopCode) return;

        watched.stop?.();
        watched = { stopCode, stop: stopCode && watchStop(stopCode) };
    };

    useNearby.subscribe(watchNearest);
    watchNearest();

    useLocation.subscribe(update);
    useSettings.subscribe(update);
    useTables.subscribe((tables, before) => tables.stops !== before.stops && update());
    update();
}
