import { findOverlappingWeekday, WEEKDAYS } from '../../../../domain/openingHours.js';
import { isolateLeftToRight, joinDetails, parseTypedTime } from '../../../utils/format.js';

/**
 * A day in the form. `intervals` hold typed text, and survive a change of `mode`.
 *
 * @typedef {object} Day
 * @property {'open' | 'allDay' | 'closed'} mode
 * @property {{ open: string, close: string }[]} intervals
 */

const MIDNIGHT = '00:00';
const END_OF_DAY = '24:00';
const WHOLE_DAY = { open: MIDNIGHT, close: END_OF_DAY };
const DEFAULT_INTERVALS = [{ open: '09:00', close: '18:00' }];

function mapWeekdays(getValue) {
  return Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, getValue(weekday)]));
}

function toDay(intervals) {
  if (intervals.length === 0) return { mode: 'closed', intervals: DEFAULT_INTERVALS };
  const [{ open, close }] = intervals;
  const isWholeDay = open === MIDNIGHT && [MIDNIGHT, END_OF_DAY].includes(close);
  if (isWholeDay) return { mode: 'allDay', intervals: DEFAULT_INTERVALS };
  return { mode: 'open', intervals };
}

/** Returns the typed interval as clock times. A field that holds no time gives null. */
export function parseInterval({ open, close }) {
  const closeTime = parseTypedTime(close);
  return { open: parseTypedTime(open), close: closeTime === MIDNIGHT ? END_OF_DAY : closeTime };
}

export function endsOnNextDay(interval) {
  const { open, close } = parseInterval(interval);
  return open !== null && close !== null && close <= open;
}

function isCompleteInterval({ open, close }) {
  return open !== null && close !== null;
}

function toIntervals({ mode, intervals }) {
  if (mode === 'closed') return [];
  return mode === 'allDay' ? [WHOLE_DAY] : intervals.map(parseInterval);
}

function toHours(days) {
  return mapWeekdays((weekday) =>
    toIntervals(days[weekday]).sort((first, second) => first.open.localeCompare(second.open)),
  );
}

/** Returns the first problem as `{ weekday, kind: 'invalidTime' | 'overlap' }`, or null. */
export function findHoursProblem(days) {
  const incompleteWeekday = WEEKDAYS.find(
    (weekday) => !toIntervals(days[weekday]).every(isCompleteInterval),
  );
  if (incompleteWeekday) return { weekday: incompleteWeekday, kind: 'invalidTime' };
  const overlappingWeekday = findOverlappingWeekday(toHours(days));
  return overlappingWeekday && { weekday: overlappingWeekday, kind: 'overlap' };
}

/** @param {Day} day */
export function describeDay(day, t) {
  if (day.mode === 'closed') return t('hours.closed');
  if (day.mode === 'allDay') return t('hours.alwaysOpen');
  return joinDetails(
    toIntervals(day)
      .filter(isCompleteInterval)
      .map(({ open, close }) => isolateLeftToRight(`${open}–${close}`)),
  );
}

/** @type {import('../editors/ListingEditor.js').SectionForm} */
export const HOURS_FORM = {
  section: 'hours',
  summaryField: 'days',
  toValues: ({ hours }) => ({
    isKnown: hours !== null,
    days: mapWeekdays((weekday) => toDay(hours?.[weekday] ?? DEFAULT_INTERVALS)),
  }),
  toEdit: ({ isKnown, days }) => ({ hours: isKnown ? toHours(days) : null }),
  describe: ({ hours }, { t }) =>
    hours === null
      ? [{ title: t('hours.unknown') }]
      : WEEKDAYS.map((weekday) => ({
          title: t(`weekday.${weekday}`),
          subtitle: describeDay(toDay(hours[weekday]), t),
        })),
};
