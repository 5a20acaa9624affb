import { HOUR, MINUTE, minutesUntil } from '../time';

// Beside the spec's `state`, an alert has:
//   ended     its countdown is over, and nothing more will change it
//   gone      its bus has left the list at the stop
//   delivery  where its one notification is: 'none', 'armed' (with the OS) or 'sent'
// Each function here gives back the same object when nothing changes.

export const STATES = ['scheduled', 'notified', 'arrived', 'cancelled', 'expired'];
export const LINGER = 2 * MINUTE;

const LIFETIME = HOUR;
const MOST_MISSED_POLLS = 3;
// A bus that drops off the list with no more than this showing has come, a little early.
const NEAR_MINUTES = 1;

const expiresAt = alert => alert.createdAt + LIFETIME;

export const notifyAt = alert => alert.targetArrival - alert.leadMin * MINUTE;

/** Whether the alert's hour will be up before its notification is due. */
export const willExpire = alert => alert.state === 'scheduled' && notifyAt(alert) > expiresAt(alert);

/** When the countdown ends if no further poll is heard. */
export const endsAt = alert => (willExpire(alert) ? expiresAt(alert) : alert.targetArrival + LINGER);

/** Whether the rider should have had the notification by now. */
export const isDue = alert => alert.state === 'notified' || alert.state === 'arrived';

/** The minutes to show. Zero or less is "Arr". */
export const minutesLeft = (alert, now) => (alert.gone ? 0 : minutesUntil(alert.targetArrival, now));

/** The next instant at which the clock alone changes the alert or its minutes. */
export function nextChange(alert, now) {
    const intoMinute = (((alert.targetArrival - now) % MINUTE) + MINUTE) % MINUTE;

    return Math.min(now + intoMinute + 1, endsAt(alert));
}

export function newAlert({ id, stopCode, serviceNo, leadMin }, sighting, now) {
    const alert = {
        id,
        stopCode,
        serviceNo,
        leadMin,
        state: 'scheduled',
        deviceToken: '',
        liveActivityId: null,
        createdAt: now,
        ended: false,
        gone: false,
        delivery: 'none',
        stopsAway: null,
        ...sighting
    };

    return afterListing(alert, sighting, now);
}

/** What the clock alone says. The OS is taken to have notified at the ETA less the lead. */
export function settle(alert, now) {
    if (alert.ended) return alert;
    if (willExpire(alert)) return now >= expiresAt(alert) ? { ...alert, state: 'expired', ended: true } : alert;

    let { state } = alert;
    if (state === 'scheduled' && now >= notifyAt(alert)) state = 'notified';
    if (state === 'notified' && minutesLeft(alert, now) <= 0) state = 'arrived';
    const ended = now >= endsAt(alert);

    return state === alert.state && !ended ? alert : { ...alert, state, ended };
}

const notified = alert => (alert.state === 'scheduled' ? { ...alert, state: 'notified' } : alert);

function withLeadChecked(alert, now) {
    return settle(minutesLeft(alert, now) <= alert.leadMin ? notified(alert) : alert, now);
}

/** A poll listed the bus. */
export function afterListing(alert, sighting, now) {
    if (alert.ended || alert.gone) return alert;

    return withLeadChecked({ ...alert, ...sighting, missedPolls: 0 }, now);
}

/** A good poll did not list the bus. While its service is still listed, the alert waits on the last known time. */
export function afterAbsence(alert, { serviceListed }, now) {
    if (alert.ended || alert.gone) return alert;
    // A service that vanished while the bus was far off has not brought it just because its old time draws near.
    const mayHaveCome = alert.missedPolls === 0 || alert.state === 'arrived';
    if (mayHaveCome && minutesLeft(alert, now) <= NEAR_MINUTES)
        return { ...alert, state: 'arrived', gone: true, stopsAway: null };

    const missedPolls = serviceListed ? 0 : alert.missedPolls + 1;
    if (missedPolls >= MOST_MISSED_POLLS && alert.state !== 'arrived')
        return { ...alert, missedPolls, state: 'expired', ended: true };

    return missedPolls === alert.missedPolls ? alert : { ...alert, missedPolls };
}

export const afterNewLead = (alert, leadMin, now) => (alert.ended ? alert : withLeadChecked({ ...alert, leadMin }, now));

export const afterDelivery = (alert, now) => settle({ ...notified(alert), delivery: 'sent' }, now);

export const afterCancel = alert => ({ ...alert, state: 'cancelled', ended: true });

/**
 * A stored alert at launch. If the app died between handing the notification to the OS and noting that, one that is
 * due by now may have been shown and swiped away. It is owed only if the OS still holds it.
 */
export function afterRestart(stored, now) {
    const alert = settle(stored, now);

    return alert.delivery === 'none' && isDue(alert) ? { ...alert, delivery: 'armed' } : alert;
}

/** Whether there is nothing left to show or send. */
export const isFinished = alert => alert.ended && (!isDue(alert) || alert.delivery === 'sent');
