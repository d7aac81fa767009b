import { parseSearchTerms } from '../../../domain/textSearch.js';
import { searchNearbyPlaces } from '../places/nearbySearch.js';

const SAME_CATEGORY_RADIUS_METERS = 150;
const SAME_NAME_RADIUS_METERS = 1000;
const MAXIMUM_DUPLICATE_COUNT = 5;

/** Returns the NearbyPlaces that a suggestion may duplicate. Name matches are kept first. */
export async function findLikelyDuplicates(database, { lat, lng, category, name = '' }, now) {
  const searchPlaces = async (filters) =>
    JSON.parse(await searchNearbyPlaces(database, { lat, lng, ...filters }, now)).items;

  // A name such as 'Moskee' only names a category, and would match every mosque around.
  const isDistinctive = parseSearchTerms(name).some((term) => term.categories.length === 0);
  const matches = [
    ...(isDistinctive ? await searchPlaces({ q: name, radius: SAME_NAME_RADIUS_METERS }) : []),
    ...(await searchPlaces({ category: [category], radius: SAME_CATEGORY_RADIUS_METERS })),
  ];
  const placesById = new Map(matches.map((place) => [place.id, place]));
  return [...placesById.values()]
    .slice(0, MAXIMUM_DUPLICATE_COUNT)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
