// react-native-background-fetch, after BackgroundFetch.java, BGTask.java and
// HeadlessTask.java on Android, and RNBackgroundFetch.mm on iOS.
const { EMITTER } = require('./stubs');

const TASK = { taskId: 'react-native-background-fetch', timeout: false };
const TIME_ALLOWED = 30_000;
const [DENIED, AVAILABLE] = [1, 2];

const end = (job, outcome) => {
  if (job) job.outcome ??= outcome;
};

const backgroundFetchModules = (phone, app) => ({
  RNBackgroundFetch: {
    ...EMITTER,
    configure: async () => {
      app.listensForFetch = true;
      // TSBackgroundFetch.m schedules nothing then.
      if (!phone.backgroundRefresh) throw new Error(String(DENIED));
      phone.jobScheduled = true;
      // BGTask.reschedule finishes the job under way.
      if (phone.os === 'android') end(phone.job, 'cancelled');
      return AVAILABLE;
    },
    status: async () => (phone.backgroundRefresh ? AVAILABLE : DENIED),
    finish: () => end(phone.job, 'finished'),
  },
});

/** Gives how the job ended: 'finished', 'cancelled' or 'timed out'. */
const runBackgroundJob = async (phone) => {
  if (!phone.jobScheduled) throw new Error('No background job is scheduled');
  const job = (phone.job = { outcome: null });
  const app = phone.wake();
  const isHeadless = !app.hasScreens;
  if (isHeadless) {
    app.headlessTasks += 1;
    app.startHeadlessTask('BackgroundFetch', TASK);
  } else if (app.listensForFetch) {
    app.emit('fetch', TASK);
  }

  if (!(await phone.clock.pass(TIME_ALLOWED, () => job.outcome))) {
    end(job, 'timed out');
    if (!isHeadless) app.emit('fetch', { ...TASK, timeout: true });
  }
  if (isHeadless) app.headlessTasks -= 1;
  return job.outcome;
};

module.exports = { backgroundFetchModules, runBackgroundJob };
