// Angles are in degrees. adhan computes the same quantities but does not export them.

const RADIANS_PER_DEGREE = Math.PI / 180;
const MINUTES_PER_DEGREE = 4;
const MILLISECONDS_PER_DAY = 86_400_000;
const J2000_TIMESTAMP = Date.UTC(2000, 0, 1, 12);
const OBLIQUITY = 23.436;
// Up to this sum of latitude and declination, the sun is 2° from the horizon at noon and midnight.
const POLAR_LIMIT = 88;

const sin = (degrees) => Math.sin(degrees * RADIANS_PER_DEGREE);
const cos = (degrees) => Math.cos(degrees * RADIANS_PER_DEGREE);

/**
 * Returns the sun's declination at 00:00 UTC of the calendar `date`, accurate to about 0.01°, and
 * the minutes from then until solar noon at Greenwich.
 */
export function computeSolarPosition(date) {
  const dayNumber = (Date.parse(date) - J2000_TIMESTAMP) / MILLISECONDS_PER_DAY;
  const meanAnomaly = 357.529 + 0.98560028 * dayNumber;
  const eccentricityTerm = 1.915 * sin(meanAnomaly) + 0.02 * sin(2 * meanAnomaly);
  const longitude = 280.459 + 0.98564736 * dayNumber + eccentricityTerm;
  const obliquityTerm = -2.466 * sin(2 * longitude) + 0.053 * sin(4 * longitude);
  return {
    declination: Math.asin(sin(OBLIQUITY) * sin(longitude)) / RADIANS_PER_DEGREE,
    greenwichNoon: (180 + eccentricityTerm + obliquityTerm) * MINUTES_PER_DEGREE,
  };
}

/** Returns `lat`, or in polar day and night the nearest latitude with a sunrise and a sunset. */
export function limitLatitude(lat, declination) {
  return Math.sign(lat) * Math.min(Math.abs(lat), POLAR_LIMIT - Math.abs(declination));
}

/** Returns the minutes between solar noon and the sun at `altitude`, or NaN if it never gets there. */
export function computeMinutesFromNoon(altitude, lat, declination) {
  const cosine = (sin(altitude) - sin(lat) * sin(declination)) / (cos(lat) * cos(declination));
  return (Math.acos(cosine) / RADIANS_PER_DEGREE) * MINUTES_PER_DEGREE;
}

/** Returns the altitude at which a shadow is `shadowLength` object lengths longer than at noon. */
export function computeAsrAltitude(shadowLength, lat, declination) {
  const noonShadow = Math.tan(Math.abs(lat - declination) * RADIANS_PER_DEGREE);
  return Math.atan(1 / (shadowLength + noonShadow)) / RADIANS_PER_DEGREE;
}
