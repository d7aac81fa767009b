import { Router } from 'express';
import { createParameterError } from '../errors.js';
import { findCity, searchCities } from './cityQueries.js';
import { resolvePlaceCity } from './resolveCity.js';

async function listCities(database, { q = '', lat, lng }) {
  if (lat === undefined && lng === undefined) return searchCities(database, q);
  if (lat === undefined) throw createParameterError('lat', 'is required with lng');
  if (lng === undefined) throw createParameterError('lng', 'is required with lat');
  if (q) throw createParameterError('q', 'must not be combined with lat and lng');

  const placeCity = await resolvePlaceCity(database, { lat, lng });
  return placeCity?.cityId ? [await findCity(database, placeCity.cityId)] : [];
}

export function createCityRouter({ database }) {
  const router = Router();

  router.get('/cities', async (request, response) => {
    response.json({ items: await listCities(database, request.query) });
  });

  return router;
}
