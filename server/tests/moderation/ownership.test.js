import { describe, expect, it } from 'vitest';
import { addMemberClaim, createOwnedPlace } from '../support/fixtures/ownership.js';
import { addCertificate, addPlaceRow, createTestPlace } from '../support/fixtures/places.js';
import { createTestModerator, createTestOwner } from '../support/fixtures/users.js';
import { getErrorCode, REASON, setUpModeration } from './setUpModeration.js';

const { server, data, postDecision, fetchBody, fetchItems, fetchPlace } = setUpModeration();

async function approveNewClaim(place, user) {
  const claim = await addMemberClaim(server, place, user);
  await postDecision('claims', claim, 'approve_claim').expect(204);
}

async function revokeOwnership(place) {
  const { version } = await fetchPlace(place);
  await postDecision('places', place, 'revoke_ownership', { version }).expect(204);
}

async function fetchRole(user) {
  return (await fetchBody('/me', user)).role;
}

describe('claims', () => {
  it('sets the owner and the role on approval', async () => {
    await approveNewClaim(data.place, data.member);
    expect((await fetchPlace()).owner.id).toBe(data.member.id);
    expect(await fetchRole(data.member)).toBe('owner');
  });

  it('never demotes a moderator', async () => {
    const claimant = await createTestModerator(server);
    await approveNewClaim(data.place, claimant);
    expect(await fetchRole(claimant)).toBe('moderator');
    await revokeOwnership(data.place);
    expect(await fetchRole(claimant)).toBe('moderator');
  });

  it("removes the new owner's own confirmation", async () => {
    await addPlaceRow(server, data.place, 'halal_confirmations', { userId: data.member.id });
    await approveNewClaim(data.place, data.member);
    expect((await fetchPlace()).confirmationCount).toBe(0);
  });

  it('shows the claimant the reason for a rejection', async () => {
    const claim = await addMemberClaim(server, data.place, data.member);
    await postDecision('claims', claim, 'reject_claim').expect(204);
    const { claims } = await fetchBody('/me/ownership', data.member);
    expect(claims).toMatchObject([{ status: 'rejected', decisionReason: REASON }]);
  });

  it.each(['approve_claim', 'reject_claim'])(
    "refuses %s on the moderator's own",
    async (action) => {
      const claim = await addMemberClaim(server, data.place, data.moderator);
      expect(getErrorCode(await postDecision('claims', claim, action))).toBe('403 own_item');
    },
  );
});

describe('revoking an ownership', () => {
  it('returns the role to member only with the last place', async () => {
    const secondPlace = await createTestPlace(server);
    await approveNewClaim(data.place, data.member);
    await approveNewClaim(secondPlace, data.member);
    await revokeOwnership(data.place);
    expect(await fetchRole(data.member)).toBe('owner');
    await revokeOwnership(secondPlace);
    expect(await fetchRole(data.member)).toBe('member');
  });

  it('shows the former owner why', async () => {
    await approveNewClaim(data.place, data.member);
    await revokeOwnership(data.place);
    expect(await fetchBody('/me/ownership', data.member)).toMatchObject({
      places: [],
      claims: [{ status: 'rejected', decisionReason: REASON }],
    });
  });

  it("rejects the former owner's pending certificate", async () => {
    const { place, owner } = await createOwnedPlace(server);
    await addCertificate(server, place, { status: 'pending', userId: owner.id });
    await revokeOwnership(place);
    expect(await fetchItems('certificates')).toEqual([]);
  });
});

describe('certificates', () => {
  it('replaces the verified certificate with a verified renewal', async () => {
    await addCertificate(server, data.place, { validUntil: '2027-02-01' });
    const fields = { status: 'pending', validUntil: '2028-02-01' };
    const renewal = await addCertificate(server, data.place, fields);
    await postDecision('certificates', renewal, 'verify_certificate').expect(204);
    expect(await fetchPlace()).toMatchObject({
      halalStatus: 'certified',
      certifiedUntil: '2028-02-01',
    });
  });

  it('keeps the verified certificate when a renewal is rejected', async () => {
    await addCertificate(server, data.place);
    const renewal = await addCertificate(server, data.place, { status: 'pending' });
    await postDecision('certificates', renewal, 'reject_certificate').expect(204);
    expect((await fetchPlace()).halalStatus).toBe('certified');
  });

  it('refuses to verify a certificate that expired in the queue', async () => {
    const fields = { status: 'pending', validUntil: '2027-01-12' };
    const certificate = await addCertificate(server, data.place, fields);
    const response = await postDecision('certificates', certificate, 'verify_certificate');
    expect(getErrorCode(response)).toBe('409 certificate_date_passed');
  });

  it('ends the certified status on revocation', async () => {
    const certificate = await addCertificate(server, data.place);
    await postDecision('certificates', certificate, 'revoke_certificate').expect(204);
    expect((await fetchPlace()).halalStatus).toBe('unverified');
  });

  it('refuses a certificate that the moderator submitted', async () => {
    const fields = { status: 'pending', userId: data.moderator.id };
    const certificate = await addCertificate(server, data.place, fields);
    const response = await postDecision('certificates', certificate, 'verify_certificate');
    expect(getErrorCode(response)).toBe('403 own_item');
  });

  it('refuses a certificate of a place that the moderator owns', async () => {
    const moderator = await createTestOwner(server, data.place, { role: 'moderator' });
    const certificate = await addCertificate(server, data.place, { status: 'pending' });
    await postDecision('certificates', certificate, 'verify_certificate', { moderator }).expect(
      403,
    );
  });
});
