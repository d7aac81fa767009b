import { LIMITS } from '../../../domain/limits.js';
import { countCharacters } from '../../../domain/text.js';
import { createOnce } from '../database/idempotency.js';
import { ConflictError, createParameterError, ForbiddenError } from '../errors.js';
import { lockPlace } from '../places/placeQueries.js';
import { deleteReviewPhotos, replaceReviewPhotos } from './photos.js';
import { createReviewNotFoundError, getReview } from './reviewQueries.js';

/** The contract checks the length as sent; like the form, this does not count outer spaces. */
function trimReviewText(text) {
  const trimmedText = text.trim();
  const characterCount = countCharacters(trimmedText);
  const { min } = LIMITS.reviewTextLength;
  if (characterCount < min) {
    throw createParameterError(
      'text',
      `must have at least ${min} characters besides outer spaces, received ${characterCount}`,
    );
  }
  return trimmedText;
}

function assertNotOwner(userId, place) {
  if (place.ownerId === userId) {
    throw new ForbiddenError('own_place_review', `The owner of place ${place.id} cannot review it`);
  }
}

/** Returns the locked place of the member's review, or null when they have no such review. */
async function lockReviewedPlace(transaction, reviewId, userId) {
  const review = await transaction.queryRow(
    'SELECT place_id FROM reviews WHERE id = $1 AND user_id = $2',
    [reviewId, userId],
  );
  return review && lockPlace(transaction, review.placeId, { includeHidden: true });
}

/** Like an edit, a review that replaces a hidden one stays hidden until a moderator restores it. */
async function inheritHiddenStatus(transaction, { reviewId, placeId, userId }) {
  await transaction.queryRows(
    `WITH previous AS (
       DELETE FROM deleted_hidden_reviews WHERE user_id = $2 AND place_id = $3 RETURNING hidden_reason)
     UPDATE reviews SET status = 'hidden', hidden_reason = previous.hidden_reason
     FROM previous WHERE id = $1`,
    [reviewId, userId, placeId],
  );
}

export function createReview(database, { placeId, userId, input, idempotencyKey, now }) {
  const text = trimReviewText(input.text);

  async function insertReview(transaction) {
    assertNotOwner(userId, await lockPlace(transaction, placeId));
    const review = await transaction.queryRow(
      `INSERT INTO reviews (place_id, user_id, rating, text, created_at) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (user_id, place_id) DO NOTHING RETURNING id`,
      [placeId, userId, input.rating, text, now],
    );
    if (!review) {
      throw new ConflictError('review_exists', `The member already reviewed place ${placeId}`);
    }
    await inheritHiddenStatus(transaction, { reviewId: review.id, placeId, userId });
    const keys = input.photoKeys ?? [];
    await replaceReviewPhotos(transaction, { placeId, reviewId: review.id, userId, keys, now });
    return review.id;
  }

  return database.runTransaction(async (transaction) => {
    const reviewId = await createOnce(
      transaction,
      { userId, operation: 'createReview', idempotencyKey },
      () => insertReview(transaction),
    );
    return getReview(transaction, reviewId, userId);
  });
}

/** Leaves the status alone, so a hidden review stays hidden. */
export function updateReview(database, { reviewId, userId, input, now }) {
  const text = trimReviewText(input.text);
  return database.runTransaction(async (transaction) => {
    const place = await lockReviewedPlace(transaction, reviewId, userId);
    if (!place) throw createReviewNotFoundError(reviewId);
    assertNotOwner(userId, place);
    // Read under the lock, since the review can have been deleted meanwhile.
    const review = await getReview(transaction, reviewId, userId);

    if (review.rating !== input.rating || review.text !== text) {
      await transaction.queryRows(
        'UPDATE reviews SET rating = $2, text = $3, edited_at = $4 WHERE id = $1',
        [reviewId, input.rating, text, now],
      );
      // A member flags a review once, and must be able to flag its new text.
      await transaction.queryRows(
        `DELETE FROM content_flags WHERE review_id = $1 AND status = 'rejected'`,
        [reviewId],
      );
    }
    const keys = input.photoKeys ?? review.photoKeys;
    await replaceReviewPhotos(transaction, { placeId: place.id, reviewId, userId, keys, now });
    return getReview(transaction, reviewId, userId);
  });
}

/** Does nothing when the member has no such review, so that a retry succeeds. */
export function deleteReview(database, userId, reviewId) {
  return database.runTransaction(async (transaction) => {
    if (!(await lockReviewedPlace(transaction, reviewId, userId))) return;
    await deleteReviewPhotos(transaction, reviewId);
    await transaction.queryRows(
      `WITH deleted AS (DELETE FROM reviews WHERE id = $1 RETURNING *)
       INSERT INTO deleted_hidden_reviews (user_id, place_id, hidden_reason)
       SELECT user_id, place_id, hidden_reason FROM deleted WHERE status = 'hidden'
       ON CONFLICT DO NOTHING`,
      [reviewId],
    );
  });
}
