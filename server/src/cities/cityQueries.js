import { parseSearchTerms } from '../../../domain/textSearch.js';
import { formatSearchQuery } from '../places/searchKeys.js';
import { listTrailingNameKeys, toNameKey } from './cityNames.js';

const MAXIMUM_CITY_COUNT = 20;
const CITY_COLUMNS =
  'id, name, name_ar, country, lat, lng, time_zone, place_count, is_district, nearby_city_name';
const CITY_RANK = 'place_count DESC, population DESC, id';

/** Returns the API's City, or null. */
export function findCity(database, cityId) {
  return database.queryRow(`SELECT ${CITY_COLUMNS} FROM cities WHERE id = $1`, [cityId]);
}

function listLargestCities(database) {
  return database.queryRows(
    `SELECT ${CITY_COLUMNS} FROM cities WHERE NOT is_district
     ORDER BY ${CITY_RANK} LIMIT ${MAXIMUM_CITY_COUNT}`,
  );
}

// Exact matches are selected first, so that a village with a short name is never cut off. The
// first name key is that of the displayed name. The subquery hides the tsquery from the planner,
// which overestimates the matches of typo patterns and would scan the table.
function findMatchingCities(database, searchQuery, nameKey) {
  const matchRank = `is_exact DESC, is_district, is_displayed_prefix DESC, ${CITY_RANK}`;
  return database.queryRows(
    `SELECT ${CITY_COLUMNS}, is_exact FROM (
       SELECT ${CITY_COLUMNS}, population, $2 = ANY (name_keys) AS is_exact,
         starts_with(name_keys[1], $2) AS is_displayed_prefix
       FROM cities WHERE search_keys @@ (SELECT $1::tsquery)
       ORDER BY ${matchRank} LIMIT ${MAXIMUM_CITY_COUNT}
     ) AS matches
     ORDER BY place_count = 0, ${matchRank}`,
    [searchQuery, nameKey],
  );
}

// Next to Köln itself, a town that matches only through an unseen alternate name is noise. An
// exact match without places hides nothing, since the user may be halfway through 'Cologne'.
function dropAlternatePrefixMatches(matches, nameKey) {
  if (!matches.some((city) => city.isExact && city.placeCount > 0)) return matches;
  return matches.filter(
    (city) =>
      city.isExact || listTrailingNameKeys(city.name).some((key) => key.startsWith(nameKey)),
  );
}

/** Returns the cities with a name that starts with `query`, or else those within one typo of it. */
export async function searchCities(database, query) {
  const nameKey = toNameKey(query);
  if (!nameKey) return listLargestCities(database);

  // A name key holds only letters and digits, so it needs no escaping.
  const prefixMatches = await findMatchingCities(database, `'${nameKey}':*`, nameKey);
  const matches =
    prefixMatches.length > 0
      ? dropAlternatePrefixMatches(prefixMatches, nameKey)
      : await findMatchingCities(database, formatSearchQuery(parseSearchTerms(nameKey)), nameKey);
  return matches.map(({ isExact, ...city }) => city);
}
