import { createHash, randomBytes } from 'node:crypto';

const SESSION_LIFETIME_MILLISECONDS = 90 * 24 * 60 * 60 * 1000;

export const USER_COLUMNS = `users.id, users.email, users.display_name, users.locale, users.role,
  users.suspended_at, users.suspension_reason, users.created_at`;

/** Secrets are random with enough entropy that an unsalted hash cannot be reversed. */
export function hashSecret(secret) {
  return createHash('sha256').update(secret).digest();
}

function getSessionExpiry(now) {
  return new Date(now.getTime() + SESSION_LIFETIME_MILLISECONDS);
}

/** Returns the new session token. Only its hash is stored. */
export async function createSession(database, userId, now) {
  const token = randomBytes(32).toString('base64url');
  await database.queryRows(
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [hashSecret(token), userId, getSessionExpiry(now)],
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

/** Restarts the session's lifetime, so that only an unused session expires. */
export async function renewSession(database, token, now) {
  await database.queryRows(
    'UPDATE sessions SET expires_at = $2 WHERE token_hash = $1 AND expires_at < $2',
    [hashSecret(token), getSessionExpiry(now)],
  );
}

export async function revokeSession(database, token) {
  await database.queryRows('DELETE FROM sessions WHERE token_hash = $1', [hashSecret(token)]);
}
