import express from 'express';
import helmet from 'helmet';
import { createAccountRouter } from './accounts/accountRoutes.js';
import { createAuthenticationMiddleware } from './accounts/authentication.js';
import { createCityRouter } from './cities/cityRoutes.js';
import { createContributionRouter } from './contributions/contributionRoutes.js';
import { createAppLinkRouter } from './http/appLinks.js';
import { handleError } from './http/errorHandler.js';
import { createValidationMiddleware } from './http/validation.js';
import { createRequestLogger } from './logger.js';
import { createMediaRouter } from './media/mediaRoutes.js';
import { createModerationRouter } from './moderation/moderationRoutes.js';
import { createMosqueTimeRouter } from './mosqueTimes/mosqueTimeRoutes.js';
import { createOwnershipRouter } from './ownership/ownershipRoutes.js';
import { createPageRouter } from './pages/pageRoutes.js';
import { createPlaceRouter } from './places/placeRoutes.js';
import { createReviewRouter } from './reviews/reviewRoutes.js';
import { createScanRouter } from './scanner/scanRoutes.js';
import { createSnapshotRouter } from './snapshots/snapshotRoutes.js';

const JSON_BODY_LIMIT = '256kb';

const API_ROUTER_FACTORIES = [
  createPlaceRouter,
  createCityRouter,
  createSnapshotRouter,
  createAccountRouter,
  createMediaRouter,
  createReviewRouter,
  createContributionRouter,
  createScanRouter,
  createOwnershipRouter,
  createMosqueTimeRouter,
  createModerationRouter,
];

/** @param dependencies the result of createDependencies */
export function createApp(dependencies, { validateResponses = false } = {}) {
  const { config, database, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'same-site' } }));
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  // Web pages are not part of the API contract.
  app.use(createPageRouter(dependencies), createAppLinkRouter(dependencies));

  app.use(createAuthenticationMiddleware(dependencies));
  app.use(express.json({ limit: JSON_BODY_LIMIT }));
  app.use(createValidationMiddleware({ validateResponses }));
  app.get('/health', async (_request, response) => {
    await database.queryRow('SELECT 1');
    response.json({ status: 'ok' });
  });
  for (const createRouter of API_ROUTER_FACTORIES) app.use(createRouter(dependencies));

  app.use(handleError);
  return app;
}
