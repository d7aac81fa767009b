import { beforeEach, describe, expect, it } from 'vitest';
import { addConfirmations, createTestPlace } from '../support/fixtures/places.js';
import { createTestOwner, createTestUser } from '../support/fixtures/users.js';
import { sendTwentyConcurrently } from '../support/sendConcurrently.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let place;
let user;
let client;

beforeEach(async () => {
  place = await createTestPlace(server);
  user = await createTestUser(server);
  client = server.createClient(user);
});

const getPath = () => `/places/${place.id}/confirmations`;

describe('/places/{id}/confirmations', () => {
  it('makes a place community_confirmed with the third confirmation', async () => {
    await addConfirmations(server, place, 2);

    const { body } = await client.post(getPath()).expect(201);

    expect(body).toEqual({
      isConfirmed: true,
      confirmationCount: 3,
      halalStatus: 'community_confirmed',
    });
  });

  it('makes it unverified again when the third is withdrawn', async () => {
    await addConfirmations(server, place, 2);
    await client.post(getPath());

    const { body } = await client.delete(getPath()).expect(200);

    expect(body).toEqual({ isConfirmed: false, confirmationCount: 2, halalStatus: 'unverified' });
  });

  it('adds one confirmation for twenty concurrent requests', async () => {
    expect(await sendTwentyConcurrently(() => client.post(getPath()))).toEqual({ 200: 19, 201: 1 });
    expect((await client.get(getPath())).body.confirmationCount).toBe(1);
  });

  it.each(['mosque', 'supermarket'])('returns 422 for a %s', async (category) => {
    place = await createTestPlace(server, { category });

    await client.post(getPath()).expect(422);
  });

  it("returns 403 for the place's owner", async () => {
    const owner = await createTestOwner(server, place);

    await server.createClient(owner).post(getPath()).expect(403);
  });
});
