import { isModerator } from '../accounts/authorization.js';
import { NotFoundError, UnprocessableError } from '../errors.js';

/** The SQL condition under which anyone may see a row of `photos`. */
export const IS_PHOTO_PUBLIC = `(photos.status = 'visible' AND NOT EXISTS (
  SELECT FROM reviews AS parent WHERE parent.id = photos.review_id AND parent.status = 'hidden'))`;

/**
 * Throws a 422 unless each of `keys` is an upload of `userId` for `purpose` that no photo or claim
 * uses yet. The rows stay locked, so that the clean-up cannot delete them before the commit.
 */
export async function assertOwnUploads(transaction, { keys, userId, purpose }) {
  if (keys.length === 0) return;
  const uploads = await transaction.queryRows(
    `SELECT key FROM media WHERE key = ANY ($1) AND user_id = $2 AND purpose = $3
     ORDER BY key FOR NO KEY UPDATE`,
    [keys, userId, purpose],
  );
  // A second statement sees what the previous holder of the lock has committed.
  const attachment = await transaction.queryRow(
    `SELECT key FROM photos WHERE key = ANY ($1)
     UNION ALL SELECT proof_key FROM claims WHERE proof_key = ANY ($1)`,
    [keys],
  );
  if (uploads.length !== keys.length || attachment) {
    throw new UnprocessableError(
      'invalid_upload',
      `Each key must be a distinct, unattached upload of the caller with purpose ${purpose}`,
    );
  }
}

/**
 * Returns `{ contentType, isPublic }`, or throws a 404 when `user`, who may be a guest, is not
 * allowed to read the upload: a 403 would confirm that it exists.
 */
export async function getReadableMedia(database, key, user) {
  const media = await database.queryRow(
    `SELECT content_type, user_id = $2 AS is_uploader,
       EXISTS (SELECT FROM photos JOIN places ON places.id = photos.place_id
         WHERE photos.key = media.key AND ${IS_PHOTO_PUBLIC} AND places.status <> 'hidden'
       ) AS is_public,
       EXISTS (SELECT FROM certificates JOIN places ON places.id = certificates.place_id
         WHERE image_key = media.key AND $2 IS NOT NULL
           AND (certificates.status = 'verified' OR places.owner_id = $2)
       ) AS is_readable_certificate
     FROM media WHERE key = $1`,
    [key, user?.id],
    'getReadableMedia',
  );
  const isReadable =
    media &&
    (media.isPublic || media.isUploader || media.isReadableCertificate || isModerator(user));
  if (!isReadable) throw new NotFoundError('not_found', `Media ${key} does not exist`);
  return media;
}
