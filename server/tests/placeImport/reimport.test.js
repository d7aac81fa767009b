import { describe, expect, it } from 'vitest';
import { lockPlace } from '../../src/places/placeQueries.js';
import { editPlace } from '../../src/places/placeWrites.js';
import { createTestCity } from '../support/fixtures/cities.js';
import { createTestPlace } from '../support/fixtures/places.js';
import { createHours } from '../support/hours.js';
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

function importRestaurant(tags = {}, metersNorth = 0) {
  return importElements(server, [createNode(1, { ...RESTAURANT_TAGS, ...tags }, metersNorth)]);
}

async function editFirstPlace(changes) {
  const [{ id }] = await listPlaces(server);
  await server.database.runTransaction(async (transaction) =>
    editPlace(transaction, await lockPlace(transaction, id), changes, server.clock.now()),
  );
}

it('writes nothing for the same file', async () => {
  await createTestCity(server);
  const elements = [
    createNode(1, { ...RESTAURANT_TAGS, opening_hours: 'Mo-Fr 12:00-01:00' }),
    createNode(2, { ...MOSQUE_TAGS, name: 'Bilal' }),
    createWay(2, { ...MOSQUE_TAGS, wheelchair: 'yes' }, 12),
  ];
  await importElements(server, elements);
  const expectedPlaces = await listPlaces(server);
  server.clock.setTime('2027-02-01');
  const result = await importElements(server, elements);
  expect(result).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 2 });
  expect(await listPlaces(server)).toEqual(expectedPlaces);
});

it('updates a renamed and moved place by its id', async () => {
  await importRestaurant();
  expect(await importRestaurant({ name: 'New name' }, 900)).toMatchObject({ updatedCount: 1 });
  expect(await listPlaces(server)).toMatchObject([{ name: 'New name', version: 2 }]);
});

it('clears a value that the source no longer has', async () => {
  await importRestaurant({ website: 'https://grill.example' });
  await importRestaurant();
  expect(await listPlaces(server)).toMatchObject([{ website: null }]);
});

it('updates everything but the edited fields', async () => {
  const hours = createHours({ fri: '14:00-22:00' });
  await importRestaurant();
  await editFirstPlace({ hours });
  await importRestaurant({ name: 'New name', opening_hours: '24/7' });
  expect(await listPlaces(server)).toMatchObject([
    { name: 'New name', hours, editedFields: ['hours'] },
  ]);
});

it('keeps the whole position when only its longitude was edited', async () => {
  await importRestaurant();
  await editFirstPlace({ lng: 4.9 });
  await importRestaurant({}, 900);
  expect(await listPlaces(server)).toMatchObject([{ lat: 52.374, lng: 4.9 }]);
});

it('keeps the name of a mosque that was edited into another category', async () => {
  await importElements(server, [createNode(1, { ...MOSQUE_TAGS, name: 'Bilal' })]);
  await editFirstPlace({ category: 'arabic_school' });
  await importElements(server, [createNode(1, MOSQUE_TAGS)]);
  expect(await listPlaces(server)).toMatchObject([{ name: 'Bilal', category: 'arabic_school' }]);
});

it.each(['closed', 'hidden'])('leaves a %s place in that status', async (status) => {
  await importRestaurant();
  await server.database.queryRows('UPDATE places SET status = $1', [status]);
  await importRestaurant({ name: 'New name' });
  expect(await listPlaces(server)).toMatchObject([{ name: 'New name', status }]);
});

it('neither updates nor recreates a merged place', async () => {
  const survivorNode = createNode(2, { ...RESTAURANT_TAGS, name: 'Survivor' }, 500);
  await importElements(server, [createNode(1, RESTAURANT_TAGS), survivorNode]);
  const [duplicate, survivor] = await listPlaces(server);
  await server.database.queryRows(
    `UPDATE places SET status = 'hidden', merged_into_id = $1 WHERE id = $2`,
    [survivor.id, duplicate.id],
  );
  const result = await importRestaurant({ name: 'New name' });
  expect(result.skippedCounts).toEqual({ 'merged by a moderator': 1 });
  expect(await listPlaces(server)).toMatchObject([{ name: 'Sample grill' }, survivor]);
});

it('removes the halal listing when the source says that the place is not halal', async () => {
  await importRestaurant();
  await importRestaurant({ 'diet:halal': 'no' });
  expect(await listPlaces(server)).toMatchObject([{ halalListing: null, status: 'active' }]);
});

it('creates no duplicate when two imports run at once', async () => {
  await Promise.all([importRestaurant(), importRestaurant()]);
  expect(await listPlaces(server)).toHaveLength(1);
});

describe('a place that a member suggested', () => {
  it('is neither duplicated nor changed', async () => {
    const place = await createTestPlace(server, { name: 'Restaurant Sample Grill' });
    const result = await importRestaurant({ phone: '+31 20 123 4567' }, 50);
    expect(result.skippedCounts).toEqual({ 'already suggested by a member': 1 });
    expect(await listPlaces(server)).toEqual([place]);
  });

  it('keeps its element after the element is renamed', async () => {
    const place = await createTestPlace(server, { name: 'Sample grill' });
    await importRestaurant();
    await importRestaurant({ name: 'New name' });
    expect(await listPlaces(server)).toEqual([place]);
  });

  it('stays apart from a neighbour with another name', async () => {
    await createTestPlace(server, { name: 'Sample pizzeria' });
    await importRestaurant({}, 10);
    expect(await listPlaces(server)).toHaveLength(2);
  });

  it('takes an unnamed mosque building at its position', async () => {
    await createTestPlace(server, { name: 'Sample mosque', category: 'mosque' });
    await importElements(server, [createWay(1, MOSQUE_TAGS, 20)]);
    expect(await listPlaces(server)).toHaveLength(1);
  });
});
