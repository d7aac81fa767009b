import { NotFoundError } from '../../errors.js';
import { assertImpartial, createDecidedError, lockMember } from './locks.js';

async function setSuspension({ transaction, moderatorId, id }, suspendedAt, reason) {
  assertImpartial(moderatorId, [id]);
  const member = await lockMember(transaction, id);
  if (!member) throw new NotFoundError('not_found', `Member ${id} does not exist`);
  if (Boolean(member.suspendedAt) === Boolean(suspendedAt)) {
    throw createDecidedError(`Member ${id} is ${suspendedAt ? 'already' : 'not'} suspended`);
  }
  await transaction.queryRows(
    'UPDATE users SET suspended_at = $2, suspension_reason = $3 WHERE id = $1',
    [id, suspendedAt, reason],
  );
  return { subjectUserId: id };
}

/** Sessions stay valid, so that the member can read the reason and export or delete the account. */
export function suspendMember(decision) {
  return setSuspension(decision, decision.now, decision.reason);
}

export function liftSuspension(decision) {
  return setSuspension(decision, null, null);
}
