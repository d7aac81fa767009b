import {
  CalculationMethod,
  CalculationParameters,
  Coordinates,
  HighLatitudeRule,
  Madhab,
  PrayerTimes,
} from 'adhan';
import { addDays, isValidDate } from '../../domain/calendarDate.js';
import { isRamadan } from './hijriDate.js';
import { toLocalNoon } from './localNoon.js';
import { computeDeclination } from './solarPosition.js';

export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];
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
// Up to this sum of latitude and declination, the sun clears the horizon by 2° at noon and midnight.
const POLAR_LIMIT_DEGREES = 88;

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

/** In polar day and night, returns the nearest latitude that has a sunrise and a sunset on `date`. */
function limitLatitude(lat, date) {
  const limit = POLAR_LIMIT_DEGREES - Math.abs(computeDeclination(Date.parse(date)));
  return Math.sign(lat) * Math.min(Math.abs(lat), limit);
}

function createParameters({ date, method, asrSchool, highLatitudeRule, hijriCorrection }) {
  const parameters =
    method === 'UOIF'
      ? new CalculationParameters('Other', UOIF_ANGLE, UOIF_ANGLE)
      : CalculationMethod[method === 'Diyanet' ? 'Turkey' : method]();
  parameters.madhab = asrSchool === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  parameters.highLatitudeRule = HighLatitudeRule[highLatitudeRule];
  if (method === 'UmmAlQura' && isRamadan(date, hijriCorrection)) {
    parameters.ishaInterval = UMM_AL_QURA_RAMADAN_ISHA_MINUTES;
  }
  return parameters;
}

function computeMethodTimes(options) {
  const { lng, date } = options;
  const lat = limitLatitude(options.lat, date);
  return new PrayerTimes(new Coordinates(lat, lng), toLocalNoon(date), createParameters(options));
}

function computeAdjustedTimes(options) {
  const times = computeMethodTimes(options);
  return Object.fromEntries(
    TIME_NAMES.map((name) => [name, addMinutes(times[name], options.adjustments[name] ?? 0)]),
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
