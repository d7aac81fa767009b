import { createHash } from 'node:crypto';
import { createRemoteJWKSet, decodeJwt, errors, importPKCS8, jwtVerify, SignJWT } from 'jose';
import { UnauthorizedError, UnavailableError } from '../errors.js';

const TIMEOUT_MILLISECONDS = 4000;
const CLOCK_TOLERANCE_SECONDS = 60;
const CLIENT_SECRET_LIFETIME_SECONDS = 300;
const APPLE_ISSUER = 'https://appleid.apple.com';
const GOOGLE_ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];

function createTokenError(reason) {
  return new UnauthorizedError('invalid_identity_token', `identityToken is invalid: ${reason}`);
}

function createProviderError(message, cause) {
  return Object.assign(new UnavailableError('identity_provider_unavailable', message), { cause });
}

/** Returns `verifyToken(identityToken)`, which resolves to the token's claims. */
function createTokenVerifier({ keysUrl, issuer, audience, clock }) {
  const keySet = createRemoteJWKSet(new URL(keysUrl), { timeoutDuration: TIMEOUT_MILLISECONDS });

  // A key server that fails says nothing about the token, so it must not become a 401.
  async function getKey(header, token) {
    try {
      return await keySet(header, token);
    } catch (error) {
      const isTokenAtFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokenAtFault ? error : createProviderError('The key server is unavailable', error);
    }
  }

  return async function verifyToken(identityToken) {
    try {
      const { payload } = await jwtVerify(identityToken, getKey, {
        algorithms: ['RS256'],
        issuer,
        audience,
        requiredClaims: ['sub', 'exp'],
        currentDate: clock.now(),
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    } catch (error) {
      throw error instanceof errors.JOSEError ? createTokenError(error.code) : error;
    }
  };
}

/** Apple sends `email_verified` as a boolean or as a string. */
function getVerifiedEmail(claims) {
  return String(claims.email_verified) === 'true' ? (claims.email?.toLowerCase() ?? null) : null;
}

function createAppleProvider({ clientId, teamId, keyId, privateKey, baseUrl }, clock) {
  const verifyToken = createTokenVerifier({
    keysUrl: `${baseUrl}/auth/keys`,
    issuer: APPLE_ISSUER,
    audience: clientId,
    clock,
  });

  async function createClientSecret() {
    const nowSeconds = Math.floor(clock.now() / 1000);
    return new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(nowSeconds)
      .setExpirationTime(nowSeconds + CLIENT_SECRET_LIFETIME_SECONDS)
      .sign(await importPKCS8(privateKey, 'ES256'));
  }

  /** Resolves to the response body, or to null when Apple no longer knows the code or token. */
  async function postForm(path, fields) {
    try {
      const client = { client_id: clientId, client_secret: await createClientSecret() };
      const response = await fetch(`${baseUrl}${path}`, {
        method: 'POST',
        body: new URLSearchParams({ ...client, ...fields }),
        signal: AbortSignal.timeout(TIMEOUT_MILLISECONDS),
      });
      // A successful revocation has an empty body.
      const body = JSON.parse((await response.text()) || '{}');
      if (response.ok) return body;
      if (body.error === 'invalid_grant') return null;
      throw new Error(`Status ${response.status}, error ${body.error}`);
    } catch (error) {
      throw createProviderError(`Apple's ${path} failed`, error);
    }
  }

  return {
    async verifyCredential({ identityToken, nonce, authorizationCode }) {
      const claims = await verifyToken(identityToken);
      if (claims.nonce !== createHash('sha256').update(nonce).digest('hex')) {
        throw createTokenError('its nonce claim is not the SHA-256 of nonce');
      }
      // The code is single-use, so the exchange also stops a replayed request.
      const tokens = await postForm('/auth/token', {
        grant_type: 'authorization_code',
        code: authorizationCode,
      });
      if (!tokens || decodeJwt(tokens.id_token).sub !== claims.sub) {
        throw createTokenError('authorizationCode is used, expired or for another subject');
      }
      return {
        subject: claims.sub,
        email: getVerifiedEmail(claims),
        refreshToken: tokens.refresh_token,
      };
    },

    async revokeToken(refreshToken) {
      await postForm('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
    },
  };
}

function createGoogleProvider({ clientId, keysUrl }, clock) {
  const verifyToken = createTokenVerifier({
    keysUrl,
    issuer: GOOGLE_ISSUERS,
    audience: clientId,
    clock,
  });
  return {
    async verifyCredential({ identityToken }) {
      const claims = await verifyToken(identityToken);
      const email = getVerifiedEmail(claims);
      // Google checks other addresses only once, and they may have changed owner since.
      const isHostedByGoogle = email?.endsWith('@gmail.com') || Boolean(claims.hd);
      return { subject: claims.sub, email: isHostedByGoogle ? email : null, refreshToken: null };
    },
  };
}

/**
 * Returns the configured providers by name. `verifyCredential(credential)` resolves to
 * `{ subject, email, refreshToken }`, where `email` is null unless the provider vouches for it.
 */
export function createIdentityProviders({ config, clock }) {
  return {
    ...(config.apple && { apple: createAppleProvider(config.apple, clock) }),
    ...(config.google && { google: createGoogleProvider(config.google, clock) }),
  };
}
