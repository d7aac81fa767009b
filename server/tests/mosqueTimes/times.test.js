import { describe, expect, it } from 'vitest';
import { EXPECTED_TIMES, getRefusal, HEADER, parseLines, TIMES } from './timetableFiles.js';

async function parseTimes(times, options) {
  const lines = [HEADER, `2027-01-14,${TIMES}`, `2027-01-15,${times}`];
  const { date, ...parsedTimes } = (await parseLines(lines, options)).days[1];
  return parsedTimes;
}

describe('the times of a row', () => {
  it.each([
    '6:40,8:36,12:54,2:40,5:02,6:45',
    '6:40 AM,8:36 a.m.,12:54 PM,2:40pm,5:02 PM,6:45 PM',
    '٦:٤٠ ص,٨:٣٦ ص,١٢:٥٤ م,٢:٤٠ م,٥:٠٢ م,٦:٤٥ م',
    '06.40,08.36,12.54,14.40,17.02,18.45 Uhr',
    '6h40,8h36,12u54,14u40,17h02,18h45',
    '06:40:00,08:36:00,12:54:00,14:40:00,17:01:45,18:45:00',
  ])('reads %s', async (times) => {
    expect(await parseTimes(times)).toEqual(EXPECTED_TIMES);
  });

  it('keeps a 12-hour Dhuhr before noon in the morning', async () => {
    const times = await parseTimes('5:04,6:39,11:50,2:17,4:50,6:17');
    expect(times).toMatchObject({ dhuhr: '11:50', asr: '14:17' });
  });

  it.each([
    '03:10,05:18,13:45,18:07,22:10,00:15',
    '03:10,05:18,13:45,18:07,22:10,24:15',
    '3:10,5:18,1:45,6:07,10:10,12:15',
  ])('reads Isha after midnight in %s', async (times) => {
    expect(await parseTimes(times)).toMatchObject({ maghrib: '22:10', isha: '00:15' });
  });

  it.each(['', '-', '--:--', '***'])('accepts "%s" as an empty Isha', async (isha) => {
    expect(await parseTimes(TIMES.replace('18:45', isha))).not.toHaveProperty('isha');
  });

  it('accepts one iqama for two combined prayers', async () => {
    const times = await parseTimes('04:30,,14:00,18:30,22:15,22:15', { kind: 'iqama' });
    expect(times).toMatchObject({ maghrib: '22:15', isha: '22:15' });
  });

  it.each([
    ['timetable_missing_time', '14:40', '', 5],
    ['timetable_invalid_time', '14:40', '14:60', 5],
    ['timetable_invalid_time', '18:45', 'after Maghrib', 7],
    ['timetable_impossible_time', '14:40', '02:40', 5],
    ['timetable_impossible_time', '06:40', '6:40 PM', 2],
    ['timetable_time_order', '17:02', '14:30', 6],
    ['timetable_time_order', '18:45', '17:02', 7],
  ])('refuses with %s when %s becomes "%s"', async (code, time, value, column) => {
    const refusal = await getRefusal(parseTimes(TIMES.replace(time, value)));
    expect(refusal).toMatchObject({ code, row: 3, column, value });
  });
});
