import { assertPlaceOwner } from '../accounts/authorization.js';
import { createOnce } from '../database/idempotency.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { lockPlace } from '../places/placeQueries.js';

async function getVisibleReview(transaction, reviewId, lockClause = '') {
  const review = await transaction.queryRow(
    `SELECT place_id, owner_reply, reply_at FROM reviews
     WHERE id = $1 AND status = 'visible' ${lockClause}`,
    [reviewId],
  );
  if (!review) throw new NotFoundError('not_found', `Review ${reviewId} does not exist`);
  return review;
}

/** Locks the review's place and then the review, provided that `user` owns the place. */
async function lockOwnReview(transaction, reviewId, user) {
  const { placeId } = await getVisibleReview(transaction, reviewId);
  assertPlaceOwner(user, await lockPlace(transaction, placeId));
  return getVisibleReview(transaction, reviewId, 'FOR NO KEY UPDATE');
}

function writeReply(transaction, { reviewId, user, text }, now) {
  return transaction.queryRow(
    `UPDATE reviews SET owner_reply = $2, reply_at = $3, reply_user_id = $4 WHERE id = $1
     RETURNING owner_reply, reply_at`,
    [reviewId, text.trim(), now, user.id],
  );
}

export function createReply({ database, clock }, { idempotencyKey, ...reply }) {
  const { reviewId, user } = reply;
  return database.runTransaction(async (transaction) => {
    const review = await lockOwnReview(transaction, reviewId, user);
    const request = { userId: user.id, operation: `createReply ${reviewId}`, idempotencyKey };
    await createOnce(transaction, request, async () => {
      if (review.ownerReply !== null) {
        throw new ConflictError('reply_exists', `Review ${reviewId} already has a reply`, {
          ownerReply: review.ownerReply,
        });
      }
      await writeReply(transaction, reply, clock.now());
      return reviewId;
    });
    const { ownerReply, replyAt } = await getVisibleReview(transaction, reviewId);
    return { ownerReply, replyAt };
  });
}

export function updateReply({ database, clock }, reply) {
  return database.runTransaction(async (transaction) => {
    const review = await lockOwnReview(transaction, reply.reviewId, reply.user);
    if (review.ownerReply === null) {
      throw new NotFoundError('not_found', `Review ${reply.reviewId} has no reply to edit`);
    }
    // A retry must not move the reply's date.
    const { ownerReply, replyAt } = review;
    if (ownerReply === reply.text.trim()) return { ownerReply, replyAt };
    return writeReply(transaction, reply, clock.now());
  });
}
