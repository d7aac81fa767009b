import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { dropDatabase, replaceDatabaseName } from '../../dev/databases.js';
import { createDatabase } from '../../src/database/database.js';
import { listDatabaseProblems } from '../../src/database/databaseChecks.js';
import { applyMigrations } from '../../src/database/migrations.js';
import { assertReadyToServe } from '../../src/startUpChecks.js';
import { setUpDeployment } from '../support/deployment.js';
import { startFaultProxy } from '../support/faultProxy.js';
import { listMediaFiles } from '../support/fixtures/media.js';
import { createTestPlace } from '../support/fixtures/places.js';
import { AMSTERDAM } from '../support/positions.js';
import { spawnScript } from '../support/serverProcess.js';

const deployment = setUpDeployment();
let databaseCount = 0;

/** Creates an empty database with the options of CREATE DATABASE for the current test. */
async function createDatabaseWith(options) {
  databaseCount += 1;
  const name = `${new URL(deployment.config.databaseUrl).pathname.slice(1)}_${databaseCount}`;
  await deployment.database.queryRows(`CREATE DATABASE ${name} TEMPLATE template0 ${options}`);
  const databaseUrl = replaceDatabaseName(deployment.config.databaseUrl, name);
  const database = createDatabase({ databaseUrl });
  onTestFinished(() => database.close().then(() => dropDatabase(databaseUrl)));
  return { ...deployment, database, databaseUrl };
}

async function startDatabaseProxy() {
  const proxy = await startFaultProxy(deployment.config.databaseUrl);
  onTestFinished(proxy.close);
  return proxy;
}

async function runUntilExit(overrides) {
  const environment = { ...deployment.environment, HOST: '127.0.0.1', PORT: '0', ...overrides };
  const { child, result } = spawnScript('src/main.js', environment);
  onTestFinished(() => child.kill('SIGKILL'));
  const { exitCode, stderr } = await result;
  return { exitCode, messages: stderr.trim().split('\n') };
}

describe('the production entry', () => {
  it('exits with one message per problem', async () => {
    const proxy = await startDatabaseProxy();
    proxy.setMode('stall');
    const filePath = path.join(deployment.directory, 'file');
    await writeFile(filePath, '');

    expect(await runUntilExit({ DATABASE_URL: proxy.url, MEDIA_DIRECTORY: filePath })).toEqual({
      exitCode: 1,
      messages: [
        expect.stringMatching(/^DATABASE_URL: cannot connect to the database: .*timeout/),
        `MEDIA_DIRECTORY: cannot write to ${filePath}: EEXIST`,
      ],
    });
  });

  it('exits with one message when its port is in use', async () => {
    const { port } = new URL((await startDatabaseProxy()).url);
    expect(await runUntilExit({ PORT: port })).toEqual({
      exitCode: 1,
      messages: [expect.stringMatching(/^HOST and PORT: listen EADDRINUSE/)],
    });
  });

  it('serves Arabic and Turkish search from a database with the C locale', async () => {
    const target = await createDatabaseWith(`ENCODING 'UTF8' LOCALE 'C'`);
    await applyMigrations(target.databaseUrl);
    await createTestPlace(target, { name: 'İSTANBUL Fırını', nameAr: 'مطعم الأندلس' });
    const server = await deployment.startServer({ DATABASE_URL: target.databaseUrl });
    onTestFinished(() => server.stop('SIGKILL'));

    // A whole word, a part of one, a typo, and another case.
    for (const q of ['الاندلس', 'اندلس', 'الاندلص', 'istanbul']) {
      const { body } = await server
        .createClient()
        .get('/places')
        .query({ ...AMSTERDAM, q });
      expect(body.items, q).toHaveLength(1);
    }
  });
});

describe('assertReadyToServe', () => {
  it('leaves no file in the media directory', async () => {
    await assertReadyToServe(deployment);
    expect(await listMediaFiles(deployment)).toEqual([]);
  });

  it('names a database that does not exist', async () => {
    const databaseUrl = replaceDatabaseName(deployment.config.databaseUrl, 'mahalla_missing');
    const database = createDatabase({ databaseUrl });
    await expect(assertReadyToServe({ ...deployment, database })).rejects.toThrow(
      /^DATABASE_URL: cannot connect to the database: .*mahalla_missing/,
    );
  });

  it('asks for the migrations on an empty database', async () => {
    await expect(assertReadyToServe(await createDatabaseWith(`ENCODING 'UTF8'`))).rejects.toThrow(
      /^DATABASE_URL: the database lacks the migrations from \d+_accounts; run npm run migrate$/,
    );
  });

  it('names the first pending migration', async () => {
    const { database } = deployment;
    const { id, name } = await database.queryRow('SELECT * FROM migrations ORDER BY id DESC');
    const setName = (value) =>
      database.queryRows('UPDATE migrations SET name = $1 WHERE id = $2', [value, id]);
    await setName('other');
    onTestFinished(() => setName(name));
    await expect(assertReadyToServe(deployment)).rejects.toThrow(`migrations from ${name};`);
  });

  it('accepts a database that a newer release has migrated', async () => {
    await deployment.database.queryRows(
      `INSERT INTO migrations (id, name, run_on) VALUES (0, 'newer', now())`,
    );
    await expect(assertReadyToServe(deployment)).resolves.toBeUndefined();
  });
});

it.each(['SQL_ASCII', 'LATIN1'])('refuses to serve from or migrate %s', async (encoding) => {
  const target = await createDatabaseWith(`ENCODING '${encoding}' LOCALE 'C'`);
  const expectedMessage = `encoding must be UTF8 to store and search Arabic, found ${encoding}`;
  await expect(assertReadyToServe(target)).rejects.toThrow(expectedMessage);
  await expect(applyMigrations(target.databaseUrl)).rejects.toThrow(expectedMessage);
});

it.each([
  [13, ['DATABASE_URL: PostgreSQL must be version 14 or newer, found 13']],
  [14, []],
])('checks a database that reports version %i', async (majorVersion, expectedProblems) => {
  const database = { queryRow: async () => ({ majorVersion, encoding: 'UTF8' }) };
  expect(await listDatabaseProblems(database)).toEqual(expectedProblems);
});
