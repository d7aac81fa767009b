import { Router } from 'express';
import { requireActiveMember } from '../accounts/authorization.js';
import { createRateLimiter } from '../http/rateLimiter.js';
import { addConfirmation, deleteConfirmation, getConfirmations } from './confirmations.js';
import { addFavourite, listFavourites, removeFavourite } from './favourites.js';
import { findLikelyDuplicates } from './likelyDuplicates.js';
import { createReport, listOwnReports } from './reports.js';
import { createSuggestion, listOwnSuggestions } from './suggestions.js';

const RATE_LIMITS = {
  confirmation: { name: 'confirmHalal', limit: 60, durationSeconds: 3600 },
  report: { name: 'createReport', limit: 30, durationSeconds: 3600 },
  suggestion: { name: 'createSuggestion', limit: 30, durationSeconds: 24 * 3600 },
};

export function createContributionRouter({ database, clock }) {
  const router = Router();
  const confirmationLimiter = createRateLimiter(database, RATE_LIMITS.confirmation);
  const reportLimiter = createRateLimiter(database, RATE_LIMITS.report);
  const suggestionLimiter = createRateLimiter(database, RATE_LIMITS.suggestion);

  function readContribution(request) {
    return {
      userId: requireActiveMember(request).id,
      placeId: request.params.id,
      input: request.body,
      idempotencyKey: request.get('Idempotency-Key'),
      now: clock.now(),
    };
  }

  router.get('/places/:id/confirmations', async ({ params, user }, response) => {
    const options = { placeId: params.id, userId: user.id, now: clock.now() };
    response.json(await getConfirmations(database, options));
  });

  router.post('/places/:id/confirmations', async (request, response) => {
    const confirmation = readContribution(request);
    await confirmationLimiter.countRequest(confirmation.userId);
    const isNew = await addConfirmation(database, confirmation);
    response.status(isNew ? 201 : 200).json(await getConfirmations(database, confirmation));
  });

  router.delete('/places/:id/confirmations', async (request, response) => {
    const confirmation = readContribution(request);
    await deleteConfirmation(database, confirmation);
    response.json(await getConfirmations(database, confirmation));
  });

  router.post('/places/:id/reports', async (request, response) => {
    const report = readContribution(request);
    await reportLimiter.countRequest(report.userId);
    response.status(201).json(await createReport(database, report));
  });

  router.get('/me/reports', async ({ query, user }, response) => {
    response.json(await listOwnReports(database, user.id, query.cursor));
  });

  router.post('/suggestions', async (request, response) => {
    const suggestion = readContribution(request);
    await suggestionLimiter.countRequest(suggestion.userId);
    response.status(201).json(await createSuggestion(database, suggestion));
  });

  router.get('/suggestions/duplicates', async ({ query }, response) => {
    response.json({ items: await findLikelyDuplicates(database, query, clock.now()) });
  });

  router.get('/me/suggestions', async ({ query, user }, response) => {
    response.json(await listOwnSuggestions(database, user.id, query.cursor));
  });

  router.get('/me/favourites', async ({ user }, response) => {
    response.json({ items: await listFavourites(database, user.id, clock.now()) });
  });

  router.put('/me/favourites/:id', async (request, response) => {
    await addFavourite(database, readContribution(request));
    response.status(204).end();
  });

  router.delete('/me/favourites/:id', async (request, response) => {
    await removeFavourite(database, readContribution(request));
    response.status(204).end();
  });

  return router;
}
