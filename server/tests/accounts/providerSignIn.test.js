import { createHash, randomUUID } from 'node:crypto';
import { generateKeyPair, UnsecuredJWT } from 'jose';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { deleteExpiredCredentials } from '../../src/accounts/accountCleanUp.js';
import { createIdentityProviders } from '../../src/adapters/identityProviders.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { APPLE_CLAIMS, GOOGLE_CLAIMS, startIdentityServer } from './identityServer.js';
import { findTablesContaining } from './memberData.js';

const SUBJECT = 'subject-1';
const EMAIL = 'member@mahalla.example';

const identityServer = await startIdentityServer(() => server.clock.now());
const server = setUpTestServer(() => ({ environment: identityServer.environment }));
beforeEach(() => {
  Object.assign(identityServer, { fault: null, revokedTokens: [] });
});
afterAll(identityServer.close);

async function createCredential(provider, claims, signingOptions) {
  const signToken = (defaults) =>
    identityServer.signToken({ sub: SUBJECT, ...defaults, ...claims }, signingOptions);
  if (provider === 'google') return { identityToken: await signToken(GOOGLE_CLAIMS) };

  const [nonce, authorizationCode] = [randomUUID(), randomUUID()];
  identityServer.subjectsByCode.set(authorizationCode, SUBJECT);
  const hashedNonce = createHash('sha256').update(nonce).digest('hex');
  const identityToken = await signToken({ ...APPLE_CLAIMS, nonce: hashedNonce });
  return { identityToken, nonce, authorizationCode };
}

function postCredential(provider, credential) {
  return server.createClient().post(`/auth/sessions/${provider}`).send(credential);
}

async function signIn(provider, claims, signingOptions) {
  return postCredential(provider, await createCredential(provider, claims, signingOptions));
}

it('lists the configured providers', async () => {
  await server
    .createClient()
    .get('/auth/providers')
    .expect(200, { items: ['apple', 'google'] });
});

describe.each(['apple', 'google'])('%s', (provider) => {
  it('finds the account by subject when the address has changed', async () => {
    const first = await signIn(provider, { email: 'first@gmail.com', email_verified: true });
    const second = await signIn(provider, { email: 'second@gmail.com', email_verified: true });
    expect(second.status).toBe(201);
    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('creates one account for concurrent first sign-ins without an address', async () => {
    const responses = await Promise.all(Array.from({ length: 8 }, () => signIn(provider)));
    expect(new Set(responses.map(({ body }) => body.user.id)).size).toBe(1);
  });

  it.each([
    ['another issuer', { iss: 'https://issuer.example' }],
    ['another audience', { aud: 'another-app' }],
    ['no audience', { aud: undefined }],
    ['a past expiry', { exp: Date.parse('2027-01-13T12:30:00Z') / 1000 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
    ['an unknown key id', {}, { kid: 'unknown' }],
  ])('refuses a token with %s', async (_description, claims, signingOptions) => {
    const { status, body } = await signIn(provider, claims, signingOptions);
    expect([status, body.error.code]).toEqual([401, 'invalid_identity_token']);
  });

  it('refuses a token signed with another key', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    expect((await signIn(provider, {}, { key: privateKey })).status).toBe(401);
  });

  it.each([
    ['unsigned', new UnsecuredJWT({ ...GOOGLE_CLAIMS, sub: SUBJECT }).encode()],
    ['malformed', 'not.a.token'],
  ])('refuses a token that is %s', async (_description, identityToken) => {
    const credential = await createCredential(provider);
    await postCredential(provider, { ...credential, identityToken }).expect(401);
  });
});

describe('an existing account with the same address', () => {
  it.each([
    ['apple', { email: EMAIL, email_verified: 'true' }],
    ['google', { email: 'member@gmail.com', email_verified: true }],
    ['google', { email: EMAIL, email_verified: true, hd: 'mahalla.example' }],
  ])('is joined by %s with %j', async (provider, claims) => {
    const user = await createTestUser(server, { email: claims.email });
    expect((await signIn(provider, claims)).body.user.id).toBe(user.id);
  });

  it.each([
    ['apple', { email: EMAIL, email_verified: 'false' }],
    ['google', { email: 'member@gmail.com', email_verified: false }],
    ['google', { email: EMAIL, email_verified: true }],
  ])('is not joined by %s with %j', async (provider, claims) => {
    const user = await createTestUser(server, { email: claims.email });
    const { body } = await signIn(provider, claims);
    expect(body.user.id).not.toBe(user.id);
    expect(body.user.email).toBeNull();
  });
});

describe('Apple', () => {
  it('refuses a nonce that the token does not hold', async () => {
    const credential = await createCredential('apple');
    await postCredential('apple', { ...credential, nonce: randomUUID() }).expect(401);
  });

  it('refuses a replayed request', async () => {
    const credential = await createCredential('apple');
    await postCredential('apple', credential).expect(201);
    await postCredential('apple', credential).expect(401);
  });

  it("refuses another subject's authorization code", async () => {
    expect((await signIn('apple', { sub: 'subject-2' })).status).toBe(401);
  });

  it('has its token revoked when the account is deleted', async () => {
    const { body } = await signIn('apple');
    await server.createClient(body).delete('/me').expect(204);
    expect(identityServer.revokedTokens).toEqual([`refresh-${SUBJECT}`]);
    expect(await findTablesContaining(server.database, [SUBJECT])).toEqual([]);
  });

  it('has its token revoked by the clean-up when it was down during the deletion', async () => {
    const { body } = await signIn('apple');
    identityServer.fault = 'error';
    await server.createClient(body).delete('/me').expect(204);
    identityServer.fault = null;
    await deleteExpiredCredentials(server);
    expect(identityServer.revokedTokens).toEqual([`refresh-${SUBJECT}`]);
  });
});

describe('an outage', () => {
  it.each(['error', 'hang'])(
    'of kind %s at the key server and the token endpoint gives 503',
    async (fault) => {
      await signIn('apple');
      // The server has Apple's keys by now, and a new adapter has none.
      const { google } = createIdentityProviders(server);
      identityServer.fault = fault;
      const [appleResponse, googleError] = await Promise.all([
        signIn('apple'),
        google.verifyCredential(await createCredential('google')).catch((error) => error),
      ]);
      const code = 'identity_provider_unavailable';
      expect(appleResponse).toMatchObject({ status: 503, body: { error: { code } } });
      expect(googleError).toMatchObject({ status: 503, code });
    },
    20_000,
  );
});
