import { alertMessage } from '../../device/notifications/messages';
import { isDue, notifyAt, willExpire } from '../../rules/alerts/states';
import { MINUTE, SECOND } from '../../rules/time';

/** This close to its time, a request may be sounding already, and to touch it could sound it again. */
export const HANDS_OFF = 2 * SECOND;
// Past this, word of a bus that has come and gone is only noise.
const TOO_LATE = 10 * MINUTE;

/**
 * Moves an alert's one notification on, and gives where it now is: 'none', 'armed' or 'sent'. It gives 'wait' to be asked
 * again shortly, and 'refused' if the request was used up but the OS would not show the notification.
 *
 * Once the OS has been given the request, the request itself is the record that the notification is owed. It outlives
 * the app and needs no write of ours, and whichever of the OS and the poll comes first uses it up.
 */
export async function deliver(alert, { notifications, clock }) {
    const askedAt = clock.toPhoneTime(clock.now());
    const pending = await notifications.readPending();
    const isHeld = pending.has(alert.id);
    if (!isHeld && (alert.delivery === 'armed' || (await notifications.readShown()).includes(alert.id))) return 'sent';

    // The app may have slept while the OS answered, so the whole of that time counts as close.
    const now = clock.now();
    const heldFor = pending.get(alert.id);
    if (heldFor > askedAt - HANDS_OFF && heldFor < clock.toPhoneTime(now) + HANDS_OFF) return 'wait';

    if (isDue(alert)) {
        if (now - alert.targetArrival > TOO_LATE) return notifications.withdraw(alert.id).then(() => 'sent');

        return notifications.postNow(alertMessage(alert, now)).then(() => 'sent', () => 'refused');
    }
    if (willExpire(alert)) {
        await notifications.withdraw(alert.id);

        return 'none';
    }
    // Android drops a date that has just passed without a word, and iOS refuses it.
    if (notifyAt(alert) - now < HANDS_OFF) return 'wait';
    await notifications.postAt(alertMessage(alert, notifyAt(alert)), clock.toPhoneTime(notifyAt(alert)));

    return 'armed';
}
