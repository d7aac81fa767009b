import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { assertOwnUploads } from '../../src/media/mediaAccess.js';
import { deleteQueuedFiles, deleteUnusedMedia } from '../../src/media/mediaCleanUp.js';
import { createTestMedia, listMediaFiles } from '../support/fixtures/media.js';
import { addCertificate, addPlaceRow, createTestPlace } from '../support/fixtures/places.js';
import { addPlacePhoto } from '../support/fixtures/reviews.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

function advanceHours(hours) {
  server.clock.setTime(server.clock.now().getTime() + hours * 3_600_000);
}

describe('deleteUnusedMedia', () => {
  it.each([
    [23, 2],
    [25, 0],
  ])('leaves an unattached upload of %i hours with %i files', async (hours, fileCount) => {
    await createTestMedia(server, user);
    advanceHours(hours);

    await deleteUnusedMedia(server);

    expect(await listMediaFiles(server)).toHaveLength(fileCount);
  });

  it('keeps photos, proof and certificate images', async () => {
    const place = await createTestPlace(server);
    await addPlacePhoto(server, place, user, { status: 'hidden' });
    const proof = await createTestMedia(server, user, { purpose: 'proof' });
    const claim = { userId: user.id, role: 'owner', proofKey: proof.key };
    await addPlaceRow(server, place, 'claims', claim);
    const image = await createTestMedia(server, user, { purpose: 'certificate' });
    await addCertificate(server, place, { imageKey: image.key });
    advanceHours(25);

    await deleteUnusedMedia(server);

    expect(await listMediaFiles(server)).toHaveLength(6);
  });

  it('checks every table that references media', async () => {
    const rows = await server.database.queryRows(
      `SELECT conrelid::regclass::text AS name FROM pg_constraint
       WHERE confrelid = 'media'::regclass ORDER BY 1`,
    );

    expect(rows.map((row) => row.name)).toEqual(['certificates', 'claims', 'photos']);
  });

  it('skips an upload that a request is attaching', async () => {
    const { key } = await createTestMedia(server, user);
    advanceHours(25);

    await server.database.runTransaction(async (transaction) => {
      await assertOwnUploads(transaction, { keys: [key], userId: user.id, purpose: 'photo' });
      await deleteUnusedMedia(server);
    });

    expect(await listMediaFiles(server)).toHaveLength(2);
  });

  it('deletes everything when two runs overlap', async () => {
    for (let index = 0; index < 4; index += 1) await createTestMedia(server, user);
    advanceHours(25);

    await Promise.all([deleteUnusedMedia(server), deleteUnusedMedia(server)]);

    expect(await listMediaFiles(server)).toEqual([]);
    expect(await server.database.queryRows('SELECT key FROM media_deletions')).toEqual([]);
  });
});

describe('deleteQueuedFiles', () => {
  it.each([
    [0, 2],
    [2, 0],
  ])('leaves an uncommitted upload of %i hours with %i files', async (hours, fileCount) => {
    const unknownUser = { id: randomUUID() };
    await expect(createTestMedia(server, unknownUser)).rejects.toThrow();
    advanceHours(hours);

    await deleteQueuedFiles(server);

    expect(await listMediaFiles(server)).toHaveLength(fileCount);
  });

  it('keeps the deletion queued when the storage fails', async () => {
    const { key } = await createTestMedia(server, user);
    await server.database.queryRows('DELETE FROM media');
    const mediaStorage = { deleteFiles: () => Promise.reject(new Error('EIO')) };

    await deleteQueuedFiles({ ...server, mediaStorage });

    expect(await server.database.queryRows('SELECT key FROM media_deletions')).toEqual([{ key }]);
  });
});
