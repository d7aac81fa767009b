import { formatClockTime, MINUTES_PER_DAY } from '../../../../domain/clockTime.js';
import { findTimeFault, isPossibleTime } from '../../../../domain/mosqueTimes.js';
import { createTimeFaultError, createTimetableError, locateCell } from '../timetableError.js';

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;
// 6:05, 06.05, 6h05, 6u05, 06:05:00, 6:05 p.m., 6:05 م, 18.05 Uhr, 06:05 (CET), and 03:10* with a footnote
const TIME_PATTERN =
  /^(\d{1,2}) ?[:.hu] ?([0-5]\d)(?::([0-5]\d))? ?(?:(a\.?m\.?|ص)|(p\.?m\.?|م)|uhr|uur|u|h|\(CES?T\))?\*?$/i;
const EMPTY_PATTERN = /^[-–—_*:./ ]*$/;

/** Returns `{ minutes, hasMeridiem }`, or null when `text` is not a time. */
export function parseTimeCell(text = '') {
  const match = text.match(TIME_PATTERN);
  if (!match) return null;
  const [, hourText, minuteText, secondText = '0', anteMeridiem, postMeridiem] = match;
  const hour = Number(hourText);
  if (hour > 24 || (anteMeridiem && hour > 12)) return null;

  const hasMeridiem = Boolean(anteMeridiem || postMeridiem);
  const hourOfDay = hasMeridiem ? (hour % 12) + (postMeridiem ? 12 : 0) : hour;
  const minutes = hourOfDay * 60 + Number(minuteText) + Math.round(Number(secondText) / 60);
  return { minutes, hasMeridiem };
}

export function isTimeCell(text) {
  return parseTimeCell(text) !== null;
}

/** Tables mark a missing time with nothing, or with dashes or stars. */
export function isEmptyCell(text = '') {
  return EMPTY_PATTERN.test(text);
}

/** Returns the reading of a time that suits `prayer`, or the time as written when none does. */
export function resolveTwelveHourTime(prayer, { minutes, hasMeridiem }) {
  const readings = hasMeridiem ? [] : [minutes, minutes + HALF_DAY_MINUTES].map(formatClockTime);
  return readings.find((time) => isPossibleTime(prayer, time)) ?? formatClockTime(minutes);
}

/** Returns `{ prayer, cell }`, or null for a time that may be left empty. */
function readTimeCell(row, { prayer, index }, kind) {
  const text = row.cells[index];
  const cell = parseTimeCell(text);
  if (cell) return { prayer, cell };

  const details = { ...locateCell(row, index), prayer };
  if (!isEmptyCell(text)) {
    throw createTimetableError('timetable_invalid_time', `${prayer} must be a time`, details);
  }
  if (kind === 'iqama' || ['sunrise', 'isha', 'jumuah'].includes(prayer)) return null;
  throw createTimetableError('timetable_missing_time', `${prayer} must have a time`, details);
}

/** Returns one row's clock times by prayer. `columns` are `{ prayer, index }`. */
export function readRowTimes(row, columns, kind) {
  const cells = columns.map((column) => readTimeCell(row, column, kind)).filter(Boolean);
  // In a row with an hour past 12, a small hour in the afternoon is a mistake, not a 12-hour time.
  const isTwentyFourHourRow = cells.some(
    ({ cell }) => !cell.hasMeridiem && cell.minutes >= 13 * 60,
  );
  const times = Object.fromEntries(
    cells.map(({ prayer, cell }) => [
      prayer,
      isTwentyFourHourRow ? formatClockTime(cell.minutes) : resolveTwelveHourTime(prayer, cell),
    ]),
  );

  const fault = findTimeFault(times, kind);
  if (fault) {
    const { index } = columns.find((column) => column.prayer === fault.prayer);
    throw createTimeFaultError(fault, locateCell(row, index));
  }
  return times;
}
