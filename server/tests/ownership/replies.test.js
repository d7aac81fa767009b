import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOwnedPlace } from '../support/fixtures/ownership.js';
import { addReview } from '../support/fixtures/places.js';
import { createTestModerator } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

const EXISTING_REPLY = { ownerReply: 'First reply', replyAt: '2027-01-12T10:00Z' };

async function createReviewedPlace(reviewOverrides) {
  const { place, owner } = await createOwnedPlace(server);
  const review = await addReview(server, place, reviewOverrides);
  return { place, client: server.createClient(owner), url: `/reviews/${review.id}/reply` };
}

describe('POST /reviews/{id}/reply', () => {
  it('shows the reply with the review', async () => {
    const { place, client, url } = await createReviewedPlace();
    await client.post(url).send({ text: ' Thank you. ' }).expect(201);
    const { body } = await server.createClient().get(`/places/${place.id}/reviews`).expect(200);
    expect(body.items).toMatchObject([{ ownerReply: 'Thank you.' }]);
  });

  it('returns 409 with the existing reply when the review already has one', async () => {
    const { client, url } = await createReviewedPlace(EXISTING_REPLY);
    const { body } = await client.post(url).send({ text: 'Second reply' }).expect(409);
    expect(body.error).toMatchObject({
      code: 'reply_exists',
      details: { ownerReply: 'First reply' },
    });
  });

  it('accepts one of two simultaneous replies', async () => {
    const { client, url } = await createReviewedPlace();
    const responses = await Promise.all(['A', 'B'].map((text) => client.post(url).send({ text })));
    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it('returns the first reply when the request is retried', async () => {
    const { client, url } = await createReviewedPlace();
    const headers = { 'Idempotency-Key': randomUUID() };
    const { body } = await client.post(url).set(headers).send({ text: 'Thanks' }).expect(201);
    await client.post(url).set(headers).send({ text: 'Thanks' }).expect(201, body);
  });

  it('returns 403 for a moderator', async () => {
    const { url } = await createReviewedPlace();
    const client = server.createClient(await createTestModerator(server));
    await client.post(url).send({ text: 'Thanks' }).expect(403);
  });

  it('returns 404 for a hidden review', async () => {
    const { client, url } = await createReviewedPlace({ status: 'hidden' });
    await client.post(url).send({ text: 'Thanks' }).expect(404);
  });

  it('returns 400 for a blank reply', async () => {
    const { client, url } = await createReviewedPlace();
    await client.post(url).send({ text: ' \n' }).expect(400);
  });
});

describe('PUT /reviews/{id}/reply', () => {
  it('replaces the reply', async () => {
    const { client, url } = await createReviewedPlace(EXISTING_REPLY);
    const { body } = await client.put(url).send({ text: 'Edited reply' }).expect(200);
    expect(body.ownerReply).toBe('Edited reply');
  });

  it('returns 404 when the review has no reply', async () => {
    const { client, url } = await createReviewedPlace();
    await client.put(url).send({ text: 'Edited reply' }).expect(404);
  });
});
