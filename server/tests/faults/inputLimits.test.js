import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { LIMITS } from '../../../domain/limits.js';
import { startIdentityServer } from '../accounts/identityServer.js';
import { sendOperation } from '../authorization/operations.js';
import { listOperations, listRequestFields } from '../support/contract.js';
import { setUpDeployment } from '../support/deployment.js';
import { createTestUser } from '../support/fixtures/users.js';
import { sendTwentyConcurrently } from '../support/sendConcurrently.js';
import { sendEditedRequest } from './editedRequests.js';
import { describeOutcome, uploadImage } from './requests.js';
import { prepareSample } from './samples.js';

const REFUSAL_TIMEOUT_MILLISECONDS = 10_000;
const TOO_LARGE = '413 payload_too_large';
const OVERSIZED_FILE = Buffer.alloc(LIMITS.uploadBytes + 1);

const operations = listOperations();
const deployment = setUpDeployment();
let identityServer;
let server;
let client;

beforeAll(async () => {
  identityServer = await startIdentityServer(deployment.clock.now);
  server = await deployment.startServer();
  client = server.createClient(await createTestUser(server));
});

afterAll(() => identityServer.close());

async function getQuickOutcome(request) {
  return describeOutcome(await request.timeout(REFUSAL_TIMEOUT_MILLISECONDS));
}

function postJson(payload) {
  return client
    .post('/auth/email-links')
    .type('json')
    .serialize((bytes) => bytes)
    .send(payload);
}

it.each(operations.filter(({ requestBody }) => requestBody?.content['multipart/form-data']))(
  'returns 413 for a file that is one byte too large for $operationId',
  async (operation) => {
    const sample = await prepareSample(server, operation.operationId);
    const file = { buffer: OVERSIZED_FILE, name: 'large.jpg' };
    const request = sendOperation(sample.client, operation, { ...sample.request, file });
    expect(await getQuickOutcome(request)).toBe(TOO_LARGE);
  },
);

it('refuses twenty oversized uploads at once and keeps serving', async () => {
  const counts = await sendTwentyConcurrently(() => uploadImage(client, OVERSIZED_FILE));
  expect(counts).toEqual({ 413: 20 });
  await uploadImage(client).expect(201);
});

it('returns 413 for a small file that holds too many pixels', async () => {
  const create = { width: 7100, height: 7100, channels: 3, background: 'white' };
  const image = await sharp({ create }).toColourspace('b-w').png().toBuffer();
  expect(await getQuickOutcome(uploadImage(client, image))).toBe('413 image_too_large');
});

it('refuses a form with too many fields', async () => {
  const request = client.post('/media').field('purpose', Array(1000).fill('photo'));
  expect(await getQuickOutcome(request)).toBe('400 invalid_request');
});

it('returns 413 for a JSON body over 256 kB', async () => {
  const payload = JSON.stringify({ email: 'x'.repeat(256 * 1024) });
  expect(await getQuickOutcome(postJson(payload))).toBe(TOO_LARGE);
});

it('refuses a compressed body that expands to more than the heap', async () => {
  // A gzip stream may have several members, so this expands to 1 GB.
  const payload = Buffer.concat(Array(100).fill(gzipSync(Buffer.alloc(10_000_000, ' '))));
  expect(await getQuickOutcome(postJson(payload).set('Content-Encoding', 'gzip'))).toBe(TOO_LARGE);
});

it('returns 431 for a URL over 16 kB', async () => {
  await client.get(`/cities?q=${'x'.repeat(17_000)}`).expect(431);
});

it('returns 400 that names the parameter for each string and list past its limit', async () => {
  for (const operation of operations) {
    const fields = listRequestFields(operation).filter(
      ({ schema }) => schema.maxLength || schema.maxItems,
    );
    if (fields.length === 0) continue;
    const sample = await prepareSample(server, operation.operationId, { identityServer });
    for (const { path, schema } of fields) {
      const value = schema.maxItems
        ? Array(schema.maxItems + 1).fill('x')
        : 'x'.repeat(schema.maxLength + 1);
      const edits = [{ path, value }];
      const { status, body } = await sendEditedRequest(
        sample.client,
        operation,
        sample.request,
        edits,
      );
      expect([status, body.error?.details?.parameter], `${operation.operationId} ${path}`).toEqual([
        400,
        path[1],
      ]);
    }
  }
});
