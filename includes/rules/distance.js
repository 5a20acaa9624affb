import getDistance from 'geolib/es/getDistance';

const MILLIMETRE = 0.001;

/** Great-circle metres between two `{lat, lon}` points, unrounded so that close stops keep their order. */
export const metresBetween = (a, b) => getDistance({ lat: a.lat, lon: a.lon }, { lat: b.lat, lon: b.lon }, MILLIMETRE);
