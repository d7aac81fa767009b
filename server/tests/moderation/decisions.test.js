import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { findTablesContaining } from '../accounts/memberData.js';
import { createCaller } from '../authorization/callers.js';
import { listOperations, sendOperation } from '../authorization/operations.js';
import { MODERATION_SAMPLES } from '../authorization/samples/moderation.js';
import { addMemberReport, addMemberSuggestion } from '../support/fixtures/contributions.js';
import { addMemberClaim } from '../support/fixtures/ownership.js';
import { addReview } from '../support/fixtures/places.js';
import { createTestModerator } from '../support/fixtures/users.js';
import { getErrorCode, REASON, setUpModeration } from './setUpModeration.js';

const { server, data, postDecision, fetchBody, fetchItems } = setUpModeration();

const decisionOperations = listOperations().filter(
  ({ operationId, method }) => method === 'post' && operationId in MODERATION_SAMPLES,
);

it.each(decisionOperations)(
  'gives two moderators one decision and one conflict: $operationId',
  async (operation) => {
    const callers = [
      await createCaller(server, 'moderator'),
      await createCaller(server, 'moderator'),
    ];
    const request = await MODERATION_SAMPLES[operation.operationId](callers[0]);
    const responses = await Promise.all(
      callers.map(({ client }) => sendOperation(client, operation, request)),
    );
    expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
    expect(await fetchItems('decisions')).toHaveLength(1);
  },
);

it('records who decided what, when and why', async () => {
  const claim = await addMemberClaim(server, data.place, data.member);
  await postDecision('claims', claim, 'reject_claim', { reason: ' Too blurry ' }).expect(204);
  expect(await fetchItems(`decisions?placeId=${data.place.id}`)).toMatchObject([
    {
      action: 'reject_claim',
      moderatorName: 'Sample moderator',
      subjectName: 'Sample member',
      createdAt: server.clock.now().toISOString(),
      reason: 'Too blurry',
    },
  ]);
});

it('returns 400 for a blank reason', async () => {
  await postDecision('members', data.member, 'suspend_member', { reason: ' ' }).expect(400);
});

it("returns 400 for another resource's action", async () => {
  await postDecision('claims', data.member, 'suspend_member').expect(400);
});

it('returns 404 for an item that no longer exists', async () => {
  await postDecision('claims', { id: randomUUID() }, 'approve_claim').expect(404);
});

it('accepts the retry of a decision without recording it again', async () => {
  const idempotencyKey = randomUUID();
  const sendRequest = () =>
    postDecision('members', data.member, 'suspend_member').set('Idempotency-Key', idempotencyKey);
  await sendRequest().expect(204);
  await sendRequest().expect(204);
  expect(await fetchItems('decisions')).toHaveLength(1);
});

it('keeps the records but no trace of a member who deletes the account', async () => {
  const { place, member } = data;
  const reason = 'About Zubaida';
  const decisions = [
    ['claims', await addMemberClaim(server, place, member), 'approve_claim'],
    ['reports', await addMemberReport(server, place, member), 'dismiss_report'],
    ['reviews', await addReview(server, place, { userId: member.id }), 'hide_review'],
    ['suggestions', await addMemberSuggestion(server, member), 'reject_suggestion'],
    ['places', place, 'revoke_ownership', { version: 2 }],
    ['members', member, 'suspend_member'],
  ];
  for (const [resource, item, action, fields] of decisions) {
    await postDecision(resource, item, action, { reason, ...fields })
      .set('Idempotency-Key', randomUUID())
      .expect(204);
  }
  await server.createClient(member).delete('/me').expect(204);
  expect(await findTablesContaining(server.database, [member.id, 'Zubaida'])).toEqual([]);
  expect(await fetchItems('decisions')).toHaveLength(decisions.length);
});

describe('suspensions', () => {
  it('tells the member why', async () => {
    await postDecision('members', data.member, 'suspend_member').expect(204);
    expect(await fetchBody('/me', data.member)).toMatchObject({ suspensionReason: REASON });
  });

  it('lists the member until the suspension is lifted', async () => {
    await postDecision('members', data.member, 'suspend_member').expect(204);
    expect(await fetchItems('suspensions')).toMatchObject([{ id: data.member.id, reason: REASON }]);
    await postDecision('members', data.member, 'lift_suspension').expect(204);
    expect(await fetchItems('suspensions')).toEqual([]);
  });

  it("stops another moderator's decisions", async () => {
    const moderator = await createTestModerator(server);
    await postDecision('members', moderator, 'suspend_member').expect(204);
    await postDecision('members', moderator, 'lift_suspension', { moderator }).expect(403);
  });

  it("refuses the moderator's own account", async () => {
    const response = await postDecision('members', data.moderator, 'suspend_member');
    expect(getErrorCode(response)).toBe('403 own_item');
  });
});
