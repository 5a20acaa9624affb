/** Route table rows, in any order, as `{serviceNo, direction, stops}` with each route's stops in sequence. */
export function groupRoutes(routeStops) {
    const routes = new Map();

    for (const routeStop of routeStops) {
        const { serviceNo, direction } = routeStop;
        const key = `${direction} ${serviceNo}`;
        if (!routes.has(key)) routes.set(key, { serviceNo, direction, stops: [] });
        routes.get(key).stops.push(routeStop);
    }
    for (const route of routes.values()) route.stops.sort((a, b) => a.stopSequence - b.stopSequence);

    return [...routes.values()];
}
