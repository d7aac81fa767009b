import { beforeEach, describe, expect, it } from 'vitest';
import { MAXIMUM_FAVOURITE_COUNT } from '../../../domain/community.js';
import { addMemberFavourite } from '../support/fixtures/contributions.js';
import { addPlaceRow, createTestPlace } from '../support/fixtures/places.js';
import { createTestUser } from '../support/fixtures/users.js';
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

async function listFavourites() {
  return (await client.get('/me/favourites').expect(200)).body.items;
}

function createPlaces(placeCount) {
  return Promise.all(Array.from({ length: placeCount }, () => createTestPlace(server)));
}

describe('/me/favourites', () => {
  it('lists a favourite once, with its details', async () => {
    await addPlaceRow(server, place, 'menu_items', { sortIndex: 0, name: 'Lentil soup' });

    await client.put(`/me/favourites/${place.id}`).expect(204);
    await client.put(`/me/favourites/${place.id}`).expect(204);

    expect(await listFavourites()).toMatchObject([
      { id: place.id, menu: [{ name: 'Lentil soup' }] },
    ]);
  });

  it('removes a favourite', async () => {
    await addMemberFavourite(server, place, user);

    await client.delete(`/me/favourites/${place.id}`).expect(204);

    expect(await listFavourites()).toEqual([]);
  });

  it("leaves out hidden places and other members' favourites", async () => {
    await addMemberFavourite(server, await createTestPlace(server, { status: 'hidden' }), user);
    await addMemberFavourite(server, place, await createTestUser(server));

    expect(await listFavourites()).toEqual([]);
  });

  it('keeps to the limit under concurrent requests', async () => {
    for (const favourite of await createPlaces(MAXIMUM_FAVOURITE_COUNT - 1)) {
      await addMemberFavourite(server, favourite, user);
    }
    const places = await createPlaces(20);

    const statuses = await sendTwentyConcurrently((index) =>
      client.put(`/me/favourites/${places[index].id}`),
    );

    expect(statuses).toEqual({ 204: 1, 409: 19 });
  });
});
