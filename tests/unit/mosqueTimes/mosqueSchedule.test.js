import { resolveJumuahTimes, resolveSchedule } from '../../../domain/mosqueSchedule.js';
import {
  findNextEntry,
  resolveSurroundingSchedules,
} from '../../../src/screens/mosqueTimes/mosqueDay.js';

const DATE = '2027-06-16';
const CALCULATED_TIMES = {
  fajr: '03:10',
  sunrise: '05:18',
  dhuhr: '13:42',
  asr: '18:05',
  maghrib: '22:04',
  isha: '00:05',
};

function createMosque({ start, iqama, iqamaRules = {} }) {
  const mosqueTimes = [
    { date: DATE, kind: 'start', ...start },
    { date: DATE, kind: 'iqama', ...iqama },
  ];
  return { lat: 52.374, lng: 4.89, timeZone: 'Europe/Amsterdam', mosqueTimes, iqamaRules };
}

function resolvePrayer(prayer, { start, iqama, rule }) {
  const mosque = createMosque({
    start: { [prayer]: start },
    iqama: { [prayer]: iqama },
    iqamaRules: { [prayer]: rule },
  });
  return resolveSchedule(mosque, DATE, CALCULATED_TIMES).find((entry) => entry.prayer === prayer);
}

describe('resolveSchedule', () => {
  it('falls back to the calculated start for each missing time', () => {
    const schedule = resolveSchedule(
      createMosque({ start: { fajr: '03:44' } }),
      DATE,
      CALCULATED_TIMES,
    );
    expect(schedule.slice(0, 2)).toMatchObject([
      { start: { source: 'published', time: '03:44' }, iqama: null },
      { start: { source: 'calculated', time: '13:42' }, iqama: null },
    ]);
  });

  it.each([
    ['a fixed time', 'dhuhr', { rule: { time: '14:00' } }, 'published', '14:00'],
    [
      'minutes after a published start',
      'asr',
      { start: '18:09', rule: { minutesAfter: 10 } },
      'published',
      '18:19',
    ],
    [
      'minutes after a calculated start',
      'asr',
      { rule: { minutesAfter: 10 } },
      'calculated',
      '18:15',
    ],
    [
      'minutes that pass midnight',
      'isha',
      { start: '23:55', rule: { minutesAfter: 10 } },
      'published',
      '00:05',
    ],
    [
      'a fixed time after midnight',
      'isha',
      { start: '23:55', rule: { time: '00:10' } },
      'published',
      '00:10',
    ],
    [
      "the day's own time beside a rule",
      'dhuhr',
      { iqama: '14:15', rule: { time: '14:00' } },
      'published',
      '14:15',
    ],
    [
      "the day's own time before a calculated start",
      'isha',
      { iqama: '23:30' },
      'published',
      '23:30',
    ],
    [
      "the day's own time before a published start",
      'asr',
      { start: '18:09', iqama: '18:00' },
      'withheld',
      null,
    ],
    ['a fixed time before the start', 'dhuhr', { rule: { time: '13:00' } }, 'withheld', null],
    [
      'a fixed time before a start after midnight',
      'isha',
      { rule: { time: '23:30' } },
      'withheld',
      null,
    ],
    ['a fixed Fajr after sunrise', 'fajr', { rule: { time: '07:15' } }, 'withheld', null],
  ])('resolves the iqama for %s', (_description, prayer, times, source, time) => {
    expect(resolvePrayer(prayer, times).iqama).toMatchObject({ source, time });
  });
});

describe('resolveJumuahTimes', () => {
  const mosque = {
    jumuahTimes: ['14:00', '15:00'],
    mosqueTimes: [{ date: '2027-06-18', kind: 'iqama', jumuah: '14:30' }],
  };

  it.each([
    ['2027-06-16', ['14:30']],
    ['2027-06-18', ['14:30']],
    ['2027-06-19', ['14:00', '15:00']],
  ])('on %s gives %j', (date, expectedTimes) => {
    expect(resolveJumuahTimes(mosque, date)).toEqual(expectedTimes);
  });
});

describe('findNextEntry', () => {
  const mosque = createMosque({ start: CALCULATED_TIMES, iqama: { dhuhr: '14:00' } });

  it.each([
    ['Dhuhr between its start and its iqama', DATE, 13 * 60 + 50, 'dhuhr', 0],
    ['Asr from the Dhuhr iqama on', DATE, 14 * 60, 'asr', 0],
    ["yesterday's Isha after midnight", '2027-06-17', 2, 'isha', -1],
    ["tomorrow's Fajr after Isha", '2027-01-13', 22 * 60, 'fajr', 1],
  ])('gives %s', (_description, today, minuteOfDay, prayer, dayOffset) => {
    const schedules = resolveSurroundingSchedules(mosque, today, {});
    expect(findNextEntry(schedules, minuteOfDay)).toMatchObject({ prayer, dayOffset });
  });
});
