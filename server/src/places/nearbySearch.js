import {
  chooseRadiusMeters,
  SEARCH_PAGE_SIZE,
  WIDE_RADIUS_METERS,
} from '../../../domain/searchRadius.js';
import { createLocalTimeLookup } from '../../../domain/timeZones.js';
import { decodeCursor, encodeCursor, isUuid } from '../http/cursors.js';
import { formatJsonList } from '../http/jsonText.js';
import { findNearestPlaces } from './nearestPlaces.js';
import { formatPlaceSummary, SUMMARY_JSON_COLUMNS } from './placeQueries.js';

const MAXIMUM_RADIUS_METERS = 50_000;

function isDistanceInRange(meters) {
  return typeof meters === 'number' && meters >= 0 && meters <= MAXIMUM_RADIUS_METERS;
}

function decodeSearchCursor(cursor) {
  const predicates = [isDistanceInRange, isDistanceInRange, isUuid];
  const [radiusMeters, distanceMeters, id] = decodeCursor(cursor, predicates);
  return { radiusMeters, distanceMeters, id };
}

/** Returns a page of GET /places as JSON text. Without a `radius` it applies the widening rule. */
export async function searchNearbyPlaces(database, { radius, cursor, ...filters }, now) {
  const after = cursor === undefined ? null : decodeSearchCursor(cursor);
  const fixedRadiusMeters = after?.radiusMeters ?? radius;
  const lookUpLocalTime = createLocalTimeLookup(now);
  const rows = await findNearestPlaces(database, filters, {
    columns: SUMMARY_JSON_COLUMNS,
    radiusMeters: fixedRadiusMeters ?? WIDE_RADIUS_METERS,
    limit: SEARCH_PAGE_SIZE + 1,
    after,
    lookUpLocalTime,
  });

  const radiusMeters = fixedRadiusMeters ?? chooseRadiusMeters(rows);
  const matches = rows.filter((row) => row.distanceMeters <= radiusMeters);
  const lastRow = matches.length > SEARCH_PAGE_SIZE ? matches[SEARCH_PAGE_SIZE - 1] : null;
  const items = matches
    .slice(0, SEARCH_PAGE_SIZE)
    .map((row) =>
      formatPlaceSummary(row, lookUpLocalTime, { distanceMeters: Math.round(row.distanceMeters) }),
    );
  return formatJsonList(items, {
    radiusMeters,
    nextCursor:
      lastRow && encodeCursor([radiusMeters, lastRow.distanceMeters, JSON.parse(lastRow.json).id]),
  });
}
