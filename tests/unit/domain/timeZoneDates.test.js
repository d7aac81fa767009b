import { addDays, isValidDate } from '../../../domain/calendarDate.js';
import { getInstant, getLocalTime } from '../../../domain/timeZones.js';

it.each([
  ['2027-01-12T23:00Z', '2027-01-13', '00:00'],
  ['2027-03-28T00:59Z', '2027-03-28', '01:59'],
  ['2027-03-28T01:00Z', '2027-03-28', '03:00'],
  ['2027-10-31T00:59Z', '2027-10-31', '02:59'],
  ['2027-10-31T01:00Z', '2027-10-31', '02:00'],
])('reads %s in Amsterdam as %s %s', (instant, date, time) => {
  expect(getLocalTime(new Date(instant), 'Europe/Amsterdam')).toMatchObject({ date, time });
});

it.each([
  ['2027-03-28', 90, '2027-03-28T00:30Z'],
  ['2027-03-28', 720, '2027-03-28T10:00Z'],
  ['2027-10-31', 0, '2027-10-30T22:00Z'],
])('finds the instant of %s at minute %i in Berlin', (date, minuteOfDay, expectedInstant) => {
  expect(getInstant(date, minuteOfDay, 'Europe/Berlin')).toEqual(new Date(expectedInstant));
});

it('adds days across a daylight-saving change', () => {
  expect(addDays('2027-03-27', 5)).toBe('2027-04-01');
});

it.each(['2027-02-31', '2027-13-01', '27-01-01'])('rejects the date %s', (date) => {
  expect(isValidDate(date)).toBe(false);
});
