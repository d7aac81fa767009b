import { afterAll, describe, expect, it } from 'vitest';
import { startIdentityServer } from '../accounts/identityServer.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { ACCESS_TABLE, ALLOWED } from './accessTable.js';
import { createCaller } from './callers.js';
import { listOperations, sendOperation } from './operations.js';
import { SAMPLE_REQUESTS } from './sampleRequests.js';

const operations = listOperations();
const operationIds = operations.map((operation) => operation.operationId).sort();

const identityServer = await startIdentityServer(() => server.clock.now());
const server = setUpTestServer(() => ({ environment: identityServer.environment }));
afterAll(identityServer.close);

async function getOutcome(operation, role) {
  const caller = await createCaller(server, role, { identityServer });
  const request = await SAMPLE_REQUESTS[operation.operationId](caller);
  const { ok, status, body } = await sendOperation(caller.client, operation, request);
  return ok ? ALLOWED : `${status} ${body.error.code}`;
}

it('has a row in the access table for every operation', () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(operationIds);
});

it('has a sample request for every operation', () => {
  expect(Object.keys(SAMPLE_REQUESTS).sort()).toEqual(operationIds);
});

it.each(operations)('answers each role as the table says: $operationId', async (operation) => {
  const policy = ACCESS_TABLE[operation.operationId];
  const outcomes = {};
  for (const role of Object.keys(policy)) outcomes[role] = await getOutcome(operation, role);
  expect(outcomes).toEqual(policy);
});

describe.each(['member', 'owner', 'moderator'])("another member's data, for a %s", (role) => {
  /** Builds the request for a new member and returns a function that sends it as `role`. */
  async function prepareForeignRequest(operationId) {
    const caller = await createCaller(server, role);
    const author = await createCaller(server, 'member');
    const request = await SAMPLE_REQUESTS[operationId]({ ...caller, user: author.user });
    const operation = operations.find((candidate) => candidate.operationId === operationId);
    return () => sendOperation(caller.client, operation, request);
  }

  it.each([
    ['updateReview', 'reviews'],
    ['deleteReview', 'reviews'],
    ['deletePhoto', 'photos'],
    ['deleteBlock', 'user_blocks'],
    ['withdrawConfirmation', 'halal_confirmations'],
    ['removeFavourite', 'favourites'],
    ['correctScanText', 'scans'],
    ['deleteScan', 'scans'],
    ['addPlacePhotos', 'photos'],
    ['createClaim', 'claims'],
  ])('is not changed by %s', async (operationId, tableName) => {
    const sendRequest = await prepareForeignRequest(operationId);
    const listRows = () => server.database.queryRows(`SELECT * FROM ${tableName}`);
    const expectedRows = await listRows();
    expect((await sendRequest()).status).toBeLessThan(500);
    expect(await listRows()).toEqual(expectedRows);
  });

  it('is not returned by getScan', async () => {
    const sendRequest = await prepareForeignRequest('getScan');
    expect((await sendRequest()).status).toBe(404);
  });
});
