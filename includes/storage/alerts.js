import { openRiderDatabase } from './riderDatabase';
import { STATES } from '../rules/alerts/states';

const COLUMNS = [
    'id',
    'stopCode',
    'serviceNo',
    'targetArrival',
    'leadMin',
    'state',
    'deviceToken',
    'liveActivityId',
    'createdAt'
];
const KEPT_WHEN_FINISHED = 20;

const marks = values => values.map(() => '?').join(', ');

function isWhole(alert) {
    return STATES.includes(alert.state)
        && [alert.id, alert.stopCode, alert.serviceNo].every(text => typeof text === 'string')
        && [alert.targetArrival, alert.leadMin, alert.createdAt, alert.seenAt, alert.missedPolls].every(Number.isFinite)
        && alert.row.every(bus => Number.isFinite(bus.estimatedArrival))
        && alert.row[alert.slot] !== undefined;
}

/** The row's alert in a list, or an empty list if the row is damaged. */
function readRow({ details, ...columns }) {
    try {
        const alert = { ...JSON.parse(details), ...columns };

        return isWhole(alert) ? [alert] : [];
    } catch {
        return [];
    }
}

export async function readAlerts() {
    const database = await openRiderDatabase();

    return (await database.getAllAsync('SELECT * FROM alerts')).flatMap(readRow);
}

export async function writeAlert(alert) {
    const database = await openRiderDatabase();
    const details = Object.fromEntries(Object.entries(alert).filter(([field]) => !COLUMNS.includes(field)));

    await database.runAsync(
        `INSERT OR REPLACE INTO alerts (${COLUMNS.join(', ')}, details) VALUES (${marks(COLUMNS)}, ?)`,
        [...COLUMNS.map(column => alert[column]), JSON.stringify(details)]
    );
}

/** Deletes all but the alerts in use and the newest few of the rest. */
export async function pruneAlerts(idsInUse) {
    const database = await openRiderDatabase();

    await database.runAsync(
        `DELETE FROM alerts WHERE rowid IN (
            SELECT rowid FROM alerts WHERE id NOT IN (${marks(idsInUse)}) ORDER BY createdAt DESC LIMIT -1 OFFSET ?
        )`,
        [...idsInUse, KEPT_WHEN_FINISHED]
    );
}
