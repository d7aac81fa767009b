import { computeDistanceMeters, roundCoordinates } from '../../domain/distance.js';
import { createPersistedStore } from './createStore.js';

// Smaller moves are GPS noise, and would only cause new searches and reminder schedules.
const MINIMUM_MOVE_METERS = 150;
const CITY_LOOKUP_METERS = 1500;
// Past this distance the old city's name is wrong, even if no lookup is possible.
const CITY_EXIT_METERS = 15_000;

export const useLocationStore = createPersistedStore(
  {
    /** The last device position, rounded. Null when the user picked a city instead. */
    position: null,
    /** The picked city, or the one that `position` is in, if known. */
    city: null,
    /** The position for which `city` was looked up. */
    cityLookupPosition: null,
  },
  { name: 'location', version: 1 },
);

/** Onboarding ends when the user has granted location or picked a city. */
export function useHasLocation() {
  return useLocationStore((state) => state.position !== null || state.city !== null);
}

export function selectCity(city) {
  useLocationStore.setState({ position: null, city, cityLookupPosition: null });
}

export function setDevicePosition(exactPosition) {
  const { position: previousPosition, city, cityLookupPosition } = useLocationStore.getState();
  const position = roundCoordinates(exactPosition);
  if (previousPosition && computeDistanceMeters(previousPosition, position) < MINIMUM_MOVE_METERS)
    return;

  const isInCity =
    city && computeDistanceMeters(cityLookupPosition ?? city, position) < CITY_EXIT_METERS;
  useLocationStore.setState({ position, city: isInCity ? city : null });
}

export function selectNeedsCityLookup({ position, cityLookupPosition }) {
  if (!position) return false;
  return (
    !cityLookupPosition || computeDistanceMeters(position, cityLookupPosition) > CITY_LOOKUP_METERS
  );
}

/** Ignores the result when the user has moved or picked a city since the lookup began. */
export function setCityAtPosition(position, city) {
  if (useLocationStore.getState().position === position) {
    useLocationStore.setState({ city, cityLookupPosition: position });
  }
}
