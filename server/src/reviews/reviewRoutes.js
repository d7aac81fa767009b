import { Router } from 'express';
import { isModerator, requireActiveMember } from '../accounts/authorization.js';
import { createRateLimiter } from '../http/rateLimiter.js';
import { deleteQueuedFiles } from '../media/mediaCleanUp.js';
import { getPlace } from '../places/placeQueries.js';
import { createPhotoRouter } from './photoRoutes.js';
import { listOwnReviews, listPlaceReviews } from './reviewQueries.js';
import { createReview, deleteReview, updateReview } from './reviewService.js';
import { createSafetyRouter } from './safetyRoutes.js';

export function createReviewRouter(dependencies) {
  const { database, clock } = dependencies;
  const router = Router();
  const limiter = createRateLimiter(database, {
    name: 'createReview',
    limit: 30,
    durationSeconds: 3600,
  });

  router.get('/places/:id/reviews', async ({ params, query, user }, response) => {
    await getPlace(database, params.id, { includeHidden: isModerator(user) });
    response.json(await listPlaceReviews(database, params.id, { ...query, viewerId: user?.id }));
  });

  router.post('/places/:id/reviews', async (request, response) => {
    const userId = requireActiveMember(request).id;
    await limiter.countRequest(userId);
    const review = await createReview(database, {
      placeId: request.params.id,
      userId,
      input: request.body,
      idempotencyKey: request.get('Idempotency-Key'),
      now: clock.now(),
    });
    response.status(201).json(review);
  });

  router.put('/reviews/:id', async (request, response) => {
    const review = await updateReview(database, {
      reviewId: request.params.id,
      userId: requireActiveMember(request).id,
      input: request.body,
      now: clock.now(),
    });
    await deleteQueuedFiles(dependencies);
    response.json(review);
  });

  // A suspended member keeps the right of erasure.
  router.delete('/reviews/:id', async ({ params, user }, response) => {
    await deleteReview(database, user.id, params.id);
    await deleteQueuedFiles(dependencies);
    response.status(204).end();
  });

  router.get('/me/reviews', async ({ query, user }, response) => {
    response.json(await listOwnReviews(database, user.id, query));
  });

  router.use(createPhotoRouter(dependencies), createSafetyRouter(dependencies));
  return router;
}
