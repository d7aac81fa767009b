import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ATTEMPTS_PER_CLIENT } from '../../src/accounts/emailCodes.js';
import { createApp } from '../../src/app.js';
import { createApiClient } from '../support/apiClient.js';
import { AMSTERDAM } from '../support/positions.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = setUpTestServer();

it('logs the route and status under the id that the response carries', async () => {
  const response = await server.createClient().get('/places').query(AMSTERDAM).expect(200);
  const line = await waitUntil('the request is logged', () =>
    server.logLines.find((candidate) => candidate.includes(response.get('X-Request-Id'))),
  );
  expect(JSON.parse(line)).toMatchObject({ method: 'GET', route: '/places', status: 200 });
});

it('does not take the request id from the client', async () => {
  const response = await server.createClient().get('/health').set('X-Request-Id', 'chosen');
  expect(response.get('X-Request-Id')).toMatch(/^[0-9a-f-]{36}$/);
});

it.each(['/health', '/privacy', '/me', '/missing'])(
  'sends security headers for %s',
  async (url) => {
    const { headers } = await server.createClient().get(url);
    expect(headers).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age=31536000'),
      'content-security-policy': expect.stringMatching(/default-src '(self|none)'/),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
    });
    expect(headers).not.toHaveProperty('x-powered-by');
  },
);

describe('the client address of a rate limit', () => {
  /** Returns the status of a sign-in attempt with `secondHeader` once `firstHeader` has none left. */
  async function getStatusAfterLimit(client, firstHeader, secondHeader) {
    const sendAttempt = (header) =>
      client.post('/auth/sessions').set('X-Forwarded-For', header).send({ code: 'wrong' });
    await sendAttempt(firstHeader).expect(401);
    await server.database.queryRows('UPDATE rate_limits SET points = $1', [ATTEMPTS_PER_CLIENT]);
    await sendAttempt(firstHeader).expect(429);
    return (await sendAttempt(secondHeader)).status;
  }

  async function startAppTrusting(trustProxy) {
    const app = createApp({ ...server, config: { ...server.config, trustProxy } });
    const httpServer = app.listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    onTestFinished(() => httpServer.close());
    return createApiClient(`http://127.0.0.1:${httpServer.address().port}`);
  }

  it('is the one that a proxy on loopback forwards', async () => {
    expect(await getStatusAfterLimit(server.createClient(), '192.0.2.1', '192.0.2.2')).toBe(401);
  });

  it.each(['192.0.2.2', '127.0.0.1'])(
    "ignores a client's own %s in front of the proxy's entry",
    async (spoofedAddress) => {
      const headers = ['192.0.2.1', `${spoofedAddress}, 192.0.2.1`];
      expect(await getStatusAfterLimit(server.createClient(), ...headers)).toBe(429);
    },
  );

  it('is shared by an IPv6 network', async () => {
    expect(await getStatusAfterLimit(server.createClient(), '2001:db8::1', '2001:db8::2')).toBe(
      429,
    );
  });

  it('ignores the header from a peer that is not in TRUST_PROXY', async () => {
    const client = await startAppTrusting('10.0.0.0/8');
    expect(await getStatusAfterLimit(client, '192.0.2.1', '192.0.2.2')).toBe(429);
  });
});
