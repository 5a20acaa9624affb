import { createAlertService } from './alertService';
import { LEADS, MOST_ALERTS } from '../../rules/alerts';
import { findAgain, isSameBus, sightingOf } from '../../rules/alerts/sighting';
import { afterNewLead, isDue, LINGER, minutesLeft, newAlert } from '../../rules/alerts/states';
import { MINUTE, minutesUntil } from '../../rules/time';

// Longer than Alert setup and the permission prompt are likely to stay open.
const BOARDS_KEPT_FOR = 5 * MINUTE;

const refusal = reason => ({ ok: false, reason });

/** Joins the AlertService to the polls and to the rider. It is given its surroundings, so a simulation can run it too. */
export function createAlerts({ arrivals, foreground, places, newId, onChange, ...device }) {
    const { clock, notifications } = device;
    const watched = new Map();
    const latestBoards = new Map();
    let starting = null;
    let isListening = false;
    let saving = Promise.resolve();

    const AlertService = createAlertService({
        ...device,
        isForeground: foreground.isForeground,
        onChange(state) {
            onChange(state);
            if (isListening) watchStops(state.active);
        }
    });

    function watchStops(active) {
        const wanted = new Set(active.filter(alert => !alert.gone).map(alert => alert.stopCode));
        for (const [stopCode, unwatch] of watched) {
            if (wanted.has(stopCode)) continue;
            watched.delete(stopCode);
            unwatch();
        }
        for (const stopCode of wanted) {
            if (!watched.has(stopCode)) watched.set(stopCode, arrivals.watchStop(stopCode));
        }
    }

    function withNames(stopCode, sighting) {
        const stopName = places.nameOf(stopCode) ?? stopCode;

        return { ...sighting, stopName, destinationName: places.nameOf(sighting.destinationCode) };
    }

    const runningAlert = id => AlertService.running().find(alert => alert.id === id);

    /** Follows the poll, so that no alert waits on the route table. */
    async function countStops(id) {
        const alert = runningAlert(id);
        if (!alert) return;
        const stopsAway = await places.countStopsAway(alert).catch(() => null);
        const latest = runningAlert(id);
        if (latest?.row !== alert.row || latest.gone || latest.stopsAway === stopsAway) return;

        await AlertService.change(id, current => ({ ...current, stopsAway }));
    }

    function hear(board) {
        latestBoards.set(board.stopCode, board);
        for (const [stopCode, { receivedAt }] of latestBoards) {
            if (board.receivedAt - receivedAt > BOARDS_KEPT_FOR) latestBoards.delete(stopCode);
        }

        for (const alert of AlertService.running().filter(({ stopCode }) => stopCode === board.stopCode)) {
            const { sighting, serviceListed } = findAgain(alert.serviceNo, alert, board);
            if (sighting) {
                const minutes = minutesUntil(sighting.targetArrival, clock.now());
                AlertService.update(alert.id, minutes, withNames(board.stopCode, sighting));
                countStops(alert.id);
            } else {
                AlertService.update(alert.id, null, { serviceListed });
            }
        }
    }

    async function launch() {
        await AlertService.restore();
        arrivals.onBoard(hear);
        foreground.onForegroundChange(AlertService.tick);
        isListening = true;
        watchStops(AlertService.running());
    }

    /** A launch that failed may be tried again. */
    function start() {
        starting ??= launch().catch(error => {
            starting = null;
            throw error;
        });

        return starting;
    }

    /** The chosen bus as the latest poll has it, since more may have come while the rider was choosing. */
    function currentSighting({ board, service, index }) {
        if (!service.departures[index]) return null;
        const chosen = sightingOf(board, service.departures, index);
        const latest = latestBoards.get(board.stopCode);
        const sighting = latest?.receivedAt > board.receivedAt ? findAgain(service.serviceNo, chosen, latest).sighting : chosen;

        return sighting && clock.now() < sighting.targetArrival + LINGER ? sighting : null;
    }

    async function save(choice) {
        const { board: { stopCode }, service: { serviceNo }, leadMin } = choice;
        if (!await start().then(() => true, () => false)) return refusal('storage');
        const permission = await notifications.askPermission().catch(() => 'unavailable');
        if (permission !== 'granted') return refusal(permission);

        await AlertService.tick();
        const sighting = currentSighting(choice);
        if (!sighting) return refusal('gone');

        const active = AlertService.running();
        const existing = active.find(alert => (
            alert.stopCode === stopCode && alert.serviceNo === serviceNo && !alert.gone && isSameBus(alert, sighting)
        ));
        const isShorter = leadMin < existing?.leadMin;
        // An alert sounds once. A shorter lead that is still to come, on one that has sounded, takes a new alert.
        const soundsAgain = isShorter && isDue(existing) && minutesLeft(existing, clock.now()) > leadMin;
        if (existing && !soundsAgain) {
            await AlertService.change(existing.id, (alert, now) => afterNewLead(alert, leadMin, now));

            return { ok: true, alert: runningAlert(existing.id) ?? existing };
        }
        if (!existing && active.length >= MOST_ALERTS) return refusal('limit');

        const alert = newAlert({ id: newId(), stopCode, serviceNo, leadMin }, withNames(stopCode, sighting), clock.now());
        const failure = await AlertService.schedule(alert);
        if (failure) return refusal(failure);
        if (existing) await AlertService.cancel(existing.id);
        countStops(alert.id);

        return { ok: true, alert: runningAlert(alert.id) ?? alert };
    }

    /** Saves run one after another, so a double tap finds the alert that the first tap made. */
    async function saveAlert(choice) {
        if (!LEADS.includes(choice.leadMin)) throw new RangeError(`An alert's lead is one of ${LEADS.join(', ')} minutes.`);
        const result = saving.then(() => save(choice));
        saving = result.catch(() => {});

        return result;
    }

    return { AlertService, saveAlert, start };
}
