import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { setUpDeployment } from '../support/deployment.js';
import { startFaultProxy } from '../support/faultProxy.js';
import { createTestPlace } from '../support/fixtures/places.js';
import { createTestUser } from '../support/fixtures/users.js';
import { AMSTERDAM } from '../support/positions.js';
import { waitUntil } from '../support/waitUntil.js';
import { interruptWrite } from './blockedWrite.js';
import { countRows, listMiscountedPlaces } from './databaseState.js';
import { describeOutcome, postReview } from './requests.js';

const UNAVAILABLE = '503 service_unavailable';
// Less than the 11 s after which the server gives up on a query, so no such timeout can be involved.
const QUICK_TIMEOUT_MILLISECONDS = 8000;
// Less than two of those timeouts in a row.
const STALL_TIMEOUT_MILLISECONDS = 20_000;

const deployment = setUpDeployment();
let proxy;
let server;

beforeAll(async () => {
  proxy = await startFaultProxy(deployment.config.databaseUrl);
  server = await deployment.startServer({ DATABASE_URL: proxy.url });
});
afterAll(() => proxy.close());

async function restoreDatabase() {
  proxy.setMode('forward');
  await waitUntil('GET /health succeeds', async () => {
    return (await server.createClient().get('/health')).ok;
  });
}

afterEach(restoreDatabase);

function searchPlaces(user) {
  return server.createClient(user).get('/places').query(AMSTERDAM);
}

it('returns a quick 503 while connections are refused', async () => {
  proxy.setMode('cut');
  const requests = [
    searchPlaces(),
    server.createClient().get('/health'),
    server.createClient().post('/auth/email-links').send({ email: 'member@mahalla.example' }),
  ];
  for (const request of requests) {
    expect(describeOutcome(await request.timeout(QUICK_TIMEOUT_MILLISECONDS))).toBe(UNAVAILABLE);
  }
});

it('does not report a valid session as expired during an outage', async () => {
  const user = await createTestUser(server);
  proxy.setMode('cut');
  expect(describeOutcome(await server.createClient(user).get('/me'))).toBe(UNAVAILABLE);
});

it('rolls back a write whose connection PostgreSQL terminates', async () => {
  const { user, response } = await interruptWrite(server, (backendPid) =>
    server.database.queryRow('SELECT pg_terminate_backend($1, 30000)', [backendPid]),
  );
  expect(describeOutcome(response)).toBe(UNAVAILABLE);
  expect(await countRows(server.database, 'reviews', user)).toBe(0);
});

it('stores each retried write once when connections are cut under load', async () => {
  const place = await createTestPlace(server);
  const outcomes = [];
  let reviewCount = 0;
  let isRunning = true;

  async function sendRequest(request) {
    const response = await request.timeout(QUICK_TIMEOUT_MILLISECONDS);
    outcomes.push(describeOutcome(response));
    return response.ok;
  }

  async function streamRequests() {
    while (isRunning) {
      const client = server.createClient(await createTestUser(server));
      const idempotencyKey = randomUUID();
      await sendRequest(searchPlaces());
      await waitUntil('the review is stored', () =>
        sendRequest(postReview(client, place, { idempotencyKey })),
      );
      reviewCount += 1;
    }
  }

  function waitForOutcomes(expectedOutcome) {
    const startIndex = outcomes.length;
    const countOutcomes = () =>
      outcomes.slice(startIndex).filter((outcome) => outcome === expectedOutcome).length;
    return waitUntil(`8 requests got ${expectedOutcome}`, () => countOutcomes() >= 8);
  }

  async function cutConnectionsRepeatedly() {
    for (let round = 0; round < 3; round += 1) {
      await waitForOutcomes('201');
      proxy.setMode('cut');
      await waitForOutcomes(UNAVAILABLE);
      proxy.setMode('forward');
    }
  }

  const streams = Array.from({ length: 8 }, streamRequests);
  const cuts = cutConnectionsRepeatedly().finally(() => {
    isRunning = false;
  });
  await Promise.all([...streams, cuts]);

  expect(new Set(outcomes)).toEqual(new Set(['200', '201', UNAVAILABLE]));
  const { body } = await server.createClient().get(`/places/${place.id}`).expect(200);
  expect(body.reviewCount).toBe(reviewCount);
  expect(await listMiscountedPlaces(server.database)).toEqual([]);
});

it('returns a bounded 503 when the database stops answering', async () => {
  let readsPromise;
  let stallTime;
  const { response } = await interruptWrite(server, () => {
    proxy.setMode('stall');
    stallTime = Date.now();
    // More than the pool holds, so that open, new and queued connections all occur.
    readsPromise = Promise.all(Array.from({ length: 15 }, () => searchPlaces()));
  });
  const outcomes = [response, ...(await readsPromise)].map(describeOutcome);

  expect(new Set(outcomes)).toEqual(new Set([UNAVAILABLE]));
  expect(Date.now() - stallTime).toBeLessThan(STALL_TIMEOUT_MILLISECONDS);
});
