import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  computeOpenRanges,
  findOverlappingWeekday,
  WEEKDAYS,
} from '../../../domain/openingHours.js';
import { convertOpeningHours } from '../../src/placeImport/convertOpeningHours.js';
import { createHours, weeklyHoursArbitrary } from '../support/hours.js';

it.each([
  ['Mo 09:00-12:00,14:00-18:00', { mon: '09:00-12:00 14:00-18:00' }],
  ['Sa-Mo 10:00-24:00; Su off', { sat: '10:00-24:00', mon: '10:00-24:00' }],
  ['Fr 18:00-02:00', { fri: '18:00-02:00' }],
  ['Su 18:00-02:00', { sun: '18:00-02:00' }],
  ['Sa,Su 00:00-24:00', { sat: '00:00-24:00', sun: '00:00-24:00' }],
  ['24/7', Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, '00:00-24:00']))],
  ['Tu 09:00-17:00; PH off', { tue: '09:00-17:00' }],
  ['Tu 09:00-17:00; SH 10:00-12:00; PH open', { tue: '09:00-17:00' }],
  ['Tu 09:00-17:00; Dec 24-26,Jan 01 off', { tue: '09:00-17:00' }],
  ['closed', {}],
])('converts %s', (value, expectedIntervals) => {
  expect(convertOpeningHours(value)).toEqual(createHours(expectedIntervals));
});

it.each([
  undefined,
  'ask at the door',
  '"by appointment"',
  'Mo 09:00-12:00 open "by appointment"',
  'Mo-Su 17:00+',
  'sunrise-sunset',
  'Mo-Fr 09:00-17:00; Jul-Aug off',
  'Mo-Fr 09:00-17:00; Sa[1] 09:00-12:00',
  'week 01-53/2 Mo 09:00-12:00',
  'Mo off',
  'Tu-Su',
  'Mo 01:00-02:00,03:00-04:00,05:00-06:00,07:00-08:00,09:00-10:00,11:00-12:00,13:00-14:00',
])('gives unknown hours for %s', (value) => {
  expect(convertOpeningHours(value)).toBeNull();
});

it('keeps the open minutes of any weekly pattern, without overlaps', () => {
  const formatValue = (hours) =>
    WEEKDAYS.flatMap((weekday) =>
      hours[weekday].map(({ open, close }) => `${weekday.slice(0, 2)} ${open}-${close}`),
    ).join(', ');
  const hasOnlyNonEmptyIntervals = (hours) => {
    const intervals = Object.values(hours).flat();
    return intervals.length > 0 && intervals.every(({ open, close }) => open !== close);
  };

  const property = fc.property(weeklyHoursArbitrary.filter(hasOnlyNonEmptyIntervals), (hours) => {
    const convertedHours = convertOpeningHours(formatValue(hours));
    expect(computeOpenRanges(convertedHours)).toEqual(computeOpenRanges(hours));
    expect(findOverlappingWeekday(convertedHours)).toBeNull();
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});

it('gives valid hours or null for any sequence of tokens', () => {
  const timeArbitrary = fc
    .tuple(fc.nat(49), fc.constantFrom('00', '30', '59', '60'))
    .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`);
  const tokenArbitrary = fc.oneof(
    { weight: 4, arbitrary: fc.tuple(timeArbitrary, timeArbitrary).map((pair) => pair.join('-')) },
    { weight: 3, arbitrary: fc.constantFrom('Mo', 'Su', 'Sa-Tu', 'Mo-Su', 'Fr,Su', ';', ',') },
    { weight: 2, arbitrary: fc.constantFrom('off', '24/7', 'PH', '||', '+', '/30', 'Dec 25', '"') },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
  );
  let convertedCount = 0;

  const property = fc.property(fc.array(tokenArbitrary, { maxLength: 6 }), (tokens) => {
    const hours = convertOpeningHours(tokens.join(' '));
    if (hours === null) return;
    convertedCount += 1;
    expect(findOverlappingWeekday(hours)).toBeNull();
    for (const { open, close } of Object.values(hours).flat()) {
      expect(open).toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
      expect(close).toMatch(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
  expect(convertedCount).toBeGreaterThan(20);
});
