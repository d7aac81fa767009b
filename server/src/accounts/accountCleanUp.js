import { deleteUnregisteredAccount, revokeAppleTokens } from './accountDeletion.js';

const UNREGISTERED_LIFETIME_MILLISECONDS = 24 * 60 * 60 * 1000;

/** Also deletes accounts that have not consented within a day, and retries Apple revocations. */
export async function deleteExpiredCredentials(dependencies) {
  const { database, clock } = dependencies;
  const now = clock.now();
  await database.queryRows('DELETE FROM email_codes WHERE expires_at <= $1', [now]);
  await database.queryRows('DELETE FROM sessions WHERE expires_at <= $1', [now]);

  const createdBefore = new Date(now - UNREGISTERED_LIFETIME_MILLISECONDS);
  let wasDeleted;
  do {
    wasDeleted = await deleteUnregisteredAccount(dependencies, createdBefore);
  } while (wasDeleted);

  const revocations = await database.queryRows('SELECT refresh_token FROM apple_token_revocations');
  await revokeAppleTokens(dependencies, revocations);
}
