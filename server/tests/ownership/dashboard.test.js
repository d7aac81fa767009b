import { describe, expect, it } from 'vitest';
import {
  addMemberClaim,
  addTimetableRange,
  createOwnedPlace,
} from '../support/fixtures/ownership.js';
import { addCertificate, addReview, createTestPlace } from '../support/fixtures/places.js';
import { createTestUser } from '../support/fixtures/users.js';
import { insertRow } from '../support/insertRow.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

async function fetchOwnership(user) {
  return (await server.createClient(user).get('/me/ownership').expect(200)).body;
}

async function fetchAttention(owner) {
  return (await fetchOwnership(owner)).places[0].attention;
}

describe('GET /me/ownership', () => {
  it("lists only the member's places", async () => {
    const { place, owner } = await createOwnedPlace(server);
    await createOwnedPlace(server);
    expect((await fetchOwnership(owner)).places).toMatchObject([{ id: place.id }]);
  });

  it("lists only the member's claims, pending ones first", async () => {
    const user = await createTestUser(server);
    await addMemberClaim(server, await createTestPlace(server), user, { createdAt: '2027-01-01' });
    await addMemberClaim(server, await createTestPlace(server), user, { status: 'rejected' });
    await addMemberClaim(server, await createTestPlace(server), await createTestUser(server));
    const { claims } = await fetchOwnership(user);
    expect(claims.map((claim) => claim.status)).toEqual(['pending', 'rejected']);
  });
});

describe('attention on 13 January', () => {
  it('counts the reviews without a reply that the owner can see', async () => {
    const { place, owner } = await createOwnedPlace(server);
    await addReview(server, place);
    await addReview(server, place, { status: 'hidden' });
    await addReview(server, place, { ownerReply: 'Thank you.', replyAt: server.clock.now() });
    const { userId: blockedUserId } = await addReview(server, place);
    await insertRow(server.database, 'user_blocks', { userId: owner.id, blockedUserId });
    expect((await fetchAttention(owner)).unansweredReviewCount).toBe(1);
  });

  it.each([
    ['2027-02-13', null],
    ['2027-02-12', '2027-02-12'],
    ['2027-01-01', '2027-01-01'],
  ])('reports a certificate valid until %s as ending on %s', async (validUntil, expectedDate) => {
    const { place, owner } = await createOwnedPlace(server);
    await addCertificate(server, place, { validUntil });
    expect((await fetchAttention(owner)).certificateEndsOn).toBe(expectedDate);
  });

  it('does not report an expiring certificate while its renewal is pending', async () => {
    const { place, owner } = await createOwnedPlace(server);
    await addCertificate(server, place, { validUntil: '2027-01-20' });
    await addCertificate(server, place, { status: 'pending' });
    expect((await fetchAttention(owner)).certificateEndsOn).toBeNull();
  });

  it('reports a rejected certificate', async () => {
    const { place, owner } = await createOwnedPlace(server);
    await addCertificate(server, place, { status: 'rejected' });
    expect((await fetchAttention(owner)).isCertificateRejected).toBe(true);
  });

  it.each([
    ['2027-01-28', null],
    ['2027-01-27', '2027-01-27'],
    ['2026-12-14', '2026-12-14'],
    ['2026-12-13', null],
  ])('reports a timetable until %s as ending on %s', async (lastDate, expectedDate) => {
    const { place, owner } = await createOwnedPlace(server, { category: 'mosque' });
    await addTimetableRange(server, place, { firstDate: '2026-12-01', lastDate });
    expect((await fetchAttention(owner)).timetableEndsOn).toBe(expectedDate);
  });

  it('reports iqama times that end before the start times', async () => {
    const { place, owner } = await createOwnedPlace(server, { category: 'mosque' });
    const firstDate = '2027-01-01';
    await addTimetableRange(server, place, { firstDate, lastDate: '2027-12-31' });
    await addTimetableRange(server, place, { firstDate, lastDate: '2027-01-20', kind: 'iqama' });
    expect((await fetchAttention(owner)).timetableEndsOn).toBe('2027-01-20');
  });

  it('does not take a single edited day for a timetable', async () => {
    const { place, owner } = await createOwnedPlace(server, { category: 'mosque' });
    await addTimetableRange(server, place, { firstDate: '2027-01-15', lastDate: '2027-01-15' });
    expect((await fetchAttention(owner)).timetableEndsOn).toBeNull();
  });
});
