import { PRAYERS } from '../utils/prayerTimes.js';
import { createMemoryStore, createPersistedStore } from './createStore.js';

export const useReminderStore = createPersistedStore(
  {
    reminders: Object.fromEntries(
      PRAYERS.map((prayer) => [prayer, { enabled: false, offsetMin: 0 }]),
    ),
    hasOfferedExactAlarms: false,
  },
  { name: 'reminders', version: 1 },
);

export const useReminderStatusStore = createMemoryStore({
  /** 'granted', 'undetermined' or 'denied'. Null until the notifier has answered. */
  permissionStatus: null,
  hasSchedulingFailed: false,
  /** Raised to reschedule although no setting has changed. */
  refreshCount: 0,
});

export function updateReminder(prayer, changes) {
  useReminderStore.setState(({ reminders }) => ({
    reminders: { ...reminders, [prayer]: { ...reminders[prayer], ...changes } },
  }));
}

export function refreshReminders() {
  useReminderStatusStore.setState(({ refreshCount }) => ({
    refreshCount: refreshCount + 1,
    hasSchedulingFailed: false,
  }));
}

export function setPermissionStatus(status) {
  // After one refusal Android reports that it could ask again. That is still a refusal.
  useReminderStatusStore.setState(({ permissionStatus }) => ({
    permissionStatus:
      permissionStatus === 'denied' && status === 'undetermined' ? 'denied' : status,
  }));
}
