import { expect, it } from 'vitest';
import { evaluatePlaceOnDate } from '../../../domain/placeOnDate.js';
import { fromSnapshotPlace } from '../../../domain/snapshotPlace.js';
import { MAXIMUM_PLACE_COUNT, MAXIMUM_SNAPSHOT_BYTES } from '../../src/snapshots/citySnapshot.js';
import { addCertificate, addPlaceRow, createTestPlace } from '../support/fixtures/places.js';
import { createVariedPlaces } from '../support/fixtures/variedPlaces.js';
import { AMSTERDAM } from '../support/positions.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

function fetchSnapshot() {
  return server.createClient().get('/snapshot').query(AMSTERDAM);
}

it('holds the active places within 25 km', async () => {
  const place = await createTestPlace(server, { metersNorth: 24_900 });
  await createTestPlace(server, { metersNorth: 25_100 });
  await createTestPlace(server, { status: 'closed' });
  expect((await fetchSnapshot()).body).toMatchObject({
    items: [{ id: place.id }],
    isTruncated: false,
  });
});

it('holds everything that Place detail shows', async () => {
  const place = await createTestPlace(server, { facilities: ['parking'] });
  await addCertificate(server, place);
  await addPlaceRow(server, place, 'menu_items', { sortIndex: 0, name: 'Soup', price: 6.5 });
  const { body: expectedPlace } = await server.createClient().get(`/places/${place.id}`);

  const { searchText, ...savedPlace } = fromSnapshotPlace((await fetchSnapshot()).body.items[0]);

  expect(evaluatePlaceOnDate(savedPlace, '2027-01-13')).toEqual(expectedPlace);
});

it('returns 304 for the current ETag', async () => {
  await createTestPlace(server);
  const { headers } = await fetchSnapshot();
  await fetchSnapshot().set('If-None-Match', headers.etag).expect(304);
});

it('returns 200 for an ETag from before a change', async () => {
  const { headers } = await fetchSnapshot();
  await createTestPlace(server);
  await fetchSnapshot().set('If-None-Match', headers.etag).expect(200);
});

it('keeps a distant mosque when the place cap applies', async () => {
  await createVariedPlaces(server, MAXIMUM_PLACE_COUNT, { category: 'bakery', hours: null });
  const mosque = await createTestPlace(server, { category: 'mosque', metersNorth: 24_000 });
  const { body } = await fetchSnapshot();
  expect(body).toMatchObject({ isTruncated: true, items: { length: MAXIMUM_PLACE_COUNT } });
  expect(body.items[0].id).toBe(mosque.id);
});

it('stays within the byte cap', async () => {
  await createVariedPlaces(server, 100);
  await server.database.queryRows(
    `INSERT INTO announcements (place_id, title, body, starts_at, expires_at)
     SELECT id, 'Title', repeat('ن', 1000), '2027-01-01', '2027-12-31' FROM places, generate_series(1, 10)`,
  );
  const { body } = await fetchSnapshot();
  expect(body.isTruncated).toBe(true);
  expect(Buffer.byteLength(JSON.stringify(body.items))).toBeLessThanOrEqual(
    MAXIMUM_SNAPSHOT_BYTES + 1,
  );
});
