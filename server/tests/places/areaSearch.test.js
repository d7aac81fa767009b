import { expect, it } from 'vitest';
import { createTestPlace } from '../support/fixtures/places.js';
import { createVariedPlaces } from '../support/fixtures/variedPlaces.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const CITY_BOUNDS = { south: 52.3, west: 4.8, north: 52.45, east: 5 };
const WORLD_BOUNDS = { south: -90, west: -180, north: 90, east: 180 };

function searchArea(query) {
  return server.createClient().get('/map-places').query(query);
}

it('includes the corners of the area and nothing outside it', async () => {
  const corner = await createTestPlace(server, { lat: 52.3, lng: 5 });
  await createTestPlace(server, { lat: 52.299, lng: 4.9 });
  expect((await searchArea(CITY_BOUNDS)).body).toMatchObject({
    items: [{ id: corner.id }],
    isTruncated: false,
  });
});

it('applies the search filters', async () => {
  const mosque = await createTestPlace(server, { category: 'mosque' });
  await createTestPlace(server);
  expect((await searchArea({ ...CITY_BOUNDS, q: 'moskee' })).body.items).toMatchObject([
    { id: mosque.id },
  ]);
});

it('bounds a large area and says that it is truncated', async () => {
  await createVariedPlaces(server, 401);
  expect((await searchArea(WORLD_BOUNDS)).body).toMatchObject({
    items: { length: 400 },
    isTruncated: true,
  });
});

it('returns a 400 that names south when the bounds are swapped', async () => {
  const { body } = await searchArea({ ...CITY_BOUNDS, south: 53 }).expect(400);
  expect(body.error.details).toEqual({ parameter: 'south' });
});
