import { beforeAll, describe, expect, it } from 'vitest';
import { setUpDeployment } from '../support/deployment.js';
import { listMediaFiles } from '../support/fixtures/media.js';
import { createTestPlace } from '../support/fixtures/places.js';
import { createTestProduct } from '../support/fixtures/scanner.js';
import { createTestUser } from '../support/fixtures/users.js';
import { waitUntil } from '../support/waitUntil.js';
import { listMiscountedPlaces } from './databaseState.js';
import { postReview, uploadImage } from './requests.js';

const STREAM_COUNT = 8;
const REVIEWS_PER_KILL = 10;
const KILL_COUNT = 2;

const deployment = setUpDeployment();

describe('after SIGKILL during writes and uploads', () => {
  const acknowledged = { uploads: [], reviews: [], confirmations: [], scans: [] };
  let server;

  /** Writes until a connection fails, which is the only failure that it accepts. */
  async function streamWrites(place, { barcode }) {
    try {
      while (true) {
        const user = await createTestUser(server);
        const client = server.createClient(user);
        const { key } = (await uploadImage(client).expect(201)).body;
        acknowledged.uploads.push({ user, key });
        const review = await postReview(client, place, { photoKeys: [key] }).expect(201);
        acknowledged.reviews.push(review.body.id);
        expect((await client.post(`/places/${place.id}/confirmations`)).ok).toBe(true);
        acknowledged.confirmations.push(user.id);
        const scan = await client.post('/scans').send({ barcode }).expect(201);
        acknowledged.scans.push(scan.body.id);
      }
    } catch (error) {
      if (!/ECONNRESET|ECONNREFUSED|EPIPE/.test(error.code ?? error.message)) throw error;
    }
  }

  async function listValues(sql) {
    return (await deployment.database.queryRows(sql)).flatMap(Object.values);
  }

  beforeAll(async () => {
    const place = await createTestPlace(deployment);
    const product = await createTestProduct(deployment);
    server = await deployment.startServer();
    for (let round = 1; round <= KILL_COUNT; round += 1) {
      const streams = Array.from({ length: STREAM_COUNT }, () => streamWrites(place, product));
      const expectedCount = acknowledged.reviews.length + REVIEWS_PER_KILL;
      const kill = waitUntil(
        `${expectedCount} reviews are acknowledged`,
        () => acknowledged.reviews.length >= expectedCount,
      ).finally(() => server.stop('SIGKILL'));
      await Promise.all([...streams, kill]);
      server = await deployment.startServer();
    }
  }, 180_000);

  it.each([
    ['reviews', 'SELECT id FROM reviews'],
    ['confirmations', 'SELECT user_id FROM halal_confirmations'],
    ['scans', 'SELECT id FROM scans'],
  ])('has all acknowledged %s', async (name, sql) => {
    expect(acknowledged[name]).not.toHaveLength(0);
    expect(await listValues(sql)).toEqual(expect.arrayContaining(acknowledged[name]));
  });

  it('serves every acknowledged upload', async () => {
    for (const { user, key } of acknowledged.uploads) {
      await server.createClient(user).get(`/media/${key}`).expect(200);
    }
  });

  it('has no review without its photo', async () => {
    const sql = 'SELECT id FROM reviews EXCEPT SELECT review_id FROM photos';
    expect(await listValues(sql)).toEqual([]);
  });

  it('has place counts that match their rows', async () => {
    expect(await listMiscountedPlaces(deployment.database)).toEqual([]);
  });

  it('has scan counts that match the scans', async () => {
    const [countedScans, storedScans] = await listValues(
      'SELECT (SELECT sum(scan_count) FROM scan_counts), (SELECT count(*) FROM scans)',
    );
    expect(countedScans).toBe(storedScans);
  });

  it('has both files of every media row', async () => {
    const keys = await listValues('SELECT key FROM media');
    const expectedNames = keys.flatMap((key) => [key, `${key}.thumbnail`]);
    expect(await listMediaFiles(deployment)).toEqual(expect.arrayContaining(expectedNames));
  });

  it('has queued every file without a row for deletion', async () => {
    const keys = await listValues('SELECT key FROM media UNION SELECT key FROM media_deletions');
    const fileKeys = (await listMediaFiles(deployment)).map((name) => name.split('.')[0]);
    expect(keys).toEqual(expect.arrayContaining(fileKeys));
  });
});
