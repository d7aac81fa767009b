import { useAccountSync } from './hooks/useAccountSync.js';
import { useConnectionMonitor } from './hooks/useConnectionMonitor.js';
import { useFavouriteSync } from './hooks/useFavouriteSync.js';
import { useLocationSync } from './hooks/useLocationSync.js';
import { useReminderSync } from './hooks/useReminderSync.js';
import { useSavedCitySync } from './hooks/useSavedCitySync.js';
import { useHasLocation } from './stores/locationStore.js';

function TasksAfterOnboarding() {
  useLocationSync();
  useSavedCitySync();
  useReminderSync();
  useAccountSync();
  useFavouriteSync();
  return null;
}

/** Work that belongs to no screen. It renders nothing, so its updates re-render nothing else. */
export default function BackgroundTasks() {
  useConnectionMonitor();
  return useHasLocation() ? <TasksAfterOnboarding /> : null;
}
