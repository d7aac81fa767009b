import { expect, it } from 'vitest';
import { searchCities } from '../../src/cities/cityQueries.js';
import { importCities } from '../../src/cities/importCities.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

function formatLine({
  id = 1,
  name = 'Musterstadt',
  alternateNames = '',
  lat = '48.1',
  code = 'PPL',
  country = 'DE',
  admin1Code = '',
  population = 9000,
} = {}) {
  const identity = [id, name, name, alternateNames, lat, '11.5', 'P', code, country];
  return [
    ...identity,
    '',
    admin1Code,
    '',
    '',
    '',
    population,
    '',
    '500',
    'Europe/Berlin',
    '2026-01-01',
  ].join('\t');
}

function importLines(...lines) {
  return importCities(server.database, `${lines.join('\r\n')}\r\n`, { reportProgress: () => {} });
}

it('shows a large city under its local name and still finds it in English', async () => {
  await importLines(formatLine({ id: 2867714, name: 'Munich' }));
  expect(await searchCities(server.database, 'Munich')).toMatchObject([
    { id: 2867714, name: 'München', nameAr: 'ميونخ', country: 'DE', timeZone: 'Europe/Berlin' },
  ]);
});

it.each([
  ['Voorbeeldstad', 1],
  ['مثال', 1],
  ['XYZ', 0],
  ['mu si te', 0],
])('finds the alternate name %s in %i cities', async (query, expectedCount) => {
  await importLines(formatLine({ alternateNames: 'XYZ,Voorbeeldstad,mu si te,مثال' }));
  expect(await searchCities(server.database, query)).toHaveLength(expectedCount);
});

it('marks a section of a city as a district', async () => {
  await importLines(formatLine({ code: 'PPLX' }));
  expect(await server.database.queryRows('SELECT is_district FROM cities')).toEqual([
    { isDistrict: true },
  ]);
});

it('makes a municipality of Brussels a district of it', async () => {
  const area = { country: 'BE', admin1Code: 'BRU', population: 100_000 };
  await importLines(
    formatLine({ ...area, id: 2800866, name: 'Brussels' }),
    formatLine({ ...area, name: 'Voorbeeldbeek' }),
  );
  expect(await searchCities(server.database, 'Voorbeeldbeek')).toMatchObject([
    { isDistrict: true, nearbyCityName: 'Bruxelles - Brussel' },
  ]);
});

it('tells towns of one name apart by a large city nearby', async () => {
  await importLines(
    formatLine({ id: 1, lat: '48.1' }),
    formatLine({ id: 2, lat: '52.1' }),
    formatLine({ id: 3, lat: '48.3', name: 'Südstadt', population: 90_000 }),
    formatLine({ id: 4, lat: '52.3', name: 'Nordstadt', population: 90_000 }),
  );
  const cities = await searchCities(server.database, 'Musterstadt');
  expect(cities.map((city) => city.nearbyCityName)).toEqual(['Südstadt', 'Nordstadt']);
});

it('names no nearby city for a town with a unique name', async () => {
  await importLines(formatLine(), formatLine({ id: 2, name: 'Südstadt', population: 90_000 }));
  expect(await searchCities(server.database, 'Musterstadt')).toMatchObject([
    { nearbyCityName: null },
  ]);
});

it('counts created, updated, unchanged and skipped cities', async () => {
  await importLines(formatLine({ id: 1 }), formatLine({ id: 2 }));
  const counts = await importLines(
    formatLine({ id: 1 }),
    formatLine({ id: 2, name: 'Neustadt' }),
    formatLine({ id: 3 }),
    formatLine({ id: 3 }),
    formatLine({ id: 4, country: 'FR' }),
    formatLine({ id: 5, code: 'PPLW' }),
  );
  expect(counts).toEqual({
    createdCount: 1,
    updatedCount: 1,
    unchangedCount: 1,
    skippedCounts: { 'repeated id': 1, 'outside the covered countries': 1, 'not a settlement': 1 },
  });
});

it.each([
  ['Line 2 must have 19 tab-separated columns, found 2', formatLine({ id: 2 }).slice(0, 8)],
  ['Line 2 has an invalid latitude: "48,1"', formatLine({ id: 2, lat: '48,1' })],
  ['Line 2 has an invalid latitude: "91"', formatLine({ id: 2, lat: '91' })],
])('changes nothing and reports: %s', async (expectedMessage, line) => {
  await expect(importLines(formatLine(), line)).rejects.toThrow(expectedMessage);
  expect(await searchCities(server.database, '')).toEqual([]);
});

it('rejects a file without a covered city', async () => {
  await expect(importLines(formatLine({ country: 'FR' }))).rejects.toThrow('no settlement in');
});
