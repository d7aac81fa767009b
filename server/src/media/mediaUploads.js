import { randomUUID } from 'node:crypto';
import { createOnce } from '../database/idempotency.js';

const UNCOMMITTED_FILE_LIFETIME_MILLISECONDS = 60 * 60 * 1000;

/**
 * Writes the files and then their row, so that no row points to a missing file. Returns the key,
 * which is that of the first upload when `idempotencyKey` repeats.
 */
export async function saveMedia(
  { database, mediaStorage, clock },
  { userId, purpose, contentType, buffersBySize, idempotencyKey },
) {
  const key = randomUUID();
  const now = clock.now();
  // If the process dies before the commit below, this row leads the clean-up to the files.
  await database.queryRows('INSERT INTO media_deletions (key, deferred_until) VALUES ($1, $2)', [
    key,
    new Date(now.getTime() + UNCOMMITTED_FILE_LIFETIME_MILLISECONDS),
  ]);
  await mediaStorage.writeFiles(key, buffersBySize);

  return database.runTransaction((transaction) =>
    createOnce(transaction, { userId, operation: 'uploadMedia', idempotencyKey }, async () => {
      await transaction.queryRows(
        `WITH cancelled AS (DELETE FROM media_deletions WHERE key = $1)
         INSERT INTO media (key, user_id, purpose, content_type, created_at)
         VALUES ($1, $2, $3, $4, $5)`,
        [key, userId, purpose, contentType, now],
      );
      return key;
    }),
  );
}
