import { ForbiddenError } from '../errors.js';

// openapi.yaml decides which operations need a session, so `request.user` is set in all of these.

export function assertNotSuspended(user) {
  if (user.suspendedAt) throw new ForbiddenError('account_suspended', 'The account is suspended');
}

/** Returns the signed-in user, who must have finished registering and not be suspended. */
export function requireActiveMember({ user }) {
  assertNotSuspended(user);
  if (!user.displayName) {
    throw new ForbiddenError(
      'registration_incomplete',
      'The account needs a displayName and must accept the terms',
    );
  }
  return user;
}

export function isModerator(user) {
  return user?.role === 'moderator' && !user.suspendedAt;
}

export function requireModerator(request) {
  const user = requireActiveMember(request);
  if (!isModerator(user)) throw new ForbiddenError('forbidden', 'The moderator role is required');
  return user;
}

export function assertPlaceOwner(user, place) {
  if (place.ownerId !== user.id) {
    throw new ForbiddenError('forbidden', `Only the owner of place ${place.id} can do this`);
  }
}

/** The owner edits a place, and so does a moderator, to correct a wrong listing. */
export function assertPlaceEditor(user, place) {
  if (!isModerator(user)) assertPlaceOwner(user, place);
}
