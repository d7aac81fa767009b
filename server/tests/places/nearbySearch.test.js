import { describe, expect, it } from 'vitest';
import { encodeCursor } from '../../src/http/cursors.js';
import { createTestPlace } from '../support/fixtures/places.js';
import { AMSTERDAM } from '../support/positions.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

function searchPlaces(query = {}) {
  return server
    .createClient()
    .get('/places')
    .query({ ...AMSTERDAM, ...query });
}

async function searchNames(query) {
  const { body } = await searchPlaces(query).expect(200);
  return body.items.map((place) => place.name);
}

async function createPlacesAt(distances) {
  for (const metersNorth of distances) await createTestPlace(server, { metersNorth });
}

describe('distance', () => {
  it('lists the nearest place first, with its distance', async () => {
    await createPlacesAt([900, 300]);
    const { body } = await searchPlaces();
    expect(body.items.map((place) => place.distanceMeters)).toEqual([300, 900]);
  });

  it('stays within 5 km when 5 places match', async () => {
    await createPlacesAt([100, 200, 300, 400, 4990, 5010]);
    const { body } = await searchPlaces();
    expect(body).toMatchObject({ radiusMeters: 5000, items: { length: 5 } });
  });

  it('widens to 25 km when fewer than 5 places match', async () => {
    await createPlacesAt([100, 200, 300, 400, 24_990, 25_010]);
    const { body } = await searchPlaces();
    expect(body).toMatchObject({ radiusMeters: 25_000, items: { length: 5 } });
  });

  it('does not widen an explicit radius', async () => {
    await createPlacesAt([100, 2000]);
    const { body } = await searchPlaces({ radius: 1000 });
    expect(body).toMatchObject({ radiusMeters: 1000, items: { length: 1 } });
  });

  it('returns each place once across pages when distances tie', async () => {
    await createPlacesAt(Array(45).fill(250));
    const placeIds = [];
    let cursor;
    do {
      const { body } = await searchPlaces({ cursor }).expect(200);
      placeIds.push(...body.items.map((place) => place.id));
      cursor = body.nextCursor;
    } while (cursor);
    expect(placeIds).toHaveLength(45);
    expect(new Set(placeIds).size).toBe(45);
  });
});

describe('filters', () => {
  it.each(['closed', 'hidden'])('leaves out a %s place', async (status) => {
    await createTestPlace(server, { status });
    expect(await searchNames()).toEqual([]);
  });

  it('filters by several categories', async () => {
    await createTestPlace(server, { name: 'Mosque', category: 'mosque' });
    await createTestPlace(server, { name: 'Bakery', category: 'bakery', metersNorth: 10 });
    await createTestPlace(server, { name: 'Butcher', category: 'butcher', metersNorth: 20 });
    expect(await searchNames({ category: 'bakery,butcher' })).toEqual(['Bakery', 'Butcher']);
  });

  it('filters by spoken language', async () => {
    await createTestPlace(server, { name: 'Arabic', languages: ['ar', 'nl'] });
    await createTestPlace(server, { name: 'Turkish', languages: ['tr'] });
    expect(await searchNames({ language: 'tr' })).toEqual(['Turkish']);
  });
});

describe('text', () => {
  it.each([
    ['a prefix', 'ana', { name: 'Sofra Anadolu' }],
    ['words in another order', 'anadolu sofra', { name: 'Sofra Anadolu' }],
    ['the end of a compound', 'markt', { name: 'Istanbulmarkt' }],
    ['the street', 'javastraat', { address: 'Javastraat 12' }],
    ['missing accents', 'CREPERIE', { name: 'Crêperie Étoile' }],
    ['Turkish i', 'kirşehir iskender', { name: 'Kırşehir İskender' }],
    ['oe for ö', 'doener', { name: 'Döner Haus' }],
    ['an apostrophe', "Ali's", { name: 'Ali’s Grill' }],
    ['a joined article', 'annour', { name: 'An-Nour' }],
    ['Arabic letter forms', 'الايمان', { nameAr: 'مطعم الإِيمَان' }],
    ['an Arabic word without its article', 'نور', { nameAr: 'مطعم النور' }],
    ['a wrong letter', 'anadulu', { name: 'Anadolu' }],
    ['a missing letter', 'andolu', { name: 'Anadolu' }],
    ['an extra letter', 'anaddolu', { name: 'Anadolu' }],
    ['swapped letters', 'andaolu', { name: 'Anadolu' }],
    ['the category in Turkish', 'cami', { name: 'An-Nour', category: 'mosque' }],
    ['the category in Arabic', 'مسجد', { name: null, category: 'mosque' }],
    ['a misspelt category', 'boucherei', { name: 'Rif', category: 'butcher' }],
  ])('finds a place by %s', async (_description, q, overrides) => {
    const expectedPlace = await createTestPlace(server, overrides);
    await createTestPlace(server, { name: 'Other', address: 'Elders 2' });
    const { body } = await searchPlaces({ q }).expect(200);
    expect(body.items.map((place) => place.id)).toEqual([expectedPlace.id]);
  });

  it('does not forgive two typos', async () => {
    await createTestPlace(server, { name: 'Anadolu' });
    expect(await searchNames({ q: 'enadulu' })).toEqual([]);
  });

  it.each(['', "'):* | !", '%_\\'])('treats %j as no text filter', async (q) => {
    await createTestPlace(server, { name: 'Anadolu' });
    expect(await searchNames({ q })).toEqual(['Anadolu']);
  });
});

describe('bad parameters', () => {
  it.each([
    ['lat', 91],
    ['lng', 'east'],
    ['radius', 0],
    ['category', 'church'],
    ['q', 'a\0b'],
    ['q', 'a'.repeat(10_000)],
    ['cursor', 'forged'],
    ['cursor', encodeCursor([5000, 1, 'not-a-uuid'])],
  ])('returns a 400 that names %s (case %#)', async (parameter, value) => {
    const { body } = await searchPlaces({ [parameter]: value }).expect(400);
    expect(body.error.message).toContain(parameter);
    expect(body.error.details).toEqual({ parameter });
  });
});
