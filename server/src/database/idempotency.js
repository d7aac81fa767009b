const KEY_LIFETIME_MILLISECONDS = 24 * 60 * 60 * 1000;

/** Returns the id that an earlier request with the same key created, or null. */
export async function findIdempotentResourceId(database, { userId, operation, idempotencyKey }) {
  if (!idempotencyKey) return null;
  const row = await database.queryRow(
    'SELECT resource_id FROM idempotency_keys WHERE user_id = $1 AND operation = $2 AND key = $3',
    [userId, operation, idempotencyKey],
  );
  return row?.resourceId ?? null;
}

/**
 * Calls `createResource`, which returns the new uuid, once per Idempotency-Key header. A retry
 * gets the first call's id; a concurrent retry waits on the key's row until that call commits.
 */
export async function createOnce(
  transaction,
  { userId, operation, idempotencyKey },
  createResource,
) {
  if (!idempotencyKey) return createResource();

  const keyValues = [userId, operation, idempotencyKey];
  const insertedKey = await transaction.queryRow(
    `INSERT INTO idempotency_keys (user_id, operation, key) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING RETURNING key`,
    keyValues,
  );
  if (!insertedKey) {
    return findIdempotentResourceId(transaction, { userId, operation, idempotencyKey });
  }

  const resourceId = await createResource();
  await transaction.queryRows(
    `UPDATE idempotency_keys SET resource_id = $4
     WHERE user_id = $1 AND operation = $2 AND key = $3`,
    [...keyValues, resourceId],
  );
  return resourceId;
}

export async function deleteExpiredIdempotencyKeys({ database, clock }) {
  await database.queryRows('DELETE FROM idempotency_keys WHERE created_at < $1', [
    new Date(clock.now() - KEY_LIFETIME_MILLISECONDS),
  ]);
}
