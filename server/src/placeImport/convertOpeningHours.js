import OpeningHours from 'opening_hours';
import { formatClockTime, MINUTES_PER_DAY } from '../../../domain/clockTime.js';
import { LIMITS } from '../../../domain/limits.js';
import { MINUTES_PER_WEEK, WEEKDAYS } from '../../../domain/openingHours.js';

// Values are evaluated for a week in which Berlin has no public or school holiday, which drops
// holiday rules in every country. The library reads dates in the process's time zone.
const REFERENCE_LOCATION = {
  lat: '52.5',
  lon: '13.4',
  address: { country_code: 'de', state: 'Berlin' },
};
const WEEK_START = new Date(2025, 0, 13);
const WEEK_END = new Date(2025, 0, 20);

const MAXIMUM_VALUE_LENGTH = 255;
const MILLISECONDS_PER_MINUTE = 60_000;

// These patterns apply to the library's normalized spelling of a value.
const COMMENT = /"[^"]*"/g;
const YEAR_END_HOLIDAY = /(\d{4} )?(Dec (2[4-9]|3[01])|Jan 01(?!-))/g;
const NON_WEEKLY_SELECTOR =
  /Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|easter|week|\[|\d{4}|sunrise|sunset|dawn|dusk/;
// The library takes 'Tu-Su' as open around the clock, where the mapper left the times out.
const WEEKDAYS_WITHOUT_TIMES = /(^|; |, )([PS]H,)*(Mo|Tu|We|Th|Fr|Sa|Su)[-,A-Za-z]*( open)?(;|$)/;
const ALWAYS_CLOSED = /^(Mo-Su |24\/7 )?(off|closed)$/;

export function parseOpeningHours(value) {
  return new OpeningHours(value, REFERENCE_LOCATION);
}

/** Returns the open `[start, end)` minutes of the week, or null when they are not certain. */
function evaluateWeek(value) {
  const openingHours = parseOpeningHours(value);
  const rules = openingHours.prettifyValue().replace(COMMENT, '').trim();
  if (NON_WEEKLY_SELECTOR.test(rules.replace(YEAR_END_HOLIDAY, ''))) return null;
  if (WEEKDAYS_WITHOUT_TIMES.test(rules)) return null;

  const intervals = openingHours.getOpenIntervals(WEEK_START, WEEK_END);
  if (intervals.some(([, , isUnknown, comment]) => isUnknown || comment)) return null;
  // 'Mo off' says nothing about the other days, although the library takes them as closed.
  if (intervals.length === 0 && !ALWAYS_CLOSED.test(rules)) return null;
  const toMinuteOfWeek = (date) => Math.round((date - WEEK_START) / MILLISECONDS_PER_MINUTE);
  return intervals.map(([start, end]) => [toMinuteOfWeek(start), toMinuteOfWeek(end)]);
}

/** Attaches the first hours of Monday to the Sunday evening that they continue. */
function joinAcrossWeekEnd(ranges) {
  const [firstRange, ...otherRanges] = ranges;
  const lastRange = otherRanges.pop();
  if (!lastRange || firstRange[0] > 0 || lastRange[1] < MINUTES_PER_WEEK) return ranges;
  return [...otherRanges, [lastRange[0], MINUTES_PER_WEEK + firstRange[1]]];
}

/** A range shorter than a day is one interval, also past midnight. Longer ones split at midnight. */
function splitLongRange([start, end]) {
  if (end - start < MINUTES_PER_DAY) return end > start ? [[start, end]] : [];
  const midnight = start - (start % MINUTES_PER_DAY) + MINUTES_PER_DAY;
  return [[start, midnight], ...splitLongRange([midnight, end])];
}

function toWeeklyHours(ranges) {
  const hours = Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, []]));
  const intervals = joinAcrossWeekEnd(ranges)
    .flatMap(splitLongRange)
    .sort((first, second) => (first[0] % MINUTES_PER_WEEK) - (second[0] % MINUTES_PER_WEEK));
  for (const [start, end] of intervals) {
    hours[WEEKDAYS[Math.floor(start / MINUTES_PER_DAY) % WEEKDAYS.length]].push({
      open: formatClockTime(start),
      close: end % MINUTES_PER_DAY === 0 ? '24:00' : formatClockTime(end),
    });
  }
  return WEEKDAYS.every((weekday) => hours[weekday].length <= LIMITS.intervalsPerDay)
    ? hours
    : null;
}

/** Returns the WeeklyHours for an `opening_hours` tag, or null when it is no weekly pattern. */
export function convertOpeningHours(value) {
  if (!value || value.length > MAXIMUM_VALUE_LENGTH) return null;
  let ranges;
  try {
    ranges = evaluateWeek(value);
  } catch {
    // The library throws for text that is not in the opening_hours syntax.
    return null;
  }
  return ranges && toWeeklyHours(ranges);
}
