import { addDays, getWeekdayIndex } from './calendarDate.js';
import { formatClockTime } from './clockTime.js';
import { FRIDAY_INDEX, IQAMA_PRAYERS, TIME_NAMES_BY_KIND, toDayMinutes } from './mosqueTimes.js';

/**
 * @typedef {object} ScheduleTime
 * @property {'published' | 'calculated' | 'withheld'} source
 * @property {string | null} time null when withheld
 * @property {number | null} minutes since the day's midnight
 */

const WITHHELD = { source: 'withheld', time: null, minutes: null };

function createScheduleTime(source, minutes) {
  return { source, time: formatClockTime(minutes), minutes };
}

export function findPublishedTimes(mosqueTimes, date, kind) {
  return mosqueTimes.find((times) => times.date === date && times.kind === kind) ?? {};
}

function resolveIqama(prayer, { dayTime, rule, start, end }) {
  if (dayTime) {
    const minutes = toDayMinutes(prayer, dayTime);
    // A calculated start follows the user's method, so it cannot overrule this day's own iqama.
    const isContradicted = start.source === 'published' && minutes < start.minutes;
    return isContradicted ? WITHHELD : createScheduleTime('published', minutes);
  }
  if (!rule) return null;

  const minutes = rule.time ? toDayMinutes(prayer, rule.time) : start.minutes + rule.minutesAfter;
  // A rule stays the same while the seasons move the prayer's time away from it.
  if (minutes < start.minutes || (end && minutes > end.minutes)) return WITHHELD;
  return createScheduleTime(rule.time ? 'published' : start.source, minutes);
}

/**
 * Returns `{ prayer, start, iqama }` for the five prayers of `date`. Both are a ScheduleTime;
 * `iqama` is null when the mosque has none.
 *
 * @param {Record<string, string>} calculatedTimes clock times that stand in for unpublished ones
 */
export function resolveSchedule({ mosqueTimes, iqamaRules }, date, calculatedTimes) {
  const startTimes = findPublishedTimes(mosqueTimes, date, 'start');
  const iqamaTimes = findPublishedTimes(mosqueTimes, date, 'iqama');
  const starts = TIME_NAMES_BY_KIND.start.map((name) =>
    createScheduleTime(
      startTimes[name] ? 'published' : 'calculated',
      toDayMinutes(name, startTimes[name] ?? calculatedTimes[name]),
    ),
  );
  return IQAMA_PRAYERS.map((prayer) => {
    const [start, end] = starts.slice(TIME_NAMES_BY_KIND.start.indexOf(prayer));
    const dayTime = iqamaTimes[prayer];
    const iqama = resolveIqama(prayer, { dayTime, rule: iqamaRules[prayer], start, end });
    return { prayer, start, iqama };
  });
}

/** Returns the Jumu'ah times of the first Friday from `date`. That day's own time comes first. */
export function resolveJumuahTimes({ mosqueTimes, jumuahTimes }, date) {
  const friday = addDays(date, (FRIDAY_INDEX - getWeekdayIndex(date) + 7) % 7);
  const dayTime =
    findPublishedTimes(mosqueTimes, friday, 'iqama').jumuah ??
    findPublishedTimes(mosqueTimes, friday, 'start').jumuah;
  return dayTime && !jumuahTimes.includes(dayTime) ? [dayTime] : jumuahTimes;
}
