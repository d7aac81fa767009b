import { describe, expect, it } from 'vitest';
import { createTestCity } from '../support/fixtures/cities.js';
import { createHours } from '../support/hours.js';
import { AMSTERDAM, moveNorth } from '../support/positions.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  createNode,
  createWay,
  importElements,
  listPlaces,
  MOSQUE_TAGS,
  RESTAURANT_TAGS,
} from './importSupport.js';

const server = setUpTestServer();

async function importPlace(element) {
  await importElements(server, [element]);
  const [place] = await listPlaces(server);
  return place;
}

it('serves imported food as unverified, with its source', async () => {
  const place = await importPlace(
    createNode(1, { ...RESTAURANT_TAGS, opening_hours: 'Fr 12:00-22:00' }),
  );
  const { body } = await server.createClient().get(`/places/${place.id}`).expect(200);
  expect(body).toMatchObject({
    name: 'Sample grill',
    halalStatus: 'unverified',
    halalListing: 'only',
    source: 'openstreetmap',
    hours: createHours({ fri: '12:00-22:00' }),
  });
});

it('keeps a mosque without a name', async () => {
  expect(await importPlace(createNode(1, MOSQUE_TAGS))).toMatchObject({ name: null });
});

it('shortens over-long tags that hold NUL', async () => {
  const text = `A\0${'😀'.repeat(5000)}`;
  const keys = ['name', 'name:ar', 'addr:street', 'addr:city', 'phone', 'website', 'opening_hours'];
  const tags = { ...MOSQUE_TAGS, ...Object.fromEntries(keys.map((key) => [key, text])) };
  expect(await importPlace(createNode(1, tags))).toMatchObject({
    name: `A ${'😀'.repeat(118)}`,
    phone: null,
    website: null,
    hours: null,
  });
});

it('counts skipped elements by reason', async () => {
  const result = await importElements(server, [
    createNode(1, MOSQUE_TAGS),
    createWay(1, MOSQUE_TAGS),
    createNode(2, { ...RESTAURANT_TAGS, name: ' ' }),
    { ...createNode(3, MOSQUE_TAGS), lat: 48.857, lon: 2.352 },
    { type: 'way', id: 4, nodes: [99], tags: MOSQUE_TAGS },
  ]);
  expect(result).toMatchObject({ createdCount: 1, updatedCount: 0 });
  expect(result.skippedCounts).toEqual({
    'same place as another element': 1,
    'no name': 1,
    'outside the covered countries': 1,
    'no position': 1,
  });
});

describe('city', () => {
  it.each([
    ['no tag', {}, 'Amsterdam'],
    ['a known city', { 'addr:city': 'ZAANDAM' }, 'Zaandam'],
    ['a known city with a qualifier', { 'addr:city': 'Zaandam (NH)' }, 'Zaandam'],
    ['an unknown city', { 'addr:city': 'Mokum' }, 'Amsterdam'],
    ['a district', { 'addr:city': 'Jordaan' }, 'Amsterdam'],
    ['a distant city', { 'addr:city': 'Bergen' }, 'Amsterdam'],
    ['a distant country', { 'addr:country': 'DE' }, 'Amsterdam'],
  ])('with %s (%j) is %s', async (_description, tags, expectedCity) => {
    await createTestCity(server);
    await createTestCity(server, { name: 'Jordaan', isDistrict: true });
    await createTestCity(server, {
      name: 'Zaandam',
      population: 70_000,
      ...moveNorth(AMSTERDAM, 8000),
    });
    await createTestCity(server, {
      name: 'Bergen',
      population: 12_000,
      ...moveNorth(AMSTERDAM, 33_000),
    });
    const place = await importPlace(createNode(1, { ...MOSQUE_TAGS, ...tags }));
    expect(place).toMatchObject({ city: expectedCity, country: 'NL' });
  });

  it('is the text of the tag while no city is imported', async () => {
    const result = await importElements(server, [
      createNode(1, { ...MOSQUE_TAGS, 'addr:city': 'Mokum' }),
    ]);
    expect(result.cityCounts.missingCount).toBe(1);
    expect(await listPlaces(server)).toMatchObject([
      { cityId: null, city: 'Mokum', country: 'NL' },
    ]);
  });

  it('is assigned by a second import once the cities are there', async () => {
    await importPlace(createNode(1, MOSQUE_TAGS));
    const city = await createTestCity(server);
    expect(await importPlace(createNode(1, MOSQUE_TAGS))).toMatchObject({ cityId: city.id });
  });
});

describe('elements close together', () => {
  const nameMosque = (name) => ({ ...MOSQUE_TAGS, name });
  const fatihNode = createNode(1, nameMosque('Fatih Camii'));

  it.each([
    ['a node and an unnamed building', [createWay(2, MOSQUE_TAGS, 25), fatihNode]],
    ['a node and a building called Moschee', [createWay(2, nameMosque('Moschee'), 25), fatihNode]],
    ['one name in two languages', [fatihNode, createWay(2, nameMosque('Fatih-Moschee'), 50)]],
    ['a node at the centre of a building', [fatihNode, createWay(2, nameMosque('DITIB'), 5)]],
  ])('become one place for %s', async (_description, elements) => {
    await importElements(server, elements);
    expect(await listPlaces(server)).toMatchObject([{ name: 'Fatih Camii' }]);
  });

  it.each([
    ['two mosques next door', [fatihNode, createWay(2, nameMosque('Al-Fath Moschee'), 15)]],
    [
      'two mosques in one building',
      [fatihNode, createNode(2, nameMosque('Bilal')), createWay(3, MOSQUE_TAGS)],
    ],
    ['one name in two streets', [fatihNode, createNode(2, nameMosque('Fatih Camii'), 300)]],
    [
      'a mosque and its restaurant',
      [fatihNode, createNode(2, { ...RESTAURANT_TAGS, name: 'Fatih' })],
    ],
    [
      'two restaurants',
      [createNode(1, RESTAURANT_TAGS), createNode(2, { ...RESTAURANT_TAGS, name: 'B' })],
    ],
  ])('stay two places for %s', async (_description, elements) => {
    await importElements(server, elements);
    expect(await listPlaces(server)).toHaveLength(2);
  });

  it('combine their details', async () => {
    await importElements(server, [
      fatihNode,
      createWay(2, { ...MOSQUE_TAGS, wheelchair: 'yes' }, 9),
    ]);
    expect(await listPlaces(server)).toMatchObject([{ facilities: ['wheelchair_access'] }]);
  });

  it('become one place across two files, which keeps its name', async () => {
    await importElements(server, [fatihNode]);
    await importElements(server, [createWay(2, nameMosque('Moschee'), 25)]);
    expect(await listPlaces(server)).toMatchObject([{ name: 'Fatih Camii' }]);
  });
});
