import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

const MINIMUM_INTERVAL_MIN = 60;

function runOnceInForeground(callback: () => void): void {
  if (AppState.currentState === 'active') {
    callback();
    return;
  }
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      subscription.remove();
      callback();
    }
  });
}

/** Best effort: the OS decides whether and when `refresh` runs. */
export function startBackgroundRefresh(refresh: () => Promise<void>): void {
  async function runTask(taskId: string): Promise<void> {
    try {
      await refresh();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  function configureTask(): void {
    BackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MIN,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      runTask,
      taskId => BackgroundFetch.finish(taskId),
      // It rejects when the user has turned background refresh off. The
      // reminder in the queue's last slot covers that case.
    ).catch(() => {});
  }

  if (Platform.OS === 'ios') {
    // A background launch delivers its task to the configured callback.
    configureTask();
    return;
  }
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );
  // `configure` cancels a running job, such as the one that started this process.
  runOnceInForeground(configureTask);
}
