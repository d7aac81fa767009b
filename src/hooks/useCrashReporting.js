import { useEffect } from 'react';
import { useSettingsStore } from '../stores/settingsStore.js';
import { useServices } from './useServices.js';

/** Applies the crash report switch in Profile. */
export function useCrashReporting() {
  const { crashReporter } = useServices();
  const isEnabled = useSettingsStore((state) => state.isCrashReportingEnabled);
  useEffect(() => {
    crashReporter.setEnabled(isEnabled);
  }, [crashReporter, isEnabled]);
}
