import { WEEKDAYS } from '../../../domain/openingHours.js';

/** Applies `usualIntervals`, such as '09:00-12:00 14:00-18:00', to each day without an exception. */
function createWeek(usualIntervals, exceptions = {}) {
  const parseIntervals = (text) =>
    [...text.matchAll(/(\S+)-(\S+)/g)].map(([, open, close]) => ({ open, close }));
  return Object.fromEntries(
    WEEKDAYS.map((weekday) => [weekday, parseIntervals(exceptions[weekday] ?? usualIntervals)]),
  );
}

export const SAMPLE_HOURS = {
  dawnToNight: createWeek('05:00-23:00'),
  lunchToLate: createWeek('12:00-22:30', { fri: '14:30-23:00', sat: '12:00-23:00' }),
  pastMidnight: createWeek('16:00-01:00', { fri: '16:00-03:00', sat: '16:00-03:00' }),
  lunchAndDinner: createWeek('11:30-14:30 17:00-22:00', { mon: '' }),
  always: createWeek('00:00-24:00'),
  early: createWeek('06:30-18:00', { sun: '08:00-14:00' }),
  fridayBreak: createWeek('08:30-19:00', { fri: '08:30-12:30 14:30-19:00', sun: '' }),
  shop: createWeek('08:00-21:00', { sun: '10:00-18:00' }),
  office: createWeek('08:30-12:30 13:30-17:00', { sat: '', sun: '' }),
  weekend: createWeek('', { sat: '09:30-14:00', sun: '09:30-14:00' }),
};
