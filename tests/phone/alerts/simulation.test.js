import { Platform } from 'react-native';

import { MINUTE } from '../../../includes/rules/time';
import { newPhone } from '../../../tools/bench/alerts/phone';
import { agreement, readApproaches, replay } from '../../../tools/bench/alerts/replay';
import { simulate } from '../../../tools/bench/alerts/simulate';
import { centre, resetCentre, shownCountdowns } from '../../support/fakeNotificationCentre';
import { recordedTest } from '../../support/recorded';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-sqlite', () => require('../../support/fakeSqlite'));
jest.mock('expo-notifications', () => require('../../support/fakeNotificationCentre').expoNotifications);
jest.mock('react-native-notify-kit', () => require('../../support/fakeNotificationCentre').notifyKit);

resetCentre({ platform: Platform.OS });
const app = {
    platform: Platform.OS,
    createAlerts: require('../../../includes/live/alerts/createAlerts').createAlerts,
    storage: require('../../../includes/storage/alerts'),
    notifications: require('../../../includes/device/notifications'),
    countdown: require('../../../includes/device/countdown').LiveCountdown,
    openRiderDatabase: require('../../../includes/storage/riderDatabase').openRiderDatabase
};

test('through drift, failed polls, locks, kills and a full disk, each alert notifies once', async () => {
    const { all, apart, ...counts } = await simulate([app], { count: 80, seed: 2 });

    expect(counts).toMatchObject({ alerts: 80, twice: 0, missed: 0, outlived: 0, frozen: 0 });
    expect(Math.min(counts.locks, counts.kills)).toBeGreaterThan(40);
    expect(apart.onBus / apart.polls).toBeGreaterThanOrEqual(0.99);
    expect(all.onBus).toBeGreaterThan(all.onBusBySlot);
});

test('a kill at any point of the poll that notifies leaves exactly one notification, swiped away or not', async () => {
    const start = Date.parse('2026-08-24T08:00:00+08:00');
    const boardAt = (receivedAt, minutes) => {
        const departures = [{ estimatedArrival: receivedAt + minutes * MINUTE, destinationCode: '16009', visit: 1 }];

        return { stopCode: '83139', receivedAt, services: [{ serviceNo: '10', departures }] };
    };

    for (let call = 1; call <= 12; call++) {
        const phone = await newPhone(app, start);
        const board = boardAt(start, 6);
        await phone.open();
        await phone.save({ board, service: board.services[0], index: 0, leadMin: 3 });
        phone.killAtCall(call);
        await phone.poll(boardAt(start, 3.5));
        expect([call, phone.isAwake()]).toEqual([call, call > 10]);

        phone.kill();
        centre.shown.clear();
        await phone.open();
        await phone.waitUntil(start + 20 * MINUTE);
        expect([call, centre.sounded.length, shownCountdowns()]).toEqual([call, 1, []]);
    }
});

recordedTest('replaying service 903 gives one notification for each bus that comes', async () => {
    const approaches = readApproaches();
    const rows = await replay([app], approaches.filter((_, place) => place % 120 === 0));
    expect(rows.map(({ alerts, once }) => [alerts, once])).toEqual(Array(10).fill([21, 21]));

    const shares = Object.values(agreement(approaches)).map(marks => marks.filter(Boolean).length / marks.length);
    expect(Math.min(...shares)).toBeGreaterThan(0.99);
});
