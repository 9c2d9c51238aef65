const assert = require('node:assert/strict');
const {
  closeFor,
  firstRunWithNotifications,
  HOUR,
  issueStorm,
  MINUTE,
  settle,
} = require('./steps');

const INTERVAL = 31 * MINUTE;
const alertsOf = ({ notifications }) =>
  notifications.posts.map(({ sound, popUp }) => ({ sound, popUp }));
const LOUD = { sound: true, popUp: true };
const QUIET = { sound: false, popUp: false };

const closedWithStorm = async (phone) => {
  await firstRunWithNotifications(phone);
  await closeFor(phone, INTERVAL);
  issueStorm(phone);
};

/** Lets the work end however the job did, so that only the notification is judged. */
const coldRun = async (phone) => {
  await phone.runBackgroundJob();
  await settle(phone);
  await closeFor(phone, INTERVAL);
};

module.exports = {
  'a cold run notifies and writes the widget before it finishes': async (
    phone
  ) => {
    await closedWithStorm(phone);
    phone.lhmt.observed = () => 17;
    const { lastFixAt } = phone.location;
    assert.equal(await phone.runBackgroundJob(), 'finished');
    assert.equal(phone.notifications.posts.length, 1);
    assert.match(phone.widgetWrites.at(-1), /17°/);
    assert.equal(phone.location.lastFixAt, lastFixAt, 'it took a fix');
  },

  'a storm notifies once, with sound, also after an upgrade': async (phone) => {
    const { channels } = phone.notifications;
    // As release 1.0.0 left it.
    if (phone.os === 'android') channels.set('warnings', { importance: 4 });
    await closedWithStorm(phone);
    await coldRun(phone);
    await coldRun(phone);
    assert.deepEqual(alertsOf(phone), [LOUD]);
    assert.equal(channels.has('warnings'), false);
  },

  'a rewrite is quiet, also with the record lost, and news is not': async (
    phone
  ) => {
    await closedWithStorm(phone);
    const before = new Map(phone.disk);
    await coldRun(phone);
    // As if the disk had been full, and had kept nothing of that run.
    phone.disk = before;
    phone.lhmt.alerts[0].text = 'Gusts of 26 m/s.';
    await coldRun(phone);
    assert.equal(phone.notifications.shown.size, 1);
    phone.lhmt.alerts[0].severity = 'Extreme';
    await coldRun(phone);
    assert.deepEqual(alertsOf(phone), [LOUD, QUIET, LOUD]);
  },

  'after a stalled request, the next run still checks': async (phone) => {
    await firstRunWithNotifications(phone);
    phone.leave();
    await phone.clock.pass(INTERVAL);
    phone.lhmt.faults = { 'list_JSON.php': { delay: 1000 * HOUR } };
    const stalled = await phone.runBackgroundJob();

    phone.lhmt.faults = {};
    await phone.clock.pass(INTERVAL);
    issueStorm(phone);
    const next = await phone.runBackgroundJob();
    assert.equal(phone.notifications.posts.length, 1, 'nothing was notified');
    assert.deepEqual([stalled, next], ['finished', 'finished']);
  },

  'a run with timers paused writes the widget and remembers the storm': async (
    phone
  ) => {
    await firstRunWithNotifications(phone);
    phone.leave();
    await phone.clock.pass(INTERVAL);
    issueStorm(phone);
    phone.lhmt.observed = () => 17;
    assert.equal(await phone.runBackgroundJob(), 'finished');
    assert.match(phone.widgetWrites.at(-1), /17°/);
    await closeFor(phone, INTERVAL);
    await coldRun(phone);
    assert.equal(phone.notifications.posts.length, 1);
  },

  'a run checks while the connection is still unknown': async (phone) => {
    await closedWithStorm(phone);
    phone.network = 'unknown';
    await coldRun(phone);
    assert.equal(phone.notifications.posts.length, 1, 'nothing was notified');
  },

  'a run and Refresh both ask while NetInfo is stuck at offline': async (
    phone
  ) => {
    await closedWithStorm(phone);
    phone.staleNetwork = 'none';
    await coldRun(phone);
    assert.equal(phone.notifications.posts.length, 1, 'nothing was notified');

    phone.lhmt.observed = () => 17;
    const app = phone.open();
    await app.shows('offline-bar');
    await app.tap('refresh');
    await settle(phone);
    assert.match(app.views.textOf(app.views.find('current-temperature')), /17/);
    assert.equal(app.views.find('offline-bar'), undefined);
  },

  'Background App Refresh is asked for, and used once allowed': async (
    phone
  ) => {
    if (phone.os === 'ios') {
      phone.backgroundRefresh = false;
      await (await firstRunWithNotifications(phone)).shows('notify-background');
      assert.equal(phone.jobScheduled, false);
      phone.backgroundRefresh = true;
    } else await firstRunWithNotifications(phone);
    phone.leave();
    const app = phone.open();
    await app.tap('tab-warnings');
    await settle(phone);
    assert.equal(app.views.find('notify-background'), undefined);
    assert.equal(await phone.runBackgroundJob(), 'finished');
  },

  'runs go on after opening the process that a cold run started': async (
    phone
  ) => {
    await firstRunWithNotifications(phone);
    await closeFor(phone, INTERVAL);
    await phone.runBackgroundJob();
    await phone.open().shows('current-temperature');
    await settle(phone);
    phone.leave();
    await phone.clock.pass(INTERVAL);
    issueStorm(phone);
    assert.equal(await phone.runBackgroundJob(), 'finished');
    assert.equal(phone.notifications.posts.length, 1);
  },
};
