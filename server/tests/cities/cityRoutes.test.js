import { describe, expect, it } from 'vitest';
import { createTestCity } from '../support/fixtures/cities.js';
import { createTestPlace } from '../support/fixtures/places.js';
import { AMSTERDAM, moveNorth } from '../support/positions.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

function getCities(query = {}) {
  return server.createClient().get('/cities').query(query);
}

async function listNames(query) {
  const { body } = await getCities(query).expect(200);
  return body.items.map((city) => city.name);
}

async function createCityWithPlace(overrides) {
  const city = await createTestCity(server, overrides);
  return createTestPlace(server, { cityId: city.id });
}

describe('search by name', () => {
  it.each([
    ['Den Haag', 'Den Haag'],
    ['The Hague', 'Den Haag'],
    ['La Haye', 'Den Haag'],
    ["'s-Gravenhage", 'Den Haag'],
    ['لاهاي', 'Den Haag'],
    ['haag', 'Den Haag'],
    ['den h', 'Den Haag'],
    ['Köln', 'Köln'],
    ['Koeln', 'Köln'],
    ['KEULEN', 'Köln'],
    ['Cologne', 'Köln'],
    ['Colonge', 'Köln'],
  ])('finds only one city for %s', async (q, expectedName) => {
    await createTestCity(server, {
      name: 'Den Haag',
      nameAr: 'لاهاي',
      alternateNames: ['The Hague', 'La Haye', "'s-Gravenhage"],
    });
    await createTestCity(server, { name: 'Köln', alternateNames: ['Keulen', 'Cologne'] });
    await createTestCity(server, { name: 'Neukölln', isDistrict: true });
    expect(await listNames({ q })).toEqual([expectedName]);
  });

  it('lists cities with places, then towns without, then districts', async () => {
    await createTestCity(server, { name: 'Bergedorf', population: 120_000, isDistrict: true });
    await createTestCity(server, { name: 'Bergheim', population: 60_000 });
    await createCityWithPlace({ name: 'Bergen', population: 10_000 });
    expect(await listNames({ q: 'berg' })).toEqual(['Bergen', 'Bergheim', 'Bergedorf']);
  });

  it('leaves out matches on the start of an alternate name next to an exact match', async () => {
    await createCityWithPlace({ name: 'Köln' });
    await createTestCity(server, { name: 'Deutz', alternateNames: ['Köln-Deutz'] });
    expect(await listNames({ q: 'Köln' })).toEqual(['Köln']);
  });

  it('lists a match on the displayed name before one on an alternate name', async () => {
    await createTestCity(server, { name: 'Braunschweig', alternateNames: ['Brunswick'] });
    await createTestCity(server, { name: 'Brugge', population: 118_000 });
    expect(await listNames({ q: 'bru' })).toEqual(['Brugge', 'Braunschweig']);
  });

  it('keeps an exact match within the limit of 20', async () => {
    for (let index = 0; index < 20; index += 1) {
      await createCityWithPlace({ name: `Waldstadt ${index}` });
    }
    await createTestCity(server, { name: 'Wald', population: 600 });
    const names = await listNames({ q: 'Wald' });
    expect(names).toHaveLength(20);
    expect(names.at(-1)).toBe('Wald');
  });

  it("treats ' & ! and \\ as text", async () => {
    await createTestCity(server);
    expect(await listNames({ q: "x' & !y\\" })).toEqual([]);
  });
});

describe('without a query', () => {
  it.each([{}, { q: '' }, { q: ' - ' }])('lists the most places first for %o', async (query) => {
    await createTestCity(server);
    await createTestCity(server, { name: 'De Pijp', isDistrict: true });
    await createCityWithPlace({ name: 'Gouda', population: 70_000 });
    expect(await listNames(query)).toEqual(['Gouda', 'Amsterdam']);
  });
});

describe('placeCount', () => {
  async function listCounts() {
    const { body } = await getCities();
    return Object.fromEntries(body.items.map((city) => [city.name, city.placeCount]));
  }

  it('counts only active places', async () => {
    const city = await createTestCity(server);
    for (const status of ['active', 'active', 'closed', 'hidden']) {
      await createTestPlace(server, { cityId: city.id, status });
    }
    expect(await listCounts()).toEqual({ Amsterdam: 2 });
  });

  it.each([`UPDATE places SET status = 'closed'`, 'DELETE FROM places'])(
    'decreases after %s',
    async (statement) => {
      await createCityWithPlace();
      await server.database.queryRows(statement);
      expect(await listCounts()).toEqual({ Amsterdam: 0 });
    },
  );

  it('follows a place to another city', async () => {
    await createCityWithPlace();
    const gouda = await createTestCity(server, { name: 'Gouda' });
    await server.database.queryRows('UPDATE places SET city_id = $1', [gouda.id]);
    expect(await listCounts()).toEqual({ Amsterdam: 0, Gouda: 1 });
  });
});

describe('search by position', () => {
  it('returns the city that the position is in', async () => {
    const city = await createTestCity(server, { nameAr: 'أمستردام' });
    const { body } = await getCities(moveNorth(AMSTERDAM, 3000));
    expect(body.items).toEqual([{ ...city, nameAr: 'أمستردام', timeZone: 'Europe/Amsterdam' }]);
  });

  it.each([
    ['25 km from the city', moveNorth(AMSTERDAM, 25_000)],
    ['outside the covered countries', { lat: 48.857, lng: 2.352 }],
  ])('returns nothing %s', async (_description, position) => {
    await createTestCity(server);
    expect(await listNames(position)).toEqual([]);
  });
});

it.each([
  ['lat', { lat: 91, lng: 4 }],
  ['lat', { lng: 4 }],
  ['lng', { lat: 52 }],
  ['q', { q: 'a\0' }],
  ['q', { q: 'a'.repeat(101) }],
  ['q', { q: 'Gouda', ...AMSTERDAM }],
])('returns a 400 that names %s for %j', async (parameter, query) => {
  const { body } = await getCities(query).expect(400);
  expect(body.error.details).toEqual({ parameter });
});
