import { editPlace } from '../../places/placeWrites.js';
import { assertImpartial, lockItemInStatus } from './locks.js';
import { applyConsequence, describeItem } from './outcomes.js';

/** Decides the report together with the earlier open reports of the same place and reason. */
async function decideReports({ transaction, moderatorId, id, reason, now }, status) {
  const { item, place } = await lockItemInStatus(transaction, 'reports', id, 'open');
  assertImpartial(moderatorId, [place.ownerId]);
  await transaction.queryRows(
    `UPDATE reports SET status = $2, decided_at = $4,
       -- Account deletion has erased the texts of a report without a member.
       decision_reason = CASE WHEN reports.user_id IS NOT NULL THEN $3 END
     FROM reports AS decided
     WHERE decided.id = $1 AND reports.place_id = decided.place_id AND reports.status = 'open'
       AND reports.reason = decided.reason AND reports.created_at <= decided.created_at`,
    [id, status, reason, now],
  );
  return { report: item, place };
}

async function clearHalalStatus(decision, place) {
  const { transaction, now } = decision;
  await transaction.queryRows('DELETE FROM halal_confirmations WHERE place_id = $1', [place.id]);
  await applyConsequence(decision, 'revoke_certificate', place.id);
  await editPlace(transaction, place, { halalListing: null }, now);
}

export async function upholdReport(decision) {
  const { report, place } = await decideReports(decision, 'resolved');
  if (report.reason === 'not_halal') await clearHalalStatus(decision, place);
  if (report.reason === 'closed' && place.status === 'active') {
    await editPlace(decision.transaction, place, { status: 'closed' }, decision.now);
  }
  return { ...describeItem(report), itemLabel: report.reason };
}

export async function dismissReport(decision) {
  const { report } = await decideReports(decision, 'rejected');
  return { ...describeItem(report), itemLabel: report.reason };
}
