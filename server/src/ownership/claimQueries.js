const LISTED_CLAIM_COUNT = 50;

// The reason for an approval is a note among moderators.
const CLAIMS_SQL = `
  SELECT claims.id, claims.role, claims.status, claims.decided_at, claims.created_at,
    CASE WHEN claims.status = 'rejected' THEN claims.decision_reason END AS decision_reason,
    json_build_object('id', places.id, 'name', places.name, 'nameAr', places.name_ar,
      'category', places.category, 'city', places.city) AS place
  FROM claims JOIN places ON places.id = claims.place_id`;

export function findClaim(database, claimId) {
  return database.queryRow(`${CLAIMS_SQL} WHERE claims.id = $1`, [claimId]);
}

export function findLatestClaim(database, { placeId, userId }) {
  return database.queryRow(
    `${CLAIMS_SQL} WHERE claims.place_id = $1 AND claims.user_id = $2
     ORDER BY claims.status = 'pending' DESC, claims.created_at DESC LIMIT 1`,
    [placeId, userId],
  );
}

export function listMemberClaims(database, userId) {
  return database.queryRows(
    `${CLAIMS_SQL} WHERE claims.user_id = $1
     ORDER BY claims.status = 'pending' DESC, claims.created_at DESC, claims.id DESC
     LIMIT ${LISTED_CLAIM_COUNT}`,
    [userId],
  );
}

export async function findPendingClaimantId(database, placeId) {
  const claim = await database.queryRow(
    "SELECT user_id FROM claims WHERE place_id = $1 AND status = 'pending'",
    [placeId],
  );
  return claim?.userId ?? null;
}

/** Returns the new claim's id. */
export async function insertClaim(transaction, { placeId, userId, role, proofKey }, now) {
  const claim = await transaction.queryRow(
    `INSERT INTO claims (place_id, user_id, role, proof_key, created_at) VALUES ($1, $2, $3, $4, $5)
     RETURNING id`,
    [placeId, userId, role, proofKey, now],
  );
  return claim.id;
}
