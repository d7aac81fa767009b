import { Router } from 'express';
import { isModerator, requireActiveMember } from '../accounts/authorization.js';
import { deleteQueuedFiles } from '../media/mediaCleanUp.js';
import { getPlace } from '../places/placeQueries.js';
import { addPlacePhotos, deletePhoto, listPlacePhotos } from './photos.js';

export function createPhotoRouter(dependencies) {
  const { database, clock } = dependencies;
  const router = Router();

  router.get('/places/:id/photos', async ({ params, query, user }, response) => {
    await getPlace(database, params.id, { includeHidden: isModerator(user) });
    const options = { viewerId: user?.id, cursor: query.cursor };
    response.json(await listPlacePhotos(database, params.id, options));
  });

  // Each photo needs an upload of its own, so the rate limit of POST /media covers this too.
  router.post('/places/:id/photos', async (request, response) => {
    await addPlacePhotos(database, {
      placeId: request.params.id,
      userId: requireActiveMember(request).id,
      keys: request.body.photoKeys,
      now: clock.now(),
    });
    response.status(204).end();
  });

  // A suspended member keeps the right of erasure.
  router.delete('/photos/:id', async ({ params, user }, response) => {
    await deletePhoto(database, user.id, params.id);
    await deleteQueuedFiles(dependencies);
    response.status(204).end();
  });

  return router;
}
