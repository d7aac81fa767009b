// `npm test` runs this file again with the process in Amsterdam, Istanbul, UTC and New York.

import { getLocalTime } from '../../../domain/timeZones.js';
import { getHijriDate } from '../../../src/utils/hijriDate.js';
import {
  findFastingEvent,
  findNextEventIndex,
  listSurroundingEvents,
} from '../../../src/utils/prayerSchedule.js';
import { computePrayerTimes, DEFAULT_PRAYER_SETTINGS } from '../../../src/utils/prayerTimes.js';
import { AMSTERDAM, formatTimes } from './locations.js';

function listUpcomingEvents(isoTime, location = AMSTERDAM) {
  const now = new Date(isoTime);
  const today = getLocalTime(now, location.timeZone).date;
  const events = listSurroundingEvents(location, DEFAULT_PRAYER_SETTINGS, today);
  return events.slice(findNextEventIndex(events, now));
}

describe('the times of a calendar date', () => {
  it.each([
    ['2027-01-01', '2027-01-01T11:45:00Z'],
    ['2027-03-14', '2027-03-14T11:51:00Z'],
    ['2027-03-28', '2027-03-28T11:47:00Z'],
    ['2027-10-31', '2027-10-31T11:25:00Z'],
    ['2027-12-31', '2027-12-31T11:44:00Z'],
  ])('put Dhuhr of %s at %s', (date, expected) => {
    expect(computePrayerTimes({ ...AMSTERDAM, date }).dhuhr).toEqual(new Date(expected));
  });

  it('put Dhuhr on the same date with Diyanet', () => {
    const { dhuhr } = computePrayerTimes({ ...AMSTERDAM, date: '2027-03-28', method: 'Diyanet' });
    expect(dhuhr).toEqual(new Date('2027-03-28T11:51:00Z'));
  });

  it.each([
    ['2027-03-27', '12:47'],
    ['2027-03-28', '13:47'],
    ['2027-10-30', '13:25'],
    ['2027-10-31', '12:25'],
  ])('follow daylight saving: Dhuhr of %s reads %s', (date, expected) => {
    expect(formatTimes(computePrayerTimes({ ...AMSTERDAM, date })).dhuhr).toBe(expected);
  });
});

describe('the next prayer in Amsterdam', () => {
  it.each([
    ['a second before Asr', '2027-01-10T14:31:59+01:00', 'asr', '2027-01-10'],
    ['at Asr', '2027-01-10T14:32:00+01:00', 'maghrib', '2027-01-10'],
    ['between Fajr and sunrise', '2027-01-10T07:30:00+01:00', 'dhuhr', '2027-01-10'],
    ['after Isha', '2027-01-10T19:00:00+01:00', 'fajr', '2027-01-11'],
    ['on New Year’s Eve', '2027-12-31T23:59:00+01:00', 'fajr', '2028-01-01'],
    ['before midnight in June', '2027-06-21T23:59:00+02:00', 'isha', '2027-06-21'],
    ['after midnight in June', '2027-06-22T00:01:00+02:00', 'isha', '2027-06-21'],
    ['after the late Isha', '2027-06-22T00:10:00+02:00', 'fajr', '2027-06-22'],
    ['before the clocks go forward', '2027-03-28T01:59:00+01:00', 'fajr', '2027-03-28'],
    ['after the clocks go forward', '2027-03-28T05:45:00+02:00', 'dhuhr', '2027-03-28'],
    ['in the repeated hour', '2027-10-31T02:30:00+01:00', 'fajr', '2027-10-31'],
    ['late on the 25-hour day', '2027-10-31T23:30:00+01:00', 'fajr', '2027-11-01'],
  ])('%s (%s) is %s of %s', (_, now, prayer, date) => {
    expect(listUpcomingEvents(now)[0]).toMatchObject({ prayer, date });
  });

  it.each(['Europe/Istanbul', 'UTC', 'America/New_York', 'Pacific/Kiritimati'])(
    'is the same for a current position on a phone set to %s',
    (timeZone) => {
      const [event] = listUpcomingEvents('2027-06-22T00:01:00+02:00', { ...AMSTERDAM, timeZone });
      expect(event.time).toEqual(new Date('2027-06-22T00:09:00+02:00'));
    },
  );
});

describe('the Hijri date', () => {
  it.each([
    ['2027-01-10', 0, { year: 1448, month: 8, day: 2 }],
    ['2027-02-08', 0, { year: 1448, month: 9, day: 1 }],
    ['2027-02-08', 2, { year: 1448, month: 9, day: 3 }],
    ['2027-02-08', -1, { year: 1448, month: 8, day: 30 }],
    ['2027-03-28', 0, { year: 1448, month: 10, day: 20 }],
    ['2027-06-06', 0, { year: 1449, month: 1, day: 1 }],
  ])('of %s with correction %i is %j', (date, correctionDays, expected) => {
    expect(getHijriDate(date, correctionDays)).toEqual(expected);
  });
});

describe('the Ramadan countdown', () => {
  it.each([
    ['on the eve of Ramadan', '2027-02-07T20:00:00+01:00', 'fajr', '2027-02-08'],
    ['during the fast', '2027-02-08T10:00:00+01:00', 'maghrib', '2027-02-08'],
    ['after iftar', '2027-02-08T18:00:00+01:00', 'fajr', '2027-02-09'],
  ])('%s (%s) runs to %s of %s', (_, now, prayer, date) => {
    expect(findFastingEvent(listUpcomingEvents(now), 0)).toMatchObject({ prayer, date });
  });

  it.each([
    ['on the day before Ramadan', '2027-02-07T12:00:00+01:00', 0],
    ['on the eve of Eid', '2027-03-08T20:00:00+01:00', 0],
    ['when the community starts a day later', '2027-02-08T10:00:00+01:00', -1],
  ])('is absent %s', (_, now, hijriCorrection) => {
    expect(findFastingEvent(listUpcomingEvents(now), hijriCorrection)).toBeNull();
  });
});
