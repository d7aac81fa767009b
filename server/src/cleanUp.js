import { deleteExpiredCredentials } from './accounts/accountCleanUp.js';
import { deleteExpiredIdempotencyKeys } from './database/idempotency.js';
import { deleteExpiredRateLimits } from './http/rateLimiter.js';
import { deleteUnusedMedia } from './media/mediaCleanUp.js';
import { deleteExpiredProofs } from './ownership/proofCleanUp.js';
import { deleteExpiredScanCounts } from './scanner/scanCleanUp.js';

// Each job is idempotent, so several server processes can run it at the same time.
const JOBS = [
  deleteExpiredCredentials,
  deleteExpiredIdempotencyKeys,
  deleteExpiredRateLimits,
  deleteExpiredScanCounts,
  deleteExpiredProofs,
  deleteUnusedMedia,
];

/** Runs every clean-up job. A failing job is logged and does not stop the others. */
export async function runCleanUpJobs(dependencies) {
  for (const runJob of JOBS) {
    try {
      await runJob(dependencies);
    } catch (error) {
      dependencies.logger.error({ err: error, job: runJob.name }, 'Clean-up job failed');
    }
  }
  dependencies.logger.info('Clean-up finished');
}
