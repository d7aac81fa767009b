import { i18n } from '../../../src/locales/i18n.js';
import { formatDate, formatNumber, parseTypedTime } from '../../../src/utils/format.js';
import { describeOpenStatus } from '../../../src/utils/openStatusText.js';
import { getPhoneUrl } from '../../../src/utils/placeLinks.js';
import { getDisplayName } from '../../../src/utils/placeNames.js';

const t = i18n.getFixedT('en');

it.each([
  ['930', '09:30'],
  ['9.30', '09:30'],
  ['1745', '17:45'],
  ['٠٩٣٠', '09:30'],
  ['18', '18:00'],
  ['24:00', '00:00'],
  ['2560', null],
  ['', null],
])('parses the typed time %j as %j', (text, expectedTime) => {
  expect(parseTypedTime(text)).toBe(expectedTime);
});

it('writes Arabic dates with Western digits', () => {
  expect(formatDate('2027-01-13', 'ar', 'dayMonth')).toBe('13 يناير');
});

it('writes prices the local way', () => {
  expect(formatNumber(12.5, 'de', 'price')).toBe('12,50\u00a0€');
});

it('leaves the trunk prefix out of a phone link', () => {
  expect(getPhoneUrl('+31 (0)20 000-0000')).toBe('tel:+31200000000');
});

it('names an unnamed mosque with the translated word', () => {
  expect(getDisplayName({ name: null, category: 'mosque' }, i18n.getFixedT('tr'), 'tr')).toBe(
    'Cami',
  );
});

it.each([
  ['2027-01-13T10:00+01:00', 'Opens 18:00'],
  ['2027-01-13T19:00+01:00', 'Open until 02:00'],
  ['2027-01-14T01:40+01:00', 'Closes in 20 min'],
  ['2027-01-14T02:00+01:00', 'Opens Wed 18:00'],
])('describes Wednesday 18:00 to 02:00 at %s as "%s"', (time, expectedLabel) => {
  const place = {
    timeZone: 'Europe/Amsterdam',
    hours: { wed: [{ open: '18:00', close: '02:00' }] },
  };
  expect(describeOpenStatus(place, new Date(time), t).label).toBe(expectedLabel);
});

it('keeps a name in two scripts in its own order in Arabic', () => {
  const name = 'Sample e.V. مسجد';
  expect(getDisplayName({ name }, i18n.getFixedT('ar'), 'ar')).toBe(`\u2066${name}\u2069`);
});
