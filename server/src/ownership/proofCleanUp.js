const PROOF_LIFETIME_MILLISECONDS = 30 * 24 * 60 * 60 * 1000;

/** Deletes proofs 30 days after the claim's decision. The media clean-up then removes the files. */
export async function deleteExpiredProofs({ database, clock }) {
  await database.queryRows(
    `DELETE FROM media WHERE key IN (
       SELECT proof_key FROM claims WHERE proof_key IS NOT NULL AND decided_at <= $1)`,
    [new Date(clock.now() - PROOF_LIFETIME_MILLISECONDS)],
  );
}
