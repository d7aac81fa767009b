import { usePrayerSettingsStore } from '../stores/prayerSettingsStore.js';

/** Returns the user's settings, for `computePrayerTimes({ lat, lng, date, ...settings })`. */
export function usePrayerSettings() {
  return usePrayerSettingsStore();
}
