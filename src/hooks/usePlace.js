import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { evaluatePlaceOnDate } from '../../domain/placeOnDate.js';
import { getLocalTime } from '../../domain/timeZones.js';
import { NETWORK_ERROR } from '../api/apiError.js';
import { fetchPlace } from '../api/places.js';
import { useIsOffline } from '../stores/connectionStore.js';
import { useFavouritesStore } from '../stores/favouritesStore.js';
import { useNow } from './useNow.js';
import { useSavedPlaceIndex } from './useSavedPlaceIndex.js';

/**
 * Returns `{ data, error, refetch }` for QueryView. Until the server answers, and offline, `data`
 * comes from the favourites or the saved city. It is always evaluated for today.
 */
export function usePlace(placeId) {
  const isOffline = useIsOffline();
  const now = useNow();
  const index = useSavedPlaceIndex();
  const favourite = useFavouritesStore((state) =>
    state.places.find((place) => place.id === placeId),
  );
  const savedPlace = useMemo(
    () => favourite ?? index?.findPlace(placeId),
    [favourite, index, placeId],
  );
  const { data, error, refetch } = useQuery({
    queryKey: ['place', placeId],
    queryFn: ({ signal }) => fetchPlace(placeId, { signal }),
    enabled: !isOffline,
  });

  // A place that the server no longer lists must not live on through a copy.
  const place = error?.status === 404 ? undefined : (data ?? savedPlace);
  const today = place && getLocalTime(now, place.timeZone).date;
  const currentPlace = useMemo(() => place && evaluatePlaceOnDate(place, today), [place, today]);
  return { data: currentPlace, error: error ?? (isOffline ? NETWORK_ERROR : null), refetch };
}
