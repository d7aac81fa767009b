import { NotFoundError } from '../errors.js';
import { redeemCode } from './emailCodes.js';
import { createSession, USER_COLUMNS } from './sessions.js';

/** A null `email` always creates an account. */
function findOrCreateUser(transaction, { email, locale, now }) {
  // The no-op update makes RETURNING yield the existing row.
  return transaction.queryRow(
    `INSERT INTO users (email, locale, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET locale = users.locale
     RETURNING ${USER_COLUMNS}`,
    [email, locale, now],
  );
}

export function signInWithCode({ database, clock }, { code, email }) {
  const now = clock.now();
  return database.runTransaction(async (transaction) => {
    const redeemedCode = await redeemCode(transaction, { purpose: 'signIn', code, email, now });
    const user = await findOrCreateUser(transaction, { ...redeemedCode, now });
    return { token: await createSession(transaction, user.id, now), user };
  });
}

export async function signInWithProvider(
  { database, clock, identityProviders },
  { provider, credential, locale },
) {
  if (!identityProviders[provider]) {
    throw new NotFoundError('provider_not_configured', `Provider ${provider} is not configured`);
  }
  const { subject, email, refreshToken } =
    await identityProviders[provider].verifyCredential(credential);

  const now = clock.now();
  return database.runTransaction(async (transaction) => {
    // Concurrent first sign-ins have no row to lock, and would each create an account.
    await transaction.queryRows('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
      `${provider}:${subject}`,
    ]);
    const knownUser = await transaction.queryRow(
      `SELECT ${USER_COLUMNS} FROM identities JOIN users ON users.id = identities.user_id
       WHERE provider = $1 AND subject = $2`,
      [provider, subject],
    );
    const user = knownUser ?? (await findOrCreateUser(transaction, { email, locale, now }));
    await transaction.queryRows(
      `INSERT INTO identities (provider, subject, user_id, refresh_token, created_at)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (provider, subject) DO UPDATE SET refresh_token = excluded.refresh_token`,
      [provider, subject, user.id, refreshToken, now],
    );
    return { token: await createSession(transaction, user.id, now), user };
  });
}
