import { createPersistedStore } from './createStore.js';

// At most 500 kB in Arabic script. An AsyncStorage entry on Android holds about 2 MB.
export const FAVOURITE_DETAILS_CHARACTER_LIMIT = 250_000;
const EMPTY_LISTS = { menu: [], offers: [], announcements: [], mosqueTimes: [] };

/**
 * The member's favourites with their full details, newest first, for offline use. Pass a place
 * through evaluatePlaceOnDate before showing it.
 */
export const useFavouritesStore = createPersistedStore(
  { places: [] },
  { name: 'favourites', version: 1, isMemberData: true },
);

/** Saves every place. Those past the size limit are saved without their long lists. */
export function saveFavourites(places) {
  let characterCount = 0;
  useFavouritesStore.setState({
    places: places.map((place) => {
      characterCount += JSON.stringify(place).length;
      const isWithinLimit = characterCount <= FAVOURITE_DETAILS_CHARACTER_LIMIT;
      return isWithinLimit ? place : { ...place, ...EMPTY_LISTS };
    }),
  });
}

export function saveFavourite(place, isFavourite) {
  const otherPlaces = useFavouritesStore.getState().places.filter(({ id }) => id !== place.id);
  saveFavourites(isFavourite ? [place, ...otherPlaces] : otherPlaces);
}
