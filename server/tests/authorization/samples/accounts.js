import { createHash, randomUUID } from 'node:crypto';
import { APPLE_CLAIMS, GOOGLE_CLAIMS } from '../../accounts/identityServer.js';
import { requestSignInCode } from '../../support/fixtures/accounts.js';
import { buildEmptyRequest } from './builders.js';

export const ACCOUNT_SAMPLES = {
  listIdentityProviders: buildEmptyRequest,
  sendSignInLink: ({ user }) => ({ body: { email: user.email } }),
  async signInWithCode({ server, user: { email } }) {
    return { body: { email, code: (await requestSignInCode(server, email)).code } };
  },
  async signInWithApple({ identityServer }) {
    const [sub, nonce, authorizationCode] = [randomUUID(), randomUUID(), randomUUID()];
    identityServer.subjectsByCode.set(authorizationCode, sub);
    const claims = {
      ...APPLE_CLAIMS,
      sub,
      nonce: createHash('sha256').update(nonce).digest('hex'),
    };
    const identityToken = await identityServer.signToken(claims);
    return { body: { identityToken, nonce, authorizationCode } };
  },
  async signInWithGoogle({ identityServer }) {
    const identityToken = await identityServer.signToken({ ...GOOGLE_CLAIMS, sub: randomUUID() });
    return { body: { identityToken } };
  },
  signOut: buildEmptyRequest,
  getCurrentUser: buildEmptyRequest,
  updateCurrentUser: () => ({ body: { displayName: 'Renamed member', locale: 'nl' } }),
  deleteCurrentUser: buildEmptyRequest,
  exportAccountData: buildEmptyRequest,
};
