import { findOverlappingWeekday, getOpenStatus, WEEKDAYS } from '../../../domain/openingHours.js';

const SUNDAY_23_00 = 6 * 1440 + 23 * 60;
const WHOLE_DAY = [{ open: '00:00', close: '24:00' }];

it('reports missing hours as unknown', () => {
  expect(getOpenStatus(null, 0).state).toBe('unknown');
});

it('has no next change when open all week', () => {
  const hours = Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, WHOLE_DAY]));
  expect(getOpenStatus(hours, SUNDAY_23_00)).toEqual({ state: 'open', nextChange: null });
});

it('closes on Monday for an interval that starts on Sunday', () => {
  const { nextChange } = getOpenStatus({ sun: [{ open: '18:00', close: '02:00' }] }, SUNDAY_23_00);
  expect(nextChange).toEqual({ weekday: 'mon', time: '02:00', minutesUntil: 180, daysUntil: 1 });
});

it('joins intervals that touch', () => {
  const { nextChange } = getOpenStatus(
    { mon: WHOLE_DAY, tue: [{ open: '00:00', close: '10:00' }] },
    60,
  );
  expect(nextChange).toMatchObject({ weekday: 'tue', time: '10:00' });
});

it('finds an overlap from Sunday night into Monday', () => {
  const hours = {
    sun: [{ open: '20:00', close: '09:00' }],
    mon: [{ open: '08:00', close: '12:00' }],
  };
  expect(findOverlappingWeekday(hours)).toBe('mon');
});

it('accepts intervals that only touch', () => {
  const hours = {
    mon: [
      { open: '08:00', close: '12:00' },
      { open: '12:00', close: '18:00' },
    ],
  };
  expect(findOverlappingWeekday(hours)).toBeNull();
});
