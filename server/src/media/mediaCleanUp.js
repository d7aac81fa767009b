const UNUSED_MEDIA_LIFETIME_MILLISECONDS = 24 * 60 * 60 * 1000;
const BATCH_SIZE = 500;

const IS_UNUSED = `NOT EXISTS (SELECT FROM photos WHERE photos.key = media.key)
  AND NOT EXISTS (SELECT FROM claims WHERE proof_key = media.key)
  AND NOT EXISTS (SELECT FROM certificates WHERE image_key = media.key)`;

/**
 * Removes the files of deleted media rows; call it after the commit. A failure is logged and not
 * thrown: the deletion itself has succeeded, and the next clean-up tries the files again.
 */
export async function deleteQueuedFiles({ database, mediaStorage, clock, logger }) {
  try {
    let keys;
    do {
      const rows = await database.queryRows(
        `SELECT key FROM media_deletions WHERE deferred_until IS NULL OR deferred_until <= $1
         LIMIT ${BATCH_SIZE}`,
        [clock.now()],
      );
      keys = rows.map((row) => row.key);
      for (const key of keys) await mediaStorage.deleteFiles(key);
      await database.queryRows('DELETE FROM media_deletions WHERE key = ANY ($1)', [keys]);
    } while (keys.length === BATCH_SIZE);
  } catch (error) {
    logger.error({ err: error }, 'Deleting queued media files failed');
  }
}

/** Returns the number of rows that it examined. */
async function deleteUnusedBatch(transaction, createdBefore) {
  // Rows that a request is attaching, or another process is deleting, are locked and skipped.
  const rows = await transaction.queryRows(
    `SELECT key FROM media WHERE created_at < $1 AND ${IS_UNUSED}
     LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED`,
    [createdBefore],
  );
  // The condition is repeated for an attachment that committed just before the lock was taken.
  await transaction.queryRows(`DELETE FROM media WHERE key = ANY ($1) AND ${IS_UNUSED}`, [
    rows.map((row) => row.key),
  ]);
  return rows.length;
}

/** Deletes the uploads older than a day that nothing references, and their files. */
export async function deleteUnusedMedia(dependencies) {
  const { database, clock } = dependencies;
  const createdBefore = new Date(clock.now() - UNUSED_MEDIA_LIFETIME_MILLISECONDS);
  let rowCount;
  do {
    rowCount = await database.runTransaction((transaction) =>
      deleteUnusedBatch(transaction, createdBefore),
    );
  } while (rowCount === BATCH_SIZE);
  await deleteQueuedFiles(dependencies);
}
