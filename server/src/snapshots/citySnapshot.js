import { CATEGORIES } from '../../../domain/categories.js';
import { WIDE_RADIUS_METERS } from '../../../domain/searchRadius.js';
import { toSnapshotPlace } from '../../../domain/snapshotPlace.js';
import { formatJsonList } from '../http/jsonText.js';
import { findNearestPlaces } from '../places/nearestPlaces.js';
import { listPlaceDetails } from '../places/placeDetails.js';

export const MAXIMUM_PLACE_COUNT = 3000;
// The app saves a snapshot as one AsyncStorage entry, which Android limits to 2 MiB.
export const MAXIMUM_SNAPSHOT_BYTES = 1_900_000;

const OTHER_CATEGORIES = CATEGORIES.filter((category) => category !== 'mosque');

/** Returns one row more than the cap when there are more places. */
async function findPlacesByPriority(database, center) {
  const findPlaces = (category, limit) =>
    findNearestPlaces(
      database,
      { ...center, category },
      { columns: 'id', radiusMeters: WIDE_RADIUS_METERS, limit },
    );
  const mosques = await findPlaces(['mosque'], MAXIMUM_PLACE_COUNT + 1);
  const others = await findPlaces(OTHER_CATEGORIES, MAXIMUM_PLACE_COUNT + 1 - mosques.length);
  return [...mosques, ...others];
}

/** Returns GET /snapshot as JSON text: mosques first, then the nearest places, up to both caps. */
export async function buildCitySnapshot(database, center, now) {
  const rows = await findPlacesByPriority(database, center);
  const placeIds = rows.slice(0, MAXIMUM_PLACE_COUNT).map((row) => row.id);

  const items = [];
  let byteCount = 0;
  for (const place of await listPlaceDetails(database, placeIds, { now })) {
    const item = JSON.stringify(toSnapshotPlace(place));
    byteCount += Buffer.byteLength(item) + 1;
    if (byteCount > MAXIMUM_SNAPSHOT_BYTES) break;
    items.push(item);
  }
  return formatJsonList(items, { isTruncated: items.length < rows.length });
}
