import { createTimetableError, locateCell } from '../timetableError.js';
import { isWeekdayWord, parseDateCell, parseMonthCell, parseYearCell } from './dateCells.js';
import { hasMostly } from './tables.js';
import { findMonth, hasRoleWord, listWords } from './vocabulary.js';

function isWeekdayCell(value) {
  return !/\d/.test(value) && listWords(value).length > 0 && listWords(value).every(isWeekdayWord);
}

function hasDateHeading({ heading }) {
  return hasRoleWord(heading, 'date') || listWords(heading).some(findMonth);
}

function selectDateColumn(table, candidates) {
  const headed = candidates.filter(hasDateHeading);
  const [column, secondColumn] = headed.length > 0 ? headed : candidates;
  if (!secondColumn) return column;
  throw createTimetableError(
    'timetable_duplicate_date_column',
    'only one column may hold the dates',
    locateCell(table.header ?? table.timeRows[0], secondColumn.index),
  );
}

/** Without headings, '1,31' and '31,Jan,2027' are read as one date that spans its cells. */
function createJoinedReader(columns) {
  const parts = columns.filter((column) =>
    hasMostly(column, (value) => /^\d{1,4}\.?$/.test(value) || parseMonthCell(value)),
  );
  if (parts.length < 2) return null;
  return {
    index: parts[0].index,
    readParts: ({ cells }) => parseDateCell(parts.map(({ index }) => cells[index]).join('/')),
  };
}

/** A merged month or year cell has its value in the first row only. */
function createFillDownReader({ index }, parseCell) {
  let lastValue;
  return (row) => {
    if (row.cells[index]) lastValue = parseCell(row.cells[index]);
    if (!lastValue) throw createInvalidDateError(locateCell(row, index));
    return lastValue;
  };
}

/** Reads `dayColumn`, and completes it from the columns headed 'Month' and 'Year'. */
function createColumnReader(dayColumn, { monthColumn, yearColumn }) {
  const readMonth = monthColumn && createFillDownReader(monthColumn, parseMonthCell);
  const readYear = yearColumn && createFillDownReader(yearColumn, parseYearCell);

  function readParts(row) {
    const parts = parseDateCell(row.cells[dayColumn.index]);
    if (!parts) return null;
    parts.month ??= readMonth?.(row);
    parts.year ??= readYear?.(row);
    return parts;
  }
  return { index: dayColumn.index, readParts };
}

/** A column with full dates is preferred to one without years, and that to one of day numbers. */
function findDateReader(table, allColumns) {
  // Without its year, only the heading tells a Hijri date from a Gregorian one.
  const columns = allColumns.filter(
    ({ heading }) => !hasRoleWord(heading, 'hijri') && !hasRoleWord(heading, 'ramadan'),
  );
  const findHeaded = (role) =>
    columns.find((column) => hasRoleWord(column.heading, role) && !hasDateHeading(column));
  const partColumns = { monthColumn: findHeaded('month'), yearColumn: findHeaded('year') };

  function findReader(candidates, field) {
    const hasField = (value) => parseDateCell(value)?.[field] !== undefined;
    const matches = candidates.filter((column) => hasMostly(column, hasField));
    return matches.length > 0
      ? createColumnReader(selectDateColumn(table, matches), partColumns)
      : null;
  }

  // Numbers under another heading, such as 'Rajab' or 'No.', are not days of the month.
  const dayColumns = columns.filter((column) => !column.heading || hasDateHeading(column));
  return (
    findReader(allColumns, 'year') ??
    findReader(columns, 'month') ??
    (table.header ? null : createJoinedReader(columns)) ??
    findReader(dayColumns, 'day')
  );
}

function createMissingDatesError({ timeRows: [firstRow] }, columns) {
  const column = columns.find(({ heading }) => !heading || hasRoleWord(heading, 'date'));
  const cell = column && locateCell(firstRow, column.index);
  if (cell?.value && !hasRoleWord(column.heading, 'hijri')) return createInvalidDateError(cell);
  return createTimetableError('timetable_missing_dates', 'the table has no Gregorian dates', {
    sheet: firstRow.sheet,
    row: firstRow.number,
  });
}

/**
 * Returns `{ index, readParts }` for the dates in `columns`. `readParts(row)`, called in row order,
 * gives the row's DateParts or null.
 */
export function createDateReader(table, columns) {
  const reader = findDateReader(table, columns);
  if (!reader) throw createMissingDatesError(table, columns);

  const weekdayColumn = columns.find(
    (column) => hasMostly(column, isWeekdayCell) && !hasMostly(column, parseMonthCell),
  );
  function readParts(row) {
    const parts = reader.readParts(row);
    const weekdayCell = row.cells[weekdayColumn?.index] ?? '';
    if (parts && isWeekdayCell(weekdayCell)) parts.weekdayWords.push(...listWords(weekdayCell));
    return parts;
  }
  return { index: reader.index, readParts };
}

export function createInvalidDateError(cell) {
  return createTimetableError('timetable_invalid_date', 'must be a Gregorian date', cell);
}
