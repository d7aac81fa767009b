import axios from 'axios/dist/node/axios.cjs';
import { configureApiClient } from '../../../src/api/client.js';
import { fetchNearbyPlaces } from '../../../src/api/places.js';
import { fetchSnapshot } from '../../../src/api/snapshots.js';
import { createSavedPlaceIndex } from '../../../src/utils/savedPlaceIndex.js';
import { AMSTERDAM, DEFAULT_TEST_TIME } from '../../support/deviceOptions.js';
import { startBackend } from '../../support/startBackend.js';

const ORIGINS = [AMSTERDAM, { lat: 52.41, lng: 4.951 }];
const ALL_PAGES = 1000;

let backend;
let index;

beforeAll(async () => {
  backend = await startBackend();
  configureApiClient({ apiUrl: backend.url, httpAdapter: axios.getAdapter('http') });
  await backend.createVariedPlaces(300);
  index = createSavedPlaceIndex((await fetchSnapshot(AMSTERDAM, {})).items);
});
afterAll(() => backend.stop());

async function searchServer(origin, filters) {
  const items = [];
  let page = {};
  do {
    page = await fetchNearbyPlaces(origin, filters, { cursor: page.nextCursor });
    items.push(...page.items);
  } while (page.nextCursor);
  return { items, radiusMeters: page.radiusMeters };
}

function summarizeResult({ items, radiusMeters }) {
  return { radiusMeters, items: items.map(({ id, distanceMeters }) => [id, distanceMeters]) };
}

it.each([
  {},
  { categories: ['mosque'] },
  { categories: ['restaurant', 'bakery', 'butcher'] },
  { language: 'tr' },
  { openNow: true },
  { hoursUnknown: true },
  { categories: ['doctor'], language: 'ar', openNow: true },
  ...[
    'a',
    'an nour',
    'annour',
    'doener',
    'KIRSEHIR',
    'markt',
    'musterstrasse 1',
    'نور',
    'الايمان',
    'cami',
    'slager voorbeeld',
  ].map((q) => ({ q })),
  ...['anadulu', 'andolu', 'fatihh', 'atals', 'boucherei'].map((q) => ({ q })),
])('gives the server’s places in the server’s order for %j', async (filters) => {
  for (const origin of ORIGINS) {
    const serverResult = await searchServer(origin, filters);
    const savedResult = index.searchNearbyPlaces(
      origin,
      filters,
      new Date(DEFAULT_TEST_TIME),
      ALL_PAGES,
    );

    expect(serverResult.items.length).toBeGreaterThan(0);
    expect(summarizeResult(savedResult)).toEqual(summarizeResult(serverResult));
  }
});

it('finds the intended place for misspelt text', () => {
  const { items } = index.searchNearbyPlaces(
    AMSTERDAM,
    { q: 'anadulu' },
    new Date(DEFAULT_TEST_TIME),
  );
  expect(items[0].name).toContain('Anadolu');
});
