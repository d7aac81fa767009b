import { createIdentityProviders } from './adapters/identityProviders.js';
import { createIngredientAssessor } from './adapters/ingredientAssessor.js';
import { createMailer } from './adapters/mailer.js';
import { createMediaStorage } from './adapters/mediaStorage.js';
import { createLabelRecognizer } from './adapters/ocr/labelRecognizer.js';
import { createDatabase } from './database/database.js';
import { createLogger } from './logger.js';

const STATEMENT_TIMEOUT_MILLISECONDS = 10_000;
const SYSTEM_CLOCK = { now: () => new Date() };

/** Builds the real adapters that createApp and the clean-up jobs take. */
export function createDependencies(
  config,
  { clock = SYSTEM_CLOCK, logger = createLogger({ level: config.logLevel }) } = {},
) {
  return {
    config,
    clock,
    logger,
    database: createDatabase({
      databaseUrl: config.databaseUrl,
      poolSize: config.databasePoolSize,
      statementTimeout: STATEMENT_TIMEOUT_MILLISECONDS,
      logger,
    }),
    mailer: createMailer({ config, logger }),
    mediaStorage: createMediaStorage({ config, logger }),
    identityProviders: createIdentityProviders({ config, clock, logger }),
    labelRecognizer: createLabelRecognizer({ workerCount: config.ocrWorkerCount, logger }),
    ingredientAssessor: createIngredientAssessor({ config, logger }),
  };
}

export async function closeDependencies({ database, labelRecognizer }) {
  await Promise.all([database.close(), labelRecognizer.close()]);
}
