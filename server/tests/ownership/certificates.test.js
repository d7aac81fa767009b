import { describe, expect, it } from 'vitest';
import { createTestMedia } from '../support/fixtures/media.js';
import { createOwnedPlace } from '../support/fixtures/ownership.js';
import { addCertificate } from '../support/fixtures/places.js';
import { createTestModerator } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createListingClient } from './listingRequests.js';

const server = setUpTestServer();

async function submitCertificate(place, user, { purpose = 'certificate', ...overrides } = {}) {
  const { key } = await createTestMedia(server, user, { purpose });
  const edit = { issuer: 'New issuer', validUntil: '2028-01-12', imageKey: key, ...overrides };
  return createListingClient(server, place, user).putSection('certificate', edit);
}

describe('PUT /places/{id}/certificate', () => {
  it('does not certify the place before a moderator verifies', async () => {
    const { place, owner } = await createOwnedPlace(server);
    expect((await submitCertificate(place, owner)).status).toBe(204);
    expect(await createListingClient(server, place, owner).fetchListing()).toMatchObject({
      halalStatus: 'unverified',
      certificates: [{ issuer: 'New issuer', status: 'pending' }],
    });
  });

  it('leaves the verified certificate unchanged while a change waits for verification', async () => {
    const { place, owner } = await createOwnedPlace(server);
    await addCertificate(server, place, { validUntil: '2027-06-30' });
    await submitCertificate(place, owner);
    expect(await createListingClient(server, place, owner).fetchListing()).toMatchObject({
      certifiedUntil: '2027-06-30',
      certificates: [{ status: 'pending' }, { status: 'verified' }],
    });
  });

  it('replaces a pending certificate under a new id', async () => {
    const { place, owner } = await createOwnedPlace(server);
    const replacedCertificate = await addCertificate(server, place, { status: 'pending' });
    await submitCertificate(place, owner);
    const { certificates } = await createListingClient(server, place, owner).fetchListing();
    expect(certificates).toMatchObject([{ issuer: 'New issuer' }]);
    expect(certificates[0].id).not.toBe(replacedCertificate.id);
  });

  it.each([
    ['2027-01-12', 400],
    ['2027-01-13', 204],
  ])('answers validUntil %s on 13 January with %i', async (validUntil, expectedStatus) => {
    const { place, owner } = await createOwnedPlace(server);
    expect((await submitCertificate(place, owner, { validUntil })).status).toBe(expectedStatus);
  });

  it('returns 422 for an image that was uploaded as a proof', async () => {
    const { place, owner } = await createOwnedPlace(server);
    expect((await submitCertificate(place, owner, { purpose: 'proof' })).status).toBe(422);
  });

  it('returns 403 for a moderator', async () => {
    const { place } = await createOwnedPlace(server);
    expect((await submitCertificate(place, await createTestModerator(server))).status).toBe(403);
  });
});
