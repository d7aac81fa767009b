import { createLocalTimeLookup } from '../../../domain/timeZones.js';
import { PLACE_SUMMARY_COLUMNS, toPlaceSummary } from '../places/placeQueries.js';
import { addAttention } from './attention.js';

const LISTED_PLACE_COUNT = 100;

export async function listOwnedPlaces(database, userId, now) {
  const rows = await database.queryRows(
    `SELECT ${PLACE_SUMMARY_COLUMNS} FROM places WHERE owner_id = $1 AND status <> 'hidden'
     ORDER BY name, id LIMIT ${LISTED_PLACE_COUNT}`,
    [userId],
  );
  const lookUpLocalTime = createLocalTimeLookup(now);
  const places = rows.map((row) => toPlaceSummary(row, lookUpLocalTime));
  return addAttention(database, places, now);
}
