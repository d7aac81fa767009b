import fc from 'fast-check';
import { formatClockTime } from '../../../domain/clockTime.js';
import { WEEKDAYS } from '../../../domain/openingHours.js';

/** createHours({ fri: '09:00-12:00 14:00-18:00' }) is closed on the other days. */
export function createHours(intervalsByWeekday) {
  const parseIntervals = (text) =>
    text?.split(' ').map((interval) => ({ open: interval.slice(0, 5), close: interval.slice(6) }));
  return Object.fromEntries(
    WEEKDAYS.map((weekday) => [weekday, parseIntervals(intervalsByWeekday[weekday]) ?? []]),
  );
}

const clockTimeArbitrary = fc
  .integer({ min: 0, max: 47 })
  .map((index) => formatClockTime(index * 30));
const dayArbitrary = fc.array(
  fc.record({
    open: clockTimeArbitrary,
    close: fc.oneof(clockTimeArbitrary, fc.constant('24:00')),
  }),
  { maxLength: 2 },
);

export const weeklyHoursArbitrary = fc.record(
  Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, dayArbitrary])),
);
