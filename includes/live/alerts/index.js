import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { LiveCountdown } from '../../device/countdown';
import * as notifications from '../../device/notifications';
import { traceDepartures } from '../../rules/route/trace';
import { SECOND } from '../../rules/time';
import * as storage from '../../storage/alerts';
import { onBoard, watchStop } from '../arrivals';
import { now, toPhoneTime } from '../clock';
import { isForeground, onForegroundChange } from '../foreground';
import { loadRoutes, useTables } from '../tables';
import { createAlerts } from './createAlerts';

// The tap that launches the app can be reported both as an event and as the reason for the launch.
const SAME_TAP_WITHIN = 2 * SECOND;

/** `active` is the alerts whose countdown is running, soonest first. `saveFailed` holds while a change is not stored. */
export const useAlerts = create(() => ({ active: [], saveFailed: false }));

function setTimer(work, delay) {
    const timer = setTimeout(work, delay);

    return () => clearTimeout(timer);
}

async function countStopsAway({ serviceNo, stopCode, row, slot, seenAt }) {
    const routes = await loadRoutes(serviceNo);
    const { stopsByCode } = useTables.getState();

    return traceDepartures({ routes, stopsByCode, stopCode, departures: row, now: seenAt })[slot].bus?.stopsAway ?? null;
}

const alerts = createAlerts({
    storage,
    notifications,
    countdown: LiveCountdown,
    clock: { now, toPhoneTime, setTimer },
    arrivals: { onBoard, watchStop },
    foreground: { isForeground, onForegroundChange },
    places: { nameOf: code => useTables.getState().stopsByCode.get(code)?.description ?? null, countStopsAway },
    newId: randomUUID,
    onChange: useAlerts.setState
});

let openStop = null;
let lastTap = null;

function onTap(stopCode) {
    if (typeof stopCode !== 'string') return;
    if (lastTap?.stopCode === stopCode && Math.abs(Date.now() - lastTap.at) < SAME_TAP_WITHIN) return;
    lastTap = { stopCode, at: Date.now() };
    openStop(stopCode);
}

/** Settles the stored alerts from the clock, then keeps them running. Rejects if the database cannot be opened. */
export async function startAlerts({ onOpenStop }) {
    const isFirstCall = openStop === null;
    openStop = onOpenStop;
    if (isFirstCall) {
        notifications.listen(onTap);
        // A tap that cannot be read leaves the app on its first screen, which is no reason to stop the launch.
        LiveCountdown.listen(onTap).catch(() => {});
    }

    await alerts.start();
}

export const { saveAlert } = alerts;

export const cancelAlert = alerts.AlertService.cancel;

export async function readAlertAccess() {
    const [permission, exactAlarms] = await Promise.all([notifications.readPermission(), LiveCountdown.readExactAlarms()]);

    return { permission, exactAlarms, ticksWhenLocked: LiveCountdown.ticksWhenLocked };
}

export const { openExactAlarmSettings } = LiveCountdown;
