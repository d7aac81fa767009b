import { formatClockTime, MINUTES_PER_DAY, parseClockTime } from './clockTime.js';

/**
 * Weekly hours in the place's wall-clock time; null means unknown. An interval whose `close` is
 * not after its `open` ends on the next day. A whole day is 00:00 to 24:00.
 *
 * @typedef {Record<string, { open: string, close: string }[]>} WeeklyHours
 */

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/**
 * Returns each interval as `{ weekday, start, end }` in minutes of the week, sorted by `start`.
 * Sunday 22:00 to 02:00 is split into 9960..10080 and 0..120.
 */
function listWeekIntervals(hours) {
  const intervals = [];
  WEEKDAYS.forEach((weekday, weekdayIndex) => {
    for (const { open, close } of hours[weekday] ?? []) {
      const dayStart = weekdayIndex * MINUTES_PER_DAY;
      const start = dayStart + parseClockTime(open);
      const end = dayStart + parseClockTime(close) + (close <= open ? MINUTES_PER_DAY : 0);
      intervals.push({ weekday, start, end: Math.min(end, MINUTES_PER_WEEK) });
      if (end > MINUTES_PER_WEEK)
        intervals.push({ weekday, start: 0, end: end - MINUTES_PER_WEEK });
    }
  });
  return intervals.sort((first, second) => first.start - second.start);
}

/** Returns the open minutes of the week as sorted, disjoint `[start, end)` pairs. */
export function computeOpenRanges(hours) {
  const ranges = [];
  for (const { start, end } of listWeekIntervals(hours)) {
    const previous = ranges.at(-1);
    if (previous && start <= previous[1]) previous[1] = Math.max(previous[1], end);
    else ranges.push([start, end]);
  }
  return ranges;
}

/** Returns the weekday of the first interval that overlaps another, or null. */
export function findOverlappingWeekday(hours) {
  const intervals = listWeekIntervals(hours);
  const overlap = intervals.find(
    ({ start }, index) => index > 0 && start < intervals[index - 1].end,
  );
  return overlap?.weekday ?? null;
}

export function findOpenRange(ranges, minuteOfWeek) {
  return ranges.find(([start, end]) => start <= minuteOfWeek && minuteOfWeek < end);
}

function describeChange(changeMinute, minuteOfWeek) {
  const dayIndex = Math.floor(changeMinute / MINUTES_PER_DAY);
  return {
    weekday: WEEKDAYS[dayIndex % 7],
    time: formatClockTime(changeMinute),
    minutesUntil: changeMinute - minuteOfWeek,
    daysUntil: dayIndex - Math.floor(minuteOfWeek / MINUTES_PER_DAY),
  };
}

/**
 * Returns `{ state: 'open' | 'closed' | 'unknown', nextChange }`. `nextChange` is null when the
 * state never changes.
 *
 * @param {WeeklyHours | null} hours
 * @param {number} minuteOfWeek in the place's time zone, from getLocalTime
 */
export function getOpenStatus(hours, minuteOfWeek) {
  if (!hours) return { state: 'unknown', nextChange: null };
  const ranges = computeOpenRanges(hours);
  if (ranges.length === 0) return { state: 'closed', nextChange: null };

  const [firstStart, firstEnd] = ranges[0];
  const openRange = findOpenRange(ranges, minuteOfWeek);
  if (!openRange) {
    const nextRange = ranges.find(([start]) => start > minuteOfWeek);
    const openMinute = nextRange ? nextRange[0] : firstStart + MINUTES_PER_WEEK;
    return { state: 'closed', nextChange: describeChange(openMinute, minuteOfWeek) };
  }

  if (firstEnd - firstStart === MINUTES_PER_WEEK) return { state: 'open', nextChange: null };
  const continuesOnMonday = openRange[1] === MINUTES_PER_WEEK && firstStart === 0;
  const closeMinute = continuesOnMonday ? firstEnd + MINUTES_PER_WEEK : openRange[1];
  return { state: 'open', nextChange: describeChange(closeMinute, minuteOfWeek) };
}
