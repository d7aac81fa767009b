import { computeDistanceMeters } from '../../domain/distance.js';
import { WIDE_RADIUS_METERS } from '../../domain/searchRadius.js';
import { getSavedPlaceIndex, useSavedCityStore } from '../stores/savedCityStore.js';

/** Returns the index of the saved city, or null when there is none or `origin` lies outside it. */
export function useSavedPlaceIndex(origin) {
  const savedCity = useSavedCityStore((state) => state.savedCity);
  if (!savedCity || (origin && computeDistanceMeters(savedCity, origin) > WIDE_RADIUS_METERS))
    return null;
  return getSavedPlaceIndex(savedCity);
}
