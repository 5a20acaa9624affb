import fc from 'fast-check';

import { parseArrivals } from '../../includes/datamall/parseArrivals';
import { departuresOf, followBus } from '../../includes/rules/followBus';
import { MINUTE, SECOND } from '../../includes/rules/time';
import { readJsonLines, recordedPath } from '../../tools/recordedData';
import { recordedTest } from '../support/recorded';

const USUAL = { lat: null, lon: null, busType: 'SD', monitored: true, originCode: 'A', destinationCode: 'Z', visit: 1 };

/** A bus is its minutes from the poll, or `[minutes, fields]`. */
function row(buses, receivedAt) {
    const departures = buses.map(bus => [bus].flat())
        .map(([minutes, fields]) => ({ ...USUAL, estimatedArrival: receivedAt + minutes * MINUTE, ...fields }));

    return { departures, receivedAt };
}

function places(before, after, elapsed = 30 * SECOND) {
    return before.map((_, index) => followBus(row(before, 0), index, row(after, elapsed)));
}

const DD = { busType: 'DD' };
const SECOND_VISIT = { visit: 2 };
const SHORT = { destinationCode: 'M' };

test.each([
    ['L2: the slots shift', [2, 9, 16], [8, 15, 24], [-1, 0, 1]],
    ['L3: the only bus leaps nearer', [12], [2], [0]],
    ['L3: and has covered the road to match', [[12, { lat: 1.3, lon: 103.8 }]], [[2, { lat: 1.33, lon: 103.8 }]], [0]],
    ['L4: a bus loses two minutes', [3, 11, 19], [5, 10.5, 18.5], [0, 1, 2]],
    ['L6: the only bus leaves and the next appears', [1], [7], [-1]],
    ['Check 6: every bus gains two minutes', [6, 14, 22], [4, 12, 20], [0, 1, 2]],
    ['A11: a due bus stays listed while its ETA creeps on', [-0.6], [-0.6], [0]],
    ['a bus is withdrawn', [5, 14, 25], [4.5, 24.5, 36], [0, -1, 1]],
    ['a bus joins ahead and pushes the last out', [9, 16, 24], [3, 8.5, 15.5], [1, 2, -1]],
    ['a double-decker overtakes', [5, [5.5, DD], 20], [[4.5, DD], 5, 19.5], [1, 0, 2]],
    ['A2: two visits of a loop change places', [4, [4.5, SECOND_VISIT]], [[3.5, SECOND_VISIT], 4], [1, 0]],
    ['R3: a short trip and a full one change places', [[6, SHORT], 6.5], [5.5, [6, SHORT]], [1, 0]],
    ['the service vanishes', [5, 15], [], [-1, -1]]
])('%s', (_, before, after, expected) => {
    expect(places(before, after)).toEqual(expected);
});

test('after a quarter of an hour unseen, it allows for the time that passed', () => {
    expect(places([8, 20, 31], [7, 15, 28], 15 * MINUTE)).toEqual([-1, 0, 1]);
});

test('an empty slot has no bus to follow', () => {
    expect(followBus(row([], 0), 0, row([5], 0))).toBe(-1);
});

const anyRow = fc.array(fc.integer({ min: -4, max: 60 }), { maxLength: 3 }).map(minutes => minutes.sort((a, b) => a - b));

test('no two buses are ever given one slot, and every slot given exists', () => {
    fc.assert(fc.property(anyRow, anyRow, fc.integer({ min: -MINUTE, max: 600 * MINUTE }), (before, after, elapsed) => {
        const given = places(before, after, elapsed).filter(place => place !== -1);

        expect(new Set(given).size).toBe(given.length);
        expect(given.filter(place => after[place] === undefined)).toEqual([]);
    }), { seed: 1, numRuns: 500 });
});

test('a row that has not changed keeps every bus in its slot', () => {
    fc.assert(fc.property(anyRow, minutes => {
        expect(places(minutes, minutes, 0)).toEqual(minutes.map((_, index) => index));
    }), { seed: 1, numRuns: 500 });
});

describe('departuresOf', () => {
    const out = row([5], 0).departures;
    const back = row([[6, { originCode: 'Z', destinationCode: 'A' }]], 0).departures;
    const board = (...rows) => ({ services: rows.map(departures => ({ serviceNo: '136', departures })) });

    test('A1: chooses by direction, and never falls back on the other one', () => {
        expect(departuresOf(board(back, out), { serviceNo: '136', destinationCode: 'Z' })).toBe(out);
        expect(departuresOf(board(back), { serviceNo: '136', originCode: 'A', destinationCode: 'Z' })).toEqual([]);
    });

    test('R3: finds the row of a short trip that has left it', () => {
        expect(departuresOf(board(back, out), { serviceNo: '136', originCode: 'A', destinationCode: 'M' })).toBe(out);
    });

    recordedTest('finds each recorded bus in its own row and slot', () => {
        const lost = readJsonLines(recordedPath('arrivals', 'all-stops-2023-07-29.jsonl')).flatMap(line => {
            const services = parseArrivals(line.reply ?? line);

            return services.flatMap(({ serviceNo, departures }) => departures.map((bus, index) => {
                const receivedAt = departures[0].estimatedArrival - MINUTE;
                const found = departuresOf({ services }, { ...bus, serviceNo });

                return found !== departures || followBus({ departures, receivedAt }, index, { departures, receivedAt }) !== index;
            }));
        });

        expect(lost.length).toBeGreaterThan(50000);
        expect(lost.filter(Boolean)).toHaveLength(0);
    });
});
