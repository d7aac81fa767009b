import { Router } from 'express';
import { createRateLimiter } from '../http/rateLimiter.js';
import { deleteAccount } from './accountDeletion.js';
import { exportAccountData } from './accountExport.js';
import { updateProfile } from './profile.js';
import { renewSession } from './sessions.js';
import { createSignInRouter } from './signInRoutes.js';

export function createAccountRouter(dependencies) {
  const { database, clock } = dependencies;
  const exportLimiter = createRateLimiter(database, {
    name: 'exports',
    limit: 10,
    durationSeconds: 60 * 60,
  });
  const router = Router();
  router.use(createSignInRouter(dependencies));

  router.get('/me', async ({ user, sessionToken }, response) => {
    await renewSession(database, sessionToken, clock.now());
    response.json(user);
  });

  router.patch('/me', async ({ user, body }, response) => {
    response.json(await updateProfile(dependencies, user, body));
  });

  // A suspended member keeps the rights of access and erasure.
  router.get('/me/export', async ({ user }, response) => {
    await exportLimiter.countRequest(user.id);
    response.json(await exportAccountData(dependencies, user.id));
  });

  router.delete('/me', async ({ user }, response) => {
    await deleteAccount(dependencies, user.id);
    response.status(204).end();
  });

  return router;
}
