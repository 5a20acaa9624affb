import { deliver, HANDS_OFF } from './delivery';
import {
    afterAbsence, afterCancel, afterDelivery, afterListing, afterRestart, isDue, isFinished, nextChange, settle
} from '../../rules/alerts/states';
import { MINUTE, SECOND } from '../../rules/time';

const RETRY = 30 * SECOND;

const succeeds = work => work().then(() => true, () => false);

/**
 * The local AlertService. A change is made in memory at once, so that the screens agree with the poll that caused it.
 * Then, one alert at a time, it is stored, and only then shown on the phone. Whatever fails is tried again.
 */
export function createAlertService({ storage, notifications, countdown, clock, isForeground, onChange }) {
    const alerts = new Map();
    const stored = new WeakSet();
    const unsaved = new Set();
    const waiting = new Set();
    let queue = Promise.resolve();
    let stopTimer = null;

    const running = () => [...alerts.values()].filter(alert => !alert.ended).sort((a, b) => a.targetArrival - b.targetArrival);

    function inTurn(work) {
        const result = queue.then(work);
        queue = result.catch(() => {});

        return result;
    }

    function publish() {
        onChange({ active: running(), saveFailed: unsaved.size > 0 });

        stopTimer?.();
        const now = clock.now();
        const times = [...alerts.values()].map(alert => (alert.ended ? now + RETRY : nextChange(alert, now)));
        if (waiting.size > 0) times.push(now + HANDS_OFF);
        stopTimer = times.length > 0 ? clock.setTimer(tick, Math.max(0, Math.min(...times) - now)) : null;
    }

    /** A write that fails does not hold back the notification. */
    async function store(id) {
        const alert = alerts.get(id);
        if (stored.has(alert)) return;

        if (await succeeds(() => storage.writeAlert(alert))) {
            stored.add(alert);
            unsaved.delete(id);
        } else {
            unsaved.add(id);
        }
    }

    async function notify(alert) {
        if (alert.ended && !isDue(alert)) return notifications.withdraw(alert.id);
        if (alert.delivery === 'sent') return;

        const delivery = await deliver(alert, { notifications, clock });
        const latest = alerts.get(alert.id);
        if (delivery === 'refused') {
            alerts.set(alert.id, { ...latest, delivery: 'none' });
            throw new Error('The notification was refused.');
        }
        if (delivery === 'wait') waiting.add(alert.id);
        else if (delivery === 'sent') alerts.set(alert.id, afterDelivery(latest, clock.now()));
        else if (delivery !== latest.delivery) alerts.set(alert.id, { ...latest, delivery });
    }

    async function showCountdown(id) {
        const alert = alerts.get(id);
        const moment = { now: clock.now(), awake: isForeground(), toPhoneTime: clock.toPhoneTime };
        if (alert.ended) return countdown.end(id);
        if (alert.liveActivityId) return countdown.update(alert, moment);

        const liveActivityId = await countdown.start(alert, moment);
        alerts.set(id, { ...alerts.get(id), liveActivityId });
    }

    /** Brings the database and the phone into line with one alert. Gives false if the OS refused its notification. */
    async function carryOut(id) {
        const alert = alerts.get(id);
        if (!alert) return true;
        await store(id);
        // A newer change has its own turn coming, and must be stored first.
        if (alerts.get(id) !== alert) return true;

        waiting.delete(id);
        const notified = await succeeds(() => notify(alert));
        await store(id);
        const shown = await succeeds(() => showCountdown(id));
        await store(id);

        const latest = alerts.get(id);
        if (alert.ended && notified && shown && isFinished(latest) && stored.has(latest)) {
            alerts.delete(id);
            await succeeds(() => storage.pruneAlerts([...alerts.keys()]));
        }
        publish();

        return notified;
    }

    /** Applies one of the rules to an alert, after whatever the clock has done to it. */
    function change(id, rule) {
        if (!alerts.has(id)) return Promise.resolve(true);
        const now = clock.now();
        alerts.set(id, rule(settle(alerts.get(id), now), now));
        publish();

        return inTurn(() => carryOut(id));
    }

    const tick = () => Promise.all([...alerts.keys()].map(id => change(id, alert => alert)));

    async function clearLeftovers() {
        const ids = [...alerts.keys()];
        const strays = async () => [...(await notifications.readPending()).keys()].filter(id => !ids.includes(id));

        await Promise.all([
            succeeds(async () => Promise.all((await strays()).map(id => notifications.withdraw(id)))),
            succeeds(() => countdown.endAllBut(ids))
        ]);
    }

    return {
        /** Stores a new alert, arms it and starts its countdown. Gives why it could not, or null. */
        async schedule(alert) {
            if (!await inTurn(() => succeeds(() => storage.writeAlert(alert)))) return 'storage';
            stored.add(alert);
            alerts.set(alert.id, alert);
            if (await change(alert.id, same => same)) return null;
            await change(alert.id, afterCancel);

            return 'unavailable';
        },

        async cancel(id) {
            await change(id, afterCancel);
        },

        /** A good poll: the bus is `minutes` away, or null if it is not listed. `seen` is what else the poll said. */
        async update(id, minutes, seen = {}) {
            await change(id, (alert, now) => (minutes === null
                ? afterAbsence(alert, seen, now)
                : afterListing(alert, { targetArrival: now + minutes * MINUTE, seenAt: now, ...seen }, now)));
        },

        /** Takes up the stored alerts, settled from the clock. Rejects if they cannot be read. */
        async restore() {
            for (const alert of (await storage.readAlerts()).filter(each => !isFinished(each))) {
                stored.add(alert);
                alerts.set(alert.id, afterRestart(alert, clock.now()));
            }
            await Promise.all([tick(), inTurn(clearLeftovers)]);
        },

        change,
        running,
        tick
    };
}
