import { ConflictError } from '../../errors.js';
import { assertImpartial, assertStatus, createDecidedError, getItem, lockItem } from './locks.js';
import { describeItem } from './outcomes.js';

const FLAG_COLUMNS = { reviews: 'review_id', photos: 'photo_id' };

/** Reviews make the rating, so neither their author nor the place's owner decides on them. */
async function lockContent({ transaction, moderatorId }, tableName, contentId) {
  const { item, place } = await lockItem(transaction, tableName, contentId);
  if (tableName === 'reviews') assertImpartial(moderatorId, [item.userId, place.ownerId]);
  return item;
}

async function closeFlags(transaction, tableName, contentId, status) {
  await transaction.queryRows(
    `UPDATE content_flags SET status = $2 WHERE ${FLAG_COLUMNS[tableName]} = $1 AND status = 'open'`,
    [contentId, status],
  );
}

async function saveStatus({ transaction, reason }, tableName, contentId, status) {
  const isHidden = status === 'hidden';
  await transaction.queryRows(
    `UPDATE ${tableName} SET status = $2, hidden_reason = $3 WHERE id = $1`,
    [contentId, status, isHidden ? reason : null],
  );
  if (isHidden) await closeFlags(transaction, tableName, contentId, 'resolved');
}

/** Returns the handler that moves a row of `reviews` or `photos` between two statuses. */
export function createStatusChange(tableName, fromStatus, toStatus) {
  return async function changeStatus(decision) {
    const content = await lockContent(decision, tableName, decision.id);
    assertStatus(content, fromStatus);
    await saveStatus(decision, tableName, content.id, toStatus);
    return describeItem(content);
  };
}

/** The review stays, and the owner can write another reply. */
export async function removeReply(decision) {
  const { transaction, id, input } = decision;
  const review = await lockContent(decision, 'reviews', id);
  if (review.ownerReply === null) throw createDecidedError(`Review ${id} has no reply`);
  if (review.ownerReply !== input.replyText) {
    throw new ConflictError('reply_changed', `replyText is not the current reply to review ${id}`);
  }
  await transaction.queryRows(
    'UPDATE reviews SET owner_reply = NULL, reply_at = NULL, reply_user_id = NULL WHERE id = $1',
    [id],
  );
  return { ...describeItem(review), subjectUserId: review.replyUserId };
}

/** The content's lock covers all of its flags, which are decided together. */
async function lockFlaggedContent(decision) {
  const { transaction, id } = decision;
  const { reviewId, photoId } = await getItem(transaction, 'content_flags', id);
  const tableName = reviewId ? 'reviews' : 'photos';
  const content = await lockContent(decision, tableName, reviewId ?? photoId);
  assertStatus(await getItem(transaction, 'content_flags', id), 'open');
  return { tableName, content };
}

export async function upholdFlag(decision) {
  const { tableName, content } = await lockFlaggedContent(decision);
  await saveStatus(decision, tableName, content.id, 'hidden');
  return describeItem(content);
}

export async function dismissFlag(decision) {
  const { tableName, content } = await lockFlaggedContent(decision);
  await closeFlags(decision.transaction, tableName, content.id, 'rejected');
  return describeItem(content);
}
