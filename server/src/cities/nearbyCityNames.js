import { computeDistanceMeters } from '../../../domain/distance.js';
import { toNameKey } from './cityNames.js';

// A city of this size is known well enough to locate another, and needs no such help itself.
const LARGE_CITY_POPULATION = 40_000;

function isLargeCity({ population, isDistrict }) {
  return population >= LARGE_CITY_POPULATION && !isDistrict;
}

/** Prefers larger cities, since a district can be nearer to the next town's centre. */
function findNearbyCityName(city, largeCities) {
  let best = { name: null, score: Infinity };
  for (const other of largeCities) {
    if (other.country !== city.country || other.name === city.name) continue;
    const score = computeDistanceMeters(city, other) / other.population ** 0.25;
    if (score < best.score) best = { name: other.name, score };
  }
  return best.name;
}

/** Returns `cities`, with a `nearbyCityName` for districts and for towns that share a name. */
export function addNearbyCityNames(cities) {
  const toKey = ({ country, name }) => `${country} ${toNameKey(name)}`;
  const countsByKey = new Map();
  for (const key of cities.map(toKey)) countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);

  const largeCities = cities.filter(isLargeCity);
  return cities.map((city) => {
    const isAmbiguous = city.isDistrict || (countsByKey.get(toKey(city)) > 1 && !isLargeCity(city));
    return { ...city, nearbyCityName: isAmbiguous ? findNearbyCityName(city, largeCities) : null };
  });
}
