import { useQuery } from '@tanstack/react-query';
import { fetchListing } from '../../api/ownership.js';

/** The place as its owner or a moderator sees it, for display. Editors load their own copy. */
export function useListing(placeId) {
  return useQuery({
    queryKey: ['listing', placeId],
    queryFn: ({ signal }) => fetchListing(placeId, { signal }),
    staleTime: 0,
  });
}
