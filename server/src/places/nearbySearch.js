import { toCartesianPoint } from '../../../domain/distance.js';
import {
  chooseRadiusMeters,
  SEARCH_PAGE_SIZE,
  WIDE_RADIUS_METERS,
} from '../../../domain/searchRadius.js';
import { createLocalTimeLookup } from '../../../domain/timeZones.js';
import { decodeCursor, encodeCursor, isUuid } from '../http/cursors.js';
import { buildFilterConditions, createQueryValues } from './placeFilters.js';
import { PLACE_SUMMARY_COLUMNS, toPlaceSummary } from './placeQueries.js';

const MAXIMUM_RADIUS_METERS = 50_000;

function isDistanceInRange(meters) {
  return typeof meters === 'number' && meters >= 0 && meters <= MAXIMUM_RADIUS_METERS;
}

function decodeSearchCursor(cursor) {
  const predicates = [isDistanceInRange, isDistanceInRange, isUuid];
  const [radiusMeters, distanceMeters, id] = decodeCursor(cursor, predicates);
  return { radiusMeters, distanceMeters, id };
}

/** Returns up to `limit` matches within `radiusMeters` that sort after `after`, nearest first. */
export function findNearestPlaces(
  database,
  filters,
  { radiusMeters, limit, after, lookUpLocalTime },
) {
  const { values, bind } = createQueryValues();
  const origin = `${bind(`(${toCartesianPoint(filters)})`)}::cube`;
  const radius = `${bind(radiusMeters)}::float8`;
  const distance = `(position <-> ${origin})`;
  const conditions = [
    // The bounding cube ends the index scan when few places match.
    `position <@ cube_enlarge(${origin}, ${radius}, 3)`,
    `${distance} <= ${radius}`,
    ...buildFilterConditions(filters, { bind, lookUpLocalTime }),
  ];
  if (after) {
    conditions.push(`(${distance}, id) > (${bind(after.distanceMeters)}, ${bind(after.id)})`);
  }

  // ORDER BY distance, id would disable the nearest-neighbour scan, so ties are sorted outside.
  return database.queryRows(
    `SELECT * FROM (
       SELECT ${PLACE_SUMMARY_COLUMNS}, ${distance} AS distance_meters
       FROM places WHERE ${conditions.join(' AND ')}
       ORDER BY ${distance} FETCH FIRST ${limit} ROWS WITH TIES
     ) AS nearest
     ORDER BY distance_meters, id LIMIT ${limit}`,
    values,
  );
}

/** Returns one page of GET /places. Without a `radius` it applies the widening rule. */
export async function searchNearbyPlaces(database, { radius, cursor, ...filters }, now) {
  const after = cursor === undefined ? null : decodeSearchCursor(cursor);
  const fixedRadiusMeters = after?.radiusMeters ?? radius;
  const lookUpLocalTime = createLocalTimeLookup(now);
  const rows = await findNearestPlaces(database, filters, {
    radiusMeters: fixedRadiusMeters ?? WIDE_RADIUS_METERS,
    limit: SEARCH_PAGE_SIZE + 1,
    after,
    lookUpLocalTime,
  });

  const radiusMeters = fixedRadiusMeters ?? chooseRadiusMeters(rows);
  const matches = rows.filter((row) => row.distanceMeters <= radiusMeters);
  const lastRow = matches.length > SEARCH_PAGE_SIZE ? matches[SEARCH_PAGE_SIZE - 1] : null;
  return {
    items: matches.slice(0, SEARCH_PAGE_SIZE).map((row) => ({
      ...toPlaceSummary(row, lookUpLocalTime),
      distanceMeters: Math.round(row.distanceMeters),
    })),
    radiusMeters,
    nextCursor: lastRow && encodeCursor([radiusMeters, lastRow.distanceMeters, lastRow.id]),
  };
}
