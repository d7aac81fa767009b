import { createSavedPlaceIndex } from '../utils/savedPlaceIndex.js';
import { createPersistedStore } from './createStore.js';

/**
 * @typedef {object} SavedCity
 * @property {object | null} city the API's City; null for a position outside any city
 * @property {number} lat
 * @property {number} lng
 * @property {object[]} places the items of the snapshot
 * @property {boolean} isTruncated
 * @property {string} etag
 * @property {string} savedAt
 */

const STORE_NAME = 'saved-city';

const indexesByPlaces = new WeakMap();

/** Builds the index once per snapshot. Throws when `places` is not a list of snapshot places. */
export function getSavedPlaceIndex({ places }) {
  if (!indexesByPlaces.has(places)) indexesByPlaces.set(places, createSavedPlaceIndex(places));
  return indexesByPlaces.get(places);
}

// The copy is one storage entry, which both platforms replace atomically: a refresh that is killed
// leaves the previous copy whole. A copy that cannot be read is dropped and downloaded again.
export const useSavedCityStore = createPersistedStore(
  { savedCity: null },
  {
    name: STORE_NAME,
    version: 1,
    migrate: () => ({ savedCity: null }),
    // When this throws, zustand keeps the initial state.
    merge(savedState, initialState) {
      if (savedState?.savedCity) getSavedPlaceIndex(savedState.savedCity);
      return { ...initialState, ...savedState };
    },
  },
);

/** Kept apart from the places, since it changes with the date and the prayer settings. */
export const useSavedPrayerTimesStore = createPersistedStore(
  { days: [] },
  { name: 'saved-prayer-times', version: 1 },
);

/** Resolves when the write has ended. A malformed download throws before it replaces anything. */
export async function saveCity(savedCity) {
  getSavedPlaceIndex(savedCity);
  await useSavedCityStore.setState({ savedCity });
}

/** True while the copy exists only in memory, because the phone refused to write it. */
export function selectIsCityUnsaved({ unsavedNames }) {
  return unsavedNames.includes(STORE_NAME);
}
