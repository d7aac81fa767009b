import { PLACE_LABEL_COLUMN } from '../contributions/placeLabel.js';
import { NotFoundError } from '../errors.js';
import { queryPage } from '../http/cursors.js';
import { IS_PHOTO_PUBLIC } from '../media/mediaAccess.js';
import { buildNotBlockedCondition } from './blocks.js';

// $1 is the viewer's id, or null for a guest. The author's id is left out on purpose: it would
// let anyone follow a member from place to place.
const REVIEW_COLUMNS = `reviews.id, reviews.place_id, reviews.rating, reviews.text, reviews.status,
  reviews.hidden_reason, reviews.owner_reply, reviews.reply_at, reviews.edited_at,
  reviews.created_at, users.display_name AS author_name,
  reviews.user_id IS NOT DISTINCT FROM $1 AS is_own,
  (SELECT reason FROM moderation_decisions
   WHERE subject_user_id = $1 AND item_id = reviews.id AND action = 'remove_reply'
     AND reviews.owner_reply IS NULL
   ORDER BY created_at DESC LIMIT 1) AS reply_removal_reason,
  (SELECT coalesce(json_agg(json_build_object('id', id, 'key', key, 'status', status,
     'hiddenReason', hidden_reason) ORDER BY sort_index, id), '[]')
   FROM photos WHERE review_id = reviews.id AND (photos.user_id = $1 OR ${IS_PHOTO_PUBLIC})
  ) AS photos`;
const REVIEW_TABLES = 'reviews JOIN users ON users.id = reviews.user_id';

function toReview(row) {
  return { ...row, photoKeys: row.photos.map((photo) => photo.key) };
}

async function queryReviewPage(database, sql, values, cursor) {
  const page = await queryPage(database, sql, values, { cursor });
  return { ...page, items: page.items.map(toReview) };
}

export function createReviewNotFoundError(reviewId) {
  return new NotFoundError('not_found', `Review ${reviewId} does not exist`);
}

/** Returns the API's Review in any status: the caller decides whether `viewerId` may see it. */
export async function getReview(database, reviewId, viewerId) {
  const row = await database.queryRow(
    `SELECT ${REVIEW_COLUMNS} FROM ${REVIEW_TABLES} WHERE reviews.id = $2`,
    [viewerId, reviewId],
  );
  if (!row) throw createReviewNotFoundError(reviewId);
  return toReview(row);
}

export function listPlaceReviews(database, placeId, { viewerId = null, unanswered, cursor }) {
  return queryReviewPage(
    database,
    `SELECT ${REVIEW_COLUMNS} FROM ${REVIEW_TABLES}
     WHERE reviews.place_id = $2 AND reviews.status = 'visible'
       AND ${buildNotBlockedCondition('reviews.user_id', '$1')}
       ${unanswered ? 'AND reviews.owner_reply IS NULL' : ''}`,
    [viewerId, placeId],
    cursor,
  );
}

export function listOwnReviews(database, userId, { placeId = null, cursor }) {
  return queryReviewPage(
    database,
    `SELECT ${REVIEW_COLUMNS}, ${PLACE_LABEL_COLUMN}
     FROM ${REVIEW_TABLES} JOIN places ON places.id = reviews.place_id
     WHERE reviews.user_id = $1 AND ($2::uuid IS NULL OR reviews.place_id = $2)`,
    [userId, placeId],
    cursor,
  );
}
