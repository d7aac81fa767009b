import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { addReview, createTestPlace } from '../support/fixtures/places.js';
import { createTestOwner, createTestUser } from '../support/fixtures/users.js';
import { sendTwentyConcurrently } from '../support/sendConcurrently.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const INPUT = { rating: 4, text: 'Fresh bread every morning.' };

const server = setUpTestServer();
let place;
let user;
let client;

beforeEach(async () => {
  place = await createTestPlace(server);
  user = await createTestUser(server, { displayName: 'Sample author' });
  client = server.createClient(user);
});

function postReview(changes = {}, sender = client) {
  return sender.post(`/places/${place.id}/reviews`).send({ ...INPUT, ...changes });
}

async function getRating() {
  const { reviewCount, averageRating } = (await client.get(`/places/${place.id}`)).body;
  return { reviewCount, averageRating };
}

describe('POST /places/{id}/reviews', () => {
  it('returns the review with its text trimmed', async () => {
    const { body } = await postReview({ text: `  ${INPUT.text}\n` }).expect(201);

    expect(body).toMatchObject({
      ...INPUT,
      authorName: 'Sample author',
      isOwn: true,
      status: 'visible',
    });
  });

  it('updates the average and the count', async () => {
    await addReview(server, place, { rating: 5 });

    await postReview({ rating: 2 });

    expect(await getRating()).toEqual({ reviewCount: 2, averageRating: 3.5 });
  });

  it.each([
    ['10 characters', { text: 'a'.repeat(10) }, 201],
    ['1,000 characters outside the BMP', { text: '𞸀'.repeat(1000) }, 201],
    ['9 characters outside the BMP', { text: '𞸀'.repeat(9) }, 400],
    ['9 characters between spaces', { text: `  ${'a'.repeat(9)}  ` }, 400],
    ['1,001 characters', { text: 'a'.repeat(1001) }, 400],
    ['rating 0', { rating: 0 }, 400],
    ['rating 6', { rating: 6 }, 400],
    ['rating 4.5', { rating: 4.5 }, 400],
    ['six photos', { photoKeys: Array.from({ length: 6 }, () => randomUUID()) }, 400],
  ])('answers %s as specified', async (_name, changes, status) => {
    await postReview(changes).expect(status);
  });

  it('creates one review for twenty concurrent requests', async () => {
    expect(await sendTwentyConcurrently(() => postReview())).toEqual({ 201: 1, 409: 19 });
    expect(await getRating()).toEqual({ reviewCount: 1, averageRating: 4 });
  });

  it('answers twenty concurrent retries with the one review', async () => {
    const idempotencyKey = randomUUID();

    const statuses = await sendTwentyConcurrently(() =>
      postReview().set('Idempotency-Key', idempotencyKey),
    );

    expect(statuses).toEqual({ 201: 20 });
    expect(await getRating()).toEqual({ reviewCount: 1, averageRating: 4 });
  });

  it('counts twenty concurrent reviews by different members', async () => {
    const users = await Promise.all(Array.from({ length: 20 }, () => createTestUser(server)));

    await sendTwentyConcurrently((index) =>
      postReview({ rating: (index % 5) + 1 }, server.createClient(users[index])),
    );

    expect(await getRating()).toEqual({ reviewCount: 20, averageRating: 3 });
  });

  it("returns 403 for the place's owner", async () => {
    const owner = await createTestOwner(server, place);

    const { body } = await postReview({}, server.createClient(owner)).expect(403);

    expect(body.error.code).toBe('own_place_review');
  });

  it('returns 403 for a suspended member', async () => {
    const suspendedUser = await createTestUser(server, { suspendedAt: server.clock.now() });

    await postReview({}, server.createClient(suspendedUser)).expect(403);
  });

  it('returns 404 for a hidden place', async () => {
    place = await createTestPlace(server, { status: 'hidden' });

    await postReview().expect(404);
  });
});

describe('PUT /reviews/{id}', () => {
  it('corrects the average', async () => {
    const review = await addReview(server, place, { userId: user.id, rating: 1 });

    await client.put(`/reviews/${review.id}`).send(INPUT).expect(200);

    expect(await getRating()).toEqual({ reviewCount: 1, averageRating: 4 });
  });

  it.each([
    ['changes', 'Stale bread in the evening.', '2027-01-13T12:40:00.000Z'],
    ['stays the same', INPUT.text, null],
  ])('sets editedAt accordingly when the text %s', async (_name, text, editedAt) => {
    const review = await addReview(server, place, { userId: user.id, ...INPUT });

    const { body } = await client.put(`/reviews/${review.id}`).send({ ...INPUT, text });

    expect(body).toMatchObject({ text, editedAt });
  });

  it('leaves a hidden review hidden and uncounted', async () => {
    const hidden = { status: 'hidden', hiddenReason: 'Personal attack' };
    const review = await addReview(server, place, { userId: user.id, ...hidden });

    const { body } = await client.put(`/reviews/${review.id}`).send(INPUT).expect(200);

    expect(body).toMatchObject(hidden);
    expect(await getRating()).toEqual({ reviewCount: 0, averageRating: null });
  });

  it("returns 404 for another member's review", async () => {
    const review = await addReview(server, place);

    await client.put(`/reviews/${review.id}`).send(INPUT).expect(404);
  });
});

describe('DELETE /reviews/{id}', () => {
  it.each(['visible', 'hidden'])('leaves the right rating after a %s review', async (status) => {
    await addReview(server, place, { rating: 5 });
    const review = await addReview(server, place, { userId: user.id, rating: 1, status });

    await client.delete(`/reviews/${review.id}`).expect(204);

    expect(await getRating()).toEqual({ reviewCount: 1, averageRating: 5 });
  });

  it("keeps another member's review", async () => {
    const review = await addReview(server, place);

    await client.delete(`/reviews/${review.id}`);

    expect(await getRating()).toEqual({ reviewCount: 1, averageRating: 5 });
  });
});

describe('a review that follows a deleted one', () => {
  async function addDeletedReview(overrides) {
    const review = await addReview(server, place, { userId: user.id, ...overrides });
    await client.delete(`/reviews/${review.id}`).expect(204);
  }

  it('is visible when the deleted review was', async () => {
    await addDeletedReview({ status: 'visible' });

    expect((await postReview()).body.status).toBe('visible');
  });

  it('is hidden and uncounted when the deleted review was hidden', async () => {
    const hidden = { status: 'hidden', hiddenReason: 'Personal attack' };
    await addDeletedReview(hidden);

    const { body } = await postReview().expect(201);

    expect(body).toMatchObject(hidden);
    expect(await getRating()).toEqual({ reviewCount: 0, averageRating: null });
  });

  it('is visible at another place', async () => {
    await addDeletedReview({ status: 'hidden' });
    place = await createTestPlace(server);

    expect((await postReview()).body.status).toBe('visible');
  });
});
