import { Router } from 'express';
import { getAcceptedLanguage } from '../translations/translate.js';
import { createAttemptCounter, createCodeSender } from './emailCodes.js';
import { revokeSession } from './sessions.js';
import { signInWithCode, signInWithProvider } from './signIn.js';

function getLocale(request) {
  return request.body.locale ?? getAcceptedLanguage(request);
}

export function createSignInRouter(dependencies) {
  const { database, identityProviders } = dependencies;
  const sendCode = createCodeSender(dependencies);
  const countAttempt = createAttemptCounter(database);
  const router = Router();

  router.get('/auth/providers', (_request, response) => {
    response.json({ items: Object.keys(identityProviders) });
  });

  router.post('/auth/email-links', async (request, response) => {
    const { body, ip: ipAddress } = request;
    await sendCode({
      purpose: 'signIn',
      email: body.email,
      language: getLocale(request),
      ipAddress,
    });
    response.status(204).end();
  });

  router.post('/auth/sessions', async (request, response) => {
    await countAttempt(request.ip);
    response.status(201).json(await signInWithCode(dependencies, request.body));
  });

  for (const provider of ['apple', 'google']) {
    router.post(`/auth/sessions/${provider}`, async (request, response) => {
      await countAttempt(request.ip);
      const options = { provider, credential: request.body, locale: getLocale(request) };
      response.status(201).json(await signInWithProvider(dependencies, options));
    });
  }

  router.delete('/auth/sessions/current', async (request, response) => {
    await revokeSession(database, request.sessionToken);
    response.status(204).end();
  });

  return router;
}
