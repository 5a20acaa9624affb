import getDistance from 'geolib/es/getDistance';

const MILLIMETRE = 0.001;

/** Along a meridian. It is a little under geolib's, so a box drawn with it always holds the circle. */
export const METRES_PER_DEGREE = 111_195;

/** Great-circle metres between two `{lat, lon}` points, unrounded so that close stops keep their order. */
export const metresBetween = (a, b) => getDistance({ lat: a.lat, lon: a.lon }, { lat: b.lat, lon: b.lon }, MILLIMETRE);

/** `{place, distanceM}` for each place within `radius` metres, nearest first. A box spares most of the trigonometry. */
export function placesWithin(places, position, radius) {
    const latSpan = radius / METRES_PER_DEGREE;
    const lonSpan = latSpan / Math.cos(position.lat * Math.PI / 180);
    const [south, north] = [position.lat - latSpan, position.lat + latSpan];
    const [west, east] = [position.lon - lonSpan, position.lon + lonSpan];

    return places
        .filter(({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east)
        .map(place => ({ place, distanceM: metresBetween(position, place) }))
        .filter(({ distanceM }) => distanceM <= radius)
        .sort((a, b) => a.distanceM - b.distanceM);
}
