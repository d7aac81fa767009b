import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { deleteExpiredScanCounts } from '../../src/scanner/scanCleanUp.js';
import { HOURLY_LIMITS } from '../../src/scanner/scanService.js';
import { createTestProduct, setRemainingScanCount } from '../support/fixtures/scanner.js';
import { createTestUser } from '../support/fixtures/users.js';
import { sendTwentyConcurrently } from '../support/sendConcurrently.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const UNKNOWN_BARCODE = '2000000000060';
const server = setUpTestServer();
let user;
let client;
let product;

beforeEach(async () => {
  user = await createTestUser(server);
  client = server.createClient(user);
  product = await createTestProduct(server);
});

function postScan(barcode = product.barcode) {
  return client.post('/scans').send({ barcode });
}

async function getRemainingCount() {
  return (await client.get('/scan-quota').expect(200)).body.remainingCount;
}

it('allows 30 scans a day', async () => {
  for (let index = 0; index < 30; index += 1) await postScan().expect(201);
  await postScan().expect(429);
});

it('is exact under concurrency', async () => {
  await setRemainingScanCount(server, user, 7);
  expect(await sendTwentyConcurrently(() => postScan())).toEqual({ 201: 7, 429: 13 });
});

it.each([
  ['in winter', '2027-01-13T12:40:00Z', '2027-01-13T23:00:00.000Z'],
  ['on the day that summer time starts', '2027-03-27T23:30:00Z', '2027-03-28T22:00:00.000Z'],
])('resets at midnight in Amsterdam %s', async (_description, time, resetsAt) => {
  server.clock.setTime(time);
  await setRemainingScanCount(server, user, 0);
  const { body } = await postScan().expect(429);
  expect(body.error).toMatchObject({ code: 'scan_limit_reached', details: { resetsAt } });
  server.clock.setTime(resetsAt);
  await postScan().expect(201);
});

it('is not reset by deleting the history', async () => {
  await postScan();
  await client.delete('/scans').expect(204);
  expect(await getRemainingCount()).toBe(29);
});

it('does not count an unknown barcode', async () => {
  await postScan(UNKNOWN_BARCODE).expect(404);
  expect(await getRemainingCount()).toBe(30);
});

it('limits unknown barcodes separately', async () => {
  const requests = Array.from({ length: HOURLY_LIMITS.scanUnknownBarcode }, () =>
    postScan(UNKNOWN_BARCODE).expect(404),
  );
  await Promise.all(requests);
  await postScan(UNKNOWN_BARCODE).expect(429);
  await postScan().expect(201);
});

it('counts concurrent retries with one Idempotency-Key once', async () => {
  const key = randomUUID();
  const counts = await sendTwentyConcurrently(() => postScan().set('Idempotency-Key', key));
  expect(counts).toEqual({ 201: 20 });
  expect(await getRemainingCount()).toBe(29);
});

it('answers a retry of the last scan of the day with its result', async () => {
  await setRemainingScanCount(server, user, 1);
  const key = randomUUID();
  const { body } = await postScan().set('Idempotency-Key', key).expect(201);
  await postScan().set('Idempotency-Key', key).expect(201, body);
});

it('deletes only the counts of past days', async () => {
  await postScan();
  server.clock.setTime('2027-01-15T12:00:00Z');
  await postScan();
  await deleteExpiredScanCounts(server);
  const rows = await server.database.queryRows('SELECT date FROM scan_counts');
  expect(rows).toEqual([{ date: '2027-01-15' }]);
});
