import { UnauthorizedError } from '../errors.js';
import { findSessionUser } from './sessions.js';

/** Sets `request.user` and `request.sessionToken` when the request carries a session token. */
export function createAuthenticationMiddleware({ database, clock }) {
  return async function authenticateRequest(request, _response, next) {
    const sessionToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    if (sessionToken) {
      request.user = await findSessionUser(database, sessionToken, clock.now());
      if (!request.user) {
        throw new UnauthorizedError('unauthorized', 'The session token is unknown or has expired');
      }
      request.sessionToken = sessionToken;
    }
    next();
  };
}
