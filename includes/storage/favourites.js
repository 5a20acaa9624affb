import { openRiderDatabase } from './riderDatabase';

export async function readFavourites() {
    const database = await openRiderDatabase();

    return database.getAllAsync('SELECT * FROM favourites ORDER BY sortOrder, createdAt');
}

/** Adds a favourite, at the end unless it has a `sortOrder`. A duplicate changes nothing. */
export async function insertFavourite({ id, kind, stopCode, serviceNo, stationCode, name, sortOrder, createdAt }) {
    const database = await openRiderDatabase();
    await database.runAsync(
        `INSERT INTO favourites SELECT ?, ?, ?, ?, ?, ?, coalesce(?, max(sortOrder) + 1, 0), ? FROM favourites WHERE true
        ON CONFLICT DO NOTHING`,
        [id, kind, stopCode ?? null, serviceNo ?? null, stationCode ?? null, name, sortOrder ?? null, createdAt]
    );
}

export async function deleteFavourite(id) {
    const database = await openRiderDatabase();
    await database.runAsync('DELETE FROM favourites WHERE id = ?', [id]);
}

/** One statement, so that a kill leaves either the old order or the new. */
export async function storeFavouriteOrder(ids) {
    const database = await openRiderDatabase();
    await database.runAsync(
        'UPDATE favourites SET sortOrder = place.key FROM json_each(?) AS place WHERE favourites.id = place.value',
        [JSON.stringify(ids)]
    );
}
