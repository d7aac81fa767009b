import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, it } from 'vitest';
import { seedDatabase } from '../../dev/seed/seedDatabase.js';
import { sendOperation } from '../authorization/operations.js';
import { listOperations } from '../support/contract.js';
import { setUpDeployment } from '../support/deployment.js';
import { createTestPlace } from '../support/fixtures/places.js';
import { createTestUser } from '../support/fixtures/users.js';
import { AMSTERDAM } from '../support/positions.js';
import { createEmptyDatabase } from '../support/testDatabase.js';
import { listMiscountedPlaces } from './databaseState.js';
import { postReview } from './requests.js';
import { prepareSample } from './samples.js';

const runProgram = promisify(execFile);
const readOperations = listOperations().filter(({ method }) => method === 'get');

const original = setUpDeployment();
const restored = setUpDeployment(createEmptyDatabase);
const samples = {};
let servers;

beforeAll(async () => {
  await seedDatabase(original);
  const originalServer = await original.startServer();
  for (const { operationId } of readOperations) {
    samples[operationId] = await prepareSample(originalServer, operationId);
  }

  // The commands of docs/operations.md.
  const dumpPath = path.join(original.directory, 'mahalla.dump');
  await runProgram('pg_dump', ['--format=custom', '--file', dumpPath, original.config.databaseUrl]);
  await cp(original.config.mediaDirectory, restored.config.mediaDirectory, { recursive: true });
  await runProgram('pg_restore', [
    '--no-owner',
    '--no-privileges',
    '--single-transaction',
    `--dbname=${restored.config.databaseUrl}`,
    dumpPath,
  ]);
  servers = [originalServer, await restored.startServer()];
}, 120_000);

/** Returns the body from the original and from the restored server, without the time of day. */
function fetchBothBodies(sendRequest) {
  return Promise.all(
    servers.map(async (server) => {
      const { body } = await sendRequest(server).expect(200);
      if (Buffer.isBuffer(body)) return body.toString('base64');
      const { generatedAt, exportedAt, ...fields } = body;
      return fields;
    }),
  );
}

it.each(readOperations)('answers $operationId as the original does', async (operation) => {
  const { user, request } = samples[operation.operationId];
  const [originalBody, restoredBody] = await fetchBothBodies((server) =>
    sendOperation(server.createClient(user), operation, request),
  );
  expect(restoredBody).toEqual(originalBody);
});

it('finds the same places by Arabic text', async () => {
  const [originalBody, restoredBody] = await fetchBothBodies((server) =>
    server
      .createClient()
      .get('/places')
      .query({ ...AMSTERDAM, q: 'مسجد' }),
  );
  expect(originalBody.items).not.toHaveLength(0);
  expect(restoredBody).toEqual(originalBody);
});

it('has the same indexes', async () => {
  const listIndexes = ({ database }) =>
    database.queryRows(`SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' ORDER BY 1`);
  expect(await listIndexes(restored)).toEqual(await listIndexes(original));
});

it('keeps counts right after a new write', async () => {
  const client = servers[1].createClient(await createTestUser(restored));
  await postReview(client, await createTestPlace(restored)).expect(201);
  expect(await listMiscountedPlaces(restored.database)).toEqual([]);
});
