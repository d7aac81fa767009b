import { api } from './client.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

// A token that has expired would get these requests refused.
const ANONYMOUS = { isAnonymous: true };

/** @returns {Promise<Schemas['IdentityProviderList']>} */
export function fetchIdentityProviders({ signal } = {}) {
  return api.get('/auth/providers', { ...ANONYMOUS, signal });
}

export function sendSignInLink({ email, locale }) {
  return api.post('/auth/email-links', { email, locale }, ANONYMOUS);
}

/** @returns {Promise<Schemas['Session']>} */
export function signInWithCode({ code, email }) {
  return api.post('/auth/sessions', { code, email }, ANONYMOUS);
}

/** @returns {Promise<Schemas['Session']>} */
export function signInWithProvider({ provider, ...credential }) {
  return api.post(`/auth/sessions/${provider}`, credential, ANONYMOUS);
}

/** Takes the token explicitly, because the phone has already forgotten it. */
export function revokeSession(token) {
  const headers = { Authorization: `Bearer ${token}` };
  return api.delete('/auth/sessions/current', { ...ANONYMOUS, headers });
}

/** @returns {Promise<Schemas['User']>} */
export function fetchCurrentUser({ signal } = {}) {
  return api.get('/me', { signal });
}

/** @returns {Promise<Schemas['User']>} */
export function updateCurrentUser(changes, { signal } = {}) {
  return api.patch('/me', changes, { signal });
}

export function deleteCurrentUser() {
  return api.delete('/me');
}

/** @returns {Promise<Schemas['AccountExport']>} */
export function fetchAccountExport() {
  return api.get('/me/export');
}
