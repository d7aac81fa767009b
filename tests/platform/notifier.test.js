import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { notifier } from '../../src/platform/notifier.js';

jest.mock('expo-constants', () => ({
  expoConfig: { android: { package: 'org.example.mahalla' } },
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
// The Android preset lacks this package's native modules, so its enums are repeated here.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => {} })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const IS_ANDROID = Platform.OS === 'android';
const REMINDER = {
  id: '2027-01-13-maghrib',
  time: new Date('2027-01-13T15:43:00Z'),
  title: 'Maghrib 16:53',
  body: 'In 10 minutes.',
};
const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;

beforeEach(() => jest.clearAllMocks());

describe('notifier', () => {
  it('schedules with a date trigger on the reminder channel', async () => {
    await notifier.schedule(REMINDER);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: '2027-01-13-maghrib',
      content: {
        title: 'Maghrib 16:53',
        body: 'In 10 minutes.',
        sound: true,
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: 'date', date: REMINDER.time, channelId: 'reminders' },
    });
  });

  it('rejects when the system refuses to schedule', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Refused'));
    await expect(notifier.schedule(REMINDER)).rejects.toThrow('Refused');
  });

  it('creates a private channel of high importance, on Android only', async () => {
    await notifier.setChannelName('Herinneringen');
    const channel = {
      name: 'Herinneringen',
      importance: Notifications.AndroidImportance.HIGH,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    };
    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      IS_ANDROID ? [['reminders', channel]] : [],
    );
  });

  it.each([
    [undefined, [['a'], ['b']]],
    [{ exceptIds: ['a'] }, [['b']]],
  ])('cancelAll(%j) cancels %j', async (options, expectedCalls) => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'a' },
      { identifier: 'b' },
    ]);
    await notifier.cancelAll(options);
    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual(expectedCalls);
  });

  it.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
  ])('reports the permission %j as %s', async (response, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    expect(await notifier.permissionStatus()).toBe(expected);
  });

  it.each(['granted', 'denied'])('returns the answer %s to the prompt', async (status) => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });
    expect(await notifier.requestPermission()).toBe(status);
  });

  it('shows a reminder while the app is open', async () => {
    expect(await foregroundHandler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    notifier.subscribeToTaps(listener);
    Notifications.addNotificationResponseReceivedListener.mock.calls[0][0]();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports and clears the tap that launched the app', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: {} });
    notifier.subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it.each([
    [30, false],
    [31, IS_ANDROID],
  ])('on system version %i reports an exact alarm setting: %s', (version, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(version);
    expect(notifier.hasExactAlarmSetting()).toBe(expected);
  });

  it('opens the exact alarm setting of this app', async () => {
    await notifier.openExactAlarmSetting();
    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      {
        data: 'package:org.example.mahalla',
      },
    );
  });

  it('opens the app settings when the phone has no exact alarm page', async () => {
    startActivityAsync.mockRejectedValueOnce(new Error('No activity found'));
    await notifier.openExactAlarmSetting();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
