import { Router } from 'express';
import { requireActiveMember } from '../accounts/authorization.js';
import { createRateLimiter } from '../http/rateLimiter.js';
import { listMemberClaims } from './claimQueries.js';
import { createClaim, getClaimStatus } from './claimService.js';
import { SECTION_WRITERS } from './listingSections.js';
import { getListing, saveListingSection } from './listingService.js';
import { listOwnedPlaces } from './ownedPlaces.js';
import { createReply, updateReply } from './replyService.js';

const CLAIM_RATE_LIMIT = { name: 'claims', limit: 20, durationSeconds: 24 * 60 * 60 };

export function createOwnershipRouter(dependencies) {
  const { database, clock } = dependencies;
  const router = Router();
  const claimLimiter = createRateLimiter(database, CLAIM_RATE_LIMIT);

  router.post('/places/:id/claims', async (request, response) => {
    const user = requireActiveMember(request);
    await claimLimiter.countRequest(user.id);
    const claim = await createClaim(dependencies, {
      ...request.body,
      placeId: request.params.id,
      userId: user.id,
      idempotencyKey: request.get('idempotency-key'),
    });
    response.status(201).json(claim);
  });

  router.get('/places/:id/claim-status', async ({ params, user }, response) => {
    response.json(await getClaimStatus(dependencies, { placeId: params.id, userId: user.id }));
  });

  router.get('/me/ownership', async ({ user }, response) => {
    response.json({
      places: await listOwnedPlaces(database, user.id, clock.now()),
      claims: await listMemberClaims(database, user.id),
    });
  });

  router.get('/places/:id/listing', async (request, response) => {
    const user = requireActiveMember(request);
    response.json(await getListing(dependencies, { placeId: request.params.id, user }));
  });

  for (const section of Object.keys(SECTION_WRITERS)) {
    router.put(`/places/:id/${section}`, async (request, response) => {
      await saveListingSection(dependencies, {
        placeId: request.params.id,
        user: requireActiveMember(request),
        section,
        edit: request.body,
        idempotencyKey: request.get('idempotency-key'),
      });
      response.status(204).end();
    });
  }

  router.post('/reviews/:id/reply', async (request, response) => {
    const reply = await createReply(dependencies, {
      reviewId: request.params.id,
      user: requireActiveMember(request),
      text: request.body.text,
      idempotencyKey: request.get('idempotency-key'),
    });
    response.status(201).json(reply);
  });

  router.put('/reviews/:id/reply', async (request, response) => {
    const reply = await updateReply(dependencies, {
      reviewId: request.params.id,
      user: requireActiveMember(request),
      text: request.body.text,
    });
    response.json(reply);
  });

  return router;
}
