import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startIdentityServer } from '../accounts/identityServer.js';
import { sendOperation } from '../authorization/operations.js';
import { listOperations, listRequestFields } from '../support/contract.js';
import { setUpDeployment } from '../support/deployment.js';
import { sendEditedRequest } from './editedRequests.js';
import { createEditArbitrary } from './inputArbitraries.js';
import { prepareSample } from './samples.js';

// For a longer search: FAULT_SEED=7 FAULT_RUNS_PER_FIELD=40 npx vitest run generatedInput
const SEED = Number(process.env.FAULT_SEED ?? 1448);
const RUNS_PER_FIELD = Number(process.env.FAULT_RUNS_PER_FIELD ?? 4);

// Each of these is sent to every operation, whether or not it takes a body.
const MALFORMED_BODIES = [
  ['application/json', '{"text":'],
  ['application/json', `${'['.repeat(50_000)}${']'.repeat(50_000)}`],
  ['application/json; charset=unknown', '{}'],
  ['multipart/form-data; boundary=cut', '--cut\r\nContent-Disposition: form-data; name="file"'],
  ['text/plain', 'text'],
];

const operations = listOperations();
const deployment = setUpDeployment();
let identityServer;
let server;

beforeAll(async () => {
  identityServer = await startIdentityServer(deployment.clock.now);
  server = await deployment.startServer(identityServer.environment);
});
afterAll(() => identityServer.close());

/** Returns `assertNoServerError(sendRequest)`, which passes it an unused sample of `operation`. */
function createResponseCheck({ operationId, method }) {
  let sample;
  return async function assertNoServerError(sendRequest) {
    if (!sample) await server.database.queryRows('DELETE FROM rate_limits');
    sample ??= await prepareSample(server, operationId, { identityServer });
    const response = await sendRequest(sample);
    if ((response.ok && method !== 'get') || response.status === 429) sample = null;
    if (response.status < 500) return;
    const { err } = await server.waitForLogEntry({ reqId: response.get('X-Request-Id') });
    expect.fail(`Status ${response.status}: ${err.stack} ${err.cause?.stack ?? ''}`);
  };
}

it.each(operations)('answers generated input to $operationId without a 5xx', async (operation) => {
  const assertNoServerError = createResponseCheck(operation);
  const fields = listRequestFields(operation);
  const editsArbitrary =
    fields.length > 0
      ? fc.array(createEditArbitrary(fields), { minLength: 1, maxLength: 2 })
      : fc.constant([]);
  const property = fc.asyncProperty(editsArbitrary, (edits) =>
    assertNoServerError(({ client, request }) =>
      sendEditedRequest(client, operation, request, edits),
    ),
  );
  await fc.assert(property, {
    seed: SEED,
    numRuns: 1 + fields.length * RUNS_PER_FIELD,
    examples: [[[]]],
    includeErrorInReport: true,
  });
});

it.each(operations)('answers a malformed body to $operationId without a 5xx', async (operation) => {
  const assertNoServerError = createResponseCheck(operation);
  for (const [contentType, text] of MALFORMED_BODIES) {
    await assertNoServerError(({ client, request: { file, ...request } }) =>
      sendOperation(client, operation, { ...request, body: undefined })
        .set('Content-Type', contentType)
        .send(text),
    );
  }
});

it.each([
  '/places/%E0%A4%A',
  '/place/%E0%A4%A',
  '/assets/%00',
  '/places?lat=52&lng=5&q=%FF%',
  '//',
])('answers the malformed URL %s without a 5xx', async (url) => {
  expect((await server.createClient().get(url)).status).toBeLessThan(500);
});
