import { findAlert } from '../../../includes/rules/alerts';
import { MINUTE } from '../../../includes/rules/time';
import {
    active, app, freshPhone, kill, launch, list, lock, lookAtStop, poll, save, sleep, soundedAt,
    START, STOP, storedStates, unlock, wait
} from '../../support/alertApp';
import { centre, shownCountdowns, tap } from '../../support/fakeNotificationCentre';

beforeEach(() => freshPhone());

const choice = (board, index = 0) => ({ board, service: board.services[0], index, leadMin: 3 });

test('asks for permission on the first save, not at launch', async () => {
    await freshPhone({ permission: 'undecided' });
    expect([centre.prompts, (await app.alerts.readAlertAccess()).permission]).toEqual([0, 'undecided']);

    list([9]);
    expect(await save()).toMatchObject({ ok: true, alert: { stopName: 'Opp Eunos Stn', destinationName: 'Kent Ridge Ter', deviceToken: '' } });
    expect(centre.prompts).toBe(1);
});

test.each([{ permission: 'denied' }, { permission: 'undecided', answer: 'denied' }])('saves nothing with %j', async settings => {
    await freshPhone(settings);
    list([9]);

    expect(await save()).toEqual({ ok: false, reason: 'denied' });
    expect([storedStates(), centre.pending.size, (await app.alerts.readAlertAccess()).permission]).toEqual([[], 0, 'denied']);
});

test('says so, and keeps no alert, if the OS will not take the notification', async () => {
    list([9]);
    centre.refusing = true;

    expect(await save()).toEqual({ ok: false, reason: 'unavailable' });
    expect([active(), shownCountdowns()]).toEqual([[], []]);
});

test('a double tap makes one alert', async () => {
    list([2]);
    const board = await lookAtStop();
    const [first, second] = await Promise.all([app.alerts.saveAlert(choice(board)), app.alerts.saveAlert(choice(board))]);

    expect([second.alert.id, storedStates(), soundedAt()]).toEqual([first.alert.id, ['notified'], [0]]);
});

test('saving again changes the lead, even when all five places are taken', async () => {
    list([12]);
    const { alert } = await save();
    for (const stopCode of ['01012', '01013', '01019', '01029']) await save({ stopCode, leadMin: 1 });

    expect(await save({ leadMin: 5 })).toMatchObject({ ok: true, alert: { id: alert.id, leadMin: 5 } });
    await lock();
    sleep(10 * MINUTE);
    expect(soundedAt()).toEqual([7]);
});

test('a shorter lead on a bus that has notified sounds at the new lead, in the same place', async () => {
    list([8]);
    await save({ leadMin: 10 });
    await save({ leadMin: 2 });
    expect([active().length, shownCountdowns().length]).toEqual([1, 1]);

    await lock();
    sleep(10 * MINUTE);
    expect(soundedAt()).toEqual([0, 6]);
});

test('a save from an older board goes to where that bus is now, or is refused if it has left', async () => {
    list([0.5, 9, 16]);
    const board = await lookAtStop();
    app.arrivals.watchStop(STOP);
    await poll([8, 15, 24]);

    expect(await app.alerts.saveAlert(choice(board))).toEqual({ ok: false, reason: 'gone' });
    expect(await app.alerts.saveAlert(choice(board, 1))).toMatchObject({ alert: { targetArrival: START + 8.5 * MINUTE } });
});

test('the bell is filled for the followed bus from the moment of the poll', async () => {
    list([2, 9, 16]);
    await save({ index: 1 });
    let bells;
    app.arrivals.onBoard(({ services: [{ departures }] }) => {
        bells = departures.map(departure => Boolean(findAlert(active(), { stopCode: STOP, serviceNo: '10', departure })));
    });
    await poll([8, 15, 24]);

    expect(bells).toEqual([true, false, false]);
});

test('cancelling removes the countdown and the notification to come, and stops the polling', async () => {
    list([9]);
    await app.alerts.cancelAlert((await save()).alert.id);
    const { requests } = app;
    await wait(15 * MINUTE);

    expect([storedStates(), centre.shown.size, soundedAt(), app.requests]).toEqual([['cancelled'], 0, [], requests]);
});

test('an alert whose time is over an hour off expires without a sound', async () => {
    list([70]);
    await save();
    await lock();
    sleep(80 * MINUTE);
    await unlock();

    expect([storedStates(), soundedAt(), shownCountdowns()]).toEqual([['expired'], [], []]);
});

test('the countdown names the bus, the stop, the load, the stops to go and both times', async () => {
    const codes = ['75009', '83001', '83002', '83003', STOP, '16009'];
    const names = { [STOP]: 'Opp Eunos Stn', 16009: 'Kent Ridge Ter' };
    app.moreStops = codes.map((code, place) => [code, { code, description: names[code], lat: 1.3 + place * 0.004, lon: 103.9 }]);
    const stops = codes.map((stopCode, place) => ({ stopCode, stopSequence: place + 1, distanceKm: place * 0.45 }));
    app.loadRoutes = async () => [{ serviceNo: '10', direction: 1, stops }];
    list([{ minutes: 4.5, lat: 1.306, lon: 103.9 }]);
    await save();

    const [{ stopsAway }] = active();
    expect(stopsAway).toBeGreaterThan(1);
    expect(shownCountdowns()).toMatchObject([{
        title: expect.stringContaining('Due 08:04 · Bus 10 to Kent Ridge Ter'),
        body: `Opp Eunos Stn · Standing · ${stopsAway} stops away · as of 08:00`
    }]);
});

test.each([['hangs', () => new Promise(() => {})], ['fails', () => Promise.reject(new Error('No table'))]])(
    'an alert works while the route table %s',
    async (_, loadRoutes) => {
        app.loadRoutes = loadRoutes;
        list([5]);
        await save();
        await poll([3]);

        expect([soundedAt(), active()[0].stopsAway]).toEqual([[0.5], null]);
    }
);

test('sample data is called that in both notifications', async () => {
    app.source = 'sample';
    list([2]);
    await save();

    expect([...centre.shown.values()].map(({ title }) => title.startsWith('Sample data'))).toEqual([true, true]);
});

test('with the app open, only the alert has a banner and a sound', async () => {
    list([2]);
    await save();
    const behaviour = data => centre.app.handler.handleNotification({ request: { content: { data } } });

    expect(await behaviour(centre.sounded[0].data)).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
    expect(await behaviour({ quiet: true }))
        .toMatchObject({ shouldShowBanner: false, shouldShowList: true, shouldPlaySound: false });
});

describe.each([['alert', 'id'], ['countdown', 'liveActivityId']])('a tap on the %s', (_, idField) => {
    beforeEach(async () => {
        list([2]);
        await save();
    });

    test('opens its stop from the Lock Screen', async () => {
        await lock();
        tap(active()[0][idField]);
        await unlock();

        expect(app.opened).toEqual([STOP]);
    });

    test('opens its stop when it launches the app, and at no later launch', async () => {
        const id = active()[0][idField];
        kill();
        tap(id);
        await launch();
        expect(app.opened).toEqual([STOP]);

        kill();
        sleep(10 * MINUTE);
        await launch();
        expect(app.opened).toEqual([]);
    });
});
