import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createFakeNotifier } from '../../../dev/standIns/notifier.js';
import { createReminderScheduler } from '../../../src/utils/reminderScheduler.js';

function createRequest(ids, title = 'Title') {
  return {
    channelName: 'Reminders',
    listNotifications: () => ids.map((id, index) => ({ id, title, time: new Date(index) })),
  };
}

/** `beforeSchedule(notification)` can delay or fail the notifier's `schedule`. */
function setUpScheduler(beforeSchedule = () => {}) {
  const notifier = createFakeNotifier();
  const reschedule = createReminderScheduler({
    ...notifier,
    async schedule(notification) {
      await beforeSchedule(notification);
      await notifier.schedule(notification);
    },
  });
  return { notifier, reschedule, listIds: () => notifier.listScheduled().map(({ id }) => id) };
}

describe('createReminderScheduler', () => {
  it('cancels what the new request does not list', async () => {
    const { reschedule, listIds } = setUpScheduler();
    await reschedule(createRequest(['a', 'b']));
    await reschedule(createRequest(['b', 'c']));
    expect(listIds()).toEqual(['b', 'c']);
  });

  it('ends with the latest request when a slower one is still running', async () => {
    const slowSchedule = yieldToEventLoop().then(() => yieldToEventLoop());
    const { notifier, reschedule } = setUpScheduler(({ title }) => title === 'Old' && slowSchedule);
    const firstRun = reschedule(createRequest(['a', 'b'], 'Old'));
    await yieldToEventLoop();
    await Promise.all([firstRun, reschedule(createRequest(['b', 'c'], 'New'))]);
    expect(notifier.listScheduled()).toMatchObject([
      { id: 'b', title: 'New' },
      { id: 'c', title: 'New' },
    ]);
  });

  it('drops a waiting request for a newer one', async () => {
    const scheduledIds = [];
    const { reschedule } = setUpScheduler(({ id }) => scheduledIds.push(id));
    await Promise.all([reschedule(createRequest(['a'])), reschedule(createRequest(['b']))]);
    expect(scheduledIds).toEqual(['b']);
  });

  it('keeps the pending reminders while it schedules their replacements', async () => {
    const { reschedule, listIds } = setUpScheduler(
      ({ title }) => title === 'New' && new Promise(() => {}),
    );
    await reschedule(createRequest(['a', 'b']));
    reschedule(createRequest(['a', 'b'], 'New'));
    await yieldToEventLoop();
    expect(listIds()).toEqual(['a', 'b']);
  });

  it('schedules the other reminders and rejects when one fails', async () => {
    const { reschedule, listIds } = setUpScheduler(
      ({ id }) => id === 'a' && Promise.reject(new Error('Refused')),
    );
    await expect(reschedule(createRequest(['a', 'b']))).rejects.toThrow('Refused');
    expect(listIds()).toEqual(['b']);
  });

  it('runs a request after a failed one', async () => {
    const { reschedule, listIds } = setUpScheduler(
      ({ id }) => id === 'a' && Promise.reject(new Error('Refused')),
    );
    await Promise.allSettled([reschedule(createRequest(['a']))]);
    await reschedule(createRequest(['b']));
    expect(listIds()).toEqual(['b']);
  });
});
