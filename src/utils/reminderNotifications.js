import { addDays } from '../../domain/calendarDate.js';
import { getInstant, getLocalTime } from '../../domain/timeZones.js';
import { listPrayerEvents } from './prayerSchedule.js';
import { addMinutes, PRAYERS } from './prayerTimes.js';

export const MAXIMUM_OFFSET_MINUTES = 30;

// 5 prayers for 7 days stay well below the 64 pending notifications that iOS keeps.
const REMINDER_DAY_COUNT = 7;
const RENEWAL_MINUTE_OF_DAY = 18 * 60;

/** @typedef {{ id: string, time: Date, title: string, body: string }} ScheduledNotification */

// A lock screen is public: the text holds a name and a time, and nothing about where the user is.
function createReminder({ prayer, date, time }, offsetMin, timeZone, t) {
  return {
    id: `${date}-${prayer}`,
    time: addMinutes(time, -offsetMin),
    title: `${t(`prayerName.${prayer}`)} ${getLocalTime(time, timeZone).time}`,
    body: offsetMin === 0 ? t('reminder.dueNow') : t('reminder.dueIn', { count: offsetMin }),
  };
}

/** Arrives on the evening before the last reminder, when the user is awake and can still act. */
function createRenewalNotice(lastReminder, timeZone, t) {
  const date = addDays(getLocalTime(lastReminder.time, timeZone).date, -1);
  return {
    id: 'renewal',
    time: getInstant(date, RENEWAL_MINUTE_OF_DAY, timeZone),
    title: t('reminder.renewalTitle'),
    body: t('reminder.renewalBody'),
  };
}

/**
 * Returns the next seven reminders of each enabled prayer, then the notice to open the app.
 *
 * @returns {ScheduledNotification[]} all after `now`; empty when no reminder is enabled
 */
export function listReminderNotifications({ location, settings, reminders, now, t }) {
  const enabledPrayers = PRAYERS.filter((prayer) => reminders[prayer].enabled);
  if (enabledPrayers.length === 0) return [];

  // Yesterday's Isha can be still to come, and tomorrow's Fajr reminder can be past already.
  const { timeZone } = location;
  const yesterday = addDays(getLocalTime(now, timeZone).date, -1);
  const events = listPrayerEvents(location, settings, yesterday, REMINDER_DAY_COUNT + 3);
  const notifications = enabledPrayers
    .flatMap((prayer) =>
      events
        .filter((event) => event.prayer === prayer)
        .map((event) => createReminder(event, reminders[prayer].offsetMin, timeZone, t))
        .filter((reminder) => reminder.time > now)
        .slice(0, REMINDER_DAY_COUNT),
    )
    .sort((first, second) => first.time - second.time);
  return [...notifications, createRenewalNotice(notifications.at(-1), timeZone, t)];
}
