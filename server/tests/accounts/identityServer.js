import { once } from 'node:events';
import express from 'express';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';

export const APPLE_CLAIMS = { iss: 'https://appleid.apple.com', aud: 'example.mahalla.app' };
export const GOOGLE_CLAIMS = { iss: 'https://accounts.google.com', aud: 'google-web-client' };

const KEY_ID = 'signing-key';
const TEAM_ID = 'TEAM123456';

/**
 * Starts a stand-in for Apple's and Google's key servers and Apple's token endpoints. Setting
 * `fault` to 'error' or 'hang' makes every request fail that way.
 */
export async function startIdentityServer(getTime) {
  const signingKeys = await generateKeyPair('RS256');
  const clientKeys = await generateKeyPair('ES256', { extractable: true });
  const keySet = { keys: [{ ...(await exportJWK(signingKeys.publicKey)), kid: KEY_ID }] };
  const subjectsByCode = new Map();

  function signToken(claims, { key = signingKeys.privateKey, kid = KEY_ID } = {}) {
    return new SignJWT({ exp: Math.floor(getTime() / 1000) + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid })
      .sign(key);
  }

  async function authenticateClient({ body }, _response, next) {
    await jwtVerify(body.client_secret, clientKeys.publicKey, {
      issuer: TEAM_ID,
      subject: body.client_id,
      audience: APPLE_CLAIMS.iss,
      currentDate: getTime(),
    });
    next();
  }

  const identityServer = { fault: null, revokedTokens: [], signToken, subjectsByCode };
  const app = express().use(express.urlencoded());
  app.use((_request, response, next) => {
    if (identityServer.fault === 'error') response.sendStatus(500);
    else if (identityServer.fault !== 'hang') next();
  });
  app.get(['/auth/keys', '/certs'], (_request, response) => response.json(keySet));
  app.post('/auth/token', authenticateClient, async ({ body }, response) => {
    const sub = subjectsByCode.get(body.code);
    if (!subjectsByCode.delete(body.code)) {
      return response.status(400).json({ error: 'invalid_grant' });
    }
    response.json({ id_token: await signToken({ sub }), refresh_token: `refresh-${sub}` });
  });
  app.post('/auth/revoke', authenticateClient, ({ body }, response) => {
    identityServer.revokedTokens.push(body.token);
    response.end();
  });

  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  return Object.assign(identityServer, {
    environment: {
      APPLE_CLIENT_ID: APPLE_CLAIMS.aud,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_PRIVATE_KEY: await exportPKCS8(clientKeys.privateKey),
      APPLE_BASE_URL: url,
      GOOGLE_CLIENT_ID: GOOGLE_CLAIMS.aud,
      GOOGLE_KEYS_URL: `${url}/certs`,
    },
    close() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  });
}
