import { LIMITS } from '../../../../domain/limits.js';
import { isEmptyCell, isTimeCell } from './timeCells.js';
import { findPrayer, hasRoleWord } from './vocabulary.js';

/**
 * @typedef {object} Table
 * @property {object | null} header the row of headings
 * @property {object[]} rows the rows below it, titles and notes included
 * @property {object[]} timeRows those of them that hold several times
 * @property {{ index: number, heading: string, values: string[] }[]} columns `values` are the
 *   non-empty cells of `timeRows`
 */

const MINIMUM_TIME_COUNT = 3;

/** Whether most of a column's values satisfy `predicate`; the others are refused later. */
export function hasMostly({ values }, predicate) {
  return values.filter((value) => predicate(value)).length * 2 > values.length;
}

function isHeaderRow({ cells }) {
  if (cells.some(isTimeCell)) return false;
  const prayers = new Set(cells.map((cell) => findPrayer(cell)?.prayer).filter(Boolean));
  return prayers.size >= MINIMUM_TIME_COUNT;
}

function isTimeRow({ cells }) {
  // A line with another delimiter holds its times in one cell. A note may list three Jumu'ah times.
  const hasJoinedTimes = cells.join(' ').match(/\d:\d\d(?!:)/g)?.length > LIMITS.jumuahTimeCount;
  return hasJoinedTimes || cells.filter(isTimeCell).length >= MINIMUM_TIME_COUNT;
}

/** A second row of headings, such as 'Begins' and 'Iqama' under each prayer. */
function isSubheaderRow(row) {
  return !row.cells.some(isTimeCell) && row.cells.some((cell) => hasRoleWord(cell, 'iqama'));
}

function describeTable({ header, rows }) {
  const headingRows = header ? [header, ...rows.slice(0, 1).filter(isSubheaderRow)] : [];
  const timeRows = rows.filter(isTimeRow);
  const columnCount = Math.max(0, ...[...headingRows, ...timeRows].map((row) => row.cells.length));
  const columns = Array.from({ length: columnCount }, (_value, index) => ({
    index,
    heading: headingRows
      .map((row) => row.cells[index] ?? '')
      .join(' ')
      .trim(),
    values: timeRows.map((row) => row.cells[index]).filter((cell) => !isEmptyCell(cell)),
  }));
  return { header, rows, timeRows, columns };
}

/**
 * Splits a sheet at each row of headings, since a year is often twelve tables below each other.
 *
 * @returns {Table[]}
 */
export function findTables(sheetRows) {
  const tables = [{ header: null, rows: [] }];
  for (const row of sheetRows) {
    if (isHeaderRow(row)) tables.push({ header: row, rows: [] });
    else tables.at(-1).rows.push(row);
  }
  return tables.map(describeTable).filter((table) => table.timeRows.length > 0);
}
