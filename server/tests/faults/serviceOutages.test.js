import { rename, rm, writeFile } from 'node:fs/promises';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { GOOGLE_CLAIMS, startIdentityServer } from '../accounts/identityServer.js';
import { renderLabel } from '../ocr/labelImages.js';
import { setUpDeployment } from '../support/deployment.js';
import { startFaultProxy } from '../support/faultProxy.js';
import { createTestPlace } from '../support/fixtures/places.js';
import { createTestProduct } from '../support/fixtures/scanner.js';
import { createTestUser } from '../support/fixtures/users.js';
import { countRows } from './databaseState.js';
import { describeOutcome, postReview, uploadImage } from './requests.js';

// Twice the longest timeout of a remote service.
const RESPONSE_TIMEOUT_MILLISECONDS = 20_000;

const deployment = setUpDeployment();
let identityServer;
let smtpProxy;
let aiProxy;
let server;

beforeAll(async () => {
  identityServer = await startIdentityServer(deployment.clock.now);
  smtpProxy = await startFaultProxy(deployment.config.smtpUrl);
  // A stalled proxy passes nothing on, so any loopback server can stand behind it.
  aiProxy = await startFaultProxy(identityServer.environment.APPLE_BASE_URL);
  aiProxy.setMode('stall');
  server = await deployment.startServer({
    ...identityServer.environment,
    SMTP_URL: smtpProxy.url,
    AI_BASE_URL: aiProxy.url,
    AI_MODEL: 'sample-model',
  });
});

afterAll(() => {
  for (const service of [identityServer, smtpProxy, aiProxy]) service.close();
});

async function assertOtherWritesWork() {
  const client = server.createClient(await createTestUser(server));
  await postReview(client, await createTestPlace(server)).expect(201);
}

/** Returns the response to `request`, which must arrive in time and hold up no other request. */
async function sendDuringOutage(request) {
  const [response] = await Promise.all([
    request.timeout(RESPONSE_TIMEOUT_MILLISECONDS),
    assertOtherWritesWork(),
  ]);
  return response;
}

// These mostly wait for timeouts, each of a different service.
describe.concurrent('a remote service fails', () => {
  it('returns 503 while SMTP is down or hangs, and sends mail afterwards', async () => {
    const requestMail = () =>
      server.createClient().post('/auth/email-links').send({ email: 'member@mahalla.example' });
    for (const mode of ['cut', 'stall']) {
      smtpProxy.setMode(mode);
      expect(describeOutcome(await sendDuringOutage(requestMail()))).toBe('503 mail_unavailable');
    }

    smtpProxy.setMode('forward');
    await requestMail().expect(204);
    expect(server.mails).toHaveLength(1);
  });

  it('returns 503 while a key server hangs, and signs in afterwards', async () => {
    const identityToken = await identityServer.signToken({ ...GOOGLE_CLAIMS, sub: 'subject' });
    const signIn = () =>
      server.createClient().post('/auth/sessions/google').send({ identityToken });
    identityServer.fault = 'hang';
    const response = await sendDuringOutage(signIn());
    expect(describeOutcome(response)).toBe('503 identity_provider_unavailable');

    identityServer.fault = null;
    await signIn().expect(201);
  });

  it('returns the verdicts of the rules when the AI model hangs', async () => {
    const { barcode } = await createTestProduct(server, { ingredientsText: 'Sugar, zorblaxine.' });
    const client = server.createClient(await createTestUser(server));
    const { body } = await sendDuringOutage(client.post('/scans').send({ barcode }));

    expect(body.items).toHaveLength(2);
    expect(body.items).toContainEqual(
      expect.objectContaining({ ingredient: 'zorblaxine', verdict: 'unknown' }),
    );
    await server.waitForLogEntry({ msg: 'Ingredient assessment failed' });
  });
});

it('returns 503 while the media directory is unwritable, and stores uploads afterwards', async () => {
  const user = await createTestUser(server);
  const { mediaDirectory } = server.config;
  // Permissions do not stop root, but a file in place of the directory stops everyone.
  await rename(mediaDirectory, `${mediaDirectory}.moved`);
  await writeFile(mediaDirectory, '');
  const response = await sendDuringOutage(uploadImage(server.createClient(user)));
  await rm(mediaDirectory);
  await rename(`${mediaDirectory}.moved`, mediaDirectory);

  expect(describeOutcome(response)).toBe('503 media_unavailable');
  expect(await countRows(server.database, 'media', user)).toBe(0);
  await uploadImage(server.createClient(user)).expect(201);
});

describe('an OCR worker dies during a scan', () => {
  let client;
  let label;
  let response;

  function scanLabel() {
    return client.post('/scans').attach('file', label, 'label.png');
  }

  beforeAll(async () => {
    client = server.createClient(await createTestUser(server));
    label = await renderLabel('Ingredients: sugar, gelatin, citric acid.');
    // The worker starts with its first job, and loads its models for longer than this takes.
    const kill = server
      .waitForLogEntry({ msg: 'OCR worker started' })
      .then(({ workerPid }) => process.kill(workerPid, 'SIGKILL'));
    [response] = await Promise.all([sendDuringOutage(scanLabel()), kill]);
  });

  it('returns 503', () => {
    expect(describeOutcome(response)).toBe('503 scanner_failed');
  });

  it('does not count the scan', async () => {
    const { body } = await client.get('/scan-quota').expect(200);
    expect(body.remainingCount).toBe(body.limit);
  });

  it('gives the next scan to a new worker', async () => {
    const nextResponse = await scanLabel();
    // A busy machine can miss the scan's deadline, since workers run at a low priority.
    expect(['201', '422 scan_timeout']).toContain(describeOutcome(nextResponse));
    const starts = server.listLogEntries().filter(({ msg }) => msg === 'OCR worker started');
    expect(starts).toHaveLength(2);
  });
});
