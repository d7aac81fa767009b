import { getWeekdayIndex } from '../../../../domain/calendarDate.js';
import { FRIDAY_INDEX } from '../../../../domain/mosqueTimes.js';
import { createTimetableError, locateCell } from '../timetableError.js';
import { createDateReader, createInvalidDateError } from './dateColumns.js';
import { assertWithinLimit } from './fileErrors.js';
import { readSheets } from './readSheets.js';
import { listMissingDateFields, resolveDates } from './resolveDates.js';
import { findTables } from './tables.js';
import { isEmptyCell, readRowTimes } from './timeCells.js';
import { findTimeColumns } from './timeColumns.js';
import { hasRoleWord } from './vocabulary.js';

function createEmptyError() {
  return createTimetableError('timetable_empty', 'file has no row with a date and prayer times');
}

/** A row with several times, or with a date and anything under a prayer, is read or refused. */
function readTable(table, kind) {
  const { timeColumns, ignoredColumns, otherColumns } = findTimeColumns(table, kind);
  const dateReader = createDateReader(table, otherColumns);
  const timeRows = new Set(table.timeRows);
  const entries = table.rows.flatMap((row) => {
    const parts = dateReader.readParts(row);
    const dateCell = locateCell(row, dateReader.index);
    if (!parts && timeRows.has(row)) throw createInvalidDateError(dateCell);
    const hasContent = timeColumns.some(({ index }) => !isEmptyCell(row.cells[index]));
    return parts && hasContent ? [{ row, parts, dateCell, timeColumns }] : [];
  });
  return { entries, ignoredHeadings: ignoredColumns.map((column) => column.heading) };
}

/** In a Ramadan calendar, days numbered from 1 are days of Ramadan and not of a Gregorian month. */
function assertGregorianDays([{ parts, dateCell }], rows) {
  if (parts.month !== undefined || parts.day !== 1) return;
  const titleRows = rows.filter((row) => row.number < dateCell.row && row.sheet === dateCell.sheet);
  const isRamadanTitle = (row) =>
    row.cells.filter(Boolean).length < 3 && hasRoleWord(row.cells.join(' '), 'ramadan');
  if (!titleRows.some(isRamadanTitle)) return;
  const message = 'a Ramadan calendar must have Gregorian dates with their month';
  throw createTimetableError('timetable_missing_dates', message, dateCell);
}

function readDay({ date, row, timeColumns }, kind) {
  const isFriday = getWeekdayIndex(date) === FRIDAY_INDEX;
  const columns = timeColumns.filter(({ prayer }) => isFriday || prayer !== 'jumuah');
  return { date, ...readRowTimes(row, columns, kind) };
}

/**
 * Reads a timetable file, or throws a 422 error that names the cause and its cell.
 * `missingFields` lists what the dates lack; until the options supply it, `days` is empty.
 *
 * @param {Buffer} buffer
 * @param {{ kind: 'start' | 'iqama', year?: number, month?: number }} options
 * @returns {Promise<{ days: object[], missingFields: string[], ignoredHeadings: string[] }>}
 */
export async function parseTimetable(buffer, { kind, ...answers }) {
  const sheets = await readSheets(buffer);
  const tables = sheets.flatMap(findTables).map((table) => readTable(table, kind));
  const entries = tables.flatMap((table) => table.entries);
  if (entries.length === 0) throw createEmptyError();
  assertGregorianDays(entries, sheets.flat());

  const ignoredHeadings = [...new Set(tables.flatMap((table) => table.ignoredHeadings))];
  const description = {
    missingFields: listMissingDateFields(entries),
    ignoredHeadings: ignoredHeadings.filter(Boolean),
  };
  if (description.missingFields.some((field) => answers[field] === undefined)) {
    return { ...description, days: [] };
  }

  const days = resolveDates(entries, answers).map((entry) => readDay(entry, kind));
  if (days.length === 0) throw createEmptyError();
  assertWithinLimit('dayCount', days.length);
  return { ...description, days };
}
