import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { startBackgroundRefresh } from './startBackgroundRefresh';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const refresh = jest.fn(async () => {});

function launchApp(platform, appState) {
  jest.replaceProperty(Platform, 'OS', platform);
  AppState.currentState = appState;
  startBackgroundRefresh(refresh);
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  function getCallbacks() {
    launchApp('ios', 'background');
    const [, runTask, handleTimeout] = BackgroundFetch.configure.mock.calls[0];
    return { runTask, handleTimeout };
  }

  test('finishes the task only after the refresh', async () => {
    const task = getCallbacks().runTask('fetch');
    expect(BackgroundFetch.finish).not.toHaveBeenCalled();

    await task;

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  test('finishes the task when the refresh fails', async () => {
    refresh.mockRejectedValueOnce(new Error('failed'));

    await expect(getCallbacks().runTask('fetch')).rejects.toThrow('failed');

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  test('finishes the task when its time is up', () => {
    getCallbacks().handleTimeout('fetch');

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });
});

describe('on Android', () => {
  test('does not configure in a background launch, which would cancel its job', () => {
    launchApp('android', 'background');

    expect(BackgroundFetch.configure).not.toHaveBeenCalled();
  });

  test('configures a job that outlives the process in a foreground launch', () => {
    launchApp('android', 'active');

    expect(BackgroundFetch.configure.mock.calls[0][0]).toMatchObject({
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
  });

  test('configures when a background launch comes to the foreground', () => {
    launchApp('android', 'background');

    const [, handleChange] = AppState.addEventListener.mock.calls[0];
    handleChange('active');

    expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    'finishes a headless task with timeout %s after %i refreshes',
    async (timeout, expectedCount) => {
      launchApp('android', 'background');

      const [runTask] = BackgroundFetch.registerHeadlessTask.mock.calls[0];
      await runTask({ taskId: 'fetch', timeout });

      expect(refresh).toHaveBeenCalledTimes(expectedCount);
      expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
    },
  );
});
