import { CalculationMethod, Coordinates, HighLatitudeRule, PrayerTimes } from 'adhan';
import { addDays } from '../../../domain/calendarDate.js';
import { COUNTRIES } from '../../../domain/countries.js';
import { getLocalTime } from '../../../domain/timeZones.js';
import { SAMPLES } from './samplePlaces.js';

const DAY_COUNT = 45;
const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];

// Diyanet's method is a few minutes off the app's default, so the mosque's own times stand out.
function createDayRow(place, date) {
  const parameters = CalculationMethod.Turkey();
  parameters.highLatitudeRule = HighLatitudeRule.TwilightAngle;
  const localNoon = new Date(`${date}T12:00`);
  const times = new PrayerTimes(new Coordinates(place.lat, place.lng), localNoon, parameters);
  const { timeZone } = COUNTRIES[place.country];
  const clockTimes = TIME_NAMES.map((name) => [name, getLocalTime(times[name], timeZone).time]);
  return { place_id: place.id, date, kind: 'start', ...Object.fromEntries(clockTimes) };
}

/** Returns mosque_times rows from the day before `today`. */
export function createTimetableRows(today) {
  const dates = Array.from({ length: DAY_COUNT }, (_value, index) => addDays(today, index - 1));
  return SAMPLES.filter((sample) => sample.hasTimetable).flatMap(({ place }) =>
    dates.map((date) => createDayRow(place, date)),
  );
}
