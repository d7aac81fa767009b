import { describe, expect, it } from 'vitest';
import { CATEGORIES } from '../../../domain/categories.js';
import { getAmsterdamSample } from '../../dev/seed/samplePlaces.js';
import { seedDatabase } from '../../dev/seed/seedDatabase.js';
import { createTestCity } from '../support/fixtures/cities.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { listTableNames } from '../support/testDatabase.js';

const server = setUpTestServer();

async function getSamplePlace(key) {
  const { id } = getAmsterdamSample(key).place;
  const { body } = await server.createClient().get(`/places/${id}`).expect(200);
  return body;
}

async function listValues(sql) {
  const rows = await server.database.queryRows(sql);
  return rows.map((row) => Object.values(row)[0]);
}

async function readAllRows() {
  const rowsByTable = {};
  for (const tableName of await listTableNames(server.database)) {
    rowsByTable[tableName] = await listValues(`SELECT t::text FROM ${tableName} t ORDER BY 1`);
  }
  return rowsByTable;
}

function listOwnedCategories() {
  return listValues(
    `SELECT category FROM places JOIN users ON users.id = owner_id
     WHERE email = 'owner@mahalla.example' AND city = 'Amsterdam' ORDER BY category`,
  );
}

describe('first run', () => {
  it('gives each of six cities every category', async () => {
    await seedDatabase(server);
    const categoryCounts = await listValues(
      `SELECT count(DISTINCT category) FROM places WHERE status = 'active' GROUP BY city_id`,
    );
    expect(categoryCounts).toEqual(Array(6).fill(CATEGORIES.length));
  });

  it('puts every place on a street that is marked as an example', async () => {
    await seedDatabase(server);
    const addresses = await listValues('SELECT address FROM places');
    expect(addresses.filter((address) => /Voorbeeld|Exemple|Muster/.test(address))).toHaveLength(
      120,
    );
  });

  it('covers each halal status, and an expired and a pending certificate', async () => {
    await seedDatabase(server);
    const keys = ['restaurant-1', 'restaurant-2', 'restaurant-4', 'bakery-2'];
    expect(await Promise.all(keys.map(getSamplePlace))).toMatchObject([
      { halalStatus: 'certified' },
      { halalStatus: 'community_confirmed' },
      { halalStatus: 'unverified', certifiedUntil: '2027-01-12' },
      { halalStatus: 'unverified', certifiedUntil: null },
    ]);
  });

  it('gives the owner a mosque and a restaurant in Amsterdam', async () => {
    await seedDatabase(server);
    expect(await listOwnedCategories()).toEqual(['mosque', 'restaurant']);
  });

  it('uses an account that already has a sample address', async () => {
    await createTestUser(server, { email: 'owner@mahalla.example' });
    await seedDatabase(server);
    expect(await listOwnedCategories()).toEqual(['mosque', 'restaurant']);
  });

  it('leaves an imported city unchanged', async () => {
    await createTestCity(server, { id: 2759794, population: 900_000 });
    await seedDatabase(server);
    expect(await listValues('SELECT population FROM cities WHERE id = 2759794')).toEqual([900_000]);
  });
});

describe('later runs', () => {
  it('change nothing on the same day', async () => {
    await seedDatabase(server);
    const expectedRows = await readAllRows();
    await seedDatabase(server);
    expect(await readAllRows()).toEqual(expectedRows);
  });

  it('keep the dated content current a year later', async () => {
    await seedDatabase(server);
    server.clock.setTime('2028-01-13T12:00:00Z');
    await seedDatabase(server);
    expect(await Promise.all(['restaurant-1', 'mosque-1'].map(getSamplePlace))).toMatchObject([
      { halalStatus: 'certified', offers: { length: 2 } },
      { announcements: { length: 2 }, mosqueTimes: { length: 32 } },
    ]);
  });

  it('do not restore an offer that a developer deleted', async () => {
    await seedDatabase(server);
    await server.database.queryRows('DELETE FROM offers');
    await seedDatabase(server);
    expect(await listValues('SELECT id FROM offers')).toEqual([]);
  });
});
