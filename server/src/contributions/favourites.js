import { MAXIMUM_FAVOURITE_COUNT } from '../../../domain/community.js';
import { ConflictError } from '../errors.js';
import { listPlaceDetails } from '../places/placeDetails.js';
import { getPlace } from '../places/placeQueries.js';

/** A hidden place is left out, and does not count towards the limit. */
async function listFavouriteIds(database, userId) {
  const rows = await database.queryRows(
    `SELECT place_id FROM favourites JOIN places ON places.id = place_id
     WHERE user_id = $1 AND status <> 'hidden'
     ORDER BY created_at DESC, place_id LIMIT ${MAXIMUM_FAVOURITE_COUNT}`,
    [userId],
  );
  return rows.map((row) => row.placeId);
}

export async function listFavourites(database, userId, now) {
  const placeIds = await listFavouriteIds(database, userId);
  return listPlaceDetails(database, placeIds, { now, viewerId: userId });
}

export function addFavourite(database, { placeId, userId, now }) {
  return database.runTransaction(async (transaction) => {
    // Serializes the member's requests, so that the limit is exact.
    await transaction.queryRows('SELECT 1 FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
    await getPlace(transaction, placeId);
    const placeIds = await listFavouriteIds(transaction, userId);
    if (placeIds.length >= MAXIMUM_FAVOURITE_COUNT && !placeIds.includes(placeId)) {
      throw new ConflictError(
        'too_many_favourites',
        `A member can have at most ${MAXIMUM_FAVOURITE_COUNT} favourites`,
        { max: MAXIMUM_FAVOURITE_COUNT },
      );
    }
    await transaction.queryRows(
      `INSERT INTO favourites (user_id, place_id, created_at) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING`,
      [userId, placeId, now],
    );
  });
}

export async function removeFavourite(database, { placeId, userId }) {
  await database.queryRows('DELETE FROM favourites WHERE user_id = $1 AND place_id = $2', [
    userId,
    placeId,
  ]);
}
