import { startBackend } from './startBackend.js';

/** Runs one real server for the calling file and empties it before each test. */
export function setUpBackend() {
  const backend = {};
  beforeAll(async () => {
    Object.assign(backend, await startBackend());
  });
  beforeEach(() => backend.resetServer());
  afterAll(() => backend.stop());
  return backend;
}
