import { roundCoordinates } from '../../domain/distance.js';
import { api } from './client.js';

/** @typedef {import('./schema').components['schemas']['City']} City */

/** @returns {Promise<City[]>} the cities with the most places when `query` is empty */
export async function fetchCities(query, { signal } = {}) {
  const { items } = await api.get('/cities', {
    params: { q: query || undefined },
    signal,
    isAnonymous: true,
  });
  return items;
}

/** @returns {Promise<City | null>} */
export async function fetchCityAt(position, { signal } = {}) {
  const { items } = await api.get('/cities', {
    params: roundCoordinates(position),
    signal,
    isAnonymous: true,
  });
  return items[0] ?? null;
}
