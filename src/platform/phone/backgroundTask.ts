import { Platform } from 'react-native';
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

  let scheduled = false;
  const schedule = () => {
    if (scheduled) return;
    scheduled = true;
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

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : run(taskId)
  );
  // iOS has no headless task, so every launch must listen. On Android
  // scheduling ends the job under way, which may be what loaded this code.
  if (Platform.OS === 'ios') schedule();
  return { appOpened: schedule };
};
