import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { createApiClient } from './apiClient.js';
import { waitUntil } from './waitUntil.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/**
 * Runs a script of the server with only `environment` and a heap of 512 MB. `result` resolves to
 * `{ exitCode, stderr }` once it has ended.
 */
export function spawnScript(scriptPath, environment) {
  const child = spawn(process.execPath, ['--max-old-space-size=512', scriptPath], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const outputLines = [];
  createInterface(child.stdout).on('line', (line) => outputLines.push(line));
  const result = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[exitCode], stderr]) => ({ exitCode, stderr }),
  );
  return { child, outputLines, result };
}

/** Starts the production entry on an ephemeral loopback port. */
export async function startServerProcess(environment) {
  const { child, outputLines, result } = spawnScript('src/main.js', {
    HOST: '127.0.0.1',
    PORT: '0',
    ...environment,
  });
  let endResult;
  result.then((value) => {
    endResult = value;
  });

  const listLogEntries = () => outputLines.map((line) => JSON.parse(line));

  /** Returns the first log entry that has all of `fields`. */
  function waitForLogEntry(fields) {
    const isMatch = (entry) => Object.keys(fields).every((name) => entry[name] === fields[name]);
    return waitUntil(`the log has ${JSON.stringify(fields)}`, () => {
      const entry = listLogEntries().find(isMatch);
      if (!entry && endResult) throw new Error(`The server has ended: ${endResult.stderr}`);
      return entry;
    });
  }

  function stop(signal) {
    child.kill(signal);
    return result;
  }

  const { port } = await waitForLogEntry({ msg: 'Server is listening' }).catch(async (error) => {
    await stop('SIGKILL');
    throw error;
  });
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    logLines: outputLines,
    listLogEntries,
    waitForLogEntry,
    stop,
    createClient: (user) => createApiClient(url, user),
  };
}
