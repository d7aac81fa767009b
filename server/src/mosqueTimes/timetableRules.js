import { getWeekdayIndex } from '../../../domain/calendarDate.js';
import {
  findEarlyIqama,
  findTimeFault,
  FRIDAY_INDEX,
  isPossibleTime,
  TIMETABLE_LIMITS,
} from '../../../domain/mosqueTimes.js';
import { createParameterError } from '../errors.js';
import { createTimeFaultError, createTimetableError } from './timetableError.js';

function assertDateInRange(date, now) {
  const { yearsFromToday } = TIMETABLE_LIMITS;
  if (Math.abs(Number(date.slice(0, 4)) - now.getUTCFullYear()) <= yearsFromToday) return;
  const message = `date must be within ${yearsFromToday} years of today, received ${date}`;
  throw createTimetableError('timetable_date_range', message, { date, years: yearsFromToday });
}

/** Throws unless `days` are ascending and each has its times in order. */
export function assertValidDays(days, kind, now) {
  days.forEach((day, index) => {
    const { date } = day;
    assertDateInRange(date, now);
    if (index > 0 && date <= days[index - 1].date) {
      throw createParameterError('days', `must be in ascending order, received ${date} late`);
    }
    if (day.jumuah && getWeekdayIndex(date) !== FRIDAY_INDEX) {
      throw createParameterError('jumuah', `must be on a Friday, received it on ${date}`);
    }
    if (day.sunrise && kind === 'iqama') {
      throw createParameterError('sunrise', `has no iqama, received one on ${date}`);
    }
    const fault = findTimeFault(day, kind);
    if (fault) throw createTimeFaultError(fault, { date, value: day[fault.prayer] });
  });
}

export function assertIqamaAfterStart(startTimes, iqamaTimes) {
  const prayer = findEarlyIqama(startTimes, iqamaTimes);
  if (!prayer) return;
  const message = `the ${prayer} iqama must not be before its start ${startTimes[prayer]}`;
  throw createTimetableError('iqama_before_start', message, { prayer, value: iqamaTimes[prayer] });
}

export function assertPossibleTime(prayer, clockTime) {
  if (!isPossibleTime(prayer, clockTime)) {
    throw createTimeFaultError({ prayer }, { value: clockTime });
  }
}

export function assertAcknowledged(warnings, acknowledgedWarnings = []) {
  const openWarnings = warnings.filter(({ type }) => !acknowledgedWarnings.includes(type));
  if (openWarnings.length === 0) return;
  throw createTimetableError(
    'timetable_unacknowledged',
    `acknowledgedWarnings must include ${openWarnings.map(({ type }) => type).join(', ')}`,
    { warnings },
  );
}
