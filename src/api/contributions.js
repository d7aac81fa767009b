import { roundCoordinates } from '../../domain/distance.js';
import { api } from './client.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Confirmations']>} */
export function fetchConfirmations(placeId, { signal } = {}) {
  return api.get(`/places/${placeId}/confirmations`, { signal });
}

/** @returns {Promise<Schemas['Confirmations']>} */
export function setConfirmation(placeId, isConfirmed) {
  const url = `/places/${placeId}/confirmations`;
  return isConfirmed ? api.post(url) : api.delete(url);
}

/**
 * @param {Schemas['ReportInput']} input
 * @returns {Promise<Schemas['Report']>}
 */
export function createReport(placeId, input, { idempotencyKey }) {
  return api.post(`/places/${placeId}/reports`, input, { idempotencyKey });
}

/** @returns {Promise<Schemas['ReportPage']>} */
export function fetchOwnReports({ cursor, signal } = {}) {
  return api.get('/me/reports', { params: { cursor }, signal });
}

/**
 * @param {Schemas['SuggestionInput']} input
 * @returns {Promise<Schemas['Suggestion']>}
 */
export function createSuggestion(input, { idempotencyKey }) {
  return api.post('/suggestions', input, { idempotencyKey });
}

/** @returns {Promise<Schemas['SuggestionPage']>} */
export function fetchOwnSuggestions({ cursor, signal } = {}) {
  return api.get('/me/suggestions', { params: { cursor }, signal });
}

/** @returns {Promise<Schemas['LikelyDuplicates']>} */
export function fetchLikelyDuplicates({ position, category, name }, { signal } = {}) {
  const params = { ...roundCoordinates(position), category, name };
  return api.get('/suggestions/duplicates', { params, signal, isAnonymous: true });
}

/** @returns {Promise<Schemas['Favourites']>} */
export function fetchFavourites({ signal } = {}) {
  return api.get('/me/favourites', { signal });
}

export function setFavourite(placeId, isFavourite) {
  const url = `/me/favourites/${placeId}`;
  return isFavourite ? api.put(url) : api.delete(url);
}
