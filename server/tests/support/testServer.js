import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { allowCrossOrigin } from '../../dev/allowCrossOrigin.js';
import { dropDatabase } from '../../dev/databases.js';
import { startSmtpSink } from '../../dev/smtpSink.js';
import { createApp } from '../../src/app.js';
import { readConfig } from '../../src/config.js';
import { closeDependencies, createDependencies } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { createApiClient } from './apiClient.js';
import { assertPrivateLogs } from './assertPrivateLogs.js';
import { createTestDatabase, deleteAllRows } from './testDatabase.js';

/** Wednesday 13:40 in Amsterdam. */
export const DEFAULT_TEST_TIME = '2027-01-13T12:40:00Z';

function createFakeClock() {
  let currentTime = new Date(DEFAULT_TEST_TIME);
  return {
    now: () => currentTime,
    setTime: (time) => {
      currentTime = new Date(time);
    },
  };
}

/**
 * Starts the real app on loopback with its own database, media directory and SMTP sink, a fake
 * clock and response validation. The result also holds every dependency (`database`, `clock` ...).
 */
export async function startTestServer({ environment = {} } = {}) {
  const mails = [];
  const logLines = [];
  const smtpSink = await startSmtpSink((mail) => mails.push(mail));
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  const databaseUrl = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'mahalla-media-'));

  const config = readConfig({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    SMTP_URL: smtpSink.url,
    MAIL_FROM: 'Mahalla <mail@mahalla.example>',
    MEDIA_DIRECTORY: mediaDirectory,
    ...environment,
  });
  const logger = createLogger({
    level: 'info',
    destination: { write: (line) => logLines.push(line) },
  });
  const dependencies = createDependencies(config, { clock: createFakeClock(), logger });
  httpServer.on('request', allowCrossOrigin(createApp(dependencies, { validateResponses: true })));

  return {
    ...dependencies,
    url,
    mails,
    logLines,
    createClient: (user) => createApiClient(url, user),

    async reset() {
      await deleteAllRows(dependencies.database);
      for (const name of await readdir(mediaDirectory)) {
        await rm(path.join(mediaDirectory, name), { recursive: true });
      }
      dependencies.clock.setTime(DEFAULT_TEST_TIME);
      mails.length = 0;
    },

    async close() {
      httpServer.close();
      httpServer.closeAllConnections();
      await Promise.all([closeDependencies(dependencies), smtpSink.close()]);
      await Promise.all([dropDatabase(databaseUrl), rm(mediaDirectory, { recursive: true })]);
      assertPrivateLogs(logLines);
    },
  };
}
