import { beforeEach, describe, expect, it } from 'vitest';
import { addMemberFavourite, addMemberReport } from '../support/fixtures/contributions.js';
import { addMemberClaim, addTimetableRange } from '../support/fixtures/ownership.js';
import {
  addCertificate,
  addConfirmations,
  addPlaceRow,
  addReview,
  createTestPlace,
  setJumuahTimes,
} from '../support/fixtures/places.js';
import { addPlacePhoto } from '../support/fixtures/reviews.js';
import { createTestOwner, createTestUser } from '../support/fixtures/users.js';
import { getErrorCode, REASON, setUpModeration } from './setUpModeration.js';

const { server, data, postAction, postDecision, fetchBody, fetchItems, fetchPlace } =
  setUpModeration();

let duplicate;
beforeEach(async () => {
  duplicate = await createTestPlace(server, { name: 'Duplicate', phone: '+31 20 123 4567' });
});

async function mergePlace({ source = duplicate, target = data.place, moderator } = {}) {
  const { version } = await fetchPlace(source);
  const fields = { version, targetId: target.id, moderator };
  return postAction(`places/${source.id}/merges`, 'merge_place', fields);
}

async function mergeSuccessfully(places) {
  expect((await mergePlace(places)).status).toBe(204);
}

async function fetchPhotos() {
  return (await fetchBody(`/places/${data.place.id}/photos`)).items;
}

it("leads the duplicate's id to the target, whose empty fields it fills", async () => {
  await mergeSuccessfully();
  expect(await fetchBody(`/places/${duplicate.id}`)).toMatchObject({
    id: data.place.id,
    name: data.place.name,
    phone: duplicate.phone,
  });
});

it('re-points an earlier merge', async () => {
  const survivor = await createTestPlace(server);
  await mergeSuccessfully();
  await mergeSuccessfully({ source: data.place, target: survivor });
  expect((await fetchBody(`/places/${duplicate.id}`)).id).toBe(survivor.id);
});

it('moves reviews with their photos and rating', async () => {
  await addReview(server, data.place, { rating: 5 });
  const review = await addReview(server, duplicate, { rating: 2, userId: data.member.id });
  await addPlacePhoto(server, duplicate, data.member, { reviewId: review.id });
  await addPlacePhoto(server, duplicate, data.member);
  await mergeSuccessfully();
  expect(await fetchPlace()).toMatchObject({ reviewCount: 2, averageRating: 3.5 });
  expect(await fetchPhotos()).toHaveLength(2);
});

describe('a member who reviewed both places', () => {
  async function reviewBothPlaces(status) {
    await addReview(server, data.place, { userId: data.member.id });
    const review = await addReview(server, duplicate, { userId: data.member.id, status });
    await addPlacePhoto(server, duplicate, data.member, { reviewId: review.id });
    await mergeSuccessfully();
  }

  it('keeps both reviews, of which one counts', async () => {
    await reviewBothPlaces('visible');
    expect((await fetchBody('/me/reviews', data.member)).items).toHaveLength(2);
    expect((await fetchPlace()).reviewCount).toBe(1);
  });

  it("has the other review's photo in the gallery", async () => {
    await reviewBothPlaces('visible');
    expect(await fetchPhotos()).toHaveLength(1);
  });

  it('does not get the photo of a hidden review published', async () => {
    await reviewBothPlaces('hidden');
    expect(await fetchPhotos()).toEqual([]);
  });
});

it('gives each member who saved either place one favourite', async () => {
  await addMemberFavourite(server, duplicate, data.moderator);
  for (const place of [duplicate, data.place]) await addMemberFavourite(server, place, data.member);
  await mergeSuccessfully();
  for (const user of [data.moderator, data.member]) {
    expect((await fetchBody('/me/favourites', user)).items).toMatchObject([{ id: data.place.id }]);
  }
});

it('counts each confirming member once', async () => {
  await addConfirmations(server, duplicate, 1);
  for (const place of [duplicate, data.place]) {
    await addPlaceRow(server, place, 'halal_confirmations', { userId: data.member.id });
  }
  await mergeSuccessfully();
  expect((await fetchPlace()).confirmationCount).toBe(2);
});

