import { describe, expect, it } from 'vitest';
import { addContentFlag, addProductSubmission } from '../support/fixtures/moderation.js';
import { addReview } from '../support/fixtures/places.js';
import { addPlacePhoto } from '../support/fixtures/reviews.js';
import { createTestProduct } from '../support/fixtures/scanner.js';
import { createTestOwner } from '../support/fixtures/users.js';
import { getErrorCode, REASON, setUpModeration } from './setUpModeration.js';

const { server, data, postDecision, fetchBody, fetchItems, fetchPlace } = setUpModeration();

async function fetchPublicItems(kind, user) {
  return (await fetchBody(`/places/${data.place.id}/${kind}`, user)).items;
}

async function addFlaggedReview() {
  const review = await addReview(server, data.place);
  await addContentFlag(server, { reviewId: review.id }, data.moderator);
  return { review, flag: await addContentFlag(server, { reviewId: review.id }, data.member) };
}

describe('photos', () => {
  it('lets a guest load an approved photo', async () => {
    const photo = await addPlacePhoto(server, data.place, data.member, { status: 'pending' });
    await postDecision('photos', photo, 'approve_photo').expect(204);
    await server.createClient().get(`/media/${photo.key}`).expect(200);
  });

  it.each([
    ['reject_photo', 'pending'],
    ['hide_photo', 'visible'],
  ])('shows the photo only to its author after %s, with the reason', async (action, status) => {
    const photo = await addPlacePhoto(server, data.place, data.member, { status });
    await postDecision('photos', photo, action).expect(204);
    expect(await fetchPublicItems('photos')).toEqual([]);
    expect(await fetchPublicItems('photos', data.member)).toMatchObject([{ hiddenReason: REASON }]);
  });

  it('finds a hidden photo and restores it', async () => {
    await addPlacePhoto(server, data.place, data.member, {
      status: 'hidden',
      hiddenReason: 'Spam',
    });
    const [photo] = await fetchItems(`places/${data.place.id}/photos?status=hidden`);
    await postDecision('photos', photo, 'restore_photo').expect(204);
    expect(await fetchPublicItems('photos')).toMatchObject([{ hiddenReason: null }]);
  });
});

describe('reviews', () => {
  it('shows the author why a review was hidden', async () => {
    const review = await addReview(server, data.place, { userId: data.member.id });
    await postDecision('reviews', review, 'hide_review').expect(204);
    const { items } = await fetchBody('/me/reviews', data.member);
    expect(items).toMatchObject([{ status: 'hidden', hiddenReason: REASON }]);
  });

  it('counts a restored review in the rating', async () => {
    await addReview(server, data.place, { status: 'hidden', rating: 2 });
    const [review] = await fetchItems(`places/${data.place.id}/reviews?status=hidden`);
    await postDecision('reviews', review, 'restore_review').expect(204);
    expect(await fetchPlace()).toMatchObject({ reviewCount: 1, averageRating: 2 });
  });
});

describe('reviews in which the moderator has an interest', () => {
  it("refuses to hide a review of the moderator's place", async () => {
    const moderator = await createTestOwner(server, data.place, { role: 'moderator' });
    const review = await addReview(server, data.place);
    const response = await postDecision('reviews', review, 'hide_review', { moderator });
    expect(getErrorCode(response)).toBe('403 own_item');
  });

  it("refuses to dismiss a flag on the moderator's review", async () => {
    const review = await addReview(server, data.place, { userId: data.moderator.id });
    const flag = await addContentFlag(server, { reviewId: review.id }, data.member);
    expect(getErrorCode(await postDecision('flags', flag, 'dismiss_flag'))).toBe('403 own_item');
  });
});

