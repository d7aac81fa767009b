import { describe, expect, it } from 'vitest';
import { checkTimetable } from '../../src/mosqueTimes/timetableWarnings.js';
import { computeTimetableDays } from '../support/fixtures/mosqueTimes.js';
import { AMSTERDAM } from '../support/positions.js';

const MOSQUE = { ...AMSTERDAM, timeZone: 'Europe/Amsterdam' };
const SUMMER_TIME = { firstDate: '2027-03-28', lastDate: '2027-10-30' };
const computeYear = (options) => computeTimetableDays(null, { dayCount: 365, ...options });
const checkStartTimes = (days) => checkTimetable(days, MOSQUE, 'start');

describe('checkTimetable', () => {
  it("has no warning for a year of the mosque's own city", () => {
    expect(checkStartTimes(computeYear())).toEqual({ warnings: [], correctedDays: null });
  });

  it('names the dates on which daylight saving is ignored', () => {
    expect(checkStartTimes(computeYear({ timeZone: 'Etc/GMT-1' })).warnings).toEqual([
      { type: 'hour_early', dayCount: 217, dateRanges: [SUMMER_TIME], prayers: [] },
    ]);
  });

  it('names the dates on which daylight saving is applied twice', () => {
    const days = computeTimetableDays(null, {
      firstDate: '2027-06-01',
      dayCount: 30,
      timeZone: 'Etc/GMT-3',
    });
    expect(checkStartTimes(days).warnings).toMatchObject([
      { type: 'hour_late', dateRanges: [{ firstDate: '2027-06-01', lastDate: '2027-06-30' }] },
    ]);
  });

  it.each(['Etc/GMT-1', 'Etc/GMT-2'])('corrects a year that is all in %s', (timeZone) => {
    expect(checkStartTimes(computeYear({ timeZone })).correctedDays).toEqual(computeYear());
  });

  it('corrects iqama times by their Maghrib', () => {
    const day = { date: '2027-06-01', dhuhr: '13:00', maghrib: '21:00' };
    expect(checkTimetable([day], MOSQUE, 'iqama').correctedDays).toEqual([
      { date: '2027-06-01', dhuhr: '14:00', maghrib: '22:00' },
    ]);
  });

  it.each([
    ['Cologne', { position: { lat: 50.94, lng: 6.96 } }],
    ['Berlin', { position: { lat: 52.52, lng: 13.41 } }],
    ['London', { position: { lat: 51.5, lng: -0.12 }, timeZone: 'Europe/London' }],
  ])("warns of %s's table and offers no correction", (_city, options) => {
    const { warnings, correctedDays } = checkStartTimes(computeYear(options));
    expect([warnings[0].type, correctedDays]).toEqual(['other_location', null]);
  });

  it('warns of one mistyped Fajr that is within the range of the methods', () => {
    const days = computeTimetableDays(null);
    days[9].fajr = '07:09';
    expect(checkStartTimes(days).warnings).toEqual([
      {
        type: 'unusual_time',
        dayCount: 1,
        dateRanges: [{ firstDate: '2027-01-10', lastDate: '2027-01-10' }],
        prayers: ['fajr'],
      },
    ]);
  });

  it('warns of start times that are given as iqama times', () => {
    const days = computeTimetableDays(null).map(({ sunrise, ...day }) => day);
    expect(checkTimetable(days, MOSQUE, 'iqama').warnings).toMatchObject([
      { type: 'unusual_time', dayCount: 31 },
    ]);
  });

  it('warns of iqama times that are given as start times', () => {
    const day = { date: '2027-01-15', fajr: '07:15', dhuhr: '13:30', maghrib: '17:05' };
    expect(checkStartTimes([day]).warnings).toMatchObject([{ prayers: ['dhuhr'] }]);
  });
});