it('counts each reporting member once', async () => {
  await addMemberReport(server, duplicate, await createTestUser(server));
  for (const place of [duplicate, data.place]) await addMemberReport(server, place, data.member);
  await mergeSuccessfully();
  expect(await fetchItems('reports')).toMatchObject([{ reportCount: 2 }]);
});

it('moves the OpenStreetMap elements', async () => {
  await addPlaceRow(server, duplicate, 'place_osm_elements', { osmId: 'node/1' });
  await mergeSuccessfully();
  const elements = await server.database.queryRows('SELECT place_id FROM place_osm_elements');
  expect(elements).toEqual([{ placeId: data.place.id }]);
});

it('moves the whole menu and the times that the target lacks', async () => {
  for (const sortIndex of [0, 1]) {
    await addPlaceRow(server, duplicate, 'menu_items', { sortIndex, name: 'Soup' });
  }
  await addTimetableRange(server, data.place, { firstDate: '2027-01-13', lastDate: '2027-01-14' });
  await addTimetableRange(server, duplicate, { firstDate: '2027-01-14', lastDate: '2027-01-15' });
  await setJumuahTimes(server, duplicate, ['13:15']);
  await mergeSuccessfully();
  const { menu, mosqueTimes, jumuahTimes } = await fetchBody(`/places/${data.place.id}`);
  expect([menu.length, mosqueTimes.length, jumuahTimes]).toEqual([2, 3, ['13:15']]);
});

it.each([
  ['2027-03-01', '2027-06-30'],
  ['2028-03-01', '2028-03-01'],
])('of certificates until %s and 2027-06-30, keeps %s', async (validUntil, expectedDate) => {
  for (const place of [duplicate, data.place]) {
    await addCertificate(server, place, { status: 'pending' });
  }
  await addCertificate(server, data.place, { validUntil: '2027-06-30' });
  await addCertificate(server, duplicate, { validUntil });
  await mergeSuccessfully();
  expect((await fetchPlace()).certifiedUntil).toBe(expectedDate);
});

describe('owners and claims', () => {
  it("moves the duplicate's owner and rejects the target's pending claim", async () => {
    const owner = await createTestOwner(server, duplicate);
    await addMemberClaim(server, data.place, data.member);
    await mergeSuccessfully();
    expect((await fetchBody('/me/ownership', owner)).places).toMatchObject([{ id: data.place.id }]);
    const { claims } = await fetchBody('/me/ownership', data.member);
    expect(claims).toMatchObject([{ status: 'rejected', decisionReason: REASON }]);
  });

  it('moves a pending claim to a target that has none', async () => {
    await addMemberClaim(server, duplicate, data.member);
    await mergeSuccessfully();
    expect(await fetchItems('claims')).toMatchObject([{ place: { id: data.place.id } }]);
  });

  it("keeps the target's claim when both have one", async () => {
    await addMemberClaim(server, duplicate, await createTestUser(server));
    const { id } = await addMemberClaim(server, data.place, data.member);
    await mergeSuccessfully();
    expect(await fetchItems('claims')).toMatchObject([{ id }]);
  });

  it('refuses places with different owners', async () => {
    for (const place of [duplicate, data.place]) await createTestOwner(server, place);
    expect(getErrorCode(await mergePlace())).toBe('409 merge_owners_differ');
  });

  it('refuses a moderator who would gain the target', async () => {
    const moderator = await createTestOwner(server, duplicate, { role: 'moderator' });
    expect(getErrorCode(await mergePlace({ moderator }))).toBe('403 own_item');
  });
});

describe('refusals', () => {
  it('refuses the place itself as the target', async () => {
    expect((await mergePlace({ target: duplicate })).status).toBe(400);
  });

  it('refuses a hidden target', async () => {
    const target = await createTestPlace(server, { status: 'hidden' });
    expect(getErrorCode(await mergePlace({ target }))).toBe('409 merge_target_hidden');
  });

  it('lets only one of two opposite merges through', async () => {
    const responses = await Promise.all([
      mergePlace(),
      mergePlace({ source: data.place, target: duplicate }),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
  });

  it('refuses to reopen a merged place', async () => {
    await mergeSuccessfully();
    const response = await postDecision('places', duplicate, 'reopen_place', { version: 2 });
    expect(getErrorCode(response)).toBe('409 place_merged');
  });
});
