import { isDisplayNameAllowed } from '../../../domain/account.js';
import { LIMITS } from '../../../domain/limits.js';
import { countCharacters } from '../../../domain/text.js';
import { createParameterError, UnauthorizedError } from '../errors.js';
import { assertNotSuspended } from './authorization.js';
import { USER_COLUMNS } from './sessions.js';

function assertNameChange(user, displayName, acceptsTerms) {
  assertNotSuspended(user);
  const { min } = LIMITS.displayNameLength;
  if (countCharacters(displayName) < min || !isDisplayNameAllowed(displayName)) {
    throw createParameterError(
      'displayName',
      `must have at least ${min} characters and a letter, and no @ or control character`,
    );
  }
  if (!user.displayName && !acceptsTerms) {
    throw createParameterError('acceptsTerms', 'must be true with the first displayName');
  }
}

/** Saves the given fields. The first display name completes the registration. */
export async function updateProfile({ database, clock }, user, changes) {
  const displayName = changes.displayName?.trim();
  if (displayName !== undefined) assertNameChange(user, displayName, changes.acceptsTerms);
  const updatedUser = await database.queryRow(
    `UPDATE users SET display_name = coalesce($2, display_name), locale = coalesce($3, locale),
       terms_accepted_at = coalesce(terms_accepted_at, $4)
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [user.id, displayName, changes.locale, changes.acceptsTerms ? clock.now() : null],
  );
  if (!updatedUser) throw new UnauthorizedError('unauthorized', 'The account has been deleted');
  return updatedUser;
}

/** Throws when `email` has no account, since a mistyped address must not gain the role later. */
export async function grantModeratorRole(database, email) {
  const user = await database.queryRow(
    `UPDATE users SET role = 'moderator' WHERE email = $1 RETURNING id`,
    [email.trim().toLowerCase()],
  );
  if (!user) throw new Error(`No account has the address ${email}. Sign in with it once first.`);
}
