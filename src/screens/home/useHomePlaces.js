import { usePlaceSearch } from '../../hooks/usePlaceSearch.js';
import { NO_FILTERS } from '../../stores/searchStore.js';

const PLACE_COUNT = 10;
const MOSQUE_FILTERS = { ...NO_FILTERS, categories: ['mosque'] };

/** Returns the nearby places with the nearest mosque first, in at most two requests. */
export function useHomePlaces(location) {
  const nearby = usePlaceSearch(location, NO_FILTERS);
  const listedMosque = nearby.items?.find((place) => place.category === 'mosque');
  const needsMosqueSearch = nearby.items?.length > 0 && !listedMosque;
  const mosques = usePlaceSearch(location, MOSQUE_FILTERS, { isEnabled: needsMosqueSearch });

  const nearestMosque = needsMosqueSearch ? mosques.items?.[0] : listedMosque;
  const otherPlaces = nearby.items?.filter((place) => place !== nearestMosque);
  return {
    nearestMosque,
    data: otherPlaces && [nearestMosque, ...otherPlaces].filter(Boolean).slice(0, PLACE_COUNT),
    error: nearby.error,
    refetch: () => Promise.all([nearby.refetch(), needsMosqueSearch && mosques.refetch()]),
  };
}
