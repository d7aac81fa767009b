import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, isValidDate } from '../../../domain/calendarDate.js';
import { findTimeFault } from '../../../domain/mosqueTimes.js';
import { parseTimetable } from '../../src/mosqueTimes/import/parseTimetable.js';
import { computeTimetableDays } from '../support/fixtures/mosqueTimes.js';
import { createWorkbook, HEADER } from './timetableFiles.js';

const SEED = 1448;
const ROWS = [HEADER.split(','), ...computeTimetableDays(null, { dayCount: 4 }).map(Object.values)];
const ODD_CELLS = [
  '',
  '"',
  '-',
  '0',
  '13',
  '99999',
  '24:59',
  '1/2',
  '29.02',
  '1 Mar',
  'Iqama',
  'Month',
];

const optionsArbitrary = fc.record({
  kind: fc.constantFrom('start', 'iqama'),
  year: fc.constantFrom(undefined, 2027),
  month: fc.constantFrom(undefined, 2),
});
const delimiterArbitrary = fc.constantFrom(',', ';', '\t', ' ');
const cellArbitrary = fc.oneof(
  fc.constantFrom(...ODD_CELLS, ...ROWS.flat()),
  fc.stringMatching(/^[0-9:./ -]{1,10}$/),
  fc.string({ unit: 'binary', maxLength: 6 }),
);
const editsArbitrary = (valueArbitrary) =>
  fc.array(fc.tuple(fc.nat(), fc.nat(), valueArbitrary), { minLength: 1, maxLength: 6 });

const damagedTextArbitrary = fc
  .tuple(editsArbitrary(cellArbitrary), delimiterArbitrary, fc.nat(1))
  .map(([edits, delimiter, firstRowIndex]) => {
    const rows = structuredClone(ROWS.slice(firstRowIndex));
    for (const [row, column, cell] of edits) rows[row % rows.length][column % 8] = cell;
    return Buffer.from(rows.map((cells) => cells.join(delimiter)).join('\n'));
  });

const damagedWorkbookArbitrary = editsArbitrary(fc.nat(255)).map((edits) => {
  const workbook = createWorkbook({ Times: ROWS });
  for (const [offset, , byte] of edits) workbook[offset % workbook.length] = byte;
  return workbook;
});

function formatTwelveHourTime(time) {
  return `${Number(time.slice(0, 2)) % 12 || 12}${time.slice(2)}`;
}

describe('parseTimetable', () => {
  it.each([
    ['arbitrary bytes', fc.uint8Array({ maxLength: 200 }).map(Buffer.from), 200],
    ['a damaged table', damagedTextArbitrary, 1500],
    ['a damaged workbook', damagedWorkbookArbitrary, 200],
  ])('gives valid days or a refusal for %s', async (_description, bufferArbitrary, numRuns) => {
    const property = fc.asyncProperty(
      bufferArbitrary,
      optionsArbitrary,
      async (buffer, options) => {
        const { days = [], error } = await parseTimetable(buffer, options).catch((error) => ({
          error,
        }));
        if (error) {
          expect(error).toMatchObject({ status: 422, code: expect.stringMatching(/^timetable_/) });
        }
        for (const day of days) {
          expect([isValidDate(day.date), findTimeFault(day, options.kind)]).toEqual([true, null]);
        }
      },
    );
    await fc.assert(property, { seed: SEED, numRuns });
  });

  it('reads back any two weeks in any spelling', async () => {
    const spellingArbitrary = fc.record({
      dayOffset: fc.nat(364),
      delimiter: delimiterArbitrary,
      datePattern: fc.constantFrom('$1-$2-$3', '$3.$2.$1', '$3/$2/$1', '$2/$3/$1'),
      formatTime: fc.constantFrom(String, formatTwelveHourTime),
      headerRows: fc.constantFrom([], [ROWS[0]], [['Prayer times 2027'], [], ROWS[0]]),
      lineEnd: fc.constantFrom('\n', '\r\n'),
    });
    const property = fc.asyncProperty(spellingArbitrary, async (spelling) => {
      const firstDate = addDays('2027-01-01', spelling.dayOffset);
      const days = computeTimetableDays(null, { firstDate, dayCount: 14 });
      const rows = days.map(({ date, ...times }) => [
        date.replace(/(\d+)-(\d+)-(\d+)/, spelling.datePattern),
        ...Object.values(times).map(spelling.formatTime),
      ]);
      const lines = [...spelling.headerRows, ...rows].map((cells) =>
        cells.join(spelling.delimiter),
      );
      const result = await parseTimetable(Buffer.from(lines.join(spelling.lineEnd)), {
        kind: 'start',
      });
      expect(result.days).toEqual(days);
    });
    await fc.assert(property, { seed: SEED, numRuns: 150 });
  });
});
