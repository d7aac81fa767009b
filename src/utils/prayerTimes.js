import {
  CalculationMethod,
  CalculationParameters,
  Coordinates,
  HighLatitudeRule,
  Madhab,
  PrayerTimes,
} from 'adhan';
import { addDays, isValidDate } from '../../domain/calendarDate.js';
import { TIME_NAMES_BY_KIND } from '../../domain/mosqueTimes.js';
import { computeDiyanetTimes } from './diyanetTimes.js';
import { isRamadan } from './hijriDate.js';
import { toLocalNoon } from './localNoon.js';
import { computeSolarPosition, limitLatitude } from './solarPosition.js';

export const TIME_NAMES = TIME_NAMES_BY_KIND.start;
export const PRAYERS = TIME_NAMES.filter((name) => name !== 'sunrise');

export const METHODS = [
  'MuslimWorldLeague',
  'Diyanet',
  'UOIF',
  'UmmAlQura',
  'Egyptian',
  'MoonsightingCommittee',
  'NorthAmerica',
  'Karachi',
];
export const ASR_SCHOOLS = ['standard', 'hanafi'];
export const HIGH_LATITUDE_RULES = ['TwilightAngle', 'SeventhOfTheNight', 'MiddleOfTheNight'];
export const METHODS_WITH_OWN_HIGH_LATITUDE_RULE = ['Diyanet', 'MoonsightingCommittee'];
export const MAXIMUM_ADJUSTMENT_MINUTES = 30;
export const MAXIMUM_HIJRI_CORRECTION_DAYS = 2;

export const DEFAULT_PRAYER_SETTINGS = {
  method: 'MuslimWorldLeague',
  asrSchool: 'standard',
  // adhan's default, MiddleOfTheNight, makes Isha equal Fajr on 57 nights a year in Amsterdam.
  highLatitudeRule: 'TwilightAngle',
  /** Minutes to add, by time name. */
  adjustments: {},
  /** Days to add to the Hijri date. */
  hijriCorrection: 0,
};

const MILLISECONDS_PER_MINUTE = 60_000;
const UOIF_ANGLE = 12;
const UMM_AL_QURA_RAMADAN_ISHA_MINUTES = 120;

function assertOneOf(name, value, allowedValues) {
  if (!allowedValues.includes(value)) {
    throw new RangeError(`${name} must be one of ${allowedValues.join(', ')}, received ${value}`);
  }
}

function assertValidOptions({ lat, lng, date, method, asrSchool, highLatitudeRule }) {
  if (![lat, lng].every(Number.isFinite) || Math.abs(lat) > 90 || Math.abs(lng) > 180) {
    throw new RangeError(`lat must be within ±90 and lng within ±180, received ${lat}, ${lng}`);
  }
  if (!isValidDate(date)) throw new RangeError(`date must be 'YYYY-MM-DD', received ${date}`);
  assertOneOf('method', method, METHODS);
  assertOneOf('asrSchool', asrSchool, ASR_SCHOOLS);
  assertOneOf('highLatitudeRule', highLatitudeRule, HIGH_LATITUDE_RULES);
}

function createParameters({ date, method, asrSchool, highLatitudeRule, hijriCorrection }) {
  const parameters =
    method === 'UOIF'
      ? new CalculationParameters('Other', UOIF_ANGLE, UOIF_ANGLE)
      : CalculationMethod[method]();
  parameters.madhab = asrSchool === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  parameters.highLatitudeRule = HighLatitudeRule[highLatitudeRule];
  if (method === 'UmmAlQura' && isRamadan(date, hijriCorrection)) {
    parameters.ishaInterval = UMM_AL_QURA_RAMADAN_ISHA_MINUTES;
  }
  return parameters;
}

function computeAdhanTimes(options) {
  const { lat, lng, date } = options;
  const nearestLat = limitLatitude(lat, computeSolarPosition(date).declination);
  const times = new PrayerTimes(
    new Coordinates(nearestLat, lng),
    toLocalNoon(date),
    createParameters(options),
  );
  if (times.asr > times.dhuhr && times.asr < times.maghrib) return times;
  // adhan's Asr does not converge when the noon sun barely clears the horizon.
  return { ...times, asr: new Date((times.dhuhr.getTime() + times.maghrib.getTime()) / 2) };
}

// adhan rounds the seconds but keeps the milliseconds.
function roundToMinute(time) {
  return new Date(Math.round(time / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE);
}

function computeAdjustedTimes(options) {
  const { method, adjustments } = options;
  const times = method === 'Diyanet' ? computeDiyanetTimes(options) : computeAdhanTimes(options);
  return Object.fromEntries(
    TIME_NAMES.map((name) => [
      name,
      addMinutes(roundToMinute(times[name]), adjustments[name] ?? 0),
    ]),
  );
}

export function addMinutes(time, minutes) {
  return new Date(time.getTime() + minutes * MILLISECONDS_PER_MINUTE);
}

/**
 * Returns the six times of the calendar `date` as instants, rounded to the minute. Isha can fall
 * after midnight. The device's time zone does not affect the result.
 *
 * @param {{ lat: number, lng: number, date: string } & Partial<typeof DEFAULT_PRAYER_SETTINGS>} options
 * @returns {{ fajr: Date, sunrise: Date, dhuhr: Date, asr: Date, maghrib: Date, isha: Date }}
 */
export function computePrayerTimes({
  lat,
  lng,
  date,
  method = DEFAULT_PRAYER_SETTINGS.method,
  asrSchool = DEFAULT_PRAYER_SETTINGS.asrSchool,
  highLatitudeRule = DEFAULT_PRAYER_SETTINGS.highLatitudeRule,
  adjustments = DEFAULT_PRAYER_SETTINGS.adjustments,
  hijriCorrection = DEFAULT_PRAYER_SETTINGS.hijriCorrection,
}) {
  const options = {
    lat,
    lng,
    date,
    method,
    asrSchool,
    highLatitudeRule,
    adjustments,
    hijriCorrection,
  };
  assertValidOptions(options);
  const times = computeAdjustedTimes(options);
  // MiddleOfTheNight, an adjustment or a very short night can push Isha into the next Fajr.
  const nextFajr = computeAdjustedTimes({ ...options, date: addDays(date, 1) }).fajr;
  return times.isha < nextFajr ? times : { ...times, isha: addMinutes(nextFajr, -1) };
}
