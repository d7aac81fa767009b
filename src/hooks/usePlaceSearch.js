import { useMemo, useState } from 'react';
import { roundCoordinates } from '../../domain/distance.js';
import { NETWORK_ERROR } from '../api/apiError.js';
import { fetchNearbyPlaces } from '../api/places.js';
import { useIsOffline } from '../stores/connectionStore.js';
import { useDebouncedValue } from './useDebouncedValue.js';
import { useNow } from './useNow.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useSavedPlaceIndex } from './useSavedPlaceIndex.js';

function useSavedPlaceSearch({ lat, lng }, filters, isEnabled) {
  const index = useSavedPlaceIndex({ lat, lng });
  const now = useNow();
  const [paging, setPaging] = useState({ filters, pageCount: 1 });
  const pageCount = paging.filters === filters ? paging.pageCount : 1;
  const result = useMemo(
    () => isEnabled && index?.searchNearbyPlaces({ lat, lng }, filters, now, pageCount),
    [filters, index, isEnabled, lat, lng, now, pageCount],
  );
  if (!result) return null;
  return {
    items: result.items,
    radiusMeters: result.radiusMeters,
    hasNextPage: result.hasMore,
    fetchNextPage: () => setPaging({ filters, pageCount: pageCount + 1 }),
  };
}

/**
 * Searches around `origin` for PagedList. The saved city answers at once and while offline; the
 * server's answer replaces it. Each search has its own query key, so a slow earlier answer cannot
 * replace a newer one. `filters` must keep its identity between renders.
 */
export function usePlaceSearch(origin, filters, { isEnabled = true } = {}) {
  const position = roundCoordinates(origin);
  const isOffline = useIsOffline();
  const isTyping = useDebouncedValue(filters.q) !== filters.q;
  const serverSearch = usePagedQuery({
    queryKey: ['places', position, filters],
    fetchPage: (options) => fetchNearbyPlaces(position, filters, options),
    enabled: isEnabled && !isOffline && !isTyping,
  });
  const savedSearch = useSavedPlaceSearch(
    position,
    filters,
    isEnabled && (isOffline || !serverSearch.items),
  );

  // An empty saved result may be out of date, so online it waits for the server's.
  if (savedSearch && (isOffline || savedSearch.items.length > 0)) {
    return {
      ...serverSearch,
      ...savedSearch,
      isFetching: false,
      error: isOffline ? null : serverSearch.error,
    };
  }
  return {
    ...serverSearch,
    radiusMeters: serverSearch.firstPage?.radiusMeters,
    error: isOffline ? NETWORK_ERROR : serverSearch.error,
  };
}
