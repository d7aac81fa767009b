import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { LIMITS } from '../../../domain/limits.js';
import { sendOperation } from '../authorization/operations.js';
import { createApiClient } from '../support/apiClient.js';
import { listOperations } from '../support/contract.js';
import { setUpDeployment } from '../support/deployment.js';
import { startFaultProxy } from '../support/faultProxy.js';
import { listTableNames } from '../support/testDatabase.js';
import { countRows } from './databaseState.js';
import { describeOutcome } from './requests.js';
import { prepareSample } from './samples.js';

const operations = listOperations();
const deployment = setUpDeployment();
let server;
let proxy;

beforeAll(async () => {
  server = await deployment.startServer();
  proxy = await startFaultProxy(server.url);
  proxy.setMode('dropResponses');
});
afterAll(() => proxy.close());

/** Sends the operation's sample and loses the response. Returns the sender and `sendRetry`. */
async function loseResponse(operationId) {
  const operation = operations.find((candidate) => candidate.operationId === operationId);
  const { user, request } = await prepareSample(server, operationId);
  const idempotencyKey = randomUUID();
  const sendTo = (url) =>
    sendOperation(createApiClient(url, user), operation, request).set(
      'Idempotency-Key',
      idempotencyKey,
    );
  await expect(sendTo(proxy.url)).rejects.toThrow(/hang up|ECONNRESET/);
  return { user, sendRetry: () => sendTo(server.url) };
}

async function readAllTables() {
  // A retry counts towards rate limits like any request.
  const tableNames = (await listTableNames(server.database)).filter(
    (name) => name !== 'rate_limits',
  );
  const columns = tableNames.map(
    (name) => `ARRAY(SELECT stored::text FROM ${name} AS stored ORDER BY 1) AS ${name}`,
  );
  return server.database.queryRow(`SELECT ${columns}`);
}

it.each([
  ['createReview', 'reviews'],
  ['createReport', 'reports'],
  ['createClaim', 'claims'],
  ['createSuggestion', 'suggestions'],
  ['createScan', 'scans'],
  ['uploadMedia', 'media'],
])('answers two concurrent retries of %s with its one row', async (operationId, tableName) => {
  const { user, sendRetry } = await loseResponse(operationId);
  const [first, second] = await Promise.all([sendRetry().expect(201), sendRetry().expect(201)]);

  expect(second.body).toEqual(first.body);
  expect(await countRows(server.database, tableName, user)).toBe(1);
});

it('counts a retried scan once', async () => {
  const { user, sendRetry } = await loseResponse('createScan');
  await sendRetry().expect(201);

  const { body } = await server.createClient(user).get('/scan-quota');
  expect(body.remainingCount).toBe(LIMITS.scansPerDay - 1);
});

// The retry of a sign-in needs a new credential, and that of a sign-out or deletion has no session.
const SESSION_PATH = /^\/(auth\/|me$)/;

it.each(
  operations.filter(
    ({ method, pathTemplate }) => method !== 'get' && !SESSION_PATH.test(pathTemplate),
  ),
)('accepts a retry of $operationId and changes nothing', async ({ operationId }) => {
  const { sendRetry } = await loseResponse(operationId);
  const expectedTables = await readAllTables();

  expect(describeOutcome(await sendRetry())).toMatch(/^20\d$/);
  expect(await readAllTables()).toEqual(expectedTables);
});
