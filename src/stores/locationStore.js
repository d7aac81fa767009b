import { createPersistedStore } from './createStore.js';

export const useLocationStore = createPersistedStore(
  {
    /** The last device position, rounded. Null when the user picked a city instead. */
    position: null,
    /** The picked city, or the one that `position` is in, if known. */
    city: null,
  },
  { name: 'location', version: 1 },
);

/** Onboarding ends when the user has granted location or picked a city. */
export function useHasLocation() {
  return useLocationStore((state) => state.position !== null || state.city !== null);
}

export function selectCity(city) {
  useLocationStore.setState({ position: null, city });
}
