import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { revokeSession } from '../../api/accounts.js';
import { useServices } from '../../hooks/useServices.js';
import { clearMemberStores } from '../../stores/createStore.js';
import { useSessionStore } from '../../stores/sessionStore.js';

/** `clearMemberData` removes the member from this phone; `signOut` also revokes the session. */
export function useSignOut() {
  const queryClient = useQueryClient();
  const { files } = useServices();

  function clearMemberData() {
    clearMemberStores();
    // Unlike clear(), a reset also empties the queries of screens that are still mounted.
    queryClient.removeQueries({ type: 'inactive' });
    queryClient.resetQueries();
    files.deleteSharedFiles();
    // The caches hold the member's pending photos and proof documents.
    Image.clearMemoryCache();
    Image.clearDiskCache();
  }

  function signOut() {
    const { token } = useSessionStore.getState();
    clearMemberData();
    // Signing out must work offline. A token that no phone holds any longer expires by itself.
    if (token) Promise.allSettled([revokeSession(token)]);
  }

  return { clearMemberData, signOut };
}
