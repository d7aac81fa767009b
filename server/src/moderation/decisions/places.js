import { resolvePlaceCity } from '../../cities/resolveCity.js';
import { ConflictError, createParameterError, UnprocessableError } from '../../errors.js';
import { lockPlace } from '../../places/placeQueries.js';
import { assertCurrentVersion, editPlace } from '../../places/placeWrites.js';
import { createDecidedError } from './locks.js';

export function assertNotMerged(place) {
  if (place.mergedIntoId) {
    throw new ConflictError(
      'place_merged',
      `Place ${place.id} is merged into ${place.mergedIntoId}`,
    );
  }
}

/** Locks the decision's place, which must be in the version that the moderator saw. */
export async function lockCurrentPlace({ transaction, id, input }) {
  const place = await lockPlace(transaction, id, { includeHidden: true });
  assertNotMerged(place);
  assertCurrentVersion(place, input.version);
  return place;
}

/** Returns the place fields for the API's PlaceFields. An unmoved `place` keeps its city. */
export async function readPlaceFields(transaction, input, place = null) {
  const { category, lat, lng } = input;
  const name = input.name.trim() || null;
  if (!name && category !== 'mosque') {
    throw createParameterError('name', `must not be empty for a ${category}`);
  }
  const isUnmoved = place?.lat === lat && place?.lng === lng;
  const location = isUnmoved ? {} : await resolvePlaceCity(transaction, { lat, lng });
  if (!location) {
    throw new UnprocessableError('outside_coverage', 'lat and lng must be in a covered country');
  }
  const nameAr = input.nameAr.trim() || null;
  return { name, nameAr, category, address: input.address.trim(), lat, lng, ...location };
}

export async function correctPlace(decision) {
  const { transaction, input, now } = decision;
  const place = await lockCurrentPlace(decision);
  await editPlace(transaction, place, await readPlaceFields(transaction, input.place, place), now);
  return { placeId: place.id };
}

/** Returns the handler that gives a place `status`. */
export function createPlaceStatusChange(status) {
  return async function changePlaceStatus(decision) {
    const { transaction, now } = decision;
    const place = await lockCurrentPlace(decision);
    if (place.status === status) throw createDecidedError(`Place ${place.id} is already ${status}`);
    await editPlace(transaction, place, { status }, now);
    if (status === 'closed') {
      await transaction.queryRows(
        `UPDATE reports SET status = 'resolved', decided_at = $2
         WHERE place_id = $1 AND reason = 'closed' AND status = 'open'`,
        [place.id, now],
      );
    }
    return { placeId: place.id };
  };
}
