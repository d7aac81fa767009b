import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { MAILS_PER_ADDRESS } from '../../src/accounts/emailCodes.js';
import { listPendingMigrations } from '../../src/database/migrations.js';
import { setUpDeployment } from '../support/deployment.js';
import { requestSignInCode } from '../support/fixtures/accounts.js';
import { createTestMedia, listMediaFiles } from '../support/fixtures/media.js';
import { createTestPlace } from '../support/fixtures/places.js';
import { addPlacePhoto } from '../support/fixtures/reviews.js';
import { createTestProduct, setRemainingScanCount } from '../support/fixtures/scanner.js';
import { createTestUser } from '../support/fixtures/users.js';
import { sendTwentyConcurrently } from '../support/sendConcurrently.js';
import { spawnScript } from '../support/serverProcess.js';
import { createEmptyDatabase } from '../support/testDatabase.js';
import { countRows, listMiscountedPlaces, waitForBlockedQueries } from './databaseState.js';
import { postReview, uploadImage } from './requests.js';

const deployment = setUpDeployment(createEmptyDatabase);

/** Holds the lock that `lockSql` takes until both tasks of `startTask` wait, so that they overlap. */
async function runTwiceAtOnce(lockSql, startTask) {
  const { database } = deployment;
  let tasks;
  await database.runTransaction(async (transaction) => {
    await transaction.queryRows(lockSql);
    tasks = Promise.all([startTask(), startTask()]);
    await waitForBlockedQueries(database, 2);
    // This frees the lock and leaves nothing of `lockSql` behind.
    await transaction.queryRows('ROLLBACK');
  });
  return tasks;
}

let migrationOutputs;

beforeAll(async () => {
  // An uncommitted table of this name holds up the first migration.
  migrationOutputs = await runTwiceAtOnce('CREATE TABLE users ()', async () => {
    const { outputLines, result } = spawnScript('scripts/migrate.js', deployment.environment);
    expect(await result).toEqual({ exitCode: 0, stderr: '' });
    return outputLines.join();
  });
});

it('applies the migrations once when two commands run them', async () => {
  expect(migrationOutputs.sort()).toEqual([
    expect.stringMatching(/^Applied /),
    'The database is up to date',
  ]);
  expect(await listPendingMigrations(deployment.database)).toEqual([]);
});

describe('two server processes', () => {
  let servers;
  let attachedKey;
  let filesAfterCleanUp;

  beforeAll(async () => {
    const user = await createTestUser(deployment);
    const earlier = { ...deployment, clock: { now: () => new Date('2020-01-01') } };
    attachedKey = (await addPlacePhoto(earlier, await createTestPlace(earlier), user)).key;
    for (let index = 0; index < 10; index += 1) await createTestMedia(earlier, user);

    // Each process runs its clean-up at start, and the last job reads this table.
    servers = await runTwiceAtOnce('LOCK TABLE photos', () => deployment.startServer());
    filesAfterCleanUp = await listMediaFiles(deployment);
  });

  /** Sends twenty requests at once, half to each process, and returns the counts by status. */
  function sendToBoth(user, sendRequest) {
    return sendTwentyConcurrently((index) => sendRequest(servers[index % 2].createClient(user)));
  }

  it('delete only the unused files when both clean up', () => {
    expect(filesAfterCleanUp.sort()).toEqual([attachedKey, `${attachedKey}.thumbnail`]);
  });

  it('log no failure when both clean up', () => {
    const entries = servers.flatMap((server) => server.listLogEntries());
    expect(entries.filter((entry) => entry.err)).toEqual([]);
  });

  it('redeem a sign-in code once', async () => {
    const { code } = await requestSignInCode(servers[0], 'once@mahalla.example');
    const counts = await sendToBoth(null, (client) => client.post('/auth/sessions').send({ code }));
    expect(counts).toEqual({ 201: 1, 401: 19 });
  });

  it('both accept a session until one revokes it', async () => {
    const { code } = await requestSignInCode(servers[0], 'shared@mahalla.example');
    const { body } = await servers[0].createClient().post('/auth/sessions').send({ code });
    await servers[1].createClient(body).get('/me').expect(200);

    await servers[0].createClient(body).delete('/auth/sessions/current').expect(204);
    await servers[1].createClient(body).get('/me').expect(401);
  });

  it('share a rate limit', async () => {
    const counts = await sendToBoth(null, (client) =>
      client.post('/auth/email-links').send({ email: 'limited@mahalla.example' }),
    );
    expect(counts).toEqual({ 204: MAILS_PER_ADDRESS, 429: 20 - MAILS_PER_ADDRESS });
  });

  it('share the scan quota', async () => {
    const user = await createTestUser(deployment);
    const { barcode } = await createTestProduct(deployment);
    await setRemainingScanCount(deployment, user, 3);
    const counts = await sendToBoth(user, (client) => client.post('/scans').send({ barcode }));
    expect(counts).toEqual({ 201: 3, 429: 17 });
  });

  it('store a review once when both get its retries', async () => {
    const user = await createTestUser(deployment);
    const place = await createTestPlace(deployment);
    const idempotencyKey = randomUUID();
    const counts = await sendToBoth(user, (client) =>
      postReview(client, place, { idempotencyKey }),
    );

    expect(counts).toEqual({ 201: 20 });
    expect(await countRows(deployment.database, 'reviews', user)).toBe(1);
    expect(await listMiscountedPlaces(deployment.database)).toEqual([]);
  });

  it("serve each other's uploads", async () => {
    const user = await createTestUser(deployment);
    const { body } = await uploadImage(servers[0].createClient(user)).expect(201);
    await servers[1].createClient(user).get(`/media/${body.key}`).expect(200);
  });
});
