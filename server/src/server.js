import { once } from 'node:events';
import { promisify } from 'node:util';
import { runCleanUpJobs } from './cleanUp.js';
import { closeDependencies } from './dependencies.js';

const CLEAN_UP_INTERVAL_MILLISECONDS = 60 * 60 * 1000;

/** Serves `app` and runs the clean-up jobs until SIGTERM or SIGINT, then finishes open requests. */
export async function serveUntilSignal(app, dependencies) {
  const { config, logger } = dependencies;
  const server = app.listen(config.port);
  await once(server, 'listening');
  logger.info({ port: server.address().port }, 'Server is listening');

  let cleanUp = runCleanUpJobs(dependencies);
  const cleanUpTimer = setInterval(() => {
    cleanUp = runCleanUpJobs(dependencies);
  }, CLEAN_UP_INTERVAL_MILLISECONDS);

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  clearInterval(cleanUpTimer);
  await promisify(server.close).call(server);
  await cleanUp;
  await closeDependencies(dependencies);
}
