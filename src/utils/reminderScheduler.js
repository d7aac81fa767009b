/**
 * Returns `reschedule({ channelName, listNotifications })`, which replaces all that `notifier` has
 * pending. Calls run one at a time, and a waiting call is dropped when a newer one arrives.
 * `listNotifications` is called when its turn comes, so that no time has passed in the queue.
 */
export function createReminderScheduler(notifier) {
  let queue = Promise.resolve();
  let latestRequest = null;

  async function replaceNotifications({ channelName, listNotifications }) {
    await notifier.setChannelName(channelName);
    const notifications = listNotifications();
    // Scheduling an id again replaces it. Cancelling last leaves no gap if the app is closed midway.
    const results = await Promise.allSettled(notifications.map(notifier.schedule));
    await notifier.cancelAll({ exceptIds: notifications.map(({ id }) => id) });
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }

  return function reschedule(request) {
    latestRequest = request;
    const runRequest = () =>
      request === latestRequest ? replaceNotifications(request) : undefined;
    // The previous caller has already received its own failure.
    queue = queue.then(runRequest, runRequest);
    return queue;
  };
}
