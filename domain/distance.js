export const EARTH_RADIUS_METERS = 6_371_000;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the position as `[x, y, z]` in meters from the centre of the Earth. */
export function toCartesianPoint({ lat, lng }) {
  const axisDistance = EARTH_RADIUS_METERS * Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    axisDistance * Math.cos(lng * RADIANS_PER_DEGREE),
    axisDistance * Math.sin(lng * RADIANS_PER_DEGREE),
    EARTH_RADIUS_METERS * Math.sin(lat * RADIANS_PER_DEGREE),
  ];
}

/**
 * Returns the straight-line distance between two Cartesian points, as PostgreSQL's cube operator
 * <-> does. It is shorter than the great-circle distance by 13 cm at 50 km.
 */
export function computeChordMeters(from, to) {
  return Math.sqrt((from[0] - to[0]) ** 2 + (from[1] - to[1]) ** 2 + (from[2] - to[2]) ** 2);
}

/** Returns the great-circle distance between two `{ lat, lng }` positions. */
export function computeDistanceMeters(from, to) {
  const chordMeters = computeChordMeters(toCartesianPoint(from), toCartesianPoint(to));
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, chordMeters / (2 * EARTH_RADIUS_METERS)));
}

/** Rounds to three decimals (about 100 m), so that a request does not identify a house. */
export function roundCoordinates({ lat, lng }) {
  return { lat: Math.round(lat * 1000) / 1000, lng: Math.round(lng * 1000) / 1000 };
}
