import fc from 'fast-check';

import { readBaseUrl, readKey } from '../../includes/rules/connection';
import { findFavourite, idsAfterMove } from '../../includes/rules/favourites';
import { clockOffsetFrom, pollWait } from '../../includes/rules/polling';
import { approachLine, carryBuses } from '../../includes/rules/routeLine';
import { readStopCode } from '../../includes/rules/stopCode';
import { isRefreshDue, tablesAgree } from '../../includes/rules/tableChecks';
import { DAY, MINUTE, SECOND } from '../../includes/rules/time';

test('A9 polling slows to two minutes under faults, but not while offline', () => {
    expect([1, 2, 4, 5000].map(failures => pollWait({ failure: 'delayed', failures }) / SECOND)).toEqual([45, 67.5, 120, 120]);
    expect([null, 'offline'].map(failure => pollWait({ failure, failures: 9 }) / SECOND)).toEqual([30, 30]);
});

test('A13 any wrong clock is corrected to within the reply’s delay, and the correction then holds still', () => {
    const trip = fc.record({ out: fc.nat(4000), back: fc.nat(4000) });

    fc.assert(fc.property(fc.integer({ min: -DAY, max: DAY }), trip, (offset, { out, back }) => {
        const reply = sentAt => ({
            sentAt, receivedAt: sentAt + out + back, serverTime: Math.floor((sentAt + out + offset) / SECOND) * SECOND
        });
        const found = clockOffsetFrom(reply(9 * DAY), 0);

        expect(Math.abs(found - offset)).toBeLessThanOrEqual(Math.max(out, back) + 4 * SECOND);
        if (found !== 0) expect([0, found]).toContain(clockOffsetFrom(reply(9 * DAY + 30_400), found));
    }), { seed: 5, examples: [[0, { out: 4000, back: 0 }], [-4 * MINUTE, { out: 50, back: 50 }]] });
    expect(clockOffsetFrom({ serverTime: null, sentAt: 0, receivedAt: 1 }, MINUTE)).toBe(0);
});

test('A17 tables agree only while each names nearly all of the others’ rows', () => {
    const routeStops = Array.from({ length: 300 }, (_, index) => ({ serviceNo: `${index}`, direction: 1, stopCode: `${index}` }));
    const whole = { routeStops, services: routeStops, stops: routeStops.map(({ stopCode }) => ({ code: stopCode })) };

    for (const [name, rows] of Object.entries(whole)) {
        expect([300, 298, 290, 0].map(kept => tablesAgree({ ...whole, [name]: rows.slice(0, kept) })))
            .toEqual([true, true, false, false]);
    }
});

test('a refresh is due after a week, or if it is dated far ahead', () => {
    expect([null, -7 * DAY, -7 * DAY + 1, 400 * DAY].map(last => isRefreshDue(last, 0))).toEqual([true, true, false, true]);
});

test.each([
    ['83139', '83139'], [' 1012\n', '01012'], [1012, '01012'], ['123', null], ['831390', null], ['83l39', null], [undefined, null]
])('the stop code %j is read as %j', (text, code) => {
    expect(readStopCode(text)).toBe(code);
});

test('a key is read as it is pasted', () => {
    const pasted = ['ab+/1==', ' "ab+/1==" \n', 'API Account Key: “ab+/1==”', 'Dear user,\nYour key:\nab+/\u200b1=='];

    expect(pasted.map(readKey)).toEqual(pasted.map(() => 'ab+/1=='));
    expect(['', ' ', 'clé', 'a'.repeat(201)].map(readKey)).toEqual([null, null, null, null]);
});

test('an address is read with or without DataMall’s path', () => {
    expect(new Set([' http://a:1', 'http://a:1/', 'http://a:1/ltaodataservice/'].map(readBaseUrl))).toEqual(new Set(['http://a:1/ltaodataservice']));
});

test('a favourite is the same only in kind, stop, service and station', () => {
    const saved = [{ kind: 'service', stopCode: '1', serviceNo: '10', stationCode: null }];
    const wanted = [{ kind: 'service', stopCode: '1', serviceNo: '10' }, { kind: 'service', stopCode: '1', serviceNo: '10e' }, { kind: 'stop', stopCode: '1' }];

    expect(wanted.map(each => findFavourite(saved, each))).toEqual([saved[0], undefined, undefined]);
});

test.each([['a', 1, 'bac'], ['c', -1, 'acb'], ['a', -1, 'abc'], ['c', 1, 'abc'], ['deleted', 1, 'abc']])('moving %s by %i gives %s', (id, step, order) => {
    expect(idsAfterMove([...'abc'].map(each => ({ id: each })), id, step).join('')).toBe(order);
});

describe('the approach', () => {
    const busAt = (id, nextIndex, more) => ({
        id, trace: { route: { direction: 1 }, stopIndex: 9, bus: { nextIndex, fraction: 0.5 }, ...more }
    });
    const drawn = (buses, unfolded) => approachLine(buses[0].trace, buses, unfolded)
        .map(part => part.marker?.id ?? part.stop ?? `+${part.fold}`).join(' ');

    test('Check 10 marks each bus before its next stop, and folds the stops between', () => {
        const buses = [busAt('A', 8), busAt('B', 2)];

        expect([drawn(buses, false), drawn(buses, true)]).toEqual(['1 B 2 +4 7 A 8 9', '1 B 2 3 4 5 6 7 A 8 9']);
    });

    test('A2 A5 marks no bus that is unplaced, on another route, past this visit or the same vehicle again', () => {
        const others = [
            busAt('B', 0, { bus: null }), busAt('C', 3, { route: { direction: 2 } }), busAt('D', 12, { stopIndex: 20 }), busAt('E', 9, { stopIndex: 20 })
        ];

        expect(drawn([busAt('A', 9), ...others], false)).toBe('8 A 9');
    });

    test('a bus keeps its marker when the slots shift', () => {
        const poll = (receivedAt, ...minutes) => ({
            receivedAt,
            departures: minutes.map(each => ({ estimatedArrival: receivedAt + each * MINUTE, lat: null, lon: null, visit: 1 }))
        });
        const traces = Array(3).fill(busAt('', 0, { bus: null }).trace);
        const first = poll(0, 0.2, 9, 16);
        const buses = carryBuses(null, first, traces);
        const ids = carryBuses({ ...first, buses }, poll(MINUTE, 8, 15, 24), traces).map(bus => bus.id);

        expect(ids.map(id => buses.findIndex(bus => bus.id === id))).toEqual([1, 2, -1]);
    });
});
