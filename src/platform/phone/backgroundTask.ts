import BackgroundFetch from 'react-native-background-fetch';
import { MINUTE } from '@config/durations';
import { BACKGROUND_INTERVAL } from '@config/limits';

/** Has the system run `refresh` while the app is closed, also after a reboot. */
export const registerBackgroundTask = (refresh: () => Promise<void>) => {
  const run = (taskId: string) =>
    refresh()
      .catch(() => {
        // There is nobody to tell; the next run tries again.
      })
      .then(() => BackgroundFetch.finish(taskId));

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : run(taskId)
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: BACKGROUND_INTERVAL / MINUTE,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    },
    run,
    (taskId) => BackgroundFetch.finish(taskId)
  ).catch(() => {
    // Background refresh is off in system settings; the open app still checks.
  });
};
