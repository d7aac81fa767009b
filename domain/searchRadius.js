export const NEARBY_RADIUS_METERS = 5000;
export const WIDE_RADIUS_METERS = 25_000;
export const SEARCH_PAGE_SIZE = 20;

const MINIMUM_NEARBY_COUNT = 5;

/** Returns the default search radius, given the matches sorted nearest first. */
export function chooseRadiusMeters(sortedMatches) {
  const lastRequiredMatch = sortedMatches[MINIMUM_NEARBY_COUNT - 1];
  return lastRequiredMatch?.distanceMeters <= NEARBY_RADIUS_METERS
    ? NEARBY_RADIUS_METERS
    : WIDE_RADIUS_METERS;
}
