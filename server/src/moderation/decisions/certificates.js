import { getLocalTime } from '../../../../domain/timeZones.js';
import { ConflictError } from '../../errors.js';
import { assertImpartial, lockItemInStatus } from './locks.js';
import { describeItem, saveOutcome } from './outcomes.js';

async function lockCertificate({ transaction, moderatorId, id }, expectedStatus) {
  const { item, place } = await lockItemInStatus(transaction, 'certificates', id, expectedStatus);
  assertImpartial(moderatorId, [item.userId, place.ownerId]);
  return { certificate: item, place };
}

/** The certificate replaces the place's verified one. */
export async function verifyCertificate(decision) {
  const { certificate, place } = await lockCertificate(decision, 'pending');
  if (certificate.validUntil < getLocalTime(decision.now, place.timeZone).date) {
    throw new ConflictError(
      'certificate_date_passed',
      `Certificate ${certificate.id} expired on ${certificate.validUntil}`,
    );
  }
  await decision.transaction.queryRows(
    `DELETE FROM certificates WHERE place_id = $1 AND status = 'verified'`,
    [place.id],
  );
  await saveOutcome(decision, 'certificates', certificate.id, 'verified');
  return describeItem(certificate);
}

export async function rejectCertificate(decision) {
  const { certificate } = await lockCertificate(decision, 'pending');
  await saveOutcome(decision, 'certificates', certificate.id, 'rejected');
  return describeItem(certificate);
}

export async function revokeCertificate(decision) {
  const { certificate } = await lockCertificate(decision, 'verified');
  await saveOutcome(decision, 'certificates', certificate.id, 'revoked');
  return describeItem(certificate);
}
