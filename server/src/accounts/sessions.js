import { createHash, randomBytes } from 'node:crypto';

const SESSION_LIFETIME_MILLISECONDS = 90 * 24 * 60 * 60 * 1000;

export const USER_COLUMNS = `users.id, users.email, users.display_name, users.locale, users.role,
  users.suspended_at, users.suspension_reason, users.created_at`;

/** Secrets are random with enough entropy that an unsalted hash cannot be reversed. */
export function hashSecret(secret) {
  return createHash('sha256').update(secret).digest();
}

/** Returns the new session token. Only its hash is stored. */
export async function createSession(database, userId, now) {
  const token = randomBytes(32).toString('base64url');
  await database.queryRows(
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [hashSecret(token), userId, new Date(now.getTime() + SESSION_LIFETIME_MILLISECONDS)],
  );
  return token;
}

export function findSessionUser(database, token, now) {
  return database.queryRow(
    `SELECT ${USER_COLUMNS} FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [hashSecret(token), now],
    'findSessionUser',
  );
}
