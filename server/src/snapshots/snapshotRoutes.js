import { createHash } from 'node:crypto';
import { Router } from 'express';
import { buildCitySnapshot } from './citySnapshot.js';

export function createSnapshotRouter({ database, clock }) {
  const router = Router();

  router.get('/snapshot', async (request, response) => {
    const snapshot = await buildCitySnapshot(database, request.query, clock.now());
    // Weak, so that it survives compression by the proxy. Express answers 304 when it matches.
    const digest = createHash('sha256').update(snapshot).digest('base64url');
    response.set('ETag', `W/"${digest}"`).type('json').send(snapshot);
  });

  return router;
}
