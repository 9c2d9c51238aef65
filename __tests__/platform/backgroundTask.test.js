import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { registerBackgroundTask } from '@platform/phone/backgroundTask';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
  status: jest.fn(async () => 2),
  STATUS_AVAILABLE: 2,
}));

const register = (refresh) => {
  registerBackgroundTask(refresh).appOpened();
  const [options, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  const [headless] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return {
    options,
    running: { start: onEvent, timeOut: onTimeout },
    closed: {
      start: (taskId) => headless({ taskId, timeout: false }),
      timeOut: (taskId) => headless({ taskId, timeout: true }),
    },
  };
};

beforeEach(() => jest.clearAllMocks());

test('is asked for every 15 minutes, also when closed and after a reboot', () => {
  expect(register(jest.fn()).options).toMatchObject({
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('is scheduled once: at load on iOS, and when the app opens on Android', async () => {
  const { appOpened } = registerBackgroundTask(jest.fn());
  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(
    Platform.OS === 'ios' ? 1 : 0
  );
  expect(await Promise.all([appOpened(), appOpened()])).toEqual([true, true]);
  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
});

describe.each(['running', 'closed'])('with the app %s', (state) => {
  test('finishes only once the refresh is done', async () => {
    let done;
    const refresh = () => new Promise((resolve) => (done = resolve));
    const task = register(refresh)[state].start('task');
    await jest.advanceTimersByTimeAsync(0);
    expect(BackgroundFetch.finish).not.toHaveBeenCalled();

    done();
    await task;
    expect(BackgroundFetch.finish.mock.calls).toEqual([['task']]);
  });

  test('finishes after a failed refresh', async () => {
    await register(() => Promise.reject(new Error('failed')))[state].start(
      'task'
    );
    expect(BackgroundFetch.finish.mock.calls).toEqual([['task']]);
  });

  test('finishes at once when time is up', async () => {
    const refresh = jest.fn();
    await register(refresh)[state].timeOut('task');
    expect(refresh).not.toHaveBeenCalled();
    expect(BackgroundFetch.finish.mock.calls).toEqual([['task']]);
  });
});
