export const MOST_FAVOURITES = 500;

/** The saved favourite for the same stop, bus at a stop, or station as `wanted`. */
export const findFavourite = (favourites, wanted) => favourites.find(favourite =>
    ['kind', 'stopCode', 'serviceNo', 'stationCode'].every(field => (favourite[field] ?? null) === (wanted[field] ?? null)));

/** Ids in their order after one has moved by `step` places. */
export function idsAfterMove(favourites, id, step) {
    const ids = favourites.map(favourite => favourite.id);
    const from = ids.indexOf(id);
    if (from >= 0) ids.splice(Math.max(0, from + step), 0, ...ids.splice(from, 1));

    return ids;
}
