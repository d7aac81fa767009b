import { createMemoryStore, createPersistedStore } from './createStore.js';

const RECENT_SEARCH_COUNT = 6;

export const NO_FILTERS = {
  q: '',
  categories: [],
  language: null,
  openNow: false,
  hoursUnknown: false,
};

export const useSearchStore = createMemoryStore({
  filters: NO_FILTERS,
  /** 'list' or 'map' */
  view: 'list',
  /** A city to look at. It changes neither the user's location nor the saved city. */
  browsedCity: null,
});

export const useRecentSearchStore = createPersistedStore(
  { queries: [] },
  { name: 'recent-searches', version: 1, isMemberData: true },
);

export function updateFilters(changes) {
  useSearchStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

/** Prepares a new list search around the user's own location. */
export function startNearbySearch(filters) {
  useSearchStore.setState({
    filters: { ...NO_FILTERS, ...filters },
    view: 'list',
    browsedCity: null,
  });
}

export function browseCity(browsedCity) {
  useSearchStore.setState({ browsedCity });
}

export function selectSearchView(view) {
  useSearchStore.setState({ view });
}

export function recordCurrentQuery() {
  const query = useSearchStore.getState().filters.q.trim();
  if (!query) return;
  useRecentSearchStore.setState(({ queries }) => ({
    queries: [...new Set([query, ...queries])].slice(0, RECENT_SEARCH_COUNT),
  }));
}

export function clearRecentQueries() {
  useRecentSearchStore.setState({ queries: [] });
}
