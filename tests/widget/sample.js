import { SECOND } from '../../includes/rules/time';
import { makeSnapshot } from '../../includes/rules/widget';

export const RECEIVED = Date.parse('2027-01-06T17:05:00.400+08:00');

/** A bus due this many seconds after 17:05:00. */
export const bus = (seconds, load = 'SEA', monitored = true) => ({ estimatedArrival: RECEIVED - 400 + seconds * SECOND, load, monitored });

export const row = (serviceNo, ...departures) => ({ serviceNo, destinationName: 'Pasir Ris Int', departures });

export const ROWS = [
    row('2'),
    row('10', bus(30), bus(500, 'SDA'), bus(1300, 'LSD', false)),
    row('15', bus(200, 'LSD'), bus(1100, null)),
    row('150', bus(310, 'SDA', false), bus(900), bus(1930)),
    row('155', bus(425)),
    row('851', bus(100), bus(2400))
];

export const snapshotOf = (rows, changes) => makeSnapshot({
    stop: { code: '83139', description: 'Aft Jln Wajek' },
    distanceM: 41.6,
    rows,
    receivedAt: RECEIVED,
    sample: false,
    clockOffset: 0,
    ...changes
});
