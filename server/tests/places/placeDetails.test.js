import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { lockPlace } from '../../src/places/placeQueries.js';
import { editPlace } from '../../src/places/placeWrites.js';
import {
  addCertificate,
  addConfirmations,
  addPlaceRow,
  addReview,
  createTestPlace,
} from '../support/fixtures/places.js';
import { createTestOwner } from '../support/fixtures/users.js';
import { AMSTERDAM } from '../support/positions.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

async function fetchPlace(place, user) {
  const { body } = await server.createClient(user).get(`/places/${place.id}`).expect(200);
  return body;
}

describe('halal status', () => {
  it.each([
    ['2027-06-30T23:59+02:00', 'certified'],
    ['2027-07-01T00:00+02:00', 'unverified'],
  ])('at %s a certificate valid until 30 June gives %s', async (time, expectedStatus) => {
    const place = await createTestPlace(server);
    await addCertificate(server, place, { validUntil: '2027-06-30' });
    server.clock.setTime(time);
    expect((await fetchPlace(place)).halalStatus).toBe(expectedStatus);
  });

  it('ignores a certificate that is not verified', async () => {
    const place = await createTestPlace(server);
    await addCertificate(server, place, { status: 'pending' });
    expect(await fetchPlace(place)).toMatchObject({ halalStatus: 'unverified', certificate: null });
  });

  it('falls back to the confirmations when the certificate has expired', async () => {
    const place = await createTestPlace(server);
    await addCertificate(server, place, { validUntil: '2027-01-12' });
    await addConfirmations(server, place, 3);
    expect(await fetchPlace(place)).toMatchObject({
      halalStatus: 'community_confirmed',
      certificate: null,
    });
  });

  it('is null for a mosque', async () => {
    const place = await createTestPlace(server, { category: 'mosque' });
    expect((await fetchPlace(place)).halalStatus).toBeNull();
  });
});

it('lists only the offers that are valid today', async () => {
  const place = await createTestPlace(server);
  for (const date of ['2027-01-12', '2027-01-13', '2027-01-14']) {
    await addPlaceRow(server, place, 'offers', { title: date, validFrom: date, validTo: date });
  }
  expect((await fetchPlace(place)).offers).toMatchObject([{ title: '2027-01-13' }]);
});

it('averages the visible reviews', async () => {
  const place = await createTestPlace(server);
  await addReview(server, place, { rating: 5 });
  await addReview(server, place, { rating: 4 });
  await addReview(server, place, { rating: 1, status: 'hidden' });
  expect(await fetchPlace(place)).toMatchObject({ averageRating: 4.5, reviewCount: 2 });
});

it('reveals ownerId only to the owner', async () => {
  const place = await createTestPlace(server);
  const owner = await createTestOwner(server, place);
  expect(await fetchPlace(place)).toMatchObject({ isClaimed: true, ownerId: null });
  expect(await fetchPlace(place, owner)).toMatchObject({ isClaimed: true, ownerId: owner.id });
});

it('finds an edited place under its new name', async () => {
  const { id } = await createTestPlace(server);
  await server.database.runTransaction(async (transaction) => {
    const place = await lockPlace(transaction, id);
    await editPlace(transaction, place, { name: 'Dar Dimashq' }, server.clock.now());
  });
  const { body } = await server
    .createClient()
    .get('/places')
    .query({ ...AMSTERDAM, q: 'dimashq' });
  expect(body.items).toMatchObject([{ id }]);
});

it('returns a closed place with its status', async () => {
  const place = await createTestPlace(server, { status: 'closed' });
  expect((await fetchPlace(place)).status).toBe('closed');
});

it('returns 404 for a hidden place', async () => {
  const place = await createTestPlace(server, { status: 'hidden' });
  await server.createClient().get(`/places/${place.id}`).expect(404);
});

it('returns 404 for an unknown id', async () => {
  await server.createClient().get(`/places/${randomUUID()}`).expect(404);
});

it('returns 400 for an id that is not a UUID', async () => {
  await server.createClient().get(`/places/urn:uuid:${randomUUID()}`).expect(400);
});
