import { useQuery } from '@tanstack/react-query';
import { fetchOwnReviews, fetchPlacePhotos, fetchPlaceReviews } from '../../api/reviews.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useIsOffline } from '../../stores/connectionStore.js';
import { useMember } from '../../stores/sessionStore.js';

// These load only online. Offline they keep what they have, and Place detail shows no error.

export function usePlaceReviews(placeId) {
  return usePagedQuery({
    queryKey: ['placeReviews', placeId],
    fetchPage: (options) => fetchPlaceReviews(placeId, options),
    enabled: !useIsOffline(),
  });
}

export function usePlacePhotos(placeId) {
  return usePagedQuery({
    queryKey: ['placePhotos', placeId],
    fetchPage: (options) => fetchPlacePhotos(placeId, options),
    enabled: !useIsOffline(),
  });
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
