import { roundCoordinates } from '../../domain/distance.js';
import { api } from './client.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @typedef {object} PlaceFilters
 * @property {string} [q]
 * @property {Schemas['Category'][]} [categories]
 * @property {string | null} [language]
 * @property {boolean} [openNow]
 * @property {boolean} [hoursUnknown]
 */

/** @param {PlaceFilters} filters */
function toFilterParameters({ q, categories, language, openNow, hoursUnknown }) {
  return {
    q: q?.trim() || undefined,
    category: categories?.join(',') || undefined,
    language: language || undefined,
    openNow: openNow || undefined,
    hoursUnknown: hoursUnknown || undefined,
  };
}

/** @returns {Promise<Schemas['PlacePage']>} */
export function fetchNearbyPlaces(origin, filters, { radius, cursor, signal } = {}) {
  const params = { ...roundCoordinates(origin), ...toFilterParameters(filters), radius, cursor };
  return api.get('/places', { params, signal, isAnonymous: true });
}

/** @returns {Promise<Schemas['MapPlaces']>} */
export function fetchMapPlaces(bounds, filters, { signal } = {}) {
  const params = { ...bounds, ...toFilterParameters(filters) };
  return api.get('/map-places', { params, signal, isAnonymous: true });
}

/** @returns {Promise<Schemas['Place']>} */
export function fetchPlace(placeId, { signal } = {}) {
  return api.get(`/places/${encodeURIComponent(placeId)}`, { signal });
}
