import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { createImageQueue, IMAGE_QUEUE_CAPACITY } from '../../src/media/imageQueue.js';

function fillQueue(enqueueTask) {
  return Promise.all(Array.from({ length: IMAGE_QUEUE_CAPACITY }, () => enqueueTask(setImmediate)));
}

describe('createImageQueue', () => {
  it('runs one task at a time', async () => {
    const enqueueTask = createImageQueue();
    const events = [];
    const runTask = async () => {
      events.push('start');
      await setImmediate();
      events.push('end');
    };

    await Promise.all([enqueueTask(runTask), enqueueTask(runTask)]);

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });

  it('rejects with a 503 while it is full', async () => {
    const enqueueTask = createImageQueue();
    fillQueue(enqueueTask);

    await expect(enqueueTask(() => 1)).rejects.toMatchObject({ status: 503, code: 'uploads_busy' });
  });

  it('regains its whole capacity after a task has failed', async () => {
    const enqueueTask = createImageQueue();
    await expect(enqueueTask(() => Promise.reject(new Error('Corrupt')))).rejects.toThrow(
      'Corrupt',
    );

    await expect(fillQueue(enqueueTask)).resolves.toHaveLength(IMAGE_QUEUE_CAPACITY);
  });
});
