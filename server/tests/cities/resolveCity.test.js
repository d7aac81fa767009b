import { expect, it } from 'vitest';
import { resolvePlaceCity } from '../../src/cities/resolveCity.js';
import { createTestCity } from '../support/fixtures/cities.js';
import { AMSTERDAM, moveNorth } from '../support/positions.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

function resolveNorth(meters) {
  return resolvePlaceCity(server.database, moveNorth(AMSTERDAM, meters));
}

async function createCityAndVillage() {
  await createTestCity(server);
  await createTestCity(server, { name: 'Dorp', population: 2000, ...moveNorth(AMSTERDAM, 7000) });
}

it('prefers a large city to a nearer village', async () => {
  await createCityAndVillage();
  expect(await resolveNorth(5000)).toMatchObject({ city: 'Amsterdam', country: 'NL' });
});

it('returns the village for a position inside it', async () => {
  await createCityAndVillage();
  expect(await resolveNorth(6900)).toMatchObject({ city: 'Dorp' });
});

it('never returns a district', async () => {
  const city = await createTestCity(server);
  await createTestCity(server, { name: 'Noord', isDistrict: true, ...moveNorth(AMSTERDAM, 2000) });
  expect(await resolveNorth(2000)).toEqual({ cityId: city.id, city: 'Amsterdam', country: 'NL' });
});

it('never returns a city across the border', async () => {
  const aachen = { name: 'Aachen', country: 'DE', lat: 50.777, lng: 6.083, population: 265_000 };
  await createTestCity(server, aachen);
  await createTestCity(server, { name: 'Vaals', lat: 50.771, lng: 6.018, population: 7000 });
  const placeCity = await resolvePlaceCity(server.database, { lat: 50.775, lng: 5.995 });
  expect(placeCity).toMatchObject({ city: 'Vaals', country: 'NL' });
});

it('returns only the country when no city is imported', async () => {
  expect(await resolveNorth(0)).toEqual({ cityId: null, city: '', country: 'NL' });
});

it.each([
  ['Paris', { lat: 48.857, lng: 2.352 }],
  ['Curaçao', { lat: 12.11, lng: -68.93 }],
  ['the Atlantic', { lat: 45, lng: -30 }],
])('returns null in %s', async (_name, position) => {
  expect(await resolvePlaceCity(server.database, position)).toBeNull();
});
