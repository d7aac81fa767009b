import { beforeEach, describe, expect, it } from 'vitest';
import { addReview, createTestPlace } from '../support/fixtures/places.js';
import { addPlacePhoto, addUserBlock } from '../support/fixtures/reviews.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let place;
let author;
let user;
let client;
let contentIds;

beforeEach(async () => {
  place = await createTestPlace(server);
  author = await createTestUser(server, { displayName: 'Yusuf' });
  user = await createTestUser(server);
  client = server.createClient(user);
  contentIds = {
    review: (await addReview(server, place, { userId: author.id })).id,
    photo: (await addPlacePhoto(server, place, author)).id,
  };
});

function postFlag(kind, sender = client) {
  return sender.post(`/${kind}s/${contentIds[kind]}/flags`).send({ reason: 'spam' });
}

function listFlags() {
  return server.database.queryRows('SELECT * FROM content_flags');
}

async function countVisibleContent(viewer) {
  const reviews = await server.createClient(viewer).get(`/places/${place.id}/reviews`);
  const photos = await server.createClient(viewer).get(`/places/${place.id}/photos`);
  return reviews.body.items.length + photos.body.items.length;
}

describe('flags', () => {
  it.each(['review', 'photo'])('stores one open flag per member for a %s', async (kind) => {
    await postFlag(kind).expect(204);
    await postFlag(kind).expect(204);

    expect(await listFlags()).toMatchObject([
      { [`${kind}Id`]: contentIds[kind], userId: user.id, reason: 'spam', status: 'open' },
    ]);
  });

  it("returns 403 for the caller's own content", async () => {
    await postFlag('review', server.createClient(author)).expect(403);
  });

  it('returns 404 for a pending photo', async () => {
    contentIds.photo = (await addPlacePhoto(server, place, author, { status: 'pending' })).id;

    await postFlag('photo').expect(404);
  });

  it('accepts a new flag for a review that was edited after a rejected one', async () => {
    await postFlag('review');
    await server.database.queryRows(`UPDATE content_flags SET status = 'rejected'`);
    const edit = { rating: 1, text: 'An entirely different text.' };
    await server.createClient(author).put(`/reviews/${contentIds.review}`).send(edit);

    await postFlag('review');

    expect(await listFlags()).toMatchObject([{ status: 'open' }]);
  });
});

describe('blocks', () => {
  it.each(['review', 'photo'])('hides all content by the author of a %s', async (kind) => {
    const content = { [`${kind}Id`]: contentIds[kind] };

    await client.post('/me/blocks').send(content).expect(204);

    expect(await countVisibleContent(user)).toBe(0);
  });

  it('does not affect other members', async () => {
    await addUserBlock(server, user, author);

    expect(await countVisibleContent(await createTestUser(server))).toBe(2);
  });

  it("lists a block without the member's id", async () => {
    await addUserBlock(server, user, author);

    const { body, text } = await client.get('/me/blocks');

    expect(body.items).toMatchObject([{ displayName: 'Yusuf' }]);
    expect(text).not.toContain(author.id);
  });

  it('shows the content again after unblocking', async () => {
    const block = await addUserBlock(server, user, author);

    await client.delete(`/me/blocks/${block.id}`).expect(204);

    expect(await countVisibleContent(user)).toBe(2);
  });

  it('cannot be lifted by the blocked member', async () => {
    const block = await addUserBlock(server, user, author);

    await server.createClient(author).delete(`/me/blocks/${block.id}`);

    expect(await countVisibleContent(user)).toBe(0);
  });

  it('returns 403 for blocking oneself', async () => {
    const content = { reviewId: contentIds.review };

    await server.createClient(author).post('/me/blocks').send(content).expect(403);
  });
});
