const RADIANS_PER_DEGREE = Math.PI / 180;
const MILLISECONDS_PER_DAY = 86_400_000;
const J2000_TIMESTAMP = Date.UTC(2000, 0, 1, 12);
const OBLIQUITY_DEGREES = 23.436;

const sin = (degrees) => Math.sin(degrees * RADIANS_PER_DEGREE);
const cos = (degrees) => Math.cos(degrees * RADIANS_PER_DEGREE);

/** Returns the sun's declination in degrees, accurate to about 0.01°. adhan does not export its own. */
export function computeDeclination(timestamp) {
  const dayNumber = (timestamp - J2000_TIMESTAMP) / MILLISECONDS_PER_DAY;
  const meanAnomaly = 357.529 + 0.98560028 * dayNumber;
  const meanLongitude = 280.459 + 0.98564736 * dayNumber;
  const longitude = meanLongitude + 1.915 * sin(meanAnomaly) + 0.02 * sin(2 * meanAnomaly);
  return Math.asin(sin(OBLIQUITY_DEGREES) * sin(longitude)) / RADIANS_PER_DEGREE;
}

/** Returns the minutes between solar noon and the sun at `altitude`, or NaN if it never gets there. */
export function computeMinutesFromNoon(altitude, lat, declination) {
  const cosine = (sin(altitude) - sin(lat) * sin(declination)) / (cos(lat) * cos(declination));
  return (4 * Math.acos(cosine)) / RADIANS_PER_DEGREE;
}

/** Returns the altitude at which a shadow is `shadowLength` object lengths longer than at noon. */
export function computeAsrAltitude(shadowLength, lat, declination) {
  const noonShadow = Math.tan(Math.abs(lat - declination) * RADIANS_PER_DEGREE);
  return Math.atan(1 / (shadowLength + noonShadow)) / RADIANS_PER_DEGREE;
}
