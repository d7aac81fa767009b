import { assertStatus, getItem, lockItem, lockItemInStatus } from './locks.js';
import { describeItem } from './outcomes.js';

const FLAG_COLUMNS = { reviews: 'review_id', photos: 'photo_id' };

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
    const { transaction, id } = decision;
    const { item } = await lockItemInStatus(transaction, tableName, id, fromStatus);
    await saveStatus(decision, tableName, id, toStatus);
    return describeItem(item);
  };
}

/** The content's lock covers all of its flags, which are decided together. */
async function lockFlaggedContent({ transaction, id }) {
  const { reviewId, photoId } = await getItem(transaction, 'content_flags', id);
  const tableName = reviewId ? 'reviews' : 'photos';
  const { item } = await lockItem(transaction, tableName, reviewId ?? photoId);
  assertStatus(await getItem(transaction, 'content_flags', id), 'open');
  return { tableName, content: item };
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
