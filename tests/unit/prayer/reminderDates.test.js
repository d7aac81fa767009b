// `npm test` runs this file again with the process in Amsterdam, Istanbul, UTC and New York.

import { i18n } from '../../../src/locales/i18n.js';
import {
  computePrayerTimes,
  DEFAULT_PRAYER_SETTINGS,
  PRAYERS,
} from '../../../src/utils/prayerTimes.js';
import { listReminderNotifications } from '../../../src/utils/reminderNotifications.js';
import { AMSTERDAM, countMinutesBetween } from './locations.js';

const ALL_PRAYERS = { fajr: 30, dhuhr: 0, asr: 5, maghrib: 10, isha: 0 };

/** `offsets` holds the minutes of each enabled prayer. */
function listNotifications(isoTime, offsets) {
  return listReminderNotifications({
    location: AMSTERDAM,
    settings: DEFAULT_PRAYER_SETTINGS,
    reminders: Object.fromEntries(
      PRAYERS.map((prayer) => [
        prayer,
        { enabled: prayer in offsets, offsetMin: offsets[prayer] ?? 0 },
      ]),
    ),
    now: new Date(isoTime),
    t: i18n.t,
  });
}

describe('listReminderNotifications', () => {
  it('returns nothing when every reminder is off', () => {
    expect(listNotifications('2027-01-10T12:00:00+01:00', {})).toEqual([]);
  });

  it('names only the prayer and its time', () => {
    expect(listNotifications('2027-01-10T12:00:00+01:00', { maghrib: 10 })[0]).toEqual({
      id: '2027-01-10-maghrib',
      time: new Date('2027-01-10T16:39:00+01:00'),
      title: 'Maghrib 16:49',
      body: 'In 10 minutes.',
    });
  });

  it.each([
    '2027-01-10T00:00:00+01:00',
    '2027-01-10T23:59:00+01:00',
    '2027-03-27T23:30:00+01:00',
    '2027-06-22T00:01:00+02:00',
    '2027-10-30T12:00:00+02:00',
  ])('at %s returns 7 future reminders of each prayer and one notice', (now) => {
    const notifications = listNotifications(now, ALL_PRAYERS);
    const futureIds = notifications.filter(({ time }) => time > new Date(now)).map(({ id }) => id);
    expect(notifications).toHaveLength(36);
    expect(new Set(futureIds).size).toBe(36);
  });

  it('starts tomorrow when the offset has passed although the prayer has not', () => {
    expect(listNotifications('2027-01-10T16:39:00+01:00', { maghrib: 10 })[0].id).toBe(
      '2027-01-11-maghrib',
    );
  });

  it('keeps the Isha that is still to come after midnight', () => {
    expect(listNotifications('2027-06-22T00:01:00+02:00', { isha: 5 })[0]).toMatchObject({
      id: '2027-06-21-isha',
      time: new Date('2027-06-22T00:04:00+02:00'),
    });
  });

  it.each(['2027-03-28', '2027-10-31'])(
    'keeps the offset on the daylight-saving day %s',
    (date) => {
      const [reminder] = listNotifications(`${date}T00:00:00Z`, { fajr: 30 });
      const { fajr } = computePrayerTimes({ ...AMSTERDAM, date });
      expect(countMinutesBetween(reminder.time, fajr)).toBe(30);
    },
  );

  it('asks the user to open the app on the evening before the last reminder', () => {
    const [lastReminder, notice] = listNotifications('2027-01-10T12:00:00+01:00', {
      fajr: 0,
    }).slice(-2);
    expect(lastReminder.id).toBe('2027-01-17-fajr');
    expect(notice).toMatchObject({
      time: new Date('2027-01-16T18:00:00+01:00'),
      body: 'Open Mahalla to keep them coming.',
    });
  });
});
