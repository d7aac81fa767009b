import { COUNTRIES } from '../../../domain/countries.js';
import { computeDistanceMeters } from '../../../domain/distance.js';
import { LIMITS } from '../../../domain/limits.js';
import { listLeadingNameKeys } from '../cities/cityNames.js';
import {
  CANDIDATE_COLUMNS,
  CANDIDATE_RANGE_DEGREES,
  findCountry,
  resolveCityAmong,
  toPlaceCity,
} from '../cities/resolveCity.js';
import { truncateText } from './placeFields.js';
import { createSpatialIndex } from './spatialIndex.js';

const TAGGED_CITY_RANGE_METERS = 30_000;
const COUNTRY_CODE = /^[A-Z]{2}$/;

/**
 * Returns the nearest city that has the tagged name, since many towns share theirs. GeoNames often
 * leaves out a qualifier, so 'Rottenburg am Neckar' also finds Rottenburg.
 */
function findTaggedCity(cities, cityTag, position) {
  for (const nameKey of listLeadingNameKeys(cityTag)) {
    const [nearest] = cities
      .filter((city) => city.nameKeys.includes(nameKey))
      .map((city) => ({ city, distanceMeters: computeDistanceMeters(position, city) }))
      .sort((first, second) => first.distanceMeters - second.distanceMeters);
    if (nearest?.distanceMeters <= TAGGED_CITY_RANGE_METERS) return nearest.city;
  }
  return null;
}

/**
 * Loads the cities. The returned `findCity(element)` gives `{ cityId, city, country }`, or null
 * outside the covered countries, and tallies its results in `counts`.
 */
export async function createCityLocator(database) {
  const cityIndex = createSpatialIndex(CANDIDATE_RANGE_DEGREES);
  const rows = await database.queryRows(
    `SELECT ${CANDIDATE_COLUMNS}, name_keys FROM cities WHERE NOT is_district ORDER BY id`,
  );
  for (const city of rows) cityIndex.addItem(city);
  const counts = { taggedCount: 0, agreeingCount: 0, missingCount: 0 };

  function findCity({ position, tags }) {
    const { 'addr:city': cityTag = '', 'addr:country': countryTag } = tags;
    if (COUNTRY_CODE.test(countryTag) && !Object.hasOwn(COUNTRIES, countryTag)) return null;

    // The country tag settles a position near a border. Far from that country it is a mistake.
    const nearbyCities = cityIndex.listNear(position);
    const domesticCities = nearbyCities.filter((city) => city.country === countryTag);
    const isCountryTagValid = domesticCities.length > 0;
    const cities = isCountryTagValid ? domesticCities : nearbyCities;
    const country = isCountryTagValid ? countryTag : findCountry(position);
    const byPosition = resolveCityAmong(cities, position, country);

    const taggedCity = findTaggedCity(cities, cityTag, position);
    if (taggedCity) {
      counts.taggedCount += 1;
      if (taggedCity.id === byPosition?.cityId) counts.agreeingCount += 1;
      return toPlaceCity(taggedCity);
    }
    if (!byPosition || byPosition.cityId) return byPosition;
    counts.missingCount += 1;
    return { ...byPosition, city: truncateText(cityTag, LIMITS.placeNameLength) ?? '' };
  }

  return { findCity, counts };
}
