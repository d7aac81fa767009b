import { getWeekdayIndex } from './calendarDate.js';
import { MINUTES_PER_DAY } from './clockTime.js';

const MILLISECONDS_PER_MINUTE = 60_000;
// UTC offsets change only on a quarter of an hour, so one Intl call serves the whole interval.
const OFFSET_INTERVAL_MILLISECONDS = 15 * MILLISECONDS_PER_MINUTE;

const formatters = new Map();
const latestOffsets = new Map();

function getFormatter(timeZone) {
  if (!formatters.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formatters.set(timeZone, formatter);
  }
  return formatters.get(timeZone);
}

function getOffsetMilliseconds(timestamp, timeZone) {
  const intervalStart = timestamp - (timestamp % OFFSET_INTERVAL_MILLISECONDS);
  const latest = latestOffsets.get(timeZone);
  if (latest?.intervalStart === intervalStart) return latest.offset;

  // Hermes on iOS has no reliable formatToParts. Some engines print midnight as hour 24.
  const fields = getFormatter(timeZone).format(intervalStart).match(/\d+/g);
  const [month, day, year, hour, minute] = fields.map(Number);
  const offset = Date.UTC(year, month - 1, day, hour % 24, minute) - intervalStart;
  latestOffsets.set(timeZone, { intervalStart, offset });
  return offset;
}

/**
 * Returns the wall-clock reading of `instant` in `timeZone`. `minuteOfWeek` is 0 on Monday 00:00.
 *
 * @param {Date} instant
 * @param {string} timeZone IANA name
 * @returns {{ date: string, time: string, minuteOfDay: number, minuteOfWeek: number }}
 */
export function getLocalTime(instant, timeZone) {
  const timestamp = instant.getTime();
  const wallClock = new Date(timestamp + getOffsetMilliseconds(timestamp, timeZone));
  const isoString = wallClock.toISOString();
  const date = isoString.slice(0, 10);
  const minuteOfDay = wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
  return {
    date,
    time: isoString.slice(11, 16),
    minuteOfDay,
    minuteOfWeek: getWeekdayIndex(date) * MINUTES_PER_DAY + minuteOfDay,
  };
}

/** Returns a function from time zone to local time that converts `instant` once per zone. */
export function createLocalTimeLookup(instant) {
  const localTimes = {};
  return (timeZone) => (localTimes[timeZone] ??= getLocalTime(instant, timeZone));
}

/** Returns the instant at which clocks in `timeZone` read `minuteOfDay` on the calendar `date`. */
export function getInstant(date, minuteOfDay, timeZone) {
  const wallClock = Date.parse(date) + minuteOfDay * MILLISECONDS_PER_MINUTE;
  const estimate = wallClock - getOffsetMilliseconds(wallClock, timeZone);
  return new Date(wallClock - getOffsetMilliseconds(estimate, timeZone));
}
