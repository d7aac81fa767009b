import { describe, expect, it } from 'vitest';
import { addMemberReport, addMemberSuggestion } from '../support/fixtures/contributions.js';
import { createTestMedia } from '../support/fixtures/media.js';
import { addContentFlag, addProductSubmission } from '../support/fixtures/moderation.js';
import { addMemberClaim } from '../support/fixtures/ownership.js';
import { addCertificate, addReview, createTestPlace } from '../support/fixtures/places.js';
import { addPlacePhoto } from '../support/fixtures/reviews.js';
import { createTestProduct } from '../support/fixtures/scanner.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpModeration } from './setUpModeration.js';

const { server, data, fetchBody, fetchItems } = setUpModeration();

async function addReports(place, reason, reportCount, createdAt = server.clock.now()) {
  for (let index = 0; index < reportCount; index += 1) {
    await addMemberReport(server, place, await createTestUser(server), { reason, createdAt });
  }
}

async function listAllPages(queue) {
  const firstPage = await fetchBody(`/moderation/${queue}`, data.moderator);
  const lastPage = await fetchBody(
    `/moderation/${queue}?cursor=${firstPage.nextCursor}`,
    data.moderator,
  );
  expect(lastPage.nextCursor).toBeNull();
  return [...firstPage.items, ...lastPage.items];
}

it('counts the waiting items, with reports and flags grouped', async () => {
  const { place, member, moderator } = data;
  await addMemberClaim(server, place, member);
  await addMemberClaim(server, place, member, { status: 'rejected' });
  await addReports(place, 'closed', 3);
  await addReports(place, 'other', 1);
  const review = await addReview(server, place);
  await addContentFlag(server, { reviewId: review.id }, member);
  await addContentFlag(server, { reviewId: review.id }, moderator);
  await addCertificate(server, place, { status: 'pending' });
  await addMemberSuggestion(server, member);
  await addProductSubmission(server, member);
  expect(await fetchBody('/moderation/counts', moderator)).toEqual({
    counts: {
      claims: 1,
      reports: 2,
      photos: 0,
      flags: 1,
      certificates: 1,
      suggestions: 1,
      products: 1,
    },
    urgentReportCount: 1,
  });
});

it('pages a queue oldest first', async () => {
  const names = Array.from({ length: 25 }, (_item, index) => `Place ${index}`);
  for (const [index, name] of [...names.entries()].reverse()) {
    await addMemberSuggestion(server, data.member, {
      name,
      createdAt: new Date(2027, 0, 1, index),
    });
  }
  expect((await listAllPages('suggestions')).map((item) => item.name)).toEqual(names);
});

describe('the report queue', () => {
  it('puts "not halal" and three reports of "closed" before older reports', async () => {
    await addReports(await createTestPlace(server), 'closed', 2, '2027-01-01');
    await addReports(data.place, 'wrong_hours', 1, '2027-01-02');
    await addReports(data.place, 'closed', 3, '2027-01-03');
    await addReports(data.place, 'not_halal', 1, '2027-01-04');
    expect(await fetchItems('reports')).toMatchObject([
      { reason: 'closed', reportCount: 3, isUrgent: true },
      { reason: 'not_halal', isUrgent: true },
      { reason: 'closed', reportCount: 2, isUrgent: false },
      { reason: 'wrong_hours', isUrgent: false },
    ]);
  });

  it('pages from urgent to other reports without a gap or a repeat', async () => {
    for (let index = 0; index < 21; index += 1) {
      const place = await createTestPlace(server);
      await addMemberReport(server, place, data.member, { reason: 'not_halal' });
      if (index < 3) await addMemberReport(server, place, data.member, { createdAt: '2027-01-01' });
    }
    const groups = await listAllPages('reports');
    expect(new Set(groups.map((group) => group.id)).size).toBe(24);
    expect(groups.findIndex((group) => !group.isUrgent)).toBe(21);
  });

  it('keeps the report of a deleted account', async () => {
    await addMemberReport(server, data.place, data.member);
    await server.createClient(data.member).delete('/me').expect(204);
    expect(await fetchItems('reports')).toMatchObject([{ reports: [{ member: null }] }]);
  });
});

it('shows a claim with its claimant, proof and earlier review', async () => {
  const { place, member } = data;
  const contentType = 'application/pdf';
  const { key } = await createTestMedia(server, member, { purpose: 'proof', contentType });
  await addMemberClaim(server, place, member, { proofKey: key });
  await addReview(server, place, { userId: member.id });
  expect(await fetchItems('claims')).toMatchObject([
    { member: { id: member.id }, proofKey: key, proofContentType: contentType, hasReviewed: true },
  ]);
});

it('shows flagged content once, with its flags counted by reason', async () => {
  const { place, member, moderator } = data;
  const photo = await addPlacePhoto(server, place, await createTestUser(server));
  const review = await addReview(server, place);
  await addContentFlag(server, { photoId: photo.id }, member, { createdAt: '2027-01-01' });
  await addContentFlag(server, { reviewId: review.id }, member, { reason: 'spam' });
  await addContentFlag(server, { reviewId: review.id }, moderator, { reason: 'spam' });
  expect(await fetchItems('flags')).toMatchObject([
    { photo: { key: photo.key }, reasonCounts: { offensive: 1 } },
    { review: { text: review.text }, reasonCounts: { spam: 2 } },
  ]);
});

it('shows a certificate with the one it replaces and a "not halal" report', async () => {
  await addCertificate(server, data.place, { validUntil: '2027-02-01' });
  await addCertificate(server, data.place, { status: 'pending' });
  await addReports(data.place, 'not_halal', 1);
  expect(await fetchItems('certificates')).toMatchObject([
    { imageKey: null, member: null, currentValidUntil: '2027-02-01', isReportedNotHalal: true },
  ]);
});

it('shows a suggestion with the places that it may duplicate', async () => {
  const { id } = await addMemberSuggestion(server, data.member, { category: 'restaurant' });
  const { duplicates } = await fetchBody(`/moderation/suggestions/${id}`, data.moderator);
  expect(duplicates).toMatchObject([{ id: data.place.id }]);
});

it('shows a submission with its product and the members who read the same', async () => {
  const { barcode, name } = await createTestProduct(server, { ingredientsText: '' });
  await addProductSubmission(server, data.member, { barcode });
  await addProductSubmission(server, data.moderator, { barcode, status: 'rejected' });
  expect(await fetchItems('product-submissions')).toMatchObject([
    { productName: name, currentIngredientsText: null, matchingSubmissionCount: 1 },
  ]);
});
