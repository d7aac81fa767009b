import { getHalalStatus } from '../../../domain/halalStatus.js';
import { NotFoundError } from '../errors.js';

export const PLACE_SUMMARY_COLUMNS = `places.id, places.name, places.name_ar, places.category,
  places.country, places.city, places.address, places.lat, places.lng, places.time_zone,
  places.languages, places.facilities, places.hours, places.jumuah_times, places.status,
  places.certified_until, places.confirmation_count, places.review_count,
  round(places.rating_sum::numeric / nullif(places.review_count, 0), 1) AS average_rating`;

export const PLACE_COLUMNS = `${PLACE_SUMMARY_COLUMNS}, places.city_id, places.phone,
  places.website, places.halal_listing, places.source, places.edited_fields, places.owner_id,
  places.merged_into_id, places.iqama_rules, places.version, places.updated_at`;

/**
 * Returns the API's PlaceSummary for a row of PLACE_SUMMARY_COLUMNS.
 *
 * @param lookUpLocalTime the result of createLocalTimeLookup
 */
export function toPlaceSummary(row, lookUpLocalTime) {
  return { ...row, halalStatus: getHalalStatus(row, lookUpLocalTime(row.timeZone).date) };
}

export function createPlaceNotFoundError(placeId) {
  return new NotFoundError('place_not_found', `Place ${placeId} does not exist`);
}

async function selectPlace(database, placeId, includeHidden, lockClause) {
  const place = await database.queryRow(
    `SELECT ${PLACE_COLUMNS} FROM places WHERE id = $1 AND ($2 OR status <> 'hidden') ${lockClause}`,
    [placeId, includeHidden],
  );
  if (!place) throw createPlaceNotFoundError(placeId);
  return place;
}

/** Returns the place's row, or throws a 404 when it is missing or hidden. */
export function getPlace(database, placeId, { includeHidden = false } = {}) {
  return selectPlace(database, placeId, includeHidden, '');
}

/**
 * As getPlace, and locks the row. Lock the place before writing a row that belongs to it: the
 * count triggers update the place, and one lock order prevents deadlocks.
 */
export function lockPlace(transaction, placeId, { includeHidden = false } = {}) {
  return selectPlace(transaction, placeId, includeHidden, 'FOR NO KEY UPDATE');
}
