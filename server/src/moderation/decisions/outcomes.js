import { recordDecision } from '../decisionLog.js';

/** Sets the outcome that the author of a claim, certificate or suggestion sees. */
export async function saveOutcome({ transaction, reason, now }, tableName, id, status) {
  await transaction.queryRows(
    `UPDATE ${tableName} SET status = $2, decision_reason = $3, decided_at = $4 WHERE id = $1`,
    [id, status, reason, now],
  );
}

/** Returns the fields of a decision's record that identify `item`. */
export function describeItem(item) {
  return { itemId: item.id, placeId: item.placeId, subjectUserId: item.userId };
}

const CONSEQUENCES = {
  reject_claim: { tableName: 'claims', fromStatus: 'pending', toStatus: 'rejected' },
  reject_certificate: { tableName: 'certificates', fromStatus: 'pending', toStatus: 'rejected' },
  revoke_certificate: { tableName: 'certificates', fromStatus: 'verified', toStatus: 'revoked' },
};

/**
 * Applies `action` to the locked place's claim or certificate, if it has one, as a consequence of
 * the current decision. It gets a record of its own, with the same reason.
 */
export async function applyConsequence(decision, action, placeId) {
  const { tableName, fromStatus, toStatus } = CONSEQUENCES[action];
  const item = await decision.transaction.queryRow(
    `SELECT id, place_id, user_id FROM ${tableName} WHERE place_id = $1 AND status = $2`,
    [placeId, fromStatus],
  );
  if (!item) return;
  await saveOutcome(decision, tableName, item.id, toStatus);
  await recordDecision(decision.transaction, { ...decision, action, ...describeItem(item) });
}
