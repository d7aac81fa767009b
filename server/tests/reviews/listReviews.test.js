import { beforeEach, describe, expect, it } from 'vitest';
import { addReview, createTestPlace } from '../support/fixtures/places.js';
import { addPlacePhoto } from '../support/fixtures/reviews.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let place;
let user;

beforeEach(async () => {
  place = await createTestPlace(server);
  user = await createTestUser(server);
});

async function fetchGuestPage(query = {}) {
  const request = server.createClient().get(`/places/${place.id}/reviews`).query(query);
  return (await request.expect(200)).body;
}

describe('GET /places/{id}/reviews', () => {
  it('pages through all reviews, newest first', async () => {
    const expectedIds = [];
    for (let day = 1; day <= 23; day += 1) {
      const review = await addReview(server, place, { createdAt: new Date(2027, 0, day) });
      expectedIds.unshift(review.id);
    }

    const firstPage = await fetchGuestPage();
    const secondPage = await fetchGuestPage({ cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('leaves out hidden reviews', async () => {
    await addReview(server, place, { status: 'hidden' });

    expect((await fetchGuestPage()).items).toEqual([]);
  });

  it('lists only reviews without a reply when unanswered is set', async () => {
    await addReview(server, place, { ownerReply: 'Thank you.', replyAt: server.clock.now() });
    const { id } = await addReview(server, place);

    expect((await fetchGuestPage({ unanswered: true })).items).toMatchObject([{ id }]);
  });

  it.each(['reviews', 'photos'])(
    "reveals neither an author's id nor address in %s",
    async (list) => {
      const review = await addReview(server, place, { userId: user.id });
      await addPlacePhoto(server, place, user, { reviewId: review.id });

      const { text } = await server.createClient().get(`/places/${place.id}/${list}`);

      expect(text).toContain(user.displayName);
      expect(text).not.toContain(user.id);
      expect(text).not.toContain(user.email);
    },
  );
});

describe('GET /me/reviews', () => {
  it('shows the author why a review was hidden', async () => {
    const hidden = { status: 'hidden', hiddenReason: 'Personal attack' };
    await addReview(server, place, { userId: user.id, ...hidden });
    await addReview(server, place);

    const { body } = await server.createClient(user).get('/me/reviews');

    expect(body.items).toMatchObject([{ ...hidden, place: { name: 'Sample restaurant' } }]);
  });

  it('filters by placeId', async () => {
    await addReview(server, await createTestPlace(server), { userId: user.id });
    const { id } = await addReview(server, place, { userId: user.id });

    const { body } = await server.createClient(user).get(`/me/reviews?placeId=${place.id}`);

    expect(body.items).toMatchObject([{ id }]);
  });
});
