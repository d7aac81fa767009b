// A calendar date is a 'YYYY-MM-DD' string with no time zone. Such strings compare with < and >.

const MILLISECONDS_PER_DAY = 86_400_000;

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date) {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function isValidDate(date) {
  return /^\d{4}-\d{2}-\d{2}$/.test(date) && new Date(date).toJSON()?.slice(0, 10) === date;
}
