import { COUNTRY_TIME_ZONES } from '../../../domain/countries.js';
import { toCartesianPoint } from '../../../domain/distance.js';
import { parseSearchTerms } from '../../../domain/textSearch.js';
import { formatFilterQuery } from './filterKeys.js';
import { formatSearchQuery } from './searchKeys.js';

// The text of a statement depends only on its columns and on which filters are set, so their number is bounded.
const statementNames = new Map();

function getStatementName(sql) {
  if (!statementNames.has(sql)) statementNames.set(sql, `findNearestPlaces${statementNames.size}`);
  return statementNames.get(sql);
}

/**
 * Returns `{ values, bind }`; `bind(value, type)` appends a query value and returns its SQL. That
 * is a subquery, which hides the value from the planner, so PostgreSQL reuses one plan.
 */
function createQueryValues() {
  const values = [];
  return { values, bind: (value, type) => `(SELECT $${values.push(value)}::${type})` };
}

function buildBoundsCondition({ south, west, north, east }, bind) {
  return `lat BETWEEN ${bind(south, 'float8')} AND ${bind(north, 'float8')}
    AND lng BETWEEN ${bind(west, 'float8')} AND ${bind(east, 'float8')}`;
}

function buildOpenCondition(openMinutes, bind) {
  const branches = COUNTRY_TIME_ZONES.map(
    (timeZone, index) => `WHEN '${timeZone}' THEN ${bind(openMinutes[index], 'int')}`,
  );
  return `open_minutes @> CASE time_zone ${branches.join(' ')} END`;
}

/**
 * Returns up to `limit` matches within `radiusMeters` that sort after `after`, nearest first, as
 * rows of `columns` and `distanceMeters`. `filters` are those of openapi/places.yaml.
 */
export function findNearestPlaces(
  database,
  filters,
  { columns, radiusMeters, limit, after, lookUpLocalTime },
) {
  const { values, bind } = createQueryValues();
  const origin = bind(`(${toCartesianPoint(filters)})`, 'cube');
  const radius = bind(radiusMeters, 'float8');
  const rowCount = bind(limit, 'int');
  const distance = `(position <-> ${origin})`;
  const openMinutes = filters.openNow
    ? COUNTRY_TIME_ZONES.map((timeZone) => lookUpLocalTime(timeZone).minuteOfWeek)
    : [];
  const terms = parseSearchTerms(filters.q ?? '');
  const filterQuery = formatFilterQuery({ ...filters, openMinutes, terms });

  const indexConditions = [
    `status = 'active'`,
    // The bounding cube ends the index scan when few places match.
    `position <@ cube_enlarge(${origin}, ${radius}, 3)`,
    filterQuery && `filter_keys @@ ${bind(filterQuery, 'tsquery')}`,
  ].filter(Boolean);
  const rowConditions = [
    `${distance} <= ${radius}`,
    filters.bounds && buildBoundsCondition(filters.bounds, bind),
    filters.openNow && buildOpenCondition(openMinutes, bind),
    terms.length > 0 && `search_keys @@ ${bind(formatSearchQuery(terms), 'tsquery')}`,
    after &&
      `(${distance}, id) > (${bind(after.distanceMeters, 'float8')}, ${bind(after.id, 'uuid')})`,
  ].filter(Boolean);

  // The position index yields the matches nearest first. ORDER BY distance, id would prevent that,
  // so ties are sorted outside. coalesce hides the row conditions from the planner, which would
  // otherwise expect few matches and sort every place within the radius.
  const sql = `SELECT ${columns}, distance_meters FROM (
      SELECT *, ${distance} AS distance_meters FROM places
      WHERE ${indexConditions.join(' AND ')} AND coalesce(${rowConditions.join(' AND ')}, false)
      ORDER BY ${distance} FETCH FIRST ${rowCount} ROWS WITH TIES
    ) AS places
    ORDER BY distance_meters, id LIMIT ${rowCount}`;
  return database.queryRows(sql, values, getStatementName(sql));
}
