import { once } from 'node:events';
import { promisify } from 'node:util';
import { runCleanUpJobs } from './cleanUp.js';
import { closeDependencies } from './dependencies.js';
import { createHttpServer } from './http/httpServer.js';

const CLEAN_UP_INTERVAL_MILLISECONDS = 60 * 60 * 1000;
// Longer than a reverse proxy's 60 s, so that it never reuses a connection that is being closed.
const KEEP_ALIVE_TIMEOUT_MILLISECONDS = 65_000;
// Longer than any operation, and shorter than the 30 s after which service managers send SIGKILL.
const SHUTDOWN_TIMEOUT_MILLISECONDS = 25_000;
const IDLE_CHECK_INTERVAL_MILLISECONDS = 100;

/** The listeners stay, since npm forwards a signal that the process group has already received. */
function waitForStopSignal() {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** `server.close` alone would keep serving the keep-alive connections that are in use. */
async function finishRequests(server) {
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MILLISECONDS);
  await promisify(server.close).call(server);
  clearInterval(timer);
}

function exitAfterShutdownTimeout(logger) {
  setTimeout(() => {
    logger.error('Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MILLISECONDS).unref();
}

/** Serves `app` and runs the clean-up jobs until SIGTERM or SIGINT, then finishes open requests. */
export async function serveUntilSignal(app, dependencies) {
  const { config, logger } = dependencies;
  const stopSignal = waitForStopSignal();
  const server = createHttpServer(app).listen(config.port, config.host);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MILLISECONDS;
  await once(server, 'listening').catch((error) => {
    throw new Error(`HOST and PORT: ${error.message}`);
  });
  logger.info({ port: server.address().port }, 'Server is listening');

  let cleanUp = runCleanUpJobs(dependencies);
  const cleanUpTimer = setInterval(() => {
    cleanUp = runCleanUpJobs(dependencies);
  }, CLEAN_UP_INTERVAL_MILLISECONDS);

  const signal = await stopSignal;
  clearInterval(cleanUpTimer);
  exitAfterShutdownTimeout(logger);
  const requestsFinished = finishRequests(server);
  logger.info({ signal }, 'Server is stopping');
  await Promise.all([requestsFinished, cleanUp]);
  await closeDependencies(dependencies);
}
