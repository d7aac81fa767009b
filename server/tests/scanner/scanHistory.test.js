import { beforeEach, expect, it } from 'vitest';
import { getReasonText } from '../../src/scanner/ingredients/reasons.js';
import { createTestScan } from '../support/fixtures/scanner.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let user;
let client;

beforeEach(async () => {
  user = await createTestUser(server);
  client = server.createClient(user);
});

async function listScanIds(agent = client) {
  return (await agent.get('/scans').expect(200)).body.items.map(({ id }) => id);
}

it('pages the history, newest first', async () => {
  const expectedIds = [];
  for (let day = 1; day <= 21; day += 1) {
    expectedIds.unshift((await createTestScan(server, user, { now: new Date(2026, 0, day) })).id);
  }
  const { body: firstPage } = await client.get('/scans');
  const { body: secondPage } = await client.get('/scans').query({ cursor: firstPage.nextCursor });
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
});

it('summarizes a scan with its concerns first', async () => {
  await createTestScan(server, user);
  expect((await client.get('/scans')).body.items).toMatchObject([
    {
      verdictCounts: { concern: 1, unknown: 1, ok: 2 },
      previewIngredients: ['gelatin', 'flavouring', 'Sugar'],
    },
  ]);
});

it('translates a stored scan into the requested language', async () => {
  const { id } = await createTestScan(server, user);
  const { body } = await client.get(`/scans/${id}?language=tr`).expect(200);
  expect(body.items[0].reason).toBe(getReasonText('gelatin', 'tr'));
});

it('deletes one scan', async () => {
  const keptScan = await createTestScan(server, user);
  const deletedScan = await createTestScan(server, user);
  await client.delete(`/scans/${deletedScan.id}`).expect(204);
  expect(await listScanIds()).toEqual([keptScan.id]);
});

it('hides a scan from other members', async () => {
  const { id } = await createTestScan(server, user, { source: 'photo' });
  const otherClient = server.createClient(await createTestUser(server));
  await otherClient.get(`/scans/${id}`).expect(404);
  await otherClient.patch(`/scans/${id}`).send({ ingredientsText: 'Salt' }).expect(404);
  expect(await listScanIds(otherClient)).toEqual([]);
});

it('does not let another member delete a scan', async () => {
  const { id } = await createTestScan(server, user);
  const otherClient = server.createClient(await createTestUser(server));
  await otherClient.delete(`/scans/${id}`);
  await otherClient.delete('/scans');
  expect(await listScanIds()).toEqual([id]);
});
