import fc from 'fast-check';

import { LEADS } from '../../includes/rules/alerts';
import {
    afterAbsence, afterCancel, afterListing, endsAt, newAlert, nextChange, settle
} from '../../includes/rules/alerts/states';
import { MINUTE, minutesUntil, SECOND } from '../../includes/rules/time';

const alertOn = (minutes, leadMin = 3) => newAlert({ id: 'a', leadMin }, { targetArrival: minutes * MINUTE }, 0);

test('a poll notifies on whole minutes, and the clock only at the ETA less the lead', () => {
    const alert = alertOn(10);

    expect(afterListing(alert, {}, 6 * MINUTE).state).toBe('scheduled');
    expect(afterListing(alert, {}, 6 * MINUTE + SECOND).state).toBe('notified');
    expect(settle(alert, 7 * MINUTE - 1)).toBe(alert);
    expect(settle(alert, 7 * MINUTE).state).toBe('notified');
});

test('it has arrived at "Arr", and ends two minutes after the ETA', () => {
    const alert = alertOn(10);

    expect(settle(alert, 9 * MINUTE).state).toBe('notified');
    expect(settle(alert, 12 * MINUTE - 1)).toMatchObject({ state: 'arrived', ended: false });
    expect(settle(alert, 12 * MINUTE)).toMatchObject({ state: 'arrived', ended: true });
});

test('an hour expires an alert only if it has not notified by then', () => {
    expect(settle(alertOn(64), 60 * MINUTE)).toMatchObject({ state: 'expired', ended: true });
    expect(settle(alertOn(62), 61 * MINUTE)).toMatchObject({ state: 'notified', ended: false });
});

test('a bus that is missing from a service still listed is waited for', () => {
    const missing = alert => afterAbsence(alert, { serviceListed: true }, MINUTE);

    expect(missing(missing(missing(alertOn(20))))).toMatchObject({ state: 'scheduled', gone: false });
});

const RANK = { scheduled: 0, notified: 1, arrived: 2, expired: 2, cancelled: 3 };

const listing = minutes => (alert, now) => afterListing(alert, { targetArrival: now + minutes * MINUTE }, now);
const anyEvent = fc.oneof(
    { weight: 5, arbitrary: fc.integer({ min: -3, max: 70 }).map(listing) },
    { weight: 5, arbitrary: fc.boolean().map(serviceListed => (alert, now) => afterAbsence(alert, { serviceListed }, now)) },
    { weight: 1, arbitrary: fc.constant(afterCancel) }
);
const anyAlert = fc.tuple(fc.integer({ min: 0, max: 70 }), fc.constantFrom(...LEADS)).map(args => alertOn(...args));
const anyWait = fc.integer({ min: 0, max: 10 * MINUTE });

test('whatever happens, the state never goes back, an end is final, and the clock alone ends it', () => {
    fc.assert(fc.property(anyAlert, fc.array(fc.tuple(anyWait, anyEvent)), (first, events) => {
        let [alert, now] = [first, 0];
        for (const [wait, event] of events) {
            now += wait;
            const next = event(settle(alert, now), now);
            expect(RANK[next.state]).toBeGreaterThanOrEqual(RANK[alert.state]);
            expect(next.ended || !alert.ended).toBe(true);
            alert = next;
        }
        expect(settle(alert, Math.max(now, endsAt(alert))).ended).toBe(true);
    }), { seed: 1, numRuns: 300 });
});

test('settling in steps gives what settling once does, and the timer sleeps through no minute', () => {
    fc.assert(fc.property(anyAlert, anyWait, anyWait, (alert, first, second) => {
        expect(settle(settle(alert, first), first + second)).toEqual(settle(alert, first + second));

        if (settle(alert, first).ended) return;
        const next = nextChange(alert, first);
        expect(next).toBeGreaterThan(first);
        expect(minutesUntil(alert.targetArrival, next - 1)).toBe(minutesUntil(alert.targetArrival, first));
    }), { seed: 1, numRuns: 300 });
});
