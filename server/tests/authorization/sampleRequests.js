import { ACCOUNT_SAMPLES } from './samples/accounts.js';
import { COMMUNITY_SAMPLES } from './samples/community.js';
import { DIRECTORY_SAMPLES } from './samples/directory.js';
import { MODERATION_SAMPLES } from './samples/moderation.js';
import { OWNER_SAMPLES } from './samples/owners.js';
import { SCANNER_SAMPLES } from './samples/scanner.js';

/**
 * By operationId: a function that takes the result of createCaller, creates the resources that the
 * operation needs, and returns a valid request for sendOperation. That has the path parameters by
 * name, and optionally `query`, `body` and `file`. Samples need no empty database.
 */
export const SAMPLE_REQUESTS = {
  ...ACCOUNT_SAMPLES,
  ...COMMUNITY_SAMPLES,
  ...DIRECTORY_SAMPLES,
  ...MODERATION_SAMPLES,
  ...OWNER_SAMPLES,
  ...SCANNER_SAMPLES,
};
