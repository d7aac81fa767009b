import { fork } from 'node:child_process';
import os from 'node:os';
import { UnavailableError, UnprocessableError } from '../../errors.js';
import { createInvalidImageError } from '../../media/openImage.js';

const WORKER_MODULE = new URL('./workerMain.js', import.meta.url);
// On a busy core this leaves the server about 90% of the time, and lets a scan still advance.
const ADDED_NICENESS = 10;
const MAX_NICENESS = os.constants.priority.PRIORITY_LOW;

export function createTimeoutError() {
  return new UnprocessableError('scan_timeout', 'label recognition did not finish by the deadline');
}

/**
 * Starts a child process that recognizes one image at a time. A process, unlike a thread, has its
 * own heap and its own libuv pool, and can be killed in the middle of WebAssembly code.
 */
export function startWorkerProcess(logger) {
  const child = fork(WORKER_MODULE, {
    // The server's options and secrets are of no use to the worker.
    execArgv: [],
    env: { TMPDIR: os.tmpdir() },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const { pid } = child;
  // Threads inherit the priority when they are created, so it is set before the worker loads.
  if (pid) os.setPriority(pid, Math.min(MAX_NICENESS, os.getPriority() + ADDED_NICENESS));
  logger.info({ workerPid: pid }, 'OCR worker started');

  let isRunning = true;
  let activeJob = null;

  function handleFailure(details) {
    if (!isRunning) return;
    logger.error({ workerPid: pid, ...details }, 'OCR worker failed');
    stop();
  }

  function handleMessage({ type, reading, message }) {
    if (!activeJob) return;
    if (type === 'draft') activeJob.draft = reading;
    if (type === 'result') activeJob.resolve(reading);
    if (type === 'invalidImage') activeJob.reject(createInvalidImageError(message));
  }

  function handleAbort() {
    if (activeJob.draft) activeJob.resolve(activeJob.draft);
    else activeJob.reject(createTimeoutError());
    stop();
  }

  async function recognizeImage(image, signal) {
    try {
      return await new Promise((resolve, reject) => {
        activeJob = { resolve, reject, draft: null };
        signal?.addEventListener('abort', handleAbort);
        child.send(image);
      });
    } finally {
      signal?.removeEventListener('abort', handleAbort);
      activeJob = null;
    }
  }

  async function stop() {
    isRunning = false;
    activeJob?.reject(new UnavailableError('scanner_failed', `OCR worker ${pid} stopped`));
    if (child.kill('SIGKILL')) await new Promise((resolve) => child.once('exit', resolve));
  }

  child.on('message', handleMessage);
  child.on('error', (error) => handleFailure({ err: error }));
  child.on('exit', (exitCode, signal) => handleFailure({ exitCode, signal }));

  return { recognizeImage, stop, isRunning: () => isRunning };
}
