/** Returns the certificate's status, or 'expired' for a verified one past its last date. */
export function getCertificateState({ status, validUntil }, today) {
  return status === 'verified' && validUntil < today ? 'expired' : status;
}
