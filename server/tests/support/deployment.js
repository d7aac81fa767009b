import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect } from 'vitest';
import { dropDatabase } from '../../dev/databases.js';
import { startSmtpSink } from '../../dev/smtpSink.js';
import { createMediaStorage } from '../../src/adapters/mediaStorage.js';
import { readConfig } from '../../src/config.js';
import { createDatabase } from '../../src/database/database.js';
import { assertPrivateLogs } from './assertPrivateLogs.js';
import { startServerProcess } from './serverProcess.js';
import { createTestDatabase } from './testDatabase.js';

/**
 * Creates the database, media directory and SMTP sink on which server processes run. Fixtures
 * accept the result, and that of `startServer`, in place of a test server.
 */
async function createDeployment(createDatabaseUrl) {
  const mails = [];
  const smtpSink = await startSmtpSink((mail) => mails.push(mail));
  const directory = await mkdtemp(path.join(tmpdir(), 'mahalla-deployment-'));
  const environment = {
    DATABASE_URL: await createDatabaseUrl(),
    PUBLIC_URL: 'https://mahalla.example',
    SMTP_URL: smtpSink.url,
    MAIL_FROM: 'Mahalla <mail@mahalla.example>',
    MEDIA_DIRECTORY: path.join(directory, 'media'),
  };
  const config = readConfig(environment);
  const dependencies = {
    config,
    mails,
    clock: { now: () => new Date() },
    database: createDatabase(config),
    mediaStorage: createMediaStorage({ config }),
  };
  const servers = [];

  async function startServer(overrides) {
    const server = await startServerProcess({ ...environment, ...overrides });
    servers.push(server);
    await server.waitForLogEntry({ msg: 'Clean-up finished' });
    // The first request loads the contract, which must not count against a test's timeout.
    await server.createClient().get('/health').expect(200);
    return { ...dependencies, ...server };
  }

  async function close() {
    const results = await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await Promise.all([dependencies.database.close(), smtpSink.close()]);
    await Promise.all([dropDatabase(config.databaseUrl), rm(directory, { recursive: true })]);
    for (const server of servers) assertPrivateLogs(server.logLines);
    for (const { stderr } of results) expect(stderr).toBe('');
  }

  return { ...dependencies, directory, environment, startServer, close };
}

/** Returns a deployment for the calling file, which is filled before the first test. */
export function setUpDeployment(createDatabaseUrl = createTestDatabase) {
  const deployment = {};
  beforeAll(async () => {
    Object.assign(deployment, await createDeployment(createDatabaseUrl));
  });
  afterAll(() => deployment.close());
  return deployment;
}
