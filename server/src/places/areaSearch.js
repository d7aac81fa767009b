import { computeDistanceMeters, EARTH_RADIUS_METERS } from '../../../domain/distance.js';
import { createLocalTimeLookup } from '../../../domain/timeZones.js';
import { createParameterError } from '../errors.js';
import { formatJsonList } from '../http/jsonText.js';
import { findNearestPlaces } from './nearestPlaces.js';
import { formatPlaceSummary, SUMMARY_JSON_COLUMNS } from './placeQueries.js';

const MAXIMUM_PLACE_COUNT = 400;

/** Returns a radius around `center` that encloses the area. */
function computeEnclosingRadiusMeters(center, { south, west, north, east }) {
  // In an area wider than a hemisphere the corners are no longer the farthest points.
  if (east - west >= 180) return 2 * EARTH_RADIUS_METERS;
  const cornerDistances = [south, north].map((lat) =>
    computeDistanceMeters(center, { lat, lng: east }),
  );
  return Math.max(...cornerDistances) + 1;
}

/** Returns the body of GET /map-places as JSON text. */
export async function searchPlacesInArea(database, { south, west, north, east, ...filters }, now) {
  if (south > north)
    throw createParameterError('south', `must not exceed north, received ${south} and ${north}`);
  if (west > east)
    throw createParameterError('west', `must not exceed east, received ${west} and ${east}`);

  const bounds = { south, west, north, east };
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const lookUpLocalTime = createLocalTimeLookup(now);
  const rows = await findNearestPlaces(
    database,
    { ...filters, ...center, bounds },
    {
      columns: SUMMARY_JSON_COLUMNS,
      radiusMeters: computeEnclosingRadiusMeters(center, bounds),
      limit: MAXIMUM_PLACE_COUNT + 1,
      lookUpLocalTime,
    },
  );
  const items = rows
    .slice(0, MAXIMUM_PLACE_COUNT)
    .map((row) => formatPlaceSummary(row, lookUpLocalTime));
  return formatJsonList(items, { isTruncated: rows.length > MAXIMUM_PLACE_COUNT });
}
