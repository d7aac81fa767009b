import { fork } from 'node:child_process';
import { EventEmitter } from 'node:events';
import pino from 'pino';
import { expect, it, vi } from 'vitest';
import { startWorkerProcess } from '../../src/adapters/ocr/workerProcess.js';

// A real worker cannot be held between two passes.
vi.mock('node:child_process');

it('resolves the latest complete pass when the deadline interrupts a retry pass', async () => {
  const child = Object.assign(new EventEmitter(), { send: vi.fn(), kill: vi.fn() });
  vi.mocked(fork).mockReturnValue(child);
  const worker = startWorkerProcess(pino({ enabled: false }));
  const controller = new AbortController();
  const reading = worker.recognizeImage(Buffer.alloc(0), controller.signal);
  child.emit('message', { type: 'draft', reading: { text: 'sugar, sa1t', confidence: 70 } });
  child.emit('message', { type: 'draft', reading: { text: 'sugar, salt', confidence: 90 } });

  controller.abort();

  expect(await reading).toEqual({ text: 'sugar, salt', confidence: 90 });
  expect(worker.isRunning()).toBe(false);
});
