import { createOnce } from '../database/idempotency.js';
import { ConflictError } from '../errors.js';
import { assertOwnUploads } from '../media/mediaAccess.js';
import { getPlace, lockPlace } from '../places/placeQueries.js';
import { findClaim, findLatestClaim, findPendingClaimantId, insertClaim } from './claimQueries.js';

async function getClaimState(database, place, userId) {
  if (place.ownerId) return place.ownerId === userId ? 'owned' : 'owned_by_other';
  const claimantId = await findPendingClaimantId(database, place.id);
  if (!claimantId) return 'available';
  return claimantId === userId ? 'pending' : 'pending_by_other';
}

export async function getClaimStatus({ database }, { placeId, userId }) {
  const place = await getPlace(database, placeId);
  const state = await getClaimState(database, place, userId);
  return { state, claim: (await findLatestClaim(database, { placeId, userId })) ?? undefined };
}

export function createClaim(
  { database, clock },
  { placeId, userId, role, proofKey, idempotencyKey },
) {
  return database.runTransaction(async (transaction) => {
    const place = await lockPlace(transaction, placeId);
    const request = { userId, operation: `createClaim ${placeId}`, idempotencyKey };
    const claimId = await createOnce(transaction, request, async () => {
      if (place.ownerId) {
        throw new ConflictError('place_owned', `Place ${placeId} already has an owner`);
      }
      if (await findPendingClaimantId(transaction, placeId)) {
        throw new ConflictError('claim_pending', `Place ${placeId} already has a pending claim`);
      }
      await assertOwnUploads(transaction, { keys: [proofKey], userId, purpose: 'proof' });
      return insertClaim(transaction, { placeId, userId, role, proofKey }, clock.now());
    });
    return findClaim(transaction, claimId);
  });
}
