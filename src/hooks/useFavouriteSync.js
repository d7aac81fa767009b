import { useQuery } from '@tanstack/react-query';
import { fetchFavourites } from '../api/contributions.js';
import { useIsOffline } from '../stores/connectionStore.js';
import { saveFavourites } from '../stores/favouritesStore.js';
import { useMember } from '../stores/sessionStore.js';

export const FAVOURITES_QUERY_KEY = ['favourites'];

/** Keeps a member's favourites store up to date. Returns the query, for its loading and error states. */
export function useFavouriteSync() {
  const memberId = useMember()?.id;
  const isOffline = useIsOffline();
  return useQuery({
    // Signing out changes the key, which aborts a request that would refill the cleared store.
    queryKey: [...FAVOURITES_QUERY_KEY, memberId],
    async queryFn({ signal }) {
      const { items } = await fetchFavourites({ signal });
      saveFavourites(items);
      return items;
    },
    enabled: memberId !== undefined && !isOffline,
  });
}
