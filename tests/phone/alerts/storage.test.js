import { MINUTE, SECOND } from '../../../includes/rules/time';
import {
    active, app, freshPhone, kill, launch, list, lock, poll, riderDatabase, save, sleep, soundedAt, storedStates, wait
} from '../../support/alertApp';
import { centre, shownCountdowns } from '../../support/fakeNotificationCentre';
import { disk } from '../../support/fakeSqlite';

beforeEach(() => freshPhone());

const saveFailed = () => app.alerts.useAlerts.getState().saveFailed;

function fillDisk() {
    disk.beforeStatement = sql => {
        if (/INSERT|DELETE/.test(sql)) throw new Error('database or disk is full');
    };
}

test('a change is stored before it is acted on', async () => {
    list([5]);
    await save();
    const soundsAtEachWrite = [];
    disk.beforeStatement = () => soundsAtEachWrite.push([storedStates()[0], centre.sounded.length]);
    await poll([3]);

    expect(soundsAtEachWrite).toEqual([['scheduled', 0], ['notified', 1]]);
});

test('a full disk refuses a new alert, and nothing is shown', async () => {
    list([2]);
    fillDisk();

    expect(await save()).toEqual({ ok: false, reason: 'storage' });
    expect([active(), centre.shown.size, centre.pending.size]).toEqual([[], 0, 0]);
});

test('a disk that fills later neither loses the notification nor doubles it after a restart', async () => {
    list([6]);
    await save();
    fillDisk();
    await poll([3.5]);
    expect([soundedAt(), storedStates(), saveFailed()]).toEqual([[0.5], ['scheduled'], true]);

    kill();
    centre.shown.clear();
    await launch();
    await wait(10 * MINUTE);
    expect(soundedAt()).toEqual([0.5]);

    disk.beforeStatement = null;
    await wait(30 * SECOND);
    expect([storedStates(), saveFailed()]).toEqual([['arrived'], false]);
});

test('a notification that the OS refuses once is tried again', async () => {
    list([5]);
    await save();
    centre.refusing = true;
    await poll([3.5]);
    centre.refusing = false;
    await wait(10 * MINUTE);

    expect(soundedAt()).toHaveLength(1);
});

test.each(['{"row":', 'null', '{"row":[null],"slot":0,"seenAt":1,"missedPolls":0}'])('a row holding %s hides no other', async details => {
    list([6, 12]);
    const { alert } = await save();
    await save({ index: 1 });
    kill();
    riderDatabase().run('UPDATE alerts SET details = ? WHERE id = ?', [details, alert.id]);
    await launch();
    expect([active().length, shownCountdowns().length]).toEqual([1, 1]);

    await lock();
    sleep(20 * MINUTE);
    expect(soundedAt()).toEqual([9]);
});

test('finished alerts do not pile up, and an older one that is running is kept', async () => {
    list([20, 30]);
    await save();
    for (let round = 0; round < 30; round++) {
        await wait(SECOND);
        await app.alerts.cancelAlert((await save({ index: 1 })).alert.id);
    }

    expect(storedStates()).toEqual(['scheduled', ...Array(20).fill('cancelled')]);
});

test('the start is refused while the database cannot be read, and works when tried again', async () => {
    list([9]);
    await save();
    kill();
    disk.beforeStatement = () => Promise.reject(new Error('unable to open database file'));
    await expect(launch()).rejects.toThrow('unable to open');
    expect(centre.pending.size).toBeGreaterThan(0);

    disk.beforeStatement = null;
    await app.alerts.startAlerts({ onOpenStop() {} });
    expect(active()).toHaveLength(1);
});
