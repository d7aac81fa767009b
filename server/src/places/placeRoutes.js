import { Router } from 'express';
import { isModerator } from '../accounts/authorization.js';
import { searchPlacesInArea } from './areaSearch.js';
import { searchNearbyPlaces } from './nearbySearch.js';
import { getPlaceDetails } from './placeDetails.js';

export function createPlaceRouter({ database, clock }) {
  const router = Router();

  // The searches return JSON text, which `send` would first copy into a Buffer.
  router.get('/places', async (request, response) => {
    response.type('json').end(await searchNearbyPlaces(database, request.query, clock.now()));
  });

  router.get('/map-places', async (request, response) => {
    response.type('json').end(await searchPlacesInArea(database, request.query, clock.now()));
  });

  router.get('/places/:id', async ({ params, user }, response) => {
    const options = { now: clock.now(), viewerId: user?.id, includeHidden: isModerator(user) };
    response.json(await getPlaceDetails(database, params.id, options));
  });

  return router;
}
