import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MILLISECONDS = 40_000;
const INTERVAL_MILLISECONDS = 25;

/** Polls `readValue` and returns its first truthy result. */
export async function waitUntil(description, readValue) {
  const deadline = Date.now() + TIMEOUT_MILLISECONDS;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) return value;
    await setTimeout(INTERVAL_MILLISECONDS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MILLISECONDS} ms waiting until ${description}`);
}
