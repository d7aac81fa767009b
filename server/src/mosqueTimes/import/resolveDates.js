import { addDays, getWeekdayIndex, isValidDate } from '../../../../domain/calendarDate.js';
import { createTimetableError } from '../timetableError.js';
import { createInvalidDateError } from './dateColumns.js';
import { listWeekdayIndexes } from './vocabulary.js';

// An entry is `{ parts, dateCell }`: a row's DateParts, and the location of its date for errors.

function formatDate(year, month, day) {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

/** Decides once for the whole file whether 01/02 is 1 February or 2 January. */
function applyDateOrder(entries) {
  const undecided = entries.filter(({ parts }) => !parts.isOrderKnown);
  const dayFirstCount = undecided.filter(({ parts }) => parts.day > 12).length;
  const monthFirstCount = undecided.filter(({ parts }) => parts.month > 12).length;
  const ambiguous = undecided.find(({ parts }) => parts.day !== parts.month);
  if (ambiguous && dayFirstCount === monthFirstCount) {
    throw createTimetableError(
      'timetable_ambiguous_date',
      'no date in the file shows whether the day or the month comes first',
      ambiguous.dateCell,
    );
  }
  if (dayFirstCount >= monthFirstCount) return entries;
  return entries.map(({ parts, ...entry }) => ({
    ...entry,
    parts: parts.isOrderKnown ? parts : { ...parts, day: parts.month, month: parts.day },
  }));
}

/** `answers` apply to the first row; later rows run on into the next month and year. */
function completeDate(parts, previousDate, answers) {
  if (!previousDate) {
    return formatDate(parts.year ?? answers.year, parts.month ?? answers.month, parts.day);
  }
  const [previousYear, previousMonth] = previousDate.split('-').map(Number);
  if (parts.month === undefined) {
    const nextDate = addDays(previousDate, 1);
    const startsMonth = parts.day === 1 && nextDate.endsWith('-01');
    return startsMonth ? nextDate : formatDate(previousYear, previousMonth, parts.day);
  }
  const startsYear = previousMonth === 12 && parts.month === 1;
  return formatDate(parts.year ?? previousYear + Number(startsYear), parts.month, parts.day);
}

function assertDate(date, previousDate, { parts, dateCell }) {
  if (!isValidDate(date)) throw createInvalidDateError(dateCell);
  if (previousDate && date <= previousDate) {
    const message = `the date must be after ${previousDate}`;
    throw createTimetableError('timetable_date_order', message, dateCell);
  }
  const weekdayIndex = getWeekdayIndex(date);
  if (!parts.weekdayWords.every((word) => listWeekdayIndexes(word).includes(weekdayIndex))) {
    const message = `${date} is not on the weekday that the row names`;
    throw createTimetableError('timetable_wrong_weekday', message, { ...dateCell, date });
  }
}

/** Returns what the user has to say before the dates are complete: 'year', 'month' or both. */
export function listMissingDateFields([{ parts }]) {
  return ['year', 'month'].filter((field) => parts[field] === undefined);
}

/** Returns the entries with their `date`, which are valid and ascending. */
export function resolveDates(entries, answers) {
  const resolved = [];
  for (const entry of applyDateOrder(entries)) {
    const previousDate = resolved.at(-1)?.date;
    const date = completeDate(entry.parts, previousDate, answers);
    // A table without years serves every year, and so has a row for the leap day.
    const isUnusedLeapDay =
      entry.parts.year === undefined && date.endsWith('-02-29') && !isValidDate(date);
    if (isUnusedLeapDay) continue;
    assertDate(date, previousDate, entry);
    resolved.push({ ...entry, date });
  }
  return resolved;
}
