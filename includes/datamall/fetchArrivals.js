import { parseArrivals } from './parseArrivals';
import { request, RequestFailure } from './request';

/** Resolves to `{services, serverTime, source}`. `services` is null for a reply with no body, as comes at night. */
export async function fetchArrivals(stopCode) {
    const { body, ...about } = await request('/v3/BusArrival', { BusStopCode: stopCode });
    if (body === null) return { services: null, ...about };

    const services = parseArrivals(body);
    if (!services) throw new RequestFailure('delayed');

    return { services, ...about };
}
