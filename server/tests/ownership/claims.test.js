import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runCleanUpJobs } from '../../src/cleanUp.js';
import { createTestMedia } from '../support/fixtures/media.js';
import { addMemberClaim, createOwnedPlace } from '../support/fixtures/ownership.js';
import { createTestPlace } from '../support/fixtures/places.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

async function createClaimant() {
  const user = await createTestUser(server);
  const { key } = await createTestMedia(server, user, { purpose: 'proof' });
  return { ...user, proofKey: key };
}

function postClaim(place, claimant) {
  return server
    .createClient(claimant)
    .post(`/places/${place.id}/claims`)
    .send({ role: 'manager', proofKey: claimant.proofKey });
}

async function fetchClaimStatus(place, user) {
  const client = server.createClient(user);
  return (await client.get(`/places/${place.id}/claim-status`).expect(200)).body;
}

describe('POST /places/{id}/claims', () => {
  it('creates a pending claim', async () => {
    const place = await createTestPlace(server);
    const { body } = await postClaim(place, await createClaimant()).expect(201);
    expect(body).toMatchObject({ status: 'pending', role: 'manager', place: { id: place.id } });
  });

  it('accepts one of two simultaneous claims and refuses the other', async () => {
    const place = await createTestPlace(server);
    const claimants = [await createClaimant(), await createClaimant()];
    const responses = await Promise.all(claimants.map((claimant) => postClaim(place, claimant)));
    const outcomes = responses.map(({ body }) => body.status ?? body.error.code);
    expect(outcomes.sort()).toEqual(['claim_pending', 'pending']);
  });

  it('returns 409 for an owned place', async () => {
    const { place } = await createOwnedPlace(server);
    const { body } = await postClaim(place, await createClaimant()).expect(409);
    expect(body.error.code).toBe('place_owned');
  });

  it('accepts a new claim after a rejection', async () => {
    const [place, claimant] = [await createTestPlace(server), await createClaimant()];
    await addMemberClaim(server, place, claimant, { status: 'rejected' });
    await postClaim(place, claimant).expect(201);
  });

  it('returns the first claim when the request is retried', async () => {
    const [place, claimant] = [await createTestPlace(server), await createClaimant()];
    const idempotencyKey = randomUUID();
    const sendClaim = () => postClaim(place, claimant).set('Idempotency-Key', idempotencyKey);
    const firstResponse = await sendClaim().expect(201);
    await sendClaim().expect(201, firstResponse.body);
  });

  it("returns 422 for another member's proof", async () => {
    const { proofKey } = await createClaimant();
    const claimant = { ...(await createTestUser(server)), proofKey };
    await postClaim(await createTestPlace(server), claimant).expect(422);
  });

  it('returns 422 for a proof that belongs to another claim', async () => {
    const claimant = await createClaimant();
    await postClaim(await createTestPlace(server), claimant).expect(201);
    await postClaim(await createTestPlace(server), claimant).expect(422);
  });

  it('returns 429 after 20 requests in a day', async () => {
    const [{ place }, claimant] = [await createOwnedPlace(server), await createClaimant()];
    for (let index = 0; index < 20; index += 1) await postClaim(place, claimant).expect(409);
    await postClaim(place, claimant).expect(429);
  });
});

describe('GET /places/{id}/claim-status', () => {
  it('gives the claimant the pending claim', async () => {
    const [place, user] = [await createTestPlace(server), await createTestUser(server)];
    const { id } = await addMemberClaim(server, place, user);
    expect(await fetchClaimStatus(place, user)).toMatchObject({ state: 'pending', claim: { id } });
  });

  it("reveals nothing of another member's pending claim", async () => {
    const place = await createTestPlace(server);
    await addMemberClaim(server, place, await createTestUser(server));
    const status = await fetchClaimStatus(place, await createTestUser(server));
    expect(status).toEqual({ state: 'pending_by_other' });
  });

  it.each([
    ['rejected', 'The document is unreadable.'],
    ['approved', null],
  ])('gives the reason of a claim that was %s as %s', async (status, expectedReason) => {
    const [place, user] = [await createTestPlace(server), await createTestUser(server)];
    const decisionReason = 'The document is unreadable.';
    await addMemberClaim(server, place, user, { status, decisionReason });
    expect((await fetchClaimStatus(place, user)).claim.decisionReason).toBe(expectedReason);
  });

  it('distinguishes the owner from other members', async () => {
    const { place, owner } = await createOwnedPlace(server);
    const member = await createTestUser(server);
    expect((await fetchClaimStatus(place, owner)).state).toBe('owned');
    expect((await fetchClaimStatus(place, member)).state).toBe('owned_by_other');
  });
});

describe('proof', () => {
  it.each([
    ['a pending claim', 200, { status: 'pending' }],
    ['a decision of 29 days ago', 200, { status: 'approved', decidedAt: '2027-01-31T12:00Z' }],
    ['a decision of 30 days ago', 404, { status: 'rejected', decidedAt: '2027-01-30T12:00Z' }],
  ])('of %s gives %i after the clean-up', async (_name, expectedStatus, claim) => {
    const claimant = await createClaimant();
    const { proofKey } = claimant;
    await addMemberClaim(server, await createTestPlace(server), claimant, { ...claim, proofKey });
    server.clock.setTime('2027-03-01T12:00Z');
    await runCleanUpJobs(server);
    await server.createClient(claimant).get(`/media/${proofKey}`).expect(expectedStatus);
  });

  it('is hidden from other members', async () => {
    const claimant = await createClaimant();
    await postClaim(await createTestPlace(server), claimant).expect(201);
    const client = server.createClient(await createTestUser(server));
    await client.get(`/media/${claimant.proofKey}`).expect(404);
  });
});
