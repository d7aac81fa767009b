import { createApp } from './app.js';
import { readConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { serveUntilSignal } from './server.js';
import { assertReadyToServe } from './startUpChecks.js';

try {
  const dependencies = createDependencies(readConfig(process.env));
  await assertReadyToServe(dependencies);
  await serveUntilSignal(createApp(dependencies), dependencies);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
