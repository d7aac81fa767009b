import { getHalalStatus } from '../../../domain/halalStatus.js';
import { NotFoundError } from '../errors.js';
import { appendJsonFields } from '../http/jsonText.js';

// The aliases are the API's field names, which SUMMARY_JSON_COLUMNS depends on.
export const PLACE_SUMMARY_COLUMNS = `places.id, places.name, places.name_ar AS "nameAr",
  places.category, places.country, places.city, places.address, places.lat, places.lng,
  places.time_zone AS "timeZone", places.languages, places.facilities, places.hours,
  places.jumuah_times AS "jumuahTimes", places.status, places.certified_until AS "certifiedUntil",
  places.confirmation_count AS "confirmationCount", places.review_count AS "reviewCount",
  round(places.rating_sum::numeric / nullif(places.review_count, 0), 1) AS "averageRating"`;

/** The summary as JSON text that the server need not parse, and the inputs of getHalalStatus. */
export const SUMMARY_JSON_COLUMNS = `
  (SELECT row_to_json(summary)::text FROM (SELECT ${PLACE_SUMMARY_COLUMNS}) AS summary) AS json,
  places.category, places.certified_until, places.confirmation_count, places.time_zone`;

export const PUBLIC_PLACE_COLUMNS = `${PLACE_SUMMARY_COLUMNS}, places.phone, places.website,
  places.halal_listing, places.source, places.iqama_rules, places.version, places.updated_at`;

export const PLACE_COLUMNS = `${PUBLIC_PLACE_COLUMNS}, places.city_id, places.edited_fields,
  places.owner_id, places.merged_into_id`;

/**
 * Returns the API's PlaceSummary for a row of PLACE_SUMMARY_COLUMNS.
 *
 * @param lookUpLocalTime the result of createLocalTimeLookup
 */
export function toPlaceSummary(row, lookUpLocalTime) {
  return { ...row, halalStatus: getHalalStatus(row, lookUpLocalTime(row.timeZone).date) };
}

/** As toPlaceSummary, as JSON text, for a row of SUMMARY_JSON_COLUMNS and any further `fields`. */
export function formatPlaceSummary(row, lookUpLocalTime, fields) {
  const halalStatus = getHalalStatus(row, lookUpLocalTime(row.timeZone).date);
  return appendJsonFields(row.json, { halalStatus, ...fields });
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
