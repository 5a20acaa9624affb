import { readChoice, readEach, readInstant, readNumber, readPosition, readText } from './fields';

function parseDeparture(bus) {
    const estimatedArrival = readInstant(bus.EstimatedArrival);
    if (estimatedArrival === null) return null;

    const position = readPosition(bus);
    // Where a reply has no such flag, a position is what shows that the bus is live.
    const flag = readNumber(bus.Monitored);
    const monitored = flag === null ? position.lat !== null : flag === 1;
    const load = readChoice(bus.Load, ['SEA', 'SDA', 'LSD']);

    return {
        estimatedArrival,
        ...position,
        // A bus that has not set off is always listed with seats, which is no measurement.
        load: !monitored && load === 'SEA' ? null : load,
        wheelchair: readChoice(bus.Feature, ['WAB']) !== null,
        busType: readChoice(bus.Type, ['SD', 'DD', 'BD']),
        monitored,
        originCode: readText(bus.OriginCode),
        destinationCode: readText(bus.DestinationCode),
        visit: readNumber(bus.VisitNumber) ?? 1
    };
}

/** One entry of a reply's `Services`, with its buses soonest first, or null if it names no service. */
export function parseService(entry) {
    const serviceNo = readText(entry.ServiceNo);
    if (!serviceNo) return null;

    const departures = readEach([entry.NextBus, entry.NextBus2, entry.NextBus3], parseDeparture)
        .sort((a, b) => a.estimatedArrival - b.estimatedArrival);

    return { serviceNo, operator: readText(entry.Operator), departures };
}

/** The services of a BusArrival reply, or null if the body is not such a reply. */
export function parseArrivals(body) {
    if (!Array.isArray(body?.Services)) return null;
    const services = readEach(body.Services, parseService);

    // A list of which nothing can be read does not say that there are no buses.
    return services.length === 0 && body.Services.length > 0 ? null : services;
}
