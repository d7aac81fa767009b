import { ForbiddenError, NotFoundError } from '../errors.js';
import { IS_PHOTO_PUBLIC } from '../media/mediaAccess.js';

/**
 * Returns the author's id for one of `reviewId` and `photoId`, which must be public content of
 * another member. The row stays locked against deletion.
 */
export async function getOtherAuthorId(transaction, { reviewId, photoId }, userId) {
  const content = await transaction.queryRow(
    reviewId
      ? `SELECT user_id FROM reviews WHERE id = $1 AND status = 'visible' FOR KEY SHARE`
      : `SELECT user_id FROM photos WHERE id = $1 AND ${IS_PHOTO_PUBLIC} FOR KEY SHARE`,
    [reviewId ?? photoId],
  );
  if (!content) {
    throw new NotFoundError('not_found', `Content ${reviewId ?? photoId} does not exist`);
  }
  if (content.userId === userId) {
    throw new ForbiddenError('own_content', 'Members cannot flag or block their own content');
  }
  return content.userId;
}

/** A member's second flag of the same content is ignored. */
export async function addFlag(transaction, { reviewId, photoId, userId, reason, now }) {
  await transaction.queryRows(
    `INSERT INTO content_flags (review_id, photo_id, user_id, reason, created_at)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`,
    [reviewId, photoId, userId, reason, now],
  );
}
