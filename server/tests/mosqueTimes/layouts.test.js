import { describe, expect, it } from 'vitest';
import { EXPECTED_TIMES, getRefusal, HEADER, parseLines, TIMES } from './timetableFiles.js';

const ROW = `2027-01-15,${TIMES}`;
const EXPECTED_DAY = { date: '2027-01-15', ...EXPECTED_TIMES };
const replaceCommas = (delimiter) => [HEADER, ROW].map((line) => line.replaceAll(',', delimiter));
const reverseCells = (line) => line.split(',').reverse().join(',');

describe('the layout of a file', () => {
  it.each([
    ['semicolons', replaceCommas(';')],
    ['tabs', replaceCommas('\t')],
    ['aligned spaces', replaceCommas('   ')],
    ['quoted cells', replaceCommas('", "').map((line) => `"${line}"`)],
    ['Windows line ends and a byte-order mark', [`\uFEFF${HEADER}\r`, `${ROW}\r`]],
    ['title rows and notes', ['Moskee, 2027', '', HEADER, ROW, "Jumu'ah,13:30,14:15"]],
    ['empty rows', [HEADER, ',,,,,,', '', ROW, ',,,,,,']],
    ['reversed columns', [HEADER, ROW].map(reverseCells)],
    ['no headings', [ROW]],
    ['no headings and spaces in the date', [`15 Ocak 2027 Cuma ${TIMES.replaceAll(',', ' ')}`]],
    ['spaces and a trailing comma', [`15.01.2027 ${TIMES.replaceAll(',', ' ')},`]],
    ['no headings and a date in three cells', [`15,1,2027,${TIMES}`]],
    ['a Hijri column first', [`Hicri Tarih,${HEADER}`, `7 Şaban 1448,${ROW}`]],
    ['an unheaded Hijri column', [`07.08.1448,${ROW}`]],
  ])('reads %s', async (_description, lines) => {
    expect((await parseLines(lines)).days).toEqual([EXPECTED_DAY]);
  });

  it.each([
    'DATE,FAJR,SHURUK,ZUHR,ASR,MAGRIB,ESHA',
    'Datum,Fadjr,Zonsopgang,Dohr,Asr,Maghreb,Isja',
    'Tag,Fadschr,Sonnenaufgang,Mittagsgebet,Nachmittagsgebet,Abendgebet,Ischa',
    "Jour,Sobh,Lever du soleil,Dhohr,'Asr,Maghrib,Icha",
    'Miladi Tarih,İMSAK,GÜNEŞ,ÖĞLE,İKİNDİ,AKŞAM,YATSI',
    'التاريخ,الفَجْر,الشروق,صلاة الظهر,العصر,المغرب,العشاء',
  ])('finds the prayers by the headings %s', async (header) => {
    expect((await parseLines([header, ROW].map(reverseCells))).days).toEqual([EXPECTED_DAY]);
  });

  it('reads five unheaded times as the prayers without sunrise', async () => {
    const { sunrise, ...expectedDay } = EXPECTED_DAY;
    expect((await parseLines([ROW.replace(`${sunrise},`, '')])).days).toEqual([expectedDay]);
  });

  it('prefers Fajr to Imsak and reports the column that it leaves out', async () => {
    const result = await parseLines([`Imsak,${HEADER}`, `06:30,${ROW}`]);
    expect(result).toMatchObject({ days: [EXPECTED_DAY], ignoredHeadings: ['Imsak'] });
  });

  it("keeps a Jumu'ah column on Fridays only", async () => {
    const lines = [`${HEADER},Jumuah`, `${ROW},13:30`, `2027-01-16,${TIMES},13:30`];
    expect((await parseLines(lines)).days.map((day) => day.jumuah)).toEqual(['13:30', undefined]);
  });

  describe.each([
    ['one row', ['Date,Fajr,Iqama,Dhuhr,Iqama,Asr,Iqama,Maghrib,Iqama,Isha,Iqama']],
    ['two rows', ['Date,Fajr,,Dhuhr,,Asr,,Maghrib,,Isha,', `,${'Begins,Jamaat,'.repeat(5)}`]],
  ])('with start and iqama columns under %s of headings', (_description, headerLines) => {
    const row = '2027-01-15,6:40,7:15,12:54,1:15,2:40,3:00,5:02,5:07,6:45,7:30';

    it.each([
      ['start', { fajr: '06:40', dhuhr: '12:54', asr: '14:40', maghrib: '17:02', isha: '18:45' }],
      ['iqama', { fajr: '07:15', dhuhr: '13:15', asr: '15:00', maghrib: '17:07', isha: '19:30' }],
    ])('reads the %s columns', async (kind, expectedTimes) => {
      const { days } = await parseLines([...headerLines, row], { kind });
      expect(days).toEqual([{ date: '2027-01-15', ...expectedTimes }]);
    });
  });

  it.each([
    ['timetable_empty', [HEADER], {}],
    ['timetable_duplicate_column', [`${HEADER},Asr`, `${ROW},15:15`], { row: 1, column: 8 }],
    [
      'timetable_duplicate_column',
      [`${HEADER.replace('Fajr', 'İmsak')},Sabah`, `${ROW},07:00`],
      { column: 8 },
    ],
    ['timetable_unknown_heading', [HEADER.replace('Asr', 'Ikindija'), ROW], { row: 1, column: 5 }],
    ['timetable_missing_column', [HEADER.slice(0, -5), ROW.slice(0, -6)], { prayer: 'isha' }],
    ['timetable_unknown_columns', [`${ROW},23:50`], { row: 1, column: 2 }],
    ['timetable_unknown_columns', [`${ROW}x`], { row: 1 }],
    ['timetable_missing_dates', [HEADER.slice(5), TIMES], { row: 2 }],
    ['timetable_unclosed_quote', [HEADER, ROW, `2027-01-16,"${TIMES}`], { row: 3, column: 2 }],
  ])('refuses with %s (%#)', async (code, lines, details) => {
    expect(await getRefusal(parseLines(lines))).toMatchObject({ code, ...details });
  });

  it.each([
    ['Arabic commas', [HEADER, ROW].map((line) => line.replaceAll(',', '،'))],
    ['a time zone after each time', [HEADER, ROW.replace(/:\d\d/g, '$& (CET)')]],
    ['a footnote mark after a time', [HEADER, `${ROW}*`]],
  ])('reads a table with %s like the plain one', async (_description, lines) => {
    expect(await parseLines(lines)).toEqual(await parseLines([HEADER, ROW]));
  });

  it('refuses a row with another delimiter instead of skipping it', async () => {
    const lines = [HEADER, ROW, `2027-01-16,${TIMES}`, `2027-01-17,${TIMES}`.replaceAll(',', ';')];
    expect(await getRefusal(parseLines(lines))).toMatchObject({ row: 4, column: 1 });
  });
});
