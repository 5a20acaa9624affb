import { positionAfter } from './network';
import { writeService } from './wire';
import { MINUTE } from '../../includes/rules/time';

const DEGREES_PER_MINUTE = 0.003;

/** Where a bus is that has this long to go. Off the route table, it comes in a straight line from the south. */
function approach({ route, calls }, stop, visit, remaining) {
    const call = calls.find(candidate => candidate.visit === visit) ?? calls[0];
    if (call) return positionAfter(route, call.after - remaining);

    return stop && { lat: stop.lat - DEGREES_PER_MINUTE * remaining / MINUTE, lon: stop.lon };
}

/** The `Services` of a stop that lists exactly `services`, whose minutes count from `setAt`. */
export function scriptedServices(network, stopCode, services, setAt, now) {
    return services.map(({ serviceNo, buses }, index) => {
        const here = network.routesAt(stopCode).filter(({ route }) => route.serviceNo === serviceNo);
        // A service that is listed twice is there once for each direction.
        const listing = services.slice(0, index).filter(service => service.serviceNo === serviceNo).length;
        const usual = here[listing] ?? here[0]
            ?? { route: network.routes.find(route => route.serviceNo === serviceNo), calls: [] };

        return writeService({ serviceNo, operator: usual.route?.operator }, buses.map(({ minutes, ...stated }) => {
            const served = here.find(({ route }) => route.destinationCode === stated.destinationCode) ?? usual;
            const arrival = setAt + minutes * MINUTE;
            const { monitored = true, visit = 1 } = stated;
            const { originCode = '', destinationCode = '' } = served.route ?? {};
            const position = monitored && approach(served, network.stopsByCode.get(stopCode), visit, Math.max(0, arrival - now));

            return {
                arrival,
                monitored,
                visit,
                originCode,
                destinationCode,
                load: 'SEA',
                type: 'SD',
                wheelchair: true,
                ...position,
                ...stated
            };
        }));
    });
}
