import { useQuery } from '@tanstack/react-query';
import { NETWORK_ERROR } from '../../api/apiError.js';
import { fetchOwnReviews, fetchPlacePhotos, fetchPlaceReviews } from '../../api/reviews.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useIsOffline } from '../../stores/connectionStore.js';
import { useMember } from '../../stores/sessionStore.js';

/** Offline it sends no request: it keeps the pages that it has, or else reports a network error. */
function useOnlinePagedQuery(queryKey, fetchPage) {
  const isOffline = useIsOffline();
  const query = usePagedQuery({ queryKey, fetchPage, enabled: !isOffline });
  return isOffline && !query.items ? { ...query, error: NETWORK_ERROR } : query;
}

export function usePlaceReviews(placeId) {
  return useOnlinePagedQuery(['placeReviews', placeId], (options) =>
    fetchPlaceReviews(placeId, options),
  );
}

export function usePlacePhotos(placeId) {
  return useOnlinePagedQuery(['placePhotos', placeId], (options) =>
    fetchPlacePhotos(placeId, options),
  );
}

/** Returns the member's review of the place in any status, or undefined. */
export function useOwnReview(placeId) {
  const member = useMember();
  const isOffline = useIsOffline();
  const { data } = useQuery({
    queryKey: ['ownReview', placeId],
    queryFn: ({ signal }) => fetchOwnReviews({ placeId, signal }),
    enabled: member !== null && !isOffline,
  });
  return data?.items[0];
}
