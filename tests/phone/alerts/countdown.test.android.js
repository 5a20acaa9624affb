import validateNotification from 'react-native-notify-kit/dist/validators/validateNotification';
import validateTrigger from 'react-native-notify-kit/dist/validators/validateTrigger';

import { MINUTE, SECOND } from '../../../includes/rules/time';
import { app, freshPhone, kill, launch, list, lock, poll, save, sleep, soundedAt, START, STOP, unlock } from '../../support/alertApp';
import { centre, notifyKit, shownCountdowns } from '../../support/fakeNotificationCentre';

test('the OS ticks the countdown, swaps it for "Arr" and removes it, with the app dead', async () => {
    await freshPhone();
    list([10]);
    await save();
    await poll([9]);
    kill();
    expect(shownCountdowns()[0].android).toMatchObject({
        ongoing: true, showChronometer: true, chronometerDirection: 'down', timestamp: START + 9.5 * MINUTE
    });

    sleep(11 * MINUTE - SECOND);
    expect(shownCountdowns()[0].title).toMatch(/^Arr/);
    expect(shownCountdowns()[0].android.showChronometer).toBeUndefined();
    sleep(SECOND);
    expect([shownCountdowns(), soundedAt()]).toEqual([[], [6.5]]);
});

test("notify-kit's own validators and constants accept what it is given", async () => {
    await freshPhone();
    list([10]);
    await save();

    expect(centre.kitCalls.map(({ notification }) => validateNotification(notification).android.smallIcon)).toContain('notification_icon');
    const { trigger } = centre.kitCalls.find(call => call.trigger);
    expect(validateTrigger(trigger)).toMatchObject({ timestamp: START + 10 * MINUTE, alarmManager: { type: 3 } });

    const { default: api, __esModule, ...constants } = notifyKit;
    const real = ['Trigger', 'Notification', 'NotificationAndroid'].map(name => jest.requireActual(`react-native-notify-kit/dist/types/${name}`));
    expect(Object.assign({}, ...real)).toMatchObject(constants);
});

test('without exact alarms the setting is offered, and a late alarm neither doubles nor revives anything', async () => {
    await freshPhone({ exactAlarms: false, lateBy: 4 * MINUTE });
    expect(await app.alerts.readAlertAccess()).toEqual({ permission: 'granted', exactAlarms: false, ticksWhenLocked: true });
    list([10]);
    await save();
    await lock();
    sleep(8 * MINUTE);
    await unlock();
    await lock();
    sleep(6.5 * MINUTE);
    expect([soundedAt(), shownCountdowns()]).toEqual([[8], []]);

    await app.alerts.openExactAlarmSettings();
    expect(await app.alerts.readAlertAccess()).toMatchObject({ exactAlarms: true });
});

test('after a force stop has dropped the alarms, reopening sets them again', async () => {
    await freshPhone();
    list([10]);
    await save();
    kill();
    centre.pending.forEach(request => Object.assign(request, { firesAt: Infinity }));
    app.failing = true;
    await launch();
    kill();
    sleep(9 * MINUTE);

    expect(soundedAt()).toEqual([7]);
});

test('a blocked alert channel counts as denied', async () => {
    await freshPhone({ channels: new Map([['alerts', { importance: 2 }]]) });
    list([10]);

    expect(await save()).toEqual({ ok: false, reason: 'denied' });
});

test("a stop's name stays text, though notify-kit reads HTML", async () => {
    await freshPhone();
    app.moreStops = [[STOP, { description: 'S&W <b>Bldg' }]];
    list([10]);
    await save();

    expect(shownCountdowns()[0].body).toContain('S&amp;W &lt;b>Bldg');
});

test('Expo Go gets the quiet countdown, and never loads notify-kit', async () => {
    await freshPhone({ expoGo: true });
    list([10]);
    await save();

    expect(await app.alerts.readAlertAccess()).toEqual({ permission: 'granted', exactAlarms: null, ticksWhenLocked: false });
    expect(shownCountdowns()).toMatchObject([{ title: expect.stringMatching(/^10 min/), channelId: 'countdown', sticky: true }]);
    expect(soundedAt()).toEqual([]);
});
