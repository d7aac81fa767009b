import { addDays } from '../../../domain/calendarDate.js';
import { parseClockTime } from '../../../domain/clockTime.js';
import { computePrayerTimes } from '../../../src/utils/prayerTimes.js';
import { countMinutesBetween, formatTimes } from './locations.js';

const POSITIONS = {
  Berlin: { lat: 52.524, lng: 13.411 },
  Hamburg: { lat: 53.551, lng: 9.993 },
  Nuremberg: { lat: 49.45, lng: 11.08 },
  'Weil am Rhein': { lat: 47.59, lng: 7.62 },
};

function computeTimes(position, date) {
  return computePrayerTimes({ ...position, date, method: 'Diyanet' });
}

describe('the Diyanet method', () => {
  // Published times for each part of the formula: winter, an equinox, both transitions, high summer
  // in two years, and a latitude that keeps a true dawn all year.
  it.each([
    ['Berlin', '2027-01-15', '06:07 08:03 12:21 14:06 16:28 18:11'],
    ['Berlin', '2027-03-20', '04:14 06:03 12:19 15:34 18:25 20:00'],
    ['Hamburg', '2027-05-01', '03:47 05:39 13:22 17:25 20:55 22:35'],
    ['Berlin', '2026-06-21', '03:10 04:36 13:13 17:37 21:40 22:57'],
    ['Berlin', '2027-06-21', '03:15 04:36 13:13 17:37 21:40 22:52'],
    ['Hamburg', '2027-08-15', '03:57 05:51 13:30 17:30 20:58 22:42'],
    ['Nuremberg', '2026-06-21', '03:35 05:02 13:23 17:40 21:33 22:51'],
    ['Weil am Rhein', '2026-06-01', '03:47 05:29 13:32 17:44 21:26 23:03'],
    ['Weil am Rhein', '2026-07-15', '03:48 05:40 13:41 17:51 21:31 23:03'],
  ])('is within 2 minutes of the table of %s on %s', (city, date, expectedTimes) => {
    const times = Object.values(formatTimes(computeTimes(POSITIONS[city], date)));
    const errors = expectedTimes
      .split(' ')
      .map((expected, index) => Math.abs(parseClockTime(times[index]) - parseClockTime(expected)));
    expect(Math.max(...errors)).toBeLessThanOrEqual(2);
  });

  it('moves Fajr and Isha by at most 5 minutes a day from 47° to 55° N', () => {
    const changes = [];
    for (let lat = 47; lat <= 55; lat += 0.5) {
      const days = Array.from({ length: 200 }, (_, dayIndex) =>
        computeTimes({ lat, lng: 10 }, addDays('2027-03-15', dayIndex)),
      );
      for (const prayer of ['fajr', 'isha']) {
        const getChange = (times, index) =>
          countMinutesBetween(days[index][prayer], times[prayer]) - 1440;
        changes.push(...days.slice(1).map(getChange));
      }
    }
    expect(Math.max(...changes.map(Math.abs))).toBeLessThanOrEqual(5);
  });

  it('moves the midsummer Fajr by at most 3 minutes a kilometre from 47° to 55° N', () => {
    const times = Array.from(
      { length: 801 },
      (_, index) => computeTimes({ lat: 47 + index / 100, lng: 10 }, '2027-06-21').fajr,
    );
    const changes = times.slice(1).map((time, index) => countMinutesBetween(times[index], time));
    expect(Math.max(...changes.map(Math.abs))).toBeLessThanOrEqual(3);
  });

  it('uses the true dawn in summer south of 45° N', () => {
    const istanbul = { lat: 41.01, lng: 28.98 };
    const trueFajr = computePrayerTimes({ ...istanbul, date: '2027-06-21' }).fajr;
    const difference = countMinutesBetween(trueFajr, computeTimes(istanbul, '2027-06-21').fajr);
    expect(Math.abs(difference)).toBeLessThanOrEqual(1);
  });
});
