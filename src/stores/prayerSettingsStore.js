import { DEFAULT_PRAYER_SETTINGS } from '../utils/prayerTimes.js';
import { createPersistedStore } from './createStore.js';

export const usePrayerSettingsStore = createPersistedStore(DEFAULT_PRAYER_SETTINGS, {
  name: 'prayerSettings',
  version: 1,
});

export function updatePrayerSettings(changes) {
  usePrayerSettingsStore.setState(changes);
}
