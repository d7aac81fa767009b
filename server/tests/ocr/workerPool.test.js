import { execFile } from 'node:child_process';
import os from 'node:os';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  createLabelRecognizer,
  QUEUED_JOBS_PER_WORKER,
} from '../../src/adapters/ocr/labelRecognizer.js';
import { renderLabel } from './labelImages.js';

const label = await renderLabel('Ingredients: sugar, milk and salt.');
// Only a worker finds that this file is damaged, and it answers without waiting for Tesseract.
const truncatedLabel = label.subarray(0, label.length / 2);

let recognizer;
afterEach(() => recognizer?.close());

/** Creates a recognizer with one worker, and returns the live list of the workers' process ids. */
function createRecognizer() {
  const workerPids = [];
  const logger = { info: ({ workerPid }) => workerPids.push(workerPid), error: () => {} };
  recognizer = createLabelRecognizer({ workerCount: 1, logger });
  return workerPids;
}

function waitForWorker(workerPids) {
  return vi.waitUntil(() => workerPids[0], { timeout: 10_000, interval: 5 });
}

/** Returns the error code of a rejected scan, or the text of a successful one. */
function getOutcome(image, options) {
  return recognizer.recognizeLabel(image, options).then(
    ({ text }) => text,
    ({ code }) => code,
  );
}

function expectExit(pid) {
  return vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow('ESRCH'), 10_000);
}

describe('invalid images', () => {
  it('refuses a file that is not an image without starting a worker', async () => {
    const workerPids = createRecognizer();

    expect(await getOutcome(Buffer.from('sugar, salt'))).toBe('invalid_image');
    expect(workerPids).toEqual([]);
  });

  it('refuses an image past the pixel limit', async () => {
    createRecognizer();
    const create = { width: 7100, height: 7100, channels: 3, background: 'white' };
    const image = await sharp({ create }).png({ compressionLevel: 1 }).toBuffer();

    expect(await getOutcome(image)).toBe('image_too_large');
  });

  it('refuses a truncated file and keeps its worker for the next', async () => {
    const workerPids = createRecognizer();

    await getOutcome(truncatedLabel);

    expect(await getOutcome(truncatedLabel)).toBe('invalid_image');
    expect(workerPids).toHaveLength(1);
  });
});

describe('capacity', () => {
  it('answers the images that fit in the queue and refuses the next', async () => {
    createRecognizer();
    const acceptedCount = 1 + QUEUED_JOBS_PER_WORKER;

    const outcomes = await Promise.all(
      Array.from({ length: acceptedCount + 1 }, () => getOutcome(truncatedLabel)),
    );

    expect(outcomes.sort()).toEqual([
      ...Array(acceptedCount).fill('invalid_image'),
      'scanner_busy',
    ]);
  });
});

describe('deadline', () => {
  it('rejects, stops the worker and gives the next image to a new one', async () => {
    const workerPids = createRecognizer();
    const controller = new AbortController();
    const outcome = getOutcome(label, { signal: controller.signal });
    const pid = await waitForWorker(workerPids);

    controller.abort();

    expect(await outcome).toBe('scan_timeout');
    await expectExit(pid);
    expect(await getOutcome(truncatedLabel)).toBe('invalid_image');
  });

  it('rejects a queued image while the worker is still occupied', async () => {
    const workerPids = createRecognizer();
    getOutcome(label);
    process.kill(await waitForWorker(workerPids), 'SIGSTOP');

    expect(await getOutcome(label, { signal: AbortSignal.timeout(100) })).toBe('scan_timeout');
  });
});

describe('worker process', () => {
  it('is replaced after it dies', async () => {
    const workerPids = createRecognizer();
    const outcome = getOutcome(label);

    process.kill(await waitForWorker(workerPids), 'SIGKILL');

    expect(await outcome).toBe('scanner_failed');
    expect(await getOutcome(truncatedLabel)).toBe('invalid_image');
  });

  it('runs at a lower priority than the server', async () => {
    const workerPids = createRecognizer();
    getOutcome(label);

    const niceness = os.getPriority(await waitForWorker(workerPids));

    expect(niceness).toBe(Math.min(19, os.getPriority() + 10));
  });

  it('ends when the recognizer closes, which fails the scan in progress', async () => {
    const workerPids = createRecognizer();
    const outcome = getOutcome(label);
    const pid = await waitForWorker(workerPids);

    await recognizer.close();

    expect(await outcome).toBe('scanner_failed');
    await expectExit(pid);
  });

  it('ends when the server exits without closing the recognizer', async () => {
    const moduleUrl = new URL('../../src/adapters/ocr/workerProcess.js', import.meta.url);
    const script = `
      const { startWorkerProcess } = await import('${moduleUrl}');
      startWorkerProcess({ info: (_fields, message) => console.log(message) });
      process.exit();`;

    // The worker shares the parent's stderr, so the output ends only when both have exited.
    const { stdout } = await promisify(execFile)(process.execPath, [
      '--input-type=module',
      '--eval',
      script,
    ]);

    expect(stdout).toBe('OCR worker started\n');
  });
});
