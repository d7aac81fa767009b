import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import parseAddresses from 'nodemailer/lib/addressparser';
import { deleteAccountByCode } from '../accounts/accountDeletion.js';
import { createAttemptCounter, createCodeSender } from '../accounts/emailCodes.js';
import { isUuid } from '../http/cursors.js';
import { createPlaceNotFoundError, getPlace } from '../places/placeQueries.js';
import {
  createDeletionCodePage,
  createDeletionEmailPage,
  createDeletionResultPage,
} from './deletionPages.js';
import {
  createContactPage,
  createErrorPage,
  createLegalPage,
  createPlacePage,
  createSignInPage,
} from './informationPages.js';
import { getPageTexts, renderLayout } from './layout.js';

const ASSET_DIRECTORY = fileURLToPath(new URL('./assets', import.meta.url));
const FORM_BODY_LIMIT = '2kb';

/** A link that was shared before a merge shows the place that remained. */
async function getSharedPlace(database, placeId) {
  if (!isUuid(placeId)) throw createPlaceNotFoundError(placeId);
  const { mergedIntoId } = await getPlace(database, placeId, { includeHidden: true });
  return getPlace(database, mergedIntoId ?? placeId);
}

export function createPageRouter(dependencies) {
  const { config, database } = dependencies;
  const basePath = new URL(config.publicUrl).pathname.replace(/\/$/, '');
  const contactEmail = config.contactEmail ?? parseAddresses(config.mailFrom)[0].address;
  const sendCode = createCodeSender(dependencies);
  const countAttempt = createAttemptCounter(database);

  /** Returns a handler that sends `createPage`'s page, or `createFailurePage`'s when it throws. */
  function servePage(createPage, createFailurePage = createErrorPage) {
    return async (request, response) => {
      const texts = getPageTexts(request);
      let page;
      try {
        page = await createPage(texts, request);
      } catch (error) {
        response.status(error.status ?? 500);
        // The request logger logs `response.err`.
        if (response.statusCode >= 500) response.err = error;
        page = createFailurePage(texts, error, request);
      }
      response.send(renderLayout(page, { texts, basePath }));
    };
  }

  async function submitDeletionForm(texts, { body, ip: ipAddress }) {
    const email = String(body?.email ?? '');
    if (body?.code === undefined) {
      await sendCode({ purpose: 'deletion', email, language: texts.language, ipAddress });
      return createDeletionCodePage(texts, { email });
    }
    await countAttempt(ipAddress);
    const wasDeleted = await deleteAccountByCode(dependencies, { code: String(body.code), email });
    return createDeletionResultPage(texts, wasDeleted);
  }

  function repeatDeletionForm(texts, error, { body }) {
    const createPage = body?.code === undefined ? createDeletionEmailPage : createDeletionCodePage;
    return createPage(texts, { email: body?.email, error });
  }

  const router = Router();
  router.use('/assets', express.static(ASSET_DIRECTORY));
  router.get('/sign-in', servePage(createSignInPage));
  router.get(
    '/contact',
    servePage((texts) => createContactPage(texts, contactEmail)),
  );
  for (const name of ['privacy', 'terms']) {
    router.get(
      `/${name}`,
      servePage((texts) => createLegalPage(texts, name, contactEmail)),
    );
  }
  router.get(
    '/place/:id',
    servePage(async (texts, { params }) =>
      createPlacePage(texts, await getSharedPlace(database, params.id)),
    ),
  );
  router
    .route('/delete-account')
    .get(servePage((texts) => createDeletionEmailPage(texts)))
    .post(
      express.urlencoded({ limit: FORM_BODY_LIMIT }),
      servePage(submitDeletionForm, repeatDeletionForm),
    );
  return router;
}
