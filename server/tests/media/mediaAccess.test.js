import { beforeEach, describe, expect, it } from 'vitest';
import { createTestMedia } from '../support/fixtures/media.js';
import {
  addCertificate,
  addPlaceRow,
  addReview,
  createTestPlace,
} from '../support/fixtures/places.js';
import { addPlacePhoto } from '../support/fixtures/reviews.js';
import { createTestModerator, createTestOwner, createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let place;
let users;

beforeEach(async () => {
  place = await createTestPlace(server);
  users = {
    guest: undefined,
    member: await createTestUser(server),
    owner: await createTestOwner(server, place),
    uploader: await createTestUser(server),
    moderator: await createTestModerator(server),
  };
});

/** Returns the names of the users who can read `key`. All others must get a 404. */
async function listReaders(key, query = {}) {
  const readers = [];
  for (const [name, user] of Object.entries(users)) {
    const { status } = await server.createClient(user).get(`/media/${key}`).query(query);
    if (status === 200) readers.push(name);
    else expect(status).toBe(404);
  }
  return readers;
}

describe('GET /media/{id}', () => {
  it('serves a visible photo to everyone', async () => {
    const { key } = await addPlacePhoto(server, place, users.uploader);

    expect(await listReaders(key)).toEqual(Object.keys(users));
  });

  it.each([
    ['pending', 'full'],
    ['pending', 'thumbnail'],
    ['hidden', 'full'],
  ])('serves a %s photo (%s) only to its uploader and moderators', async (status, size) => {
    const { key } = await addPlacePhoto(server, place, users.uploader, { status });

    expect(await listReaders(key, { size })).toEqual(['uploader', 'moderator']);
  });

  it('treats the photo of a hidden review as hidden', async () => {
    const review = await addReview(server, place, { userId: users.uploader.id, status: 'hidden' });
    const { key } = await addPlacePhoto(server, place, users.uploader, { reviewId: review.id });

    expect(await listReaders(key)).toEqual(['uploader', 'moderator']);
  });

  it('serves proof only to its uploader and moderators', async () => {
    const { key } = await createTestMedia(server, users.uploader, { purpose: 'proof' });
    const claim = { userId: users.uploader.id, role: 'owner', proofKey: key };
    await addPlaceRow(server, place, 'claims', claim);

    expect(await listReaders(key)).toEqual(['uploader', 'moderator']);
  });

  it.each([
    ['pending', ['owner', 'uploader', 'moderator']],
    ['revoked', ['owner', 'uploader', 'moderator']],
    ['verified', ['member', 'owner', 'uploader', 'moderator']],
  ])('serves a %s certificate to %j', async (status, expectedReaders) => {
    const { key } = await createTestMedia(server, users.uploader, { purpose: 'certificate' });
    await addCertificate(server, place, { status, imageKey: key });

    expect(await listReaders(key)).toEqual(expectedReaders);
  });

  it.each([
    ['visible', 'private, max-age=3600'],
    ['pending', 'no-store'],
  ])('sends a %s photo with Cache-Control %s', async (status, cacheControl) => {
    const { key } = await addPlacePhoto(server, place, users.uploader, { status });

    const response = await server.createClient(users.uploader).get(`/media/${key}`);

    expect(response.headers['cache-control']).toBe(cacheControl);
  });
});
