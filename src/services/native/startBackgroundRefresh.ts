import BackgroundFetch from 'react-native-background-fetch';

const MINIMUM_INTERVAL_MIN = 60;

/** Best effort: iOS decides whether and when `refresh` runs. */
export function startBackgroundRefresh(refresh: () => Promise<void>): void {
  async function runTask(taskId: string): Promise<void> {
    try {
      await refresh();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: MINIMUM_INTERVAL_MIN,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    runTask,
    taskId => BackgroundFetch.finish(taskId),
    // It rejects when the user has turned background refresh off. The reminder
    // in the queue's last slot covers that case.
  ).catch(() => {});
}
