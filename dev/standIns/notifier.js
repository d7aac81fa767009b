import { createEmitter } from './createEmitter.js';

/** Records what is scheduled. `answer` is the permission status after the user is asked. */
export function createFakeNotifier({
  status = 'undetermined',
  answer = 'granted',
  hasExactAlarmSetting = false,
  isFailing = false,
  isLaunchedByTap = false,
} = {}) {
  const taps = createEmitter();
  const pendingById = new Map();
  const notifier = {
    status,
    isFailing,
    requestCount: 0,
    exactAlarmSettingOpenCount: 0,
    tapNotification: taps.emit,
    listScheduled: () =>
      [...pendingById.values()].sort((first, second) => first.time - second.time),

    permissionStatus: async () => notifier.status,
    async requestPermission() {
      notifier.requestCount += 1;
      notifier.status = answer;
      return answer;
    },
    async setChannelName(name) {
      notifier.channelName = name;
    },
    async schedule(notification) {
      if (notifier.isFailing) throw new Error(`Failed to schedule notification ${notification.id}`);
      pendingById.set(notification.id, notification);
    },
    async cancelAll({ exceptIds = [] } = {}) {
      for (const id of pendingById.keys()) {
        if (!exceptIds.includes(id)) pendingById.delete(id);
      }
    },
    subscribeToTaps(listener) {
      if (isLaunchedByTap) listener();
      return taps.subscribe(listener);
    },
    hasExactAlarmSetting: () => hasExactAlarmSetting,
    async openExactAlarmSetting() {
      notifier.exactAlarmSettingOpenCount += 1;
    },
  };
  return notifier;
}
