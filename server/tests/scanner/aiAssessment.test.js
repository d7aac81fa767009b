import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { getReasonText } from '../../src/scanner/ingredients/reasons.js';
import { deleteExpiredScanCounts } from '../../src/scanner/scanCleanUp.js';
import { createScanService } from '../../src/scanner/scanService.js';
import { createTestProduct, createTestScan } from '../support/fixtures/scanner.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const QUENEPA = { name: 'quenepa', origin: 'plant', explanation: 'A tropical fruit.' };
const UNKNOWN_ITEM = { verdict: 'unknown', isAiAssessed: false };

let modelRequests;
let answerRequest;
let user;
let client;
let product;

const modelServer = createServer(async (request, response) => {
  modelRequests.push({ url: request.url, headers: request.headers, body: await json(request) });
  answerRequest(response);
});

const server = setUpTestServer(async () => {
  await once(modelServer.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${modelServer.address().port}/v1`;
  return { environment: { AI_BASE_URL: baseUrl, AI_MODEL: 'test-model', AI_API_KEY: 'test-key' } };
});

afterAll(() => modelServer.close().closeAllConnections());

function sendContent(content) {
  return (response) => response.end(JSON.stringify({ choices: [{ message: { content } }] }));
}

function sendAssessments(...assessments) {
  return sendContent(JSON.stringify({ assessments }));
}

beforeEach(async () => {
  modelRequests = [];
  answerRequest = sendAssessments(QUENEPA);
  user = await createTestUser(server);
  client = server.createClient(user);
  product = await createTestProduct(server, {
    ingredientsText: 'Sugar, gelatin, flavouring, quenepa, zorblax',
  });
});

async function scanProduct(language = 'en') {
  const response = await client.post('/scans').send({ barcode: product.barcode, language });
  expect(response.status).toBe(201);
  return response.body;
}

async function scanOcrText(ingredientsText) {
  const { id } = await createTestScan(server, user, { source: 'photo' });
  return (await client.patch(`/scans/${id}`).send({ ingredientsText }).expect(200)).body;
}

function findItem({ items }, ingredient = 'quenepa') {
  return items.find((item) => item.ingredient === ingredient);
}

function listRequestedNames() {
  return modelRequests.map(({ body }) => JSON.parse(body.messages[1].content).ingredients);
}

it('sends only the ingredients that no rule decided, in one call', async () => {
  await scanProduct();
  expect(listRequestedNames()).toEqual([['quenepa', 'zorblax']]);
  expect(modelRequests[0]).toMatchObject({
    url: '/v1/chat/completions',
    headers: { authorization: 'Bearer test-key' },
    body: { model: 'test-model' },
  });
});

it('sends nothing about the member', async () => {
  await scanProduct();
  for (const value of [user.id, user.email, user.displayName, user.token]) {
    expect(JSON.stringify(modelRequests)).not.toContain(value);
  }
});

it('makes no call when the rules decide everything', async () => {
  await scanOcrText('Sugar, gelatin');
  expect(modelRequests).toEqual([]);
});

it('marks the answer as an AI assessment', async () => {
  expect(findItem(await scanProduct())).toMatchObject({
    verdict: 'ok',
    reason: QUENEPA.explanation,
    isAiAssessed: true,
  });
});

it('leaves an ingredient unknown that the model did not answer', async () => {
  expect(findItem(await scanProduct(), 'zorblax')).toMatchObject(UNKNOWN_ITEM);
});

it('cannot override a rule', async () => {
  answerRequest = sendAssessments(
    { ...QUENEPA, name: 'gelatin' },
    { ...QUENEPA, name: 'flavouring' },
  );
  const scan = await scanProduct();
  expect(findItem(scan, 'gelatin').verdict).toBe('concern');
  expect(findItem(scan, 'flavouring').verdict).toBe('unknown');
});

it('never turns OCR text into ok', async () => {
  expect(findItem(await scanOcrText('Sugar, quenepa'))).toMatchObject(UNKNOWN_ITEM);
});

it('can raise a concern in OCR text', async () => {
  answerRequest = sendAssessments({ ...QUENEPA, origin: 'pork' });
  expect(findItem(await scanOcrText('Sugar, quenepa'))).toMatchObject({
    verdict: 'concern',
    concernGroups: ['pork'],
  });
});

it('does not reuse the answer to a member’s text for a product', async () => {
  await scanOcrText('Sugar, quenepa');
  answerRequest = sendAssessments();
  expect(findItem(await scanProduct())).toMatchObject(UNKNOWN_ITEM);
});

it('replaces an explanation that calls an ingredient halal', async () => {
  answerRequest = sendAssessments({ ...QUENEPA, explanation: 'This fruit is Halal.' });
  expect(findItem(await scanProduct()).reason).toBe(getReasonText('plant', 'en'));
});

it('caches an answer per ingredient and language', async () => {
  await scanProduct('en');
  expect(findItem(await scanProduct('en')).verdict).toBe('ok');
  await scanProduct('fr');
  expect(listRequestedNames()).toEqual([
    ['quenepa', 'zorblax'],
    ['zorblax'],
    ['quenepa', 'zorblax'],
  ]);
});

it('asks again once a cached answer has expired', async () => {
  await scanProduct();
  server.clock.setTime('2027-03-01T12:00:00Z');
  await deleteExpiredScanCounts(server);
  await scanProduct();
  expect(listRequestedNames()[1]).toContain('quenepa');
});

it('gives a translated reason after a language switch', async () => {
  const { id } = await scanProduct('en');
  const { body } = await client.get(`/scans/${id}?language=de`);
  expect(findItem(body)).toMatchObject({
    reason: getReasonText('plant', 'de'),
    isAiAssessed: true,
  });
});

it.each([
  ['status 500', (response) => response.writeHead(500).end('{}')],
  ['a closed connection', (response) => response.destroy()],
  ['a body without choices', (response) => response.end('{}')],
  ['prose', sendContent('All of these are fine.')],
  ['an origin outside the schema', sendAssessments({ ...QUENEPA, origin: 'halal' })],
  ['a NUL in the explanation', sendAssessments({ ...QUENEPA, explanation: '\0' })],
  ['two answers for one name', sendAssessments({ ...QUENEPA, origin: 'pork' }, QUENEPA)],
  ['an oversized body', sendContent(JSON.stringify({ assessments: [QUENEPA] }).padEnd(300_000))],
])('leaves ingredients unknown after %s', async (_description, sendAnswer) => {
  answerRequest = sendAnswer;
  expect(findItem(await scanProduct())).toMatchObject(UNKNOWN_ITEM);
});

it('leaves ingredients unknown when the model hangs until the deadline', async () => {
  const deadline = new AbortController();
  answerRequest = () => deadline.abort();
  const scanId = await createScanService(server).createScan({
    userId: user.id,
    barcodes: [product.barcode],
    language: 'en',
    signal: deadline.signal,
  });
  expect(findItem((await client.get(`/scans/${scanId}`)).body)).toMatchObject(UNKNOWN_ITEM);
});
