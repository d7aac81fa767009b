import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { navigationRef, openTab } from '../navigation/navigationRef.js';
import {
  refreshReminders,
  setPermissionStatus,
  useReminderStatusStore,
  useReminderStore,
} from '../stores/reminderStore.js';
import { listReminderNotifications } from '../utils/reminderNotifications.js';
import { createReminderScheduler } from '../utils/reminderScheduler.js';
import { useForeground } from './useForeground.js';
import { usePrayerSettings } from './usePrayerSettings.js';
import { useServices } from './useServices.js';
import { useToday } from './useToday.js';
import { useUserLocation } from './useUserLocation.js';

function openPrayerTimes() {
  if (navigationRef.isReady()) {
    openTab('Prayer');
    return;
  }
  // A tap that launches the app arrives before the navigator is mounted.
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    openTab('Prayer');
  });
}

function setSchedulingFailed(hasSchedulingFailed) {
  useReminderStatusStore.setState({ hasSchedulingFailed });
}

/** Keeps the phone's pending notifications equal to the user's reminders, and handles their taps. */
export function useReminderSync() {
  const { t } = useTranslation();
  const { clock, notifier } = useServices();
  const location = useUserLocation();
  const settings = usePrayerSettings();
  const today = useToday(location.timeZone);
  const reminders = useReminderStore((state) => state.reminders);
  const isGranted = useReminderStatusStore((state) => state.permissionStatus === 'granted');
  const refreshCount = useReminderStatusStore((state) => state.refreshCount);
  const reschedule = useMemo(() => createReminderScheduler(notifier), [notifier]);

  useForeground(refreshReminders);

  useEffect(() => notifier.subscribeToTaps(openPrayerTimes), [notifier]);

  useEffect(() => {
    notifier.permissionStatus().then(setPermissionStatus, () => setSchedulingFailed(true));
  }, [notifier, refreshCount]);

  // `t` changes with the language. `today` and `refreshCount` move the seven days forward.
  useEffect(() => {
    if (!isGranted) return;
    reschedule({
      channelName: t('reminder.channelName'),
      listNotifications: () =>
        listReminderNotifications({ location, settings, reminders, now: clock.now(), t }),
    }).then(
      () => setSchedulingFailed(false),
      () => setSchedulingFailed(true),
    );
  }, [clock, isGranted, location, refreshCount, reminders, reschedule, settings, t, today]);
}
