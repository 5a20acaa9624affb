import { MINUTE } from '../../../includes/rules/time';
import { app, freshPhone, list, lock, poll, save, sleep, soundedAt, unlock, wait } from '../../support/alertApp';
import { shownCountdowns } from '../../support/fakeNotificationCentre';

const titles = () => shownCountdowns().map(({ title }) => title);

test('one passive notification has minutes while the app is awake, and only clock times while it is not', async () => {
    await freshPhone();
    list([12.5]);
    await save();
    await poll([10.5]);
    expect(titles()).toEqual(['10 min · Due 08:11 · Bus 10 to Kent Ridge Ter']);
    expect(shownCountdowns()[0]).toMatchObject({ interruptionLevel: 'passive', sound: false });

    app.failing = true;
    await wait(MINUTE);
    expect(titles()).toEqual(['9 min · Due 08:11 · Bus 10 to Kent Ridge Ter']);

    await lock();
    expect(titles()).toEqual(['Due 08:11 · Bus 10 to Kent Ridge Ter']);

    sleep(4 * MINUTE);
    await unlock();
    expect([titles(), soundedAt()]).toEqual([['5 min · Due 08:11 · Bus 10 to Kent Ridge Ter'], []]);
    expect(await app.alerts.readAlertAccess()).toEqual({ permission: 'granted', exactAlarms: null, ticksWhenLocked: false });
});
