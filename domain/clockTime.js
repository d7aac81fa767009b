// A clock time is an 'HH:mm' string in local wall-clock time.

export const MINUTES_PER_DAY = 1440;

/** Returns the minutes since midnight: '01:30' gives 90. */
export function parseClockTime(clockTime) {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

/** Wraps around midnight in both directions: 1530 gives '01:30' and -30 gives '23:30'. */
export function formatClockTime(minutes) {
  const minuteOfDay = ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const hour = String(Math.floor(minuteOfDay / 60)).padStart(2, '0');
  return `${hour}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}
