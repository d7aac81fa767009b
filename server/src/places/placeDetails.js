import { addDays } from '../../../domain/calendarDate.js';
import { evaluatePlaceOnDate } from '../../../domain/placeOnDate.js';
import { createLocalTimeLookup } from '../../../domain/timeZones.js';
import { createPlaceNotFoundError, PUBLIC_PLACE_COLUMNS, toPlaceSummary } from './placeQueries.js';

const MOSQUE_TIMES_DAY_COUNT = 31;

const PLACE_DETAILS_SQL = `
  SELECT ${PUBLIC_PLACE_COLUMNS}, owner_id IS NOT NULL AS is_claimed,
    CASE WHEN owner_id = $4 THEN owner_id END AS owner_id,
    (SELECT json_build_object('id', id, 'issuer', issuer, 'validUntil', valid_until, 'imageKey', image_key)
     FROM certificates
     WHERE places.certified_until IS NOT NULL AND place_id = places.id AND status = 'verified'
    ) AS certificate,
    (SELECT coalesce(json_agg(json_build_object('id', id, 'name', name, 'price', price, 'note', note)
       ORDER BY sort_index), '[]')
     FROM menu_items WHERE place_id = places.id) AS menu,
    (SELECT coalesce(json_agg(json_build_object('id', id, 'title', title, 'validFrom', valid_from,
       'validTo', valid_to) ORDER BY valid_to, id), '[]')
     FROM offers WHERE place_id = places.id AND valid_to >= $2) AS offers,
    (SELECT coalesce(json_agg(json_build_object('id', id, 'title', title, 'body', body,
       'startsAt', starts_at, 'expiresAt', expires_at) ORDER BY starts_at DESC, id), '[]')
     FROM announcements WHERE place_id = places.id AND expires_at >= $2) AS announcements,
    (SELECT coalesce(json_agg(json_strip_nulls(json_build_object('date', date, 'kind', kind,
       'fajr', fajr, 'sunrise', sunrise, 'dhuhr', dhuhr, 'asr', asr, 'maghrib', maghrib,
       'isha', isha, 'jumuah', jumuah)) ORDER BY date, kind), '[]')
     FROM mosque_times WHERE place_id = places.id AND date BETWEEN $2 AND $3) AS mosque_times
  FROM places JOIN unnest($1::uuid[]) WITH ORDINALITY AS requested (id, sort_index) USING (id)
  ORDER BY requested.sort_index`;

/**
 * Returns the API's Place for each id, in the same order. Offers and announcements that start
 * later are included, for offline use; evaluatePlaceOnDate selects the current ones.
 * `ownerId` is null for everyone but the owner, since it would link an account to a mosque.
 */
export async function listPlaceDetails(database, placeIds, { now, viewerId = null }) {
  // Starting a day early covers every time zone, and an Isha that falls after midnight.
  const firstDate = addDays(now.toISOString().slice(0, 10), -1);
  const lastDate = addDays(firstDate, MOSQUE_TIMES_DAY_COUNT);
  const values = [placeIds, firstDate, lastDate, viewerId];
  const rows = await database.queryRows(PLACE_DETAILS_SQL, values);
  const lookUpLocalTime = createLocalTimeLookup(now);
  return rows.map((row) => toPlaceSummary(row, lookUpLocalTime));
}

/** Returns the place as it stands today. The id of a merged place leads to the surviving one. */
export async function getPlaceDetails(database, placeId, { now, viewerId, includeHidden = false }) {
  const target = await database.queryRow(
    'SELECT coalesce(merged_into_id, id) AS id FROM places WHERE id = $1',
    [placeId],
  );
  const [place] = target ? await listPlaceDetails(database, [target.id], { now, viewerId }) : [];
  if (!place || (place.status === 'hidden' && !includeHidden)) {
    throw createPlaceNotFoundError(placeId);
  }
  return evaluatePlaceOnDate(place, createLocalTimeLookup(now)(place.timeZone).date);
}
