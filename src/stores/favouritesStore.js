import { createPersistedStore } from './createStore.js';

/**
 * The member's favourites with their full details, newest first, for offline use. Pass a place
 * through evaluatePlaceOnDate before showing it.
 */
export const useFavouritesStore = createPersistedStore(
  { places: [] },
  { name: 'favourites', version: 1, isMemberData: true },
);
