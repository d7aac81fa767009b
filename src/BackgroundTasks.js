import { useAccountSync } from './hooks/useAccountSync.js';
import { useConnectionMonitor } from './hooks/useConnectionMonitor.js';
import { useCrashReporting } from './hooks/useCrashReporting.js';
import { useFavouriteSync } from './hooks/useFavouriteSync.js';
import { useHasLeftHome } from './hooks/useHasLeftHome.js';
import { useLocationSync } from './hooks/useLocationSync.js';
import { useReminderSync } from './hooks/useReminderSync.js';
import { useSavedCitySync } from './hooks/useSavedCitySync.js';
import { useStorageWarning } from './hooks/useStorageWarning.js';
import { useHasLocation } from './stores/locationStore.js';

// Home needs neither, so a launch that only checks the next prayer sends nothing about the member.
function MemberTasks() {
  useAccountSync();
  useFavouriteSync();
  return null;
}

function TasksAfterOnboarding() {
  useLocationSync();
  useSavedCitySync();
  useReminderSync();
  useCrashReporting();
  return useHasLeftHome() ? <MemberTasks /> : null;
}

/** Work that belongs to no screen. It renders nothing, so its updates re-render nothing else. */
export default function BackgroundTasks() {
  useConnectionMonitor();
  useStorageWarning();
  return useHasLocation() ? <TasksAfterOnboarding /> : null;
}
