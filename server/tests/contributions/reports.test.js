import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { addMemberReport } from '../support/fixtures/contributions.js';
import { createTestPlace } from '../support/fixtures/places.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let place;
let user;
let client;

beforeEach(async () => {
  place = await createTestPlace(server);
  user = await createTestUser(server);
  client = server.createClient(user);
});

function postReport(sender = client) {
  return sender.post(`/places/${place.id}/reports`).send({ reason: 'closed', note: ' Moved. ' });
}

function listFlaggedPlaces() {
  return server.database.queryRows('SELECT place_id FROM places_flagged_as_closed');
}

describe('POST /places/{id}/reports', () => {
  it('returns the open report', async () => {
    const { body } = await postReport().expect(201);

    expect(body).toMatchObject({ reason: 'closed', note: 'Moved.', status: 'open' });
  });

  it.each([
    [2, 0],
    [3, 1],
  ])("after 'closed' reports by %i members flags %i places", async (memberCount, placeCount) => {
    for (let index = 0; index < memberCount; index += 1) {
      await postReport(server.createClient(await createTestUser(server)));
    }

    expect(await listFlaggedPlaces()).toHaveLength(placeCount);
  });

  it('does not let one member flag a place alone', async () => {
    await postReport().expect(201);
    await postReport().expect(409);
    await postReport().expect(409);

    expect(await listFlaggedPlaces()).toEqual([]);
  });

  it('accepts the same reason again once the first report is decided', async () => {
    await addMemberReport(server, place, user, { reason: 'closed', status: 'rejected' });

    await postReport().expect(201);
  });

  it('returns the first report for a repeated idempotency key', async () => {
    const idempotencyKey = randomUUID();
    const first = await postReport().set('Idempotency-Key', idempotencyKey);

    await postReport().set('Idempotency-Key', idempotencyKey).expect(201, first.body);
  });

  it('returns 429 after 30 requests in an hour', async () => {
    await Promise.all(Array.from({ length: 30 }, () => postReport()));

    await postReport().expect(429);
  });
});

describe('GET /me/reports', () => {
  it("lists only the caller's reports, with their outcome", async () => {
    const outcome = { status: 'rejected', decisionReason: 'The hours are right.' };
    await addMemberReport(server, place, user, outcome);
    await addMemberReport(server, place, await createTestUser(server));

    const { body } = await client.get('/me/reports');

    expect(body.items).toMatchObject([{ ...outcome, place: { id: place.id } }]);
  });
});
