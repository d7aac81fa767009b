import { formatSearchKeys } from '../places/searchKeys.js';
import { listTrailingNameKeys, toNameKey } from './cityNames.js';

const CITY_DEFAULTS = {
  nameAr: null,
  alternateNames: [],
  population: 0,
  isDistrict: false,
  nearbyCityName: null,
};

const WRITTEN_COLUMNS = [
  'name',
  'name_ar',
  'country',
  'lat',
  'lng',
  'time_zone',
  'population',
  'is_district',
  'nearby_city_name',
  'name_keys',
  'search_keys',
];

function listDistinctKeys(keys) {
  return [...new Set(keys)].filter(Boolean);
}

function toRecord(city) {
  const names = [city.name, city.nameAr ?? '', ...city.alternateNames];
  const nameKeys = listDistinctKeys(names.map(toNameKey));
  return {
    id: city.id,
    name: city.name,
    name_ar: city.nameAr,
    country: city.country,
    lat: city.lat,
    lng: city.lng,
    time_zone: city.timeZone,
    population: city.population,
    is_district: city.isDistrict,
    nearby_city_name: city.nearbyCityName,
    name_keys: nameKeys,
    search_keys: formatSearchKeys(
      listDistinctKeys([...nameKeys, ...listTrailingNameKeys(city.name)]),
    ),
  };
}

/** Inserts or updates cities by id. Returns the ids of the rows that were written. */
export async function saveCities(database, cities) {
  const formatColumns = (tableName) => WRITTEN_COLUMNS.map((name) => `${tableName}.${name}`);
  const rows = await database.queryRows(
    `INSERT INTO cities (id, ${WRITTEN_COLUMNS})
     SELECT id, ${WRITTEN_COLUMNS} FROM json_populate_recordset(null::cities, $1)
     ON CONFLICT (id) DO UPDATE SET (${WRITTEN_COLUMNS}) = (${formatColumns('excluded')})
     WHERE (${formatColumns('cities')}) IS DISTINCT FROM (${formatColumns('excluded')})
     RETURNING id`,
    [JSON.stringify(cities.map((city) => toRecord({ ...CITY_DEFAULTS, ...city })))],
  );
  return rows.map((row) => row.id);
}
