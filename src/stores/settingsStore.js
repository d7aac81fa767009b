import { createPersistedStore } from './createStore.js';

export const useSettingsStore = createPersistedStore(
  {
    /** Null follows the phone's language. */
    language: null,
    /** 'system', 'light' or 'dark' */
    themeMode: 'system',
    isCrashReportingEnabled: true,
  },
  { name: 'settings', version: 1 },
);

export function updateSettings(changes) {
  useSettingsStore.setState(changes);
}
