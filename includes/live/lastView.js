import { useAlerts } from './alerts';
import { onBoard, peekStop, restoreBoard } from './arrivals';
import { clockOffset, setClockOffset } from './clock';
import { useFavourites } from './favourites';
import { onForegroundChange } from './foreground';
import { useLocation } from './location';
import { useNearby } from './nearby';
import { changeSettings, useSettings } from './settings';
import { indexStops, peekCalls, restoreCalls, useTables } from './tables';
import { SECOND } from '../rules/time';
import { writeLastView } from '../storage/lastView';

// Enough to fill the first screen.
const STOPS_WITH_TIMES = 4;
const FAVOURITES_KEPT = 8;
const SAVE_AFTER = SECOND / 4;

/** Puts back what Nearby last showed, so that it is drawn before SQLite, GPS or DataMall have answered. */
export function restoreLastView(view) {
    setClockOffset(view.clockOffset);
    useTables.setState({ stopsByCode: indexStops(view.stops) });
    useFavourites.setState({ list: view.favourites });
    useNearby.setState({ ...view.nearby, fromFix: false });
    for (const { stopCode, board, calls } of view.times) {
        if (board) restoreBoard(board);
        restoreCalls(stopCode, calls);
    }
}

function currentView() {
    const nearby = useNearby.getState();
    const times = nearby.around.slice(0, STOPS_WITH_TIMES)
        .map(({ stop }) => ({ stopCode: stop.code, board: peekStop(stop.code).board, calls: peekCalls(stop.code) }));
    const named = times
        .flatMap(({ board, calls }) => [...calls, ...board?.services.flatMap(service => service.departures) ?? []]);
    const codes = new Set([...nearby.around.map(({ stop }) => stop.code), ...named.map(each => each.destinationCode)]);

    return {
        nearby,
        times,
        stops: [...codes].map(code => useTables.getState().stopsByCode.get(code)).filter(Boolean),
        favourites: useFavourites.getState().list.slice(0, FAVOURITES_KEPT),
        hasAlerts: useAlerts.getState().active.length > 0,
        clockOffset: clockOffset()
    };
}

function save() {
    // Without this copy the next launch is only slower, so a failure is not worth a message.
    writeLastView(currentView()).catch(() => {});

    const { fix } = useLocation.getState();
    if (fix && (fix.lat !== useSettings.getState().lastLat || fix.lon !== useSettings.getState().lastLon)) {
        changeSettings({ lastLat: fix.lat, lastLon: fix.lon }, { quietly: true });
    }
}

export function keepLastView() {
    let timer = null;
    const saveSoon = () => {
        timer ??= setTimeout(() => {
            timer = null;
            save();
        }, SAVE_AFTER);
    };

    [useNearby, useFavourites, useAlerts].forEach(store => store.subscribe(saveSoon));
    useTables.subscribe((tables, before) => tables.hasRoutes !== before.hasRoutes && saveSoon());
    onBoard(saveSoon);
    onForegroundChange(inView => inView || save());
}
