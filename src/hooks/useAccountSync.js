import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchCurrentUser, updateCurrentUser } from '../api/accounts.js';
import { useIsOffline } from '../stores/connectionStore.js';
import { refreshUser, useMember } from '../stores/sessionStore.js';
import { useSettingsStore } from '../stores/settingsStore.js';
import { useForeground } from './useForeground.js';
import { useServices } from './useServices.js';

async function syncUser(locale, signal) {
  const user = await fetchCurrentUser({ signal });
  refreshUser(user);
  if (user.locale !== locale) refreshUser(await updateCurrentUser({ locale }, { signal }));
  return null;
}

/** Keeps the member's role, suspension and language current, and applies the crash report switch. */
export function useAccountSync() {
  const { language } = useTranslation().i18n;
  const { crashReporter } = useServices();
  const isCrashReportingEnabled = useSettingsStore((state) => state.isCrashReportingEnabled);
  const member = useMember();
  const canSync = !useIsOffline() && member !== null;

  useEffect(() => {
    crashReporter.setEnabled(isCrashReportingEnabled);
  }, [crashReporter, isCrashReportingEnabled]);

  // The session store holds the result, so nothing is cached for a language used earlier.
  const { refetch } = useQuery({
    queryKey: ['accountSync', member?.id, language],
    queryFn: ({ signal }) => syncUser(language, signal),
    enabled: canSync,
    gcTime: 0,
    retry: false,
  });
  useForeground(() => canSync && refetch());
}
