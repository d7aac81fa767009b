// Reproduces Diyanet's published tables; docs/prayer-times.md gives the formula and its errors.
// Times in this file are minutes after 00:00 UTC at Greenwich until computeDiyanetTimes converts them.

import { addDays, countDaysBetween } from '../../domain/calendarDate.js';
import { MINUTES_PER_DAY } from '../../domain/clockTime.js';
import {
  computeAsrAltitude,
  computeMinutesFromNoon,
  computeSolarPosition,
  limitLatitude,
} from './solarPosition.js';

const HIGH_LATITUDE = 45;
const FAJR_ANGLE = 18;
const ISHA_ANGLE = 17;
const HIGH_LATITUDE_ISHA_ANGLE = 16;
const SUNSET_ALTITUDE = -0.833;
const MARGIN_MINUTES = { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 };
const TRANSITION_MINUTES = 20;
// The night fraction jumps at each latitude where the last true dawn moves by a day, and a user is
// seldom at the exact point of a table. Averaging over these offsets (9 km) divides the jump by five.
const LATITUDE_OFFSETS = [-0.04, -0.02, 0, 0.02, 0.04];

/** Returns the times by the sun's angle. `fajr` and `isha` are NaN when twilight lasts all night. */
function computeTrueTimes(observerLat, date, shadowLength = 1) {
  const { declination, greenwichNoon: noon } = computeSolarPosition(date);
  const lat = limitLatitude(observerLat, declination);
  const getMinutes = (altitude) => computeMinutesFromNoon(altitude, lat, declination);
  const ishaAngle = Math.abs(lat) < HIGH_LATITUDE ? ISHA_ANGLE : HIGH_LATITUDE_ISHA_ANGLE;
  return {
    fajr: noon - getMinutes(-FAJR_ANGLE),
    sunrise: noon - getMinutes(SUNSET_ALTITUDE) + MARGIN_MINUTES.sunrise,
    dhuhr: noon + MARGIN_MINUTES.dhuhr,
    asr: noon + getMinutes(computeAsrAltitude(shadowLength, lat, declination)) + MARGIN_MINUTES.asr,
    maghrib: noon + getMinutes(SUNSET_ALTITUDE) + MARGIN_MINUTES.maghrib,
    isha: noon + getMinutes(-ishaAngle),
  };
}

function getNightMinutes({ sunrise, maghrib }) {
  return sunrise + MINUTES_PER_DAY - maghrib;
}

/** Returns the first date from `startDate`, going by `step` days, whose true times match. */
function findDate(lat, startDate, step, isMatch) {
  let date = startDate;
  while (!isMatch(computeTrueTimes(lat, date))) date = addDays(date, step);
  return date;
}

function findTrueDawnDate(lat, solstice, step) {
  return findDate(lat, solstice, step, (times) => !Number.isNaN(times.fajr));
}

/** Returns a third of the time from Maghrib to the last true dawn, as a fraction of that night. */
function computeNightFraction(lat, solstice) {
  const times = computeTrueTimes(lat, findTrueDawnDate(lat, solstice, -1));
  return (times.fajr + MINUTES_PER_DAY - times.maghrib) / 3 / getNightMinutes(times);
}

function estimateTimes(lat, date, nightFraction) {
  const times = computeTrueTimes(lat, date);
  const ishaMinutes = nightFraction * getNightMinutes(times);
  return {
    fajr: times.sunrise - (ishaMinutes * FAJR_ANGLE) / HIGH_LATITUDE_ISHA_ANGLE,
    isha: times.maghrib + ishaMinutes,
  };
}

/**
 * Returns the straight line that joins the estimate of `prayer` on the last night with a true dawn
 * to the true time, which it meets where that is TRANSITION_MINUTES nearer to noon.
 */
function computeTransition(lat, prayer, { innerDate, step, nightFraction }) {
  const sign = prayer === 'fajr' ? -1 : 1;
  const innerTime = estimateTimes(lat, innerDate, nightFraction)[prayer];
  const outerDate = findDate(
    lat,
    innerDate,
    step,
    (times) => sign * (innerTime - times[prayer]) >= TRANSITION_MINUTES,
  );
  return { innerDate, innerTime, outerDate, outerTime: computeTrueTimes(lat, outerDate)[prayer] };
}

function computeSummer(lat, solstice) {
  const fractions = LATITUDE_OFFSETS.map((offset) => computeNightFraction(lat + offset, solstice));
  const nightFraction = fractions.reduce((sum, fraction) => sum + fraction) / fractions.length;
  const [spring, autumn] = [-1, 1].map((step) => {
    const edge = { innerDate: findTrueDawnDate(lat, solstice, step), step, nightFraction };
    return {
      fajr: computeTransition(lat, 'fajr', edge),
      isha: computeTransition(lat, 'isha', edge),
    };
  });
  return { lat, solstice, nightFraction, spring, autumn };
}

// A summer takes some hundred solar positions, and consecutive calls are for the same one.
let latestSummer = null;

function getNearestSummer(lat, date) {
  const solstice =
    lat > 0 ? `${date.slice(0, 4)}-06-21` : `${addDays(date, -172).slice(0, 4)}-12-21`;
  if (latestSummer?.lat !== lat || latestSummer.solstice !== solstice) {
    latestSummer = computeSummer(lat, solstice);
  }
  return latestSummer;
}

function computeHighLatitudeTime(lat, date, prayer, trueTime) {
  const { solstice, nightFraction, spring, autumn } = getNearestSummer(lat, date);
  const { innerDate, innerTime, outerDate, outerTime } = (date < solstice ? spring : autumn)[
    prayer
  ];
  const progress = countDaysBetween(innerDate, date) / countDaysBetween(innerDate, outerDate);
  if (progress <= 0) return estimateTimes(lat, date, nightFraction)[prayer];
  return progress < 1 ? innerTime + progress * (outerTime - innerTime) : trueTime;
}

/** Returns the six times of the calendar `date` as unrounded instants. */
export function computeDiyanetTimes({ lat, lng, date, asrSchool }) {
  const times = computeTrueTimes(lat, date, asrSchool === 'hanafi' ? 2 : 1);
  if (Math.abs(lat) >= HIGH_LATITUDE) {
    times.fajr = computeHighLatitudeTime(lat, date, 'fajr', times.fajr);
    times.isha = computeHighLatitudeTime(lat, date, 'isha', times.isha);
  }
  const longitudeMinutes = (lng / 360) * MINUTES_PER_DAY;
  return Object.fromEntries(
    Object.entries(times).map(([name, minutes]) => [
      name,
      new Date(Date.parse(date) + (minutes - longitudeMinutes) * 60_000),
    ]),
  );
}
