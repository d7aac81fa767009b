import * as Haptics from 'expo-haptics';

// Feedback is optional, and a phone without a vibrator rejects the call.
const ignoreFailure = () => undefined;

export const haptics = {
  tick: () => Haptics.selectionAsync().catch(ignoreFailure),
  notifySuccess: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreFailure),
  notifyError: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreFailure),
};
