import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

// Only local notifications are used: the push token functions throw in Expo Go on Android.

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;

// Without a handler, a reminder that is due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier = {
  /** Resolves to 'granted', 'undetermined' (the system can still ask) or 'denied'. Never prompts. */
  async permissionStatus() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  /** Resolves to 'granted' or 'denied'. Android 13 shows its prompt only after setChannelName. */
  async requestPermission() {
    const { status } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return status === 'granted' ? 'granted' : 'denied';
  },

  /** Creates or renames the channel that Android lists in the app's notification settings. */
  async setChannelName(name) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    });
  },

  /** Replaces a pending notification with the same `id`. */
  async schedule({ id, time, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // A time-sensitive notification passes an iOS Focus such as Sleep, which Fajr needs.
      content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL_ID,
      },
    });
  },

  async cancelAll({ exceptIds = [] } = {}) {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    await Promise.all(
      requests
        .filter(({ identifier }) => !exceptIds.includes(identifier))
        .map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
    );
  },

  /** Calls `listener` for each tap on a notification, including the one that launched the app. */
  subscribeToTaps(listener) {
    function handleTap() {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) handleTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },

  /** Without "Alarms & reminders" Android delivers late. expo-notifications cannot read the setting. */
  hasExactAlarmSetting: () => Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,

  async openExactAlarmSetting() {
    // Expo Go has no package name of this app, and then Android lists all apps.
    const packageName = Constants.expoConfig?.android?.package;
    try {
      await startActivityAsync(
        ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM,
        packageName ? { data: `package:${packageName}` } : {},
      );
    } catch {
      // Some manufacturers have no such page and put the switch on the app's own page.
      await Linking.openSettings();
    }
  },
};
