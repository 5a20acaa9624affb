import { readEach, readNumber, readPosition, readText } from './fields';

const CLOCK = /^([01]\d|2[0-4])([0-5]\d)$/;

function readClock(value) {
    const match = CLOCK.exec(readText(value));

    return match ? Number(match[1]) * 60 + Number(match[2]) : null;
}

/** `[first, last]` in minutes after midnight, `[]` for no service that day, or null where the table is unreadable. */
function readHours(first, last) {
    if (readText(first) === '-' && readText(last) === '-') return [];

    const hours = [readClock(first), readClock(last)];

    return hours.includes(null) ? null : hours;
}

export const parseStops = rows => readEach(rows, row => {
    const code = readText(row.BusStopCode);
    const { lat, lon } = readPosition(row);

    return code && lat !== null
        && { code, description: readText(row.Description) || code, roadName: readText(row.RoadName), lat, lon };
});

export const parseServices = rows => readEach(rows, row => {
    const serviceNo = readText(row.ServiceNo);
    const direction = readNumber(row.Direction);

    return serviceNo && direction && { serviceNo, direction, operator: readText(row.Operator) };
});

export const parseRouteStops = rows => readEach(rows, row => {
    const serviceNo = readText(row.ServiceNo);
    const direction = readNumber(row.Direction);
    const stopSequence = readNumber(row.StopSequence);
    const stopCode = readText(row.BusStopCode);

    return serviceNo && direction && stopSequence !== null && stopCode && {
        serviceNo,
        direction,
        stopSequence,
        stopCode,
        distanceKm: readNumber(row.Distance),
        // Weekdays, Saturday, Sunday.
        hours: [
            readHours(row.WD_FirstBus, row.WD_LastBus),
            readHours(row.SAT_FirstBus, row.SAT_LastBus),
            readHours(row.SUN_FirstBus, row.SUN_LastBus)
        ]
    };
});
