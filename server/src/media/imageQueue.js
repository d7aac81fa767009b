import { UnavailableError } from '../errors.js';

export const IMAGE_QUEUE_CAPACITY = 12;

/**
 * Returns `enqueueTask(task)`, which runs one task at a time. sharp works on the thread pool that file
 * and DNS calls share, so parallel uploads would stall other requests.
 */
export function createImageQueue() {
  let taskCount = 0;
  let lastTask = Promise.resolve();

  return async function enqueueTask(task) {
    if (taskCount >= IMAGE_QUEUE_CAPACITY) {
      throw new UnavailableError(
        'uploads_busy',
        `${IMAGE_QUEUE_CAPACITY} images are already waiting to be processed`,
        { retryAfterSeconds: 5 },
      );
    }
    taskCount += 1;
    // The previous task's failure belongs to its own caller.
    lastTask = Promise.allSettled([lastTask]).then(task);
    try {
      return await lastTask;
    } finally {
      taskCount -= 1;
    }
  };
}
