import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchCurrentUser, updateCurrentUser } from '../api/accounts.js';
import { useIsOffline } from '../stores/connectionStore.js';
import { refreshUser, useMember } from '../stores/sessionStore.js';
import { useForeground } from './useForeground.js';

async function syncUser(locale, signal) {
  const user = await fetchCurrentUser({ signal });
  refreshUser(user);
  if (user.locale !== locale) refreshUser(await updateCurrentUser({ locale }, { signal }));
  return null;
}

/** Keeps the member's role, suspension and language current. */
export function useAccountSync() {
  const { language } = useTranslation().i18n;
  const member = useMember();
  const canSync = !useIsOffline() && member !== null;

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
