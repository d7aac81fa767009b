import { beforeEach, describe, expect, it } from 'vitest';
import { createTestMedia, listMediaFiles } from '../support/fixtures/media.js';
import { addReview, createTestPlace } from '../support/fixtures/places.js';
import { addPlacePhoto } from '../support/fixtures/reviews.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const INPUT = { rating: 4, text: 'Fresh bread every morning.' };

const server = setUpTestServer();
let place;
let user;
let client;

beforeEach(async () => {
  place = await createTestPlace(server);
  user = await createTestUser(server);
  client = server.createClient(user);
});

async function createKey(uploader = user, options = {}) {
  return (await createTestMedia(server, uploader, options)).key;
}

function postReview(photoKeys) {
  return client.post(`/places/${place.id}/reviews`).send({ ...INPUT, photoKeys });
}

async function listItems(list, viewer) {
  return (await server.createClient(viewer).get(`/places/${place.id}/${list}`)).body.items;
}

describe('the photos of a review', () => {
  it('are pending and keep their order', async () => {
    const photoKeys = [await createKey(), await createKey(), await createKey()];

    const { body } = await postReview(photoKeys).expect(201);

    expect(body.photos).toMatchObject(photoKeys.map((key) => ({ key, status: 'pending' })));
  });

  it('are not listed for others while pending', async () => {
    await postReview([await createKey()]);

    expect(await listItems('reviews')).toMatchObject([{ photoKeys: [], photos: [] }]);
  });

  it.each([
    ["another member's upload", async () => createKey(await createTestUser(server))],
    ['a proof', () => createKey(user, { purpose: 'proof' })],
    [
      'a hidden photo from elsewhere',
      async () => (await addPlacePhoto(server, place, user, { status: 'hidden' })).key,
    ],
  ])('cannot be %s', async (_name, createInvalidKey) => {
    const { body } = await postReview([await createInvalidKey()]).expect(422);

    expect(body.error.code).toBe('invalid_upload');
    expect(await listItems('reviews')).toEqual([]);
  });

  it('keep their status through an edit', async () => {
    const review = await addReview(server, place, { userId: user.id });
    const hidden = { status: 'hidden', hiddenReason: 'Shows faces' };
    const { key } = await addPlacePhoto(server, place, user, { reviewId: review.id, ...hidden });
    const photoKeys = [key, await createKey()];

    const { body } = await client.put(`/reviews/${review.id}`).send({ ...INPUT, photoKeys });

    expect(body.photos).toMatchObject([hidden, { status: 'pending' }]);
  });

  it.each([
    ['stay when an edit omits photoKeys', undefined, 2],
    ['lose their files when an edit removes them', [], 0],
  ])('%s', async (_name, photoKeys, fileCount) => {
    const { body: review } = await postReview([await createKey()]);

    await client.put(`/reviews/${review.id}`).send({ ...INPUT, photoKeys });

    expect(await listMediaFiles(server)).toHaveLength(fileCount);
  });

  it('lose their files when the review is deleted', async () => {
    const { body: review } = await postReview([await createKey()]);

    await client.delete(`/reviews/${review.id}`);

    expect(await listMediaFiles(server)).toEqual([]);
  });
});

describe('/places/{id}/photos', () => {
  it('adds one pending photo when the request is repeated', async () => {
    const photoKeys = [await createKey()];

    await client.post(`/places/${place.id}/photos`).send({ photoKeys }).expect(204);
    await client.post(`/places/${place.id}/photos`).send({ photoKeys }).expect(204);

    expect(await listItems('photos', user)).toMatchObject([{ status: 'pending', isOwn: true }]);
  });

  it("returns 422 for another member's upload", async () => {
    const photoKeys = [await createKey(await createTestUser(server))];

    await client.post(`/places/${place.id}/photos`).send({ photoKeys }).expect(422);
  });

  it('lists only public photos for others', async () => {
    const review = await addReview(server, place, { userId: user.id, status: 'hidden' });
    await addPlacePhoto(server, place, user, { reviewId: review.id });
    await addPlacePhoto(server, place, user, { status: 'pending' });
    await addPlacePhoto(server, place, user, { status: 'hidden' });
    const { id } = await addPlacePhoto(server, place, user);

    expect(await listItems('photos', await createTestUser(server))).toMatchObject([{ id }]);
  });
});

describe('DELETE /photos/{id}', () => {
  it("deletes the caller's photo and its files", async () => {
    const { id } = await addPlacePhoto(server, place, user);

    await client.delete(`/photos/${id}`).expect(204);

    expect(await listItems('photos', user)).toEqual([]);
    expect(await listMediaFiles(server)).toEqual([]);
  });

  it("keeps another member's photo", async () => {
    const { id } = await addPlacePhoto(server, place, await createTestUser(server));

    await client.delete(`/photos/${id}`);

    expect(await listItems('photos')).toMatchObject([{ id }]);
  });
});
