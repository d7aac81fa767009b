import { addDays, countDaysBetween } from '../../domain/calendarDate.js';

// A calendar month is a 'YYYY-MM' string.

export function addMonths(month, monthCount) {
  const [year, monthNumber] = month.split('-').map(Number);
  return new Date(Date.UTC(year, monthNumber - 1 + monthCount)).toISOString().slice(0, 7);
}

export function listMonthDates(month) {
  const firstDate = `${month}-01`;
  const dayCount = countDaysBetween(firstDate, `${addMonths(month, 1)}-01`);
  return Array.from({ length: dayCount }, (_value, index) => addDays(firstDate, index));
}
