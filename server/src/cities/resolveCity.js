import { iso1A2Code } from '@rapideditor/country-coder';
import { COUNTRIES } from '../../../domain/countries.js';
import { computeDistanceMeters } from '../../../domain/distance.js';

/** How far a candidate city can be from a position: at least 30 km up to latitude 57. */
export const CANDIDATE_RANGE_DEGREES = { lat: 0.3, lng: 0.5 };

export const CANDIDATE_COLUMNS = 'id, name, country, lat, lng, population';

const INHABITANTS_PER_SQUARE_KILOMETER = 2500;
const MINIMUM_POPULATION = 500;
const OUTSKIRTS_METERS = 5000;

/** Returns the radius of a disc that holds the population: 2 km for 30,000, 11 km for a million. */
function estimateRadiusMeters({ population }) {
  const area = Math.max(population, MINIMUM_POPULATION) / INHABITANTS_PER_SQUARE_KILOMETER;
  return 1000 * Math.sqrt(area / Math.PI);
}

/**
 * Returns the city that `position` most likely lies in, or null. GeoNames has centres and no
 * borders, and the nearest centre is often that of a village next to the actual city, so each
 * distance is divided by the city's size.
 */
function chooseCity(cities, position) {
  let best = { city: null, score: Infinity };
  for (const city of cities) {
    const distanceMeters = computeDistanceMeters(position, city);
    const radiusMeters = estimateRadiusMeters(city);
    const score = distanceMeters / radiusMeters;
    if (score < best.score && distanceMeters <= radiusMeters + OUTSKIRTS_METERS) {
      best = { city, score };
    }
  }
  return best.city;
}

export function toPlaceCity(city) {
  return { cityId: city.id, city: city.name, country: city.country };
}

/** Returns the ISO 3166-1 code, or null at sea. Overseas territories have their own codes. */
export function findCountry({ lat, lng }) {
  return iso1A2Code([lng, lat], { level: 'territory' });
}

/** As resolvePlaceCity, given the position's country and the cities around it without districts. */
export function resolveCityAmong(cities, position, country) {
  if (!Object.hasOwn(COUNTRIES, country)) return null;
  const domesticCities = cities.filter((city) => city.country === country);
  const city = chooseCity(domesticCities, position);
  return city ? toPlaceCity(city) : { cityId: null, city: '', country };
}

/**
 * Returns a place's `{ cityId, city, country }`, or null outside the covered countries. Away from
 * every imported city, `cityId` is null and `city` is empty.
 */
export async function resolvePlaceCity(database, { lat, lng }) {
  const range = CANDIDATE_RANGE_DEGREES;
  const cities = await database.queryRows(
    `SELECT ${CANDIDATE_COLUMNS} FROM cities
     WHERE lat BETWEEN $1 AND $2 AND lng BETWEEN $3 AND $4 AND NOT is_district ORDER BY id`,
    [lat - range.lat, lat + range.lat, lng - range.lng, lng + range.lng],
  );
  return resolveCityAmong(cities, { lat, lng }, findCountry({ lat, lng }));
}
