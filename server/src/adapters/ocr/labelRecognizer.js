import { UnavailableError } from '../../errors.js';
import { openImage } from '../../media/openImage.js';
import { createTimeoutError, startWorkerProcess } from './workerProcess.js';

// A job behind a longer queue would reach its deadline before it was read.
export const QUEUED_JOBS_PER_WORKER = 2;

/** Returns a bounded pool of OCR worker processes, each of which starts on first use. */
export function createLabelRecognizer({ workerCount, logger }) {
  const slots = Array.from({ length: workerCount }, () => ({ worker: null }));
  const idleSlots = [...slots];
  const queue = new Set();
  let isClosed = false;

  function acquireSlot(signal) {
    if (idleSlots.length > 0) return idleSlots.pop();
    if (queue.size >= workerCount * QUEUED_JOBS_PER_WORKER) {
      throw new UnavailableError(
        'scanner_busy',
        `all ${workerCount} OCR workers are busy and ${queue.size} jobs are queued`,
      );
    }
    return new Promise((resolve, reject) => {
      queue.add(resolve);
      signal?.addEventListener('abort', () => {
        if (queue.delete(resolve)) reject(createTimeoutError());
      });
    });
  }

  function releaseSlot(slot) {
    const [resolveNextJob] = queue;
    if (queue.delete(resolveNextJob)) resolveNextJob(slot);
    else idleSlots.push(slot);
  }

  /**
   * Resolves `{ text, confidence }`: the lines in reading order, and a confidence from 0 to 100.
   * When `signal` aborts, resolves the first pass if it is complete and rejects otherwise.
   */
  async function recognizeLabel(imageBuffer, { signal } = {}) {
    // A file of the wrong format or size is refused before it takes a slot.
    await openImage(imageBuffer);
    if (signal?.aborted) throw createTimeoutError();
    const slot = await acquireSlot(signal);
    try {
      if (signal?.aborted) throw createTimeoutError();
      if (isClosed) throw new UnavailableError('scanner_failed', 'the label recognizer is closed');
      if (!slot.worker?.isRunning()) slot.worker = startWorkerProcess(logger);
      return await slot.worker.recognizeImage(imageBuffer, signal);
    } finally {
      releaseSlot(slot);
    }
  }

  async function close() {
    isClosed = true;
    await Promise.all(slots.map((slot) => slot.worker?.stop()));
  }

  return { recognizeLabel, close };
}
