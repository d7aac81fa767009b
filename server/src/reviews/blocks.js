import { queryPage } from '../http/cursors.js';

/** Returns the SQL condition that the viewer, who is null for a guest, has not blocked the author. */
export function buildNotBlockedCondition(authorColumn, viewerPlaceholder) {
  return `NOT EXISTS (SELECT FROM user_blocks
    WHERE user_blocks.user_id = ${viewerPlaceholder} AND blocked_user_id = ${authorColumn})`;
}

export async function addBlock(database, { userId, blockedUserId, now }) {
  await database.queryRows(
    `INSERT INTO user_blocks (user_id, blocked_user_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [userId, blockedUserId, now],
  );
}

export function listBlocks(database, userId, cursor) {
  return queryPage(
    database,
    `SELECT user_blocks.id, users.display_name, user_blocks.created_at
     FROM user_blocks JOIN users ON users.id = blocked_user_id WHERE user_id = $1`,
    [userId],
    { cursor },
  );
}

export async function deleteBlock(database, userId, blockId) {
  await database.queryRows('DELETE FROM user_blocks WHERE id = $1 AND user_id = $2', [
    blockId,
    userId,
  ]);
}
