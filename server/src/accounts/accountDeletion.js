import { deleteRateLimits } from '../http/rateLimiter.js';
import { deleteQueuedFiles } from '../media/mediaCleanUp.js';
import { deleteCodes, redeemCode } from './emailCodes.js';

// The count triggers update these places. Locking them in id order prevents a deadlock between two
// deletions.
const LOCK_PLACES = `SELECT id FROM places WHERE id IN (
    SELECT place_id FROM reviews WHERE user_id = $1
    UNION SELECT place_id FROM reviews WHERE reply_user_id = $1
    UNION SELECT place_id FROM halal_confirmations WHERE user_id = $1
    UNION SELECT place_id FROM certificates WHERE user_id = $1
    UNION SELECT id FROM places WHERE owner_id = $1
  ) ORDER BY id FOR NO KEY UPDATE`;

// Foreign keys delete or detach every row of the user. These statements first handle what a
// detached row would still reveal, such as free text.
const ERASURE_STATEMENTS = [
  `UPDATE reviews SET owner_reply = NULL, reply_at = NULL, reply_user_id = NULL
   WHERE reply_user_id = $1`,
  `UPDATE reports SET note = '', decision_reason = NULL WHERE user_id = $1`,
  `UPDATE suggestions SET note = '', decision_reason = NULL WHERE user_id = $1`,
  `UPDATE moderation_decisions SET reason = '' WHERE subject_user_id = $1`,
  // A verified certificate is a fact about the place, so its issuer and date stay.
  `DELETE FROM certificates WHERE user_id = $1 AND status <> 'verified'`,
  `UPDATE certificates SET decision_reason = NULL WHERE user_id = $1`,
  `DELETE FROM media WHERE user_id = $1`,
  `DELETE FROM users WHERE id = $1`,
];

const QUEUE_APPLE_TOKENS = `INSERT INTO apple_token_revocations (refresh_token)
  SELECT refresh_token FROM identities WHERE user_id = $1 AND refresh_token IS NOT NULL
  ON CONFLICT DO NOTHING RETURNING refresh_token`;

/**
 * Returns the rows that it added to apple_token_revocations. The caller has locked the user's row,
 * which keeps new rows from referring to it.
 */
async function eraseUser(transaction, { id, email }) {
  await transaction.queryRows(LOCK_PLACES, [id]);
  const revocations = await transaction.queryRows(QUEUE_APPLE_TOKENS, [id]);
  for (const statement of ERASURE_STATEMENTS) await transaction.queryRows(statement, [id]);
  if (email) await deleteCodes(transaction, email);
  await deleteRateLimits(transaction, email ? [id, email] : [id]);
  return revocations;
}

/** A failure is logged and not thrown: the token stays queued for the next clean-up. */
export async function revokeAppleTokens({ database, identityProviders, logger }, revocations) {
  if (!identityProviders.apple) return;
  for (const { refreshToken } of revocations) {
    try {
      await identityProviders.apple.revokeToken(refreshToken);
      await database.queryRows('DELETE FROM apple_token_revocations WHERE refresh_token = $1', [
        refreshToken,
      ]);
    } catch (error) {
      logger.error({ err: error }, 'Revoking an Apple token failed');
    }
  }
}

/** Deletes the user that `lockUser(transaction)` returns. Resolves to whether there was one. */
async function deleteLockedUser(dependencies, lockUser) {
  const revocations = await dependencies.database.runTransaction(async (transaction) => {
    const user = await lockUser(transaction);
    return user && eraseUser(transaction, user);
  });
  if (!revocations) return false;
  await Promise.all([
    deleteQueuedFiles(dependencies),
    revokeAppleTokens(dependencies, revocations),
  ]);
  return true;
}

export function deleteAccount(dependencies, userId) {
  return deleteLockedUser(dependencies, (transaction) =>
    transaction.queryRow('SELECT id, email FROM users WHERE id = $1 FOR UPDATE', [userId]),
  );
}

/** Resolves to whether the address had an account. A failed deletion leaves the code usable. */
export function deleteAccountByCode(dependencies, { code, email }) {
  return deleteLockedUser(dependencies, async (transaction) => {
    const now = dependencies.clock.now();
    const redeemedCode = await redeemCode(transaction, { purpose: 'deletion', code, email, now });
    return transaction.queryRow('SELECT id, email FROM users WHERE email = $1 FOR UPDATE', [
      redeemedCode.email,
    ]);
  });
}

/** Deletes one account that never accepted the terms. Resolves to whether there was one. */
export function deleteUnregisteredAccount(dependencies, createdBefore) {
  return deleteLockedUser(dependencies, (transaction) =>
    transaction.queryRow(
      `SELECT id, email FROM users WHERE display_name IS NULL AND role = 'member' AND created_at < $1
       LIMIT 1 FOR UPDATE SKIP LOCKED`,
      [createdBefore],
    ),
  );
}
