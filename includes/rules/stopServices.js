import { compareServiceNos } from './serviceOrder';

/** The ways that one service leaves a stop: its calls there, joined where they end at the same terminal. */
function joinCalls(calls) {
    const ways = new Map();

    for (const { direction, originCode, destinationCode, hours } of calls) {
        if (!ways.has(destinationCode)) {
            ways.set(destinationCode, { direction, originCode, destinationCode, timetables: [], visits: 0 });
        }
        const way = ways.get(destinationCode);
        way.timetables.push(hours);
        if (direction === way.direction) way.visits++;
    }

    return [...ways.values()];
}

// A short trip has another destination, and then its origin is the best clue.
const MATCHES = [
    (service, way) => service.departures.some(bus => bus.destinationCode === way.destinationCode),
    (service, way) => service.departures.some(bus => bus.originCode === way.originCode),
    () => true
];

function pairUp(services, ways) {
    const pairs = services.map(service => ({ service, way: null }));
    const spare = [...ways];

    for (const matches of MATCHES) {
        for (const pair of pairs.filter(({ way }) => !way)) {
            const index = spare.findIndex(way => matches(pair.service, way));
            if (index >= 0) [pair.way] = spare.splice(index, 1);
        }
    }

    return [...pairs, ...spare.map(way => ({ service: null, way }))];
}

/**
 * A stop's rows in service order, from the reply's services and the route table's calls together, so that a service
 * with no estimate keeps its row. A service that leaves in two directions has a row for each.
 */
export function listServices(services, calls) {
    const byNumber = new Map([...services, ...calls].map(({ serviceNo }) => [serviceNo, { services: [], calls: [] }]));
    for (const service of services) byNumber.get(service.serviceNo).services.push(service);
    for (const call of calls) byNumber.get(call.serviceNo).calls.push(call);

    return [...byNumber.keys()].sort(compareServiceNos).flatMap(serviceNo => {
        const listed = byNumber.get(serviceNo);
        const rows = pairUp(listed.services, joinCalls(listed.calls)).map(({ service, way }) => ({
            serviceNo,
            service,
            direction: way?.direction ?? null,
            terminalCode: way?.destinationCode ?? service.departures[0]?.destinationCode ?? '',
            timetables: way?.timetables ?? [],
            passesTwice: way?.visits > 1 || Boolean(service?.departures.some(bus => bus.visit > 1))
        }));

        // Ordered by terminal, so that a row keeps its key from poll to poll.
        return rows.sort((a, b) => compareServiceNos(a.terminalCode, b.terminalCode))
            .map((row, index) => ({ ...row, key: index === 0 ? serviceNo : `${serviceNo}~${index}` }));
    });
}
