import { describe, expect, it } from 'vitest';
import { getRefusal, HEADER, parseLines, TIMES } from './timetableFiles.js';

function parseDateCells(dateCells, { heading = 'Date', titles = [], ...options } = {}) {
  const rows = dateCells.map((cell) => `${cell};${TIMES.replaceAll(',', ';')}`);
  const header = HEADER.replaceAll(',', ';').replace('Date', heading);
  return parseLines([...titles, header, ...rows], options);
}

async function listDates(dateCells, options) {
  return (await parseDateCells(dateCells, options)).days.map((day) => day.date);
}

describe('the dates of a file', () => {
  it.each([
    '2027/01/15',
    '2027-01-15 00:00:00',
    '20270115',
    '15.01.2027',
    '15-1-27',
    '1/15/2027',
    '46402',
    'Friday, January 15th, 2027',
    '15-Jan-27',
    'vr 15 januari 2027',
    'Fr., 15. Jan. 2027',
    'ven. 15 janv. 2027',
    '15 Ocak 2027 Cuma',
    'الجمعة ١٥ يناير ٢٠٢٧',
    '15 كانون الثاني 2027',
    '15.01.2027 7 Şaban 1448',
  ])('reads %s as 15 January 2027', async (dateCell) => {
    expect(await listDates([dateCell])).toEqual(['2027-01-15']);
  });

  it.each([
    ['mar 5 janv 2027', '2027-01-05'],
    ['Fri 5 Mar 2027', '2027-03-05'],
  ])('tells mardi from March in %s', async (dateCell, expectedDate) => {
    expect(await listDates([dateCell])).toEqual([expectedDate]);
  });

  it.each([
    [['01/02/2027', '13/02/2027'], '2027-02-01'],
    [['01/02/2027', '01/13/2027'], '2027-01-02'],
  ])('takes the order of day and month in %j from a later row', async (cells, expectedDate) => {
    expect((await listDates(cells))[0]).toBe(expectedDate);
  });

  it.each([
    [
      ['1', '2'],
      ['year', 'month'],
    ],
    [['1 Jan', '2 Jan'], ['year']],
  ])('asks for what %j lacks', async (dateCells, missingFields) => {
    expect(await parseDateCells(dateCells)).toMatchObject({ missingFields, days: [] });
  });

  it("prefers the file's year to the answer", async () => {
    expect(await listDates(['15.01.2027'], { year: 2028 })).toEqual(['2027-01-15']);
  });

  it('runs day numbers on into the next month', async () => {
    const dates = await listDates(['31', '1'], { year: 2026, month: 12 });
    expect(dates).toEqual(['2026-12-31', '2027-01-01']);
  });

  it('runs dates without a year on into the next year', async () => {
    expect(await listDates(['31.12', '01.01'], { year: 2026 })).toEqual([
      '2026-12-31',
      '2027-01-01',
    ]);
  });

  it('fills a merged month cell down', async () => {
    const dates = await listDates(['Februari;1', ';2'], { heading: 'Maand;Dag', year: 2027 });
    expect(dates).toEqual(['2027-02-01', '2027-02-02']);
  });

  it('leaves out the leap day of a table for every year', async () => {
    const dates = await listDates(['2;28', '2;29', '3;1'], { heading: 'Month;Day', year: 2027 });
    expect(dates).toEqual(['2027-02-28', '2027-03-01']);
  });

  it.each([
    ['timetable_ambiguous_date', ['01/02/2027', '02/02/2027'], {}, { row: 2, value: '01/02/2027' }],
    ['timetable_invalid_date', ['28.02.2027', '29.02.2027'], {}, { row: 3, column: 1 }],
    ['timetable_invalid_date', ['30', '31'], { year: 2027, month: 6 }, { row: 3, column: 1 }],
    ['timetable_invalid_date', ['7 Şaban 1448'], {}, { row: 2, column: 1 }],
    ['timetable_invalid_date', ['1;1', '2;13'], { heading: 'Day;Month' }, { row: 3, column: 2 }],
    ['timetable_date_order', ['15.01.2027', '15.01.2027'], {}, { row: 3, column: 1 }],
    ['timetable_date_order', ['14', '1'], { year: 2027, month: 1 }, { row: 3 }],
    ['timetable_wrong_weekday', ['Fr;15.01.'], { heading: 'Tag;Datum', year: 2026 }, { row: 2 }],
    ['timetable_duplicate_date_column', ['1;8'], { heading: 'Day;Date' }, { row: 1, column: 2 }],
    ['timetable_missing_dates', ['1', '2'], { heading: 'Rajab' }, { row: 2 }],
    ['timetable_missing_dates', ['01.07.', '02.07.'], { heading: 'Hicri Tarih' }, { row: 2 }],
    ['timetable_missing_dates', ['1', '2'], { titles: ['Ramadan 1448'] }, { row: 3 }],
  ])('refuses with %s for %j', async (code, dateCells, options, details) => {
    expect(await getRefusal(parseDateCells(dateCells, options))).toMatchObject({
      code,
      ...details,
    });
  });
});
