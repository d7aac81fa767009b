import { Router } from 'express';
import { requireActiveMember } from '../accounts/authorization.js';
import { createRateLimiter } from '../http/rateLimiter.js';
import { addBlock, deleteBlock, listBlocks } from './blocks.js';
import { addFlag, getOtherAuthorId } from './flags.js';

/** Flagging content and blocking its author. */
export function createSafetyRouter({ database, clock }) {
  const router = Router();
  const limiter = createRateLimiter(database, {
    name: 'flagOrBlock',
    limit: 60,
    durationSeconds: 3600,
  });

  function createFlagHandler(idProperty) {
    return async (request, response) => {
      const userId = requireActiveMember(request).id;
      const content = { [idProperty]: request.params.id };
      const { reason } = request.body;
      await limiter.countRequest(userId);
      await database.runTransaction(async (transaction) => {
        await getOtherAuthorId(transaction, content, userId);
        await addFlag(transaction, { ...content, userId, reason, now: clock.now() });
      });
      response.status(204).end();
    };
  }

  router.post('/reviews/:id/flags', createFlagHandler('reviewId'));
  router.post('/photos/:id/flags', createFlagHandler('photoId'));

  router.get('/me/blocks', async ({ query, user }, response) => {
    response.json(await listBlocks(database, user.id, query.cursor));
  });

  router.post('/me/blocks', async (request, response) => {
    const userId = requireActiveMember(request).id;
    await limiter.countRequest(userId);
    await database.runTransaction(async (transaction) => {
      const blockedUserId = await getOtherAuthorId(transaction, request.body, userId);
      await addBlock(transaction, { userId, blockedUserId, now: clock.now() });
    });
    response.status(204).end();
  });

  router.delete('/me/blocks/:id', async (request, response) => {
    await deleteBlock(database, requireActiveMember(request).id, request.params.id);
    response.status(204).end();
  });

  return router;
}
