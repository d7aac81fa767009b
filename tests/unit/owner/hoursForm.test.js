import { findHoursProblem, HOURS_FORM } from '../../../src/screens/owner/hours/hoursForm.js';

const CLOSED_WEEK = { mon: [], tue: [], wed: [], thu: [], fri: [], sat: [], sun: [] };

function createDays(fridayIntervals, mode = 'open') {
  const { days } = HOURS_FORM.toValues({ hours: CLOSED_WEEK });
  const intervals = fridayIntervals.map(([open, close]) => ({ open, close }));
  return { ...days, fri: { mode, intervals } };
}

describe('HOURS_FORM', () => {
  it.each([
    null,
    CLOSED_WEEK,
    { ...CLOSED_WEEK, mon: [{ open: '00:00', close: '24:00' }] },
    { ...CLOSED_WEEK, tue: [{ open: '18:00', close: '24:00' }] },
    { ...CLOSED_WEEK, sun: [{ open: '20:00', close: '03:00' }] },
  ])('returns untouched hours unchanged (%#)', (hours) => {
    expect(HOURS_FORM.toEdit(HOURS_FORM.toValues({ hours }))).toEqual({ hours });
  });

  it('completes typed times and sorts the intervals', () => {
    const days = createDays([
      ['1430', '0'],
      ['9', '12.30'],
    ]);
    expect(HOURS_FORM.toEdit({ isKnown: true, days }).hours.fri).toEqual([
      { open: '09:00', close: '12:30' },
      { open: '14:30', close: '24:00' },
    ]);
  });
});

describe('findHoursProblem', () => {
  it('names the day with an incomplete interval', () => {
    expect(findHoursProblem(createDays([['9', '']]))).toEqual({
      weekday: 'fri',
      kind: 'invalidTime',
    });
  });

  it('ignores what was typed for a day that is now closed', () => {
    expect(findHoursProblem(createDays([['9', '']], 'closed'))).toBeNull();
  });

  it.each([
    ['12:59', { weekday: 'fri', kind: 'overlap' }],
    ['13:00', null],
  ])('after an interval until 13:00, one from %s gives %j', (open, expectedProblem) => {
    const days = createDays([
      ['09:00', '13:00'],
      [open, '18:00'],
    ]);
    expect(findHoursProblem(days)).toEqual(expectedProblem);
  });
});
