import { UnprocessableError } from '../errors.js';

const QUOTED_VALUE_LENGTH = 40;

/**
 * Returns the 422 error that refuses a timetable. `details` may hold a cell's `sheet`, `row`,
 * `column` (both from 1) and `value`, which the message then names too.
 */
export function createTimetableError(code, message, details = {}) {
  const { row, column, value } = details;
  const position = [row && `row ${row}`, column && `column ${column}`].filter(Boolean).join(', ');
  const quotedValue = value?.slice(0, QUOTED_VALUE_LENGTH).toWellFormed();
  const received = quotedValue === undefined ? '' : `, received "${quotedValue}"`;
  return new UnprocessableError(code, `${position && `${position}: `}${message}${received}`, {
    ...details,
    value: quotedValue,
  });
}

/** Returns the error for a result of findTimeFault. */
export function createTimeFaultError(fault, details) {
  const { prayer, previousPrayer } = fault;
  const [code, message] = previousPrayer
    ? ['timetable_time_order', `${prayer} must be after ${previousPrayer}`]
    : ['timetable_impossible_time', `${prayer} cannot be at this hour`];
  return createTimetableError(code, message, { ...details, ...fault });
}

/** Returns the details that locate one cell of a row from readSheets. */
export function locateCell({ sheet, number, cells }, columnIndex) {
  return { sheet, row: number, column: columnIndex + 1, value: cells[columnIndex] ?? '' };
}
