import { useQuery } from '@tanstack/react-query';
import { fetchModeratedPlace } from '../../../api/moderation.js';

export function useModeratedPlace(placeId) {
  return useQuery({
    queryKey: ['moderation', 'place', placeId],
    queryFn: ({ signal }) => fetchModeratedPlace(placeId, { signal }),
  });
}
