import { describe, expect, it } from 'vitest';
import { parseClockTime } from '../../../domain/clockTime.js';
import { TIMETABLE_LIMITS } from '../../../domain/mosqueTimes.js';
import { parseTimetable } from '../../src/mosqueTimes/import/parseTimetable.js';
import { computeTimetableDays } from '../support/fixtures/mosqueTimes.js';
import { createWorkbook, EXPECTED_TIMES, getRefusal, HEADER, TIMES } from './timetableFiles.js';

const HEADINGS = HEADER.split(',');
const TIME_CELLS = TIMES.split(',');
const FRACTIONS = TIME_CELLS.map((time) => Number((parseClockTime(time) / 1440).toFixed(10)));

function parseFile(buffer) {
  return parseTimetable(buffer, { kind: 'start' });
}

describe('an XLSX file', () => {
  it.each([
    ['text', ['15 Ocak 2027 Cuma', ...TIME_CELLS]],
    ['date and time cells', [{ date: 46402 }, ...FRACTIONS.map((time) => ({ time }))]],
    ['unformatted numbers', [46402, ...FRACTIONS]],
  ])('gives the same day from %s', async (_description, cells) => {
    const { days } = await parseFile(createWorkbook({ Times: [['Title'], HEADINGS, cells] }));
    expect(days).toEqual([{ date: '2027-01-15', ...EXPECTED_TIMES }]);
  });

  it('reads a sheet for each month and skips a sheet of notes', async () => {
    const workbook = createWorkbook({
      Notes: [['Ask the imam']],
      January: [HEADINGS, ['31.01.2027', ...TIME_CELLS]],
      February: [HEADINGS, ['01.02.2027', ...TIME_CELLS]],
    });
    const { days } = await parseFile(workbook);
    expect(days.map((day) => day.date)).toEqual(['2027-01-31', '2027-02-01']);
  });

  it('names the sheet in a refusal when there are several', async () => {
    const rows = [HEADINGS, ['15.01.2027', ...TIME_CELLS]];
    const refusal = await getRefusal(parseFile(createWorkbook({ Utrecht: rows, Zeist: rows })));
    expect(refusal).toMatchObject({ code: 'timetable_date_order', sheet: 'Zeist', row: 2 });
  });
});

describe('the limits of a file', () => {
  const createSheet = (content) => ({
    Times: `<worksheet><sheetData>${content}</sheetData></worksheet>`,
  });
  const createDistantCell = (row, position) =>
    createWorkbook(createSheet(`<row r="${row}"><c r="${position}"><v>1</v></c></row>`));
  const createManySheets = () =>
    createWorkbook(Object.fromEntries(Array.from({ length: 25 }, (_value, id) => [`S${id}`, []])));
  const createLongTimetable = () =>
    Buffer.from(computeTimetableDays(null, { dayCount: 732 }).map(Object.values).join('\n'));

  it.each([
    ['fileBytes', () => Buffer.alloc(TIMETABLE_LIMITS.fileBytes + 1, 'a')],
    [
      'expandedBytes',
      () => createWorkbook(createSheet(' '.repeat(TIMETABLE_LIMITS.expandedBytes))),
    ],
    ['sheetCount', createManySheets],
    ['rowCount', () => Buffer.from('a\n'.repeat(TIMETABLE_LIMITS.rowCount + 1))],
    ['rowCount', () => createDistantCell(1_000_000, 'A1000000')],
    ['columnCount', () => Buffer.from(';'.repeat(TIMETABLE_LIMITS.columnCount))],
    ['columnCount', () => createDistantCell(1, 'XFD1')],
    ['dayCount', createLongTimetable],
  ])('refuses a file past %s (%#)', async (limitName, createFile) => {
    expect(await getRefusal(parseFile(createFile()))).toEqual({
      code: 'timetable_too_large',
      limitName,
      limit: TIMETABLE_LIMITS[limitName],
    });
  });

  it.each([
    ['text that is not UTF-8', Buffer.from('Février', 'latin1')],
    ['a truncated workbook', createWorkbook({ Times: [HEADINGS] }).subarray(0, 300)],
  ])('refuses %s as unreadable', async (_description, buffer) => {
    expect(await getRefusal(parseFile(buffer))).toEqual({ code: 'timetable_unreadable' });
  });
});
