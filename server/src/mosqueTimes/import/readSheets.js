import { parse } from 'csv-parse/sync';
import { createTimetableError } from '../timetableError.js';
import { assertWithinLimit, createUnreadableError } from './fileErrors.js';
import { readWorkbook } from './readWorkbook.js';
import { isTimeCell } from './timeCells.js';
import { findPrayer } from './vocabulary.js';

const ZIP_SIGNATURE = 'PK\x03\x04';
const DELIMITERS = [';', '\t', ',', '،', '|'];
const LINE_ENDS = ['\r\n', '\n', '\r'];
const SAMPLE_LINE_COUNT = 60;
// No heading, date or time is longer, nor any line of them, and notes are not read.
const CELL_LENGTH = 120;
const LINE_LENGTH = 1000;
const ARABIC_DIGIT = /[٠-٩۰-۹]/g;
// A space that separates cells: not the one before 'PM' or 'Uhr', nor the one inside 'Al Fajr'.
const CELL_SPACE = /(?<!\b[ae]l) (?!(?:[ap]\.?m\.?|ص|م|uhr|uur)(?: |$))/i;

/** Removes direction marks and odd spaces, and writes digits as 0 to 9. */
function cleanText(text) {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(ARABIC_DIGIT, (digit) => digit.codePointAt(0) % 16)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Everything before the first time or prayer name is one cell, as a date may hold spaces. */
function splitAtSpaces(line) {
  const words = cleanText(line.slice(0, LINE_LENGTH).replace(/[",;]/g, ' ')).split(CELL_SPACE);
  // 'Cuma' is also the weekday in a date.
  const isHeading = (word) => (findPrayer(word)?.prayer ?? 'jumuah') !== 'jumuah';
  const index = words.findIndex((word) => isTimeCell(word) || isHeading(word));
  return index < 0 ? [line] : [words.slice(0, index).join(' '), ...words.slice(index)];
}

/** Returns the delimiter that sets the most times apart, or null when spaces do. */
function findDelimiter(lines) {
  const sample = lines.slice(0, SAMPLE_LINE_COUNT).map((line) => line.slice(0, LINE_LENGTH));
  const countTimes = (splitLine) =>
    sample.flatMap(splitLine).filter((cell) => isTimeCell(cleanText(cell.replaceAll('"', ''))))
      .length;
  const counts = DELIMITERS.map((delimiter) => countTimes((line) => line.split(delimiter)));
  const bestCount = Math.max(...counts);
  return bestCount * 2 >= countTimes(splitAtSpaces) ? DELIMITERS[counts.indexOf(bestCount)] : null;
}

function decodeText(buffer) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(buffer);
  } catch (error) {
    throw createUnreadableError(error.message);
  }
}

function readTextRecords(buffer) {
  const text = decodeText(buffer);
  const lines = text.trimEnd().split(/\r\n?|\n/);
  assertWithinLimit('rowCount', lines.length);
  const delimiter = findDelimiter(lines);
  if (!delimiter) return lines.map(splitAtSpaces);

  try {
    return parse(text.trimEnd(), {
      delimiter,
      record_delimiter: LINE_ENDS,
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
    });
  } catch (error) {
    throw createTimetableError('timetable_unclosed_quote', error.message, {
      row: error.records + 1,
      column: error.index + 1,
    });
  }
}

/**
 * Returns the non-empty rows of each sheet as `{ sheet, number, cells }`. A text file is one sheet.
 * `number` is the row that a spreadsheet shows, and `sheet` is set when there are several.
 */
export async function readSheets(buffer) {
  assertWithinLimit('fileBytes', buffer.length);
  const isWorkbook = buffer.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  const sheets = isWorkbook ? await readWorkbook(buffer) : [{ records: readTextRecords(buffer) }];
  const rowsBySheet = sheets.map(({ name, records }) =>
    records
      .map((cells, index) => {
        assertWithinLimit('columnCount', cells.length);
        const cleanCells = cells.map(
          (cell) => cell && cleanText(cell.trim().slice(0, CELL_LENGTH)),
        );
        return { sheet: name, number: index + 1, cells: cleanCells };
      })
      .filter((row) => row.cells.some(Boolean)),
  );
  assertWithinLimit('rowCount', rowsBySheet.flat().length);
  return rowsBySheet;
}
