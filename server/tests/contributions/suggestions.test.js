import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { addMemberSuggestion } from '../support/fixtures/contributions.js';
import { createTestPlace } from '../support/fixtures/places.js';
import { createTestUser } from '../support/fixtures/users.js';
import { AMSTERDAM } from '../support/positions.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const INPUT = { name: 'Bakkerij Atlas', category: 'bakery', address: 'Dam 1', ...AMSTERDAM };

const server = setUpTestServer();
let user;
let client;

beforeEach(async () => {
  user = await createTestUser(server);
  client = server.createClient(user);
});

function postSuggestion(changes = {}) {
  return client.post('/suggestions').send({ ...INPUT, ...changes });
}

function listStoredSuggestions() {
  return server.database.queryRows('SELECT * FROM suggestions');
}

describe('POST /suggestions', () => {
  it('waits for a moderator and creates no place', async () => {
    const { body } = await postSuggestion().expect(201);

    expect(body).toMatchObject({ status: 'pending', placeId: null });
    expect((await client.get('/places').query(AMSTERDAM)).body.items).toEqual([]);
  });

  it('normalizes the phone number and the website', async () => {
    await postSuggestion({ phone: '020 123 4567', website: 'atlas.example' });

    expect(await listStoredSuggestions()).toMatchObject([
      { phone: '+31 20 123 4567', website: 'https://atlas.example/' },
    ]);
  });

  it.each([
    ['a pin in Paris', { lat: 48.86, lng: 2.35 }, 'outside_coverage'],
    ['a pin in the Atlantic', { lat: 40, lng: -40 }, 'outside_coverage'],
    ['a blank name', { name: ' \u00a0 ' }, 'invalid_request'],
    ['an unknown language', { languages: ['xx'] }, 'invalid_request'],
    ['a phone number of letters', { phone: 'call us' }, 'invalid_phone'],
    ['a javascript: website', { website: 'javascript:alert(1)' }, 'invalid_website'],
  ])('refuses %s', async (_name, changes, code) => {
    const { body } = await postSuggestion(changes);

    expect(body.error.code).toBe(code);
    expect(await listStoredSuggestions()).toEqual([]);
  });

  it('stores one suggestion for a repeated idempotency key', async () => {
    const idempotencyKey = randomUUID();

    await postSuggestion().set('Idempotency-Key', idempotencyKey).expect(201);
    await postSuggestion().set('Idempotency-Key', idempotencyKey).expect(201);

    expect(await listStoredSuggestions()).toHaveLength(1);
  });
});

describe('GET /suggestions/duplicates', () => {
  it.each([
    ['another bakery at 100 m', 'Atlas', { name: 'Rif', metersNorth: 100 }, 1],
    ['another bakery at 300 m', 'Atlas', { name: 'Rif', metersNorth: 300 }, 0],
    ['a barber next door', 'Atlas', { name: 'Rif', category: 'barber' }, 0],
    ['the same name next door', 'Atlas', { name: 'Atlas' }, 1],
    ['the same name at 800 m', 'Bakkerij Atlas', { name: 'Atlas', metersNorth: 800 }, 1],
    ['the same name at 2 km', 'Atlas', { name: 'Atlas', metersNorth: 2000 }, 0],
    ['a shared category word at 800 m', 'Bakkerij', { name: 'Bakkerij Rif', metersNorth: 800 }, 0],
  ])('judges %s', async (_description, name, existingPlace, expectedCount) => {
    await createTestPlace(server, { category: 'bakery', ...existingPlace });

    const { body } = await client
      .get('/suggestions/duplicates')
      .query({ ...AMSTERDAM, category: 'bakery', name });

    expect(body.items).toHaveLength(expectedCount);
  });
});

describe('GET /me/suggestions', () => {
  it("lists only the caller's suggestions, with their outcome", async () => {
    const outcome = { status: 'rejected', decisionReason: 'Already listed.' };
    await addMemberSuggestion(server, user, outcome);
    await addMemberSuggestion(server, await createTestUser(server));

    expect((await client.get('/me/suggestions')).body.items).toMatchObject([outcome]);
  });
});
