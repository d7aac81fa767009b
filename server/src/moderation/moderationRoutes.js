import { Router } from 'express';
import { requireModerator } from '../accounts/authorization.js';
import { listDecisions } from './decisionLog.js';
import { applyDecision } from './decisions/applyDecision.js';
import { getQueueCounts, getSuggestion, QUEUE_LISTERS } from './lists/queues.js';
import {
  getModeratedPlace,
  listPlacePhotos,
  listPlaceReviews,
  listSuspensions,
  listUnlistedPlaces,
} from './lists/records.js';

export function createModerationRouter(dependencies) {
  const { database, clock } = dependencies;
  const router = Router();

  router.use('/moderation', (request, _response, next) => {
    requireModerator(request);
    next();
  });

  router.get('/moderation/counts', async (_request, response) => {
    response.json(await getQueueCounts(database));
  });

  for (const [pathSegment, listQueue] of Object.entries(QUEUE_LISTERS)) {
    router.get(`/moderation/${pathSegment}`, async ({ query, user }, response) => {
      response.json(await listQueue(database, { cursor: query.cursor, moderatorId: user.id }));
    });
  }

  router.get('/moderation/suggestions/:id', async ({ params }, response) => {
    response.json(await getSuggestion(database, params.id, clock.now()));
  });

  router.get('/moderation/decisions', async ({ query }, response) => {
    response.json(await listDecisions(database, query));
  });

  router.get('/moderation/suspensions', async ({ query }, response) => {
    response.json(await listSuspensions(database, query));
  });

  router.get('/moderation/unlisted-places', async ({ query }, response) => {
    response.json(await listUnlistedPlaces(database, query));
  });

  router.get('/moderation/places/:id', async ({ params }, response) => {
    response.json(await getModeratedPlace(database, params.id, clock.now()));
  });

  router.get('/moderation/places/:id/reviews', async ({ params, query }, response) => {
    response.json(await listPlaceReviews(database, params.id, query));
  });

  router.get('/moderation/places/:id/photos', async ({ params, query }, response) => {
    response.json(await listPlacePhotos(database, params.id, query));
  });

  // The contract lists the resources, and the actions and fields that each of these paths accepts.
  router.post(
    [
      '/moderation/:resource/:id/decisions',
      '/moderation/places/:id/corrections',
      '/moderation/places/:id/merges',
    ],
    async (request, response) => {
      await applyDecision(dependencies, {
        moderatorId: request.user.id,
        id: request.params.id,
        input: request.body,
        idempotencyKey: request.get('idempotency-key'),
      });
      response.status(204).end();
    },
  );

  return router;
}
