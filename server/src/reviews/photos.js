import { queryPage } from '../http/cursors.js';
import { assertOwnUploads, IS_PHOTO_PUBLIC } from '../media/mediaAccess.js';
import { lockPlace } from '../places/placeQueries.js';
import { buildNotBlockedCondition } from './blocks.js';

/** Lists a place's public photos, and the viewer's own in any status. */
export function listPlacePhotos(database, placeId, { viewerId = null, cursor }) {
  return queryPage(
    database,
    `SELECT photos.id, photos.key, photos.status, photos.hidden_reason, photos.created_at,
       users.display_name AS author_name, photos.user_id IS NOT DISTINCT FROM $2 AS is_own
     FROM photos JOIN users ON users.id = photos.user_id
     WHERE photos.place_id = $1 AND (photos.user_id = $2 OR ${IS_PHOTO_PUBLIC})
       AND ${buildNotBlockedCondition('photos.user_id', '$2')}`,
    [placeId, viewerId],
    { cursor },
  );
}

/**
 * Adds the uploads `keys` as pending photos, in that order. A key that is already attached here
 * keeps its photo and status, so a retry adds nothing and an edit unhides nothing.
 */
async function attachPhotos(transaction, { placeId, reviewId = null, userId, keys, now }) {
  const attachedPhotos = await transaction.queryRows(
    `SELECT key FROM photos
     WHERE key = ANY ($1) AND place_id = $2 AND user_id = $3 AND review_id IS NOT DISTINCT FROM $4`,
    [keys, placeId, userId, reviewId],
  );
  const newKeys = keys.filter((key) => !attachedPhotos.some((photo) => photo.key === key));
  await assertOwnUploads(transaction, { keys: newKeys, userId, purpose: 'photo' });
  await transaction.queryRows(
    `INSERT INTO photos (place_id, user_id, review_id, created_at, key, sort_index)
     SELECT $2, $3, $4, $5, * FROM unnest($1::uuid[]) WITH ORDINALITY
     ON CONFLICT (key) DO UPDATE SET sort_index = excluded.sort_index`,
    [keys, placeId, userId, reviewId, now],
  );
}

export function addPlacePhotos(database, photos) {
  return database.runTransaction(async (transaction) => {
    await lockPlace(transaction, photos.placeId);
    await attachPhotos(transaction, photos);
  });
}

/** Deleting the media rows cascades to the photos and queues their files. */
export async function deleteReviewPhotos(transaction, reviewId, { exceptKeys = [] } = {}) {
  await transaction.queryRows(
    `DELETE FROM media
     WHERE key IN (SELECT key FROM photos WHERE review_id = $1) AND key <> ALL ($2)`,
    [reviewId, exceptKeys],
  );
}

/** Makes `keys` the photos of the review `reviewId`. The caller has locked the place. */
export async function replaceReviewPhotos(transaction, photos) {
  await deleteReviewPhotos(transaction, photos.reviewId, { exceptKeys: photos.keys });
  await attachPhotos(transaction, photos);
}

/** Does nothing when the member has no such photo, so that a retry succeeds. */
export function deletePhoto(database, userId, photoId) {
  return database.runTransaction(async (transaction) => {
    const photo = await transaction.queryRow(
      'SELECT key, place_id FROM photos WHERE id = $1 AND user_id = $2',
      [photoId, userId],
    );
    if (!photo) return;
    // A concurrent edit of the review would otherwise attach the deleted key again.
    await lockPlace(transaction, photo.placeId, { includeHidden: true });
    await transaction.queryRows('DELETE FROM media WHERE key = $1', [photo.key]);
  });
}
