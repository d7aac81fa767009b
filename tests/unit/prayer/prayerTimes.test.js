import fc from 'fast-check';
import { addDays } from '../../../domain/calendarDate.js';
import {
  computePrayerTimes,
  HIGH_LATITUDE_RULES,
  METHODS,
  TIME_NAMES,
} from '../../../src/utils/prayerTimes.js';
import { AMSTERDAM, countMinutesBetween, formatTimes } from './locations.js';

const WINTER_DAY = { ...AMSTERDAM, date: '2027-01-10' };
const MIDSUMMER_DAY = { ...AMSTERDAM, date: '2027-06-21' };

/** Returns the dates of 2027 on which a time is invalid or not before the next, Fajr included. */
function listDisorderedDates(options, minimumNightMinutes = 1) {
  const dates = Array.from({ length: 366 }, (_, dayIndex) => addDays('2027-01-01', dayIndex));
  const days = dates.map((date) => computePrayerTimes({ ...options, date }));
  return dates.slice(0, -1).filter((_, dayIndex) => {
    const times = [...TIME_NAMES.map((name) => days[dayIndex][name]), days[dayIndex + 1].fajr];
    const isOrdered = times.slice(1).every((time, index) => times[index] < time);
    return !isOrdered || countMinutesBetween(...times.slice(-2)) < minimumNightMinutes;
  });
}

describe('computePrayerTimes', () => {
  it('uses Muslim World League by default', () => {
    expect(formatTimes(computePrayerTimes(WINTER_DAY))).toEqual({
      fajr: '06:43',
      sunrise: '08:47',
      dhuhr: '12:49',
      asr: '14:32',
      maghrib: '16:49',
      isha: '18:47',
    });
  });

  it('uses the twilight-angle rule by default', () => {
    expect(formatTimes(computePrayerTimes(MIDSUMMER_DAY))).toMatchObject({
      fajr: '03:08',
      isha: '00:09',
    });
  });

  it('returns whole minutes', () => {
    expect(computePrayerTimes(MIDSUMMER_DAY).isha).toEqual(new Date('2027-06-21T22:09:00.000Z'));
  });

  it('puts Isha a seventh of the night after Maghrib under that rule', () => {
    const times = computePrayerTimes({ ...MIDSUMMER_DAY, highLatitudeRule: 'SeventhOfTheNight' });
    // The night runs from 22:06 to 05:18, which is 432 minutes.
    expect(countMinutesBetween(times.maghrib, times.isha)).toBe(62);
  });

  it.each(['MuslimWorldLeague', 'Diyanet'])('makes Hanafi Asr later with %s', (method) => {
    const standardTimes = computePrayerTimes({ ...MIDSUMMER_DAY, method });
    const hanafiTimes = computePrayerTimes({ ...MIDSUMMER_DAY, method, asrSchool: 'hanafi' });
    expect(countMinutesBetween(standardTimes.asr, hanafiTimes.asr)).toBeGreaterThan(60);
  });

  it('puts the Fajr of UOIF at 12°, about 40 minutes after that at 18°', () => {
    const { fajr } = computePrayerTimes({ ...WINTER_DAY, method: 'UOIF' });
    expect(countMinutesBetween(computePrayerTimes(WINTER_DAY).fajr, fajr)).toBeCloseTo(40, -1);
  });

  it.each([
    ['2027-02-07', 0, 90],
    ['2027-02-08', 0, 120],
    ['2027-02-08', -1, 90],
    ['2027-03-09', 0, 90],
  ])(
    'with Umm al-Qura on %s and Hijri correction %i, puts Isha %i minutes after Maghrib',
    (date, hijriCorrection, expected) => {
      const times = computePrayerTimes({
        ...AMSTERDAM,
        date,
        method: 'UmmAlQura',
        hijriCorrection,
      });
      expect(countMinutesBetween(times.maghrib, times.isha)).toBe(expected);
    },
  );

  it('moves only the adjusted times', () => {
    const times = computePrayerTimes({ ...WINTER_DAY, adjustments: { fajr: -3, maghrib: 5 } });
    expect(formatTimes(times)).toMatchObject({ fajr: '06:40', maghrib: '16:54', isha: '18:47' });
  });

  it.each([
    [{ lat: 91 }, 'lat must be within ±90'],
    [{ lng: undefined }, 'lng within ±180'],
    [{ date: '2027-02-30' }, 'received 2027-02-30'],
    [{ method: 'Turkey' }, 'method must be one of'],
  ])('rejects %j', (options, expectedMessage) => {
    expect(() => computePrayerTimes({ ...WINTER_DAY, ...options })).toThrow(expectedMessage);
  });
});

describe('the order of the times, with Isha before the next Fajr, on every day of a year', () => {
  // The box around the Netherlands, Belgium and Germany.
  const optionsArbitrary = fc.record({
    lat: fc.integer({ min: 47_200, max: 55_100 }).map((value) => value / 1000),
    lng: fc.integer({ min: 2500, max: 15_100 }).map((value) => value / 1000),
    asrSchool: fc.constantFrom('standard', 'hanafi'),
    highLatitudeRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
  });
  const examples = [[{ lat: 47.27, lng: 10.18 }], [{ lat: 55.06, lng: 8.42 }]];

  it.each(METHODS)('holds in the three countries with %s', (method) => {
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        // Only MiddleOfTheNight lets Isha come close to the next Fajr.
        const minimumNightMinutes = options.highLatitudeRule === 'MiddleOfTheNight' ? 1 : 120;
        expect(listDisorderedDates({ ...options, method }, minimumNightMinutes)).toEqual([]);
      }),
      { seed: 1448, numRuns: 8, examples },
    );
  });

  describe.each([
    ['Tromsø', 69.65, 18.96],
    ['Longyearbyen', 78.22, 15.63],
    ['the North Pole', 90, 0],
    ['Ushuaia', -54.8, -68.3],
  ])('at %s', (_, lat, lng) => {
    it.each(['MuslimWorldLeague', 'Diyanet', 'UmmAlQura', 'MoonsightingCommittee'])(
      'holds with %s',
      (method) => {
        expect(listDisorderedDates({ lat, lng, method })).toEqual([]);
      },
    );
  });
});