describe('replies', () => {
  const REPLY_TEXT = 'Never come back.';

  function addAnsweredReview() {
    const reply = { ownerReply: REPLY_TEXT, replyAt: '2027-01-13', replyUserId: data.member.id };
    return addReview(server, data.place, reply);
  }

  function removeReply(review, replyText = REPLY_TEXT) {
    return postDecision('replies', review, 'remove_reply', { replyText });
  }

  it('removes the reply and keeps the review', async () => {
    const review = await addAnsweredReview();
    await removeReply(review).expect(204);
    expect(await fetchPublicItems('reviews')).toMatchObject([{ id: review.id, ownerReply: null }]);
  });

  it("records the decision about the reply's author", async () => {
    await removeReply(await addAnsweredReview()).expect(204);
    expect(await server.database.queryRows('SELECT * FROM moderation_decisions')).toMatchObject([
      { action: 'remove_reply', reason: REASON, subjectUserId: data.member.id },
    ]);
  });

  it("gives the reason only to the reply's author", async () => {
    await removeReply(await addAnsweredReview()).expect(204);
    const [authorView] = await fetchPublicItems('reviews', data.member);
    const [guestView] = await fetchPublicItems('reviews');
    expect([authorView.replyRemovalReason, guestView.replyRemovalReason]).toEqual([REASON, null]);
  });

  it('returns 409 when the reply is already removed', async () => {
    const review = await addAnsweredReview();
    await removeReply(review).expect(204);
    expect(getErrorCode(await removeReply(review))).toBe('409 already_decided');
  });

  it('returns 409 when the reply was edited after the moderator read it', async () => {
    const response = await removeReply(await addAnsweredReview(), 'An earlier text.');
    expect(getErrorCode(response)).toBe('409 reply_changed');
  });
});

describe('flags', () => {
  it.each([
    ['uphold_flag', 0],
    ['dismiss_flag', 1],
  ])('closes all flags on %s and leaves %i public reviews', async (action, reviewCount) => {
    const { flag } = await addFlaggedReview();
    await postDecision('flags', flag, action).expect(204);
    expect(await fetchItems('flags')).toEqual([]);
    expect(await fetchPublicItems('reviews')).toHaveLength(reviewCount);
  });

  it('refuses to hide content after another moderator kept it', async () => {
    const { flag } = await addFlaggedReview();
    await postDecision('flags', flag, 'dismiss_flag').expect(204);
    const response = await postDecision('flags', flag, 'uphold_flag');
    expect(getErrorCode(response)).toBe('409 already_decided');
  });

  it('closes the flags of a review that is hidden directly', async () => {
    const { review } = await addFlaggedReview();
    await postDecision('reviews', review, 'hide_review').expect(204);
    expect(await fetchItems('flags')).toEqual([]);
  });
});

describe('products', () => {
  const listProducts = () => server.database.queryRows('SELECT * FROM products');

  async function approveSubmission(overrides, corrections) {
    const submission = await addProductSubmission(server, data.member, overrides);
    return postDecision('product-submissions', submission, 'approve_product', corrections);
  }

  it("publishes the moderator's correction with source photo", async () => {
    await approveSubmission({}, { name: 'Biscuits', ingredientsText: 'Flour, sugar' });
    expect(await listProducts()).toMatchObject([
      { name: 'Biscuits', ingredientsText: 'Flour, sugar', source: 'photo' },
    ]);
  });

  it('fills a database product that has no ingredients, and keeps its name', async () => {
    const { barcode, name } = await createTestProduct(server, { ingredientsText: '' });
    await approveSubmission({ barcode, ingredientsText: 'Sugar' }, { name: 'Other' });
    expect(await listProducts()).toMatchObject([
      { name, ingredientsText: 'Sugar', source: 'photo' },
    ]);
  });

  it('never replaces database ingredients', async () => {
    const product = await createTestProduct(server);
    const response = await approveSubmission({ barcode: product.barcode });
    expect(getErrorCode(response)).toBe('409 product_exists');
    expect(await listProducts()).toEqual([product]);
  });

  it('publishes nothing on rejection', async () => {
    const submission = await addProductSubmission(server, data.member);
    await postDecision('product-submissions', submission, 'reject_product').expect(204);
    expect(await listProducts()).toEqual([]);
  });

  it('makes the scanner ask for a photo again after a withdrawal', async () => {
    const { barcode } = await createTestProduct(server, { source: 'photo' });
    await postDecision('products', { id: barcode }, 'withdraw_product').expect(204);
    await server.createClient(data.member).post('/scans').send({ barcode }).expect(404);
  });

  it('never withdraws database ingredients', async () => {
    const { barcode } = await createTestProduct(server);
    await postDecision('products', { id: barcode }, 'withdraw_product').expect(409);
  });
});
