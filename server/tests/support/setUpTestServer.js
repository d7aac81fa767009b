import { beforeAll, beforeEach } from 'vitest';
import { startTestServer } from './testServer.js';

/**
 * Runs one test server for the calling file and empties it before each test. The returned object
 * is filled before the first test. `createOptions` may start stand-ins and return their settings.
 */
export function setUpTestServer(createOptions = () => ({})) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(await createOptions()));
    return server.close;
  });
  beforeEach(() => server.reset());
  return server;
}
