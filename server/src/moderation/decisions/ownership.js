import { ConflictError } from '../../errors.js';
import { getPlace } from '../../places/placeQueries.js';
import { editPlace } from '../../places/placeWrites.js';
import { assertImpartial, createDecidedError, lockItemInStatus, lockMember } from './locks.js';
import { applyConsequence, describeItem, saveOutcome } from './outcomes.js';
import { lockCurrentPlace } from './places.js';

/** Makes `ownerId` the owner, or nobody when it is null. An owner cannot confirm their place. */
export async function setOwner(transaction, placeId, ownerId) {
  await transaction.queryRows('UPDATE places SET owner_id = $2 WHERE id = $1', [placeId, ownerId]);
  await transaction.queryRows(
    'DELETE FROM halal_confirmations WHERE place_id = $1 AND user_id = $2',
    [placeId, ownerId],
  );
}

/** Gives the locked member the role that follows from their places. A moderator stays one. */
async function updateRole(transaction, userId) {
  await transaction.queryRows(
    `UPDATE users
     SET role = CASE WHEN EXISTS (SELECT FROM places WHERE owner_id = $1) THEN 'owner' ELSE 'member' END
     WHERE id = $1 AND role <> 'moderator'`,
    [userId],
  );
}

async function lockPendingClaim({ transaction, moderatorId, id }) {
  const { item, place } = await lockItemInStatus(transaction, 'claims', id, 'pending');
  assertImpartial(moderatorId, [item.userId]);
  return { claim: item, place };
}

export async function approveClaim(decision) {
  const { transaction, now } = decision;
  const { claim, place } = await lockPendingClaim(decision);
  if (place.ownerId) {
    throw new ConflictError('place_owned', `Place ${place.id} already has an owner`);
  }
  await saveOutcome(decision, 'claims', claim.id, 'approved');
  await setOwner(transaction, place.id, claim.userId);
  await updateRole(transaction, claim.userId);
  await editPlace(transaction, place, {}, now);
  return describeItem(claim);
}

export async function rejectClaim(decision) {
  const { claim } = await lockPendingClaim(decision);
  await saveOutcome(decision, 'claims', claim.id, 'rejected');
  return describeItem(claim);
}

export async function revokeOwnership(decision) {
  const { transaction, id, reason, now } = decision;
  const { ownerId } = await getPlace(transaction, id, { includeHidden: true });
  await lockMember(transaction, ownerId);
  const place = await lockCurrentPlace(decision);
  if (!place.ownerId) throw createDecidedError(`Place ${id} has no owner`);

  await setOwner(transaction, id, null);
  await updateRole(transaction, place.ownerId);
  await editPlace(transaction, place, {}, now);
  // The claim shows the former owner why. decided_at stays, since it times the proof's deletion.
  await transaction.queryRows(
    `UPDATE claims SET status = 'rejected', decision_reason = $3
     WHERE place_id = $1 AND user_id = $2 AND status = 'approved'`,
    [id, place.ownerId, reason],
  );
  await applyConsequence(decision, 'reject_certificate', id);
  return { placeId: id, subjectUserId: place.ownerId };
}
