import { ConflictError, ForbiddenError, NotFoundError } from '../../errors.js';
import { lockPlace } from '../../places/placeQueries.js';

// Locks are taken in the order of account deletion, which prevents deadlocks: member, place, item.

export function createDecidedError(message) {
  return new ConflictError('already_decided', message);
}

/** Throws a 403 when the moderator is one of `userIds`, who have an interest in the outcome. */
export function assertImpartial(moderatorId, userIds) {
  if (userIds.includes(moderatorId)) {
    throw new ForbiddenError('own_item', 'Another moderator must make this decision');
  }
}

/** Returns the locked user, or null when `userId` is null or the account is gone. */
export function lockMember(transaction, userId) {
  return transaction.queryRow(
    'SELECT id, suspended_at FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId],
  );
}

export async function getItem(transaction, tableName, id, lockClause = '') {
  const item = await transaction.queryRow(
    `SELECT * FROM ${tableName} WHERE id = $1 ${lockClause}`,
    [id],
  );
  if (!item) throw new NotFoundError('not_found', `${tableName} has no row with id ${id}`);
  return item;
}

/** Returns the locked `{ item, place }`. `place` is null for an item that has none. */
export async function lockItem(transaction, tableName, id) {
  const { userId, placeId } = await getItem(transaction, tableName, id);
  await lockMember(transaction, userId);
  const place = placeId ? await lockPlace(transaction, placeId, { includeHidden: true }) : null;
  const item = await getItem(transaction, tableName, id, 'FOR NO KEY UPDATE');
  // A merge can move the item to another place while this transaction waits for the lock.
  return item.placeId === placeId ? { item, place } : lockItem(transaction, tableName, id);
}

export function assertStatus(item, expectedStatus) {
  if (item.status !== expectedStatus) {
    throw createDecidedError(`Item ${item.id} must be ${expectedStatus}, but is ${item.status}`);
  }
}

/** As lockItem. The second of two moderators finds another status and gets a 409. */
export async function lockItemInStatus(transaction, tableName, id, expectedStatus) {
  const locked = await lockItem(transaction, tableName, id);
  assertStatus(locked.item, expectedStatus);
  return locked;
}
