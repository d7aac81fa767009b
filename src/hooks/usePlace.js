import { useQuery } from '@tanstack/react-query';
import { fetchPlace } from '../api/places.js';

export function usePlace(placeId) {
  return useQuery({
    queryKey: ['place', placeId],
    queryFn: ({ signal }) => fetchPlace(placeId, { signal }),
  });
}
