import { Agent } from 'node:http';
import { beforeAll, describe, expect, it } from 'vitest';
import { setUpDeployment } from '../support/deployment.js';
import { interruptWrite } from './blockedWrite.js';
import { countRows } from './databaseState.js';

const deployment = setUpDeployment();

describe('SIGTERM', () => {
  const keepAliveAgent = new Agent({ keepAlive: true });
  let write;
  let newRequestError;
  let exitPromise;

  beforeAll(async () => {
    const server = await deployment.startServer();
    // A reverse proxy keeps its connections open, both idle and after the request in flight.
    await server.createClient().get('/health').agent(keepAliveAgent).expect(200);
    const createClient = (user) =>
      server.createClient(user).use((request) => request.agent(new Agent({ keepAlive: true })));

    write = await interruptWrite({ ...server, createClient }, async () => {
      exitPromise = server.stop('SIGTERM');
      await server.waitForLogEntry({ msg: 'Server is stopping' });
      // npm forwards the signal that its process group has already received.
      server.stop('SIGTERM');
      newRequestError = await server
        .createClient()
        .get('/health')
        .catch((error) => error);
    });
  });

  it('finishes the request in flight', async () => {
    expect(write.response.status).toBe(201);
    expect(await countRows(deployment.database, 'reviews', write.user)).toBe(1);
  });

  it('refuses new connections meanwhile', () => {
    expect(newRequestError.message).toMatch('ECONNREFUSED');
  });

  it('exits with status 0 although clients keep their connections open', async () => {
    expect(await exitPromise).toEqual({ exitCode: 0, stderr: '' });
  });
});
