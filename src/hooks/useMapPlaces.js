import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { NETWORK_ERROR } from '../api/apiError.js';
import { fetchMapPlaces } from '../api/places.js';
import { useIsOffline } from '../stores/connectionStore.js';
import { useDebouncedValue } from './useDebouncedValue.js';
import { useNow } from './useNow.js';
import { useSavedPlaceIndex } from './useSavedPlaceIndex.js';
import { useServices } from './useServices.js';

const NO_PLACES = [];

/** Returns the map's places: those in `bounds`, or offline every match in the saved city. */
export function useMapPlaces(bounds, typedFilters) {
  const { clock } = useServices();
  const filters = useDebouncedValue(typedFilters);
  const isOffline = useIsOffline();
  const index = useSavedPlaceIndex();
  const now = useNow();
  const { data, error, isFetching, isPlaceholderData, refetch } = useQuery({
    queryKey: ['mapPlaces', bounds, filters],
    queryFn: ({ signal }) => fetchMapPlaces(bounds, filters, { signal }),
    placeholderData: keepPreviousData,
    enabled: !isOffline,
  });

  // Clustering a whole city is too slow to repeat each minute, unless the time is a filter.
  const filterTime = filters.openNow ? now : null;
  const savedPlaces = useMemo(
    () => isOffline && index?.filterPlaces(filters, filterTime ?? clock.now()),
    [clock, filterTime, filters, index, isOffline],
  );

  if (savedPlaces) return { places: savedPlaces, isSavedCopy: true };
  return {
    places: data?.items ?? NO_PLACES,
    isTruncated: data?.isTruncated,
    isLoading: isFetching && (!data || isPlaceholderData),
    error: isOffline ? NETWORK_ERROR : error,
    refetch,
  };
}
