import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { MINUTE } from '@config/durations';
import { BACKGROUND_INTERVAL } from '@config/limits';
import { reportedAs } from './failures';

/** Has the system run `refresh` while the app is closed, also after a reboot. */
export const registerBackgroundTask = (refresh: () => Promise<void>) => {
  const run = (taskId: string) =>
    refresh()
      .catch(reportedAs('run in the background', null))
      .then(() => BackgroundFetch.finish(taskId));

  const configure = () =>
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
    ).then(() => true, reportedAs('schedule background checks', false));

  // While Background App Refresh is off, iOS refuses and schedules nothing.
  let scheduled: Promise<boolean> | undefined;
  const schedule = () => {
    scheduled =
      scheduled?.then(async (wasScheduled) => {
        const status = await BackgroundFetch.status();
        const isAllowed = status === BackgroundFetch.STATUS_AVAILABLE;
        return isAllowed && (wasScheduled || configure());
      }) ?? configure();
    return scheduled;
  };

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : run(taskId)
  );
  // iOS has no headless task, so every launch must listen. On Android
  // scheduling ends the job under way, which may be what loaded this code.
  if (Platform.OS === 'ios') void schedule();
  return { appOpened: schedule };
};
