import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Starts the real server in a child process. Returns its `url`, `stop()`, and an async method for
 * each function in server/tests/support/fixtures/, without that function's `server` parameter.
 */
export async function startBackend() {
  const child = fork('server/tests/support/backendProcess.js', { execArgv: [] });
  const exit = once(child, 'exit');
  const [{ url, fixtureNames }] = await Promise.race([
    once(child, 'message'),
    exit.then(([code]) => Promise.reject(new Error(`The test server exited with code ${code}`))),
  ]);

  const pendingCalls = new Map();
  let callCount = 0;
  child.on('message', ({ callId, result, errorMessage }) => {
    const { resolve, reject } = pendingCalls.get(callId);
    pendingCalls.delete(callId);
    if (errorMessage) reject(new Error(errorMessage));
    else resolve(result);
  });

  function callFixture(name, parameters) {
    callCount += 1;
    child.send({ callId: callCount, name, parameters });
    return new Promise((resolve, reject) => pendingCalls.set(callCount, { resolve, reject }));
  }

  return {
    ...Object.fromEntries(
      fixtureNames.map((name) => [name, (...parameters) => callFixture(name, parameters)]),
    ),
    url,
    async stop() {
      child.disconnect();
      const [code] = await exit;
      if (code !== 0) throw new Error(`The test server exited with code ${code}`);
    },
  };
}
