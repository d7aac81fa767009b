import { parseSearchTerms } from '../../../domain/textSearch.js';
import { formatSearchQuery } from '../places/searchKeys.js';
import { toNameKey } from './cityNames.js';

const MAXIMUM_CITY_COUNT = 20;
const CITY_COLUMNS = 'id, name, name_ar, country, lat, lng, time_zone, place_count';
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

// Exact matches are selected first, so that a village with a short name is never cut off.
function findMatchingCities(database, searchQuery, nameKey) {
  return database.queryRows(
    `SELECT ${CITY_COLUMNS} FROM (
       SELECT ${CITY_COLUMNS}, population, is_district, $2 = ANY (name_keys) AS is_exact
       FROM cities WHERE search_keys @@ $1::tsquery
       ORDER BY is_exact DESC, is_district, ${CITY_RANK} LIMIT ${MAXIMUM_CITY_COUNT}
     ) AS matches
     ORDER BY place_count = 0, is_exact DESC, is_district, ${CITY_RANK}`,
    [searchQuery, nameKey],
  );
}

/** Returns the cities with a name that starts with `query`, or else those within one typo of it. */
export async function searchCities(database, query) {
  const nameKey = toNameKey(query);
  if (!nameKey) return listLargestCities(database);

  // A name key holds only letters and digits, so it needs no escaping.
  const prefixMatches = await findMatchingCities(database, `'${nameKey}':*`, nameKey);
  if (prefixMatches.length > 0) return prefixMatches;
  return findMatchingCities(database, formatSearchQuery(parseSearchTerms(nameKey)), nameKey);
}
