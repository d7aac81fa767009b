import { isFoodCategory } from '../../../domain/categories.js';
import { createLocalTimeLookup } from '../../../domain/timeZones.js';
import { ForbiddenError, UnprocessableError } from '../errors.js';
import { getPlace, lockPlace, toPlaceSummary } from '../places/placeQueries.js';

export async function getConfirmations(database, { placeId, userId, now }) {
  const place = toPlaceSummary(await getPlace(database, placeId), createLocalTimeLookup(now));
  const confirmation = await database.queryRow(
    'SELECT 1 FROM halal_confirmations WHERE place_id = $1 AND user_id = $2',
    [placeId, userId],
  );
  return {
    isConfirmed: confirmation !== null,
    confirmationCount: place.confirmationCount,
    halalStatus: place.halalStatus,
  };
}

/** Returns false when the member had already confirmed. */
export function addConfirmation(database, { placeId, userId, now }) {
  return database.runTransaction(async (transaction) => {
    const { category, ownerId } = await lockPlace(transaction, placeId);
    if (!isFoodCategory(category)) {
      throw new UnprocessableError(
        'not_confirmable',
        `Only a restaurant, bakery or butcher can be confirmed, received ${category}`,
      );
    }
    if (ownerId === userId) {
      throw new ForbiddenError(
        'own_place_confirmation',
        `The owner of place ${placeId} cannot confirm it`,
      );
    }
    const confirmation = await transaction.queryRow(
      `INSERT INTO halal_confirmations (place_id, user_id, created_at) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING RETURNING place_id`,
      [placeId, userId, now],
    );
    return confirmation !== null;
  });
}

export function deleteConfirmation(database, { placeId, userId }) {
  return database.runTransaction(async (transaction) => {
    await lockPlace(transaction, placeId);
    await transaction.queryRows(
      'DELETE FROM halal_confirmations WHERE place_id = $1 AND user_id = $2',
      [placeId, userId],
    );
  });
}
