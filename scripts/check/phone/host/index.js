// A phone for a release bundle. React Native's own JavaScript runs as shipped;
// only what lies below it is faked.
const fs = require('node:fs');
const vm = require('node:vm');
const { createFakeLhmt } = require('../../../../__tests__/support/fakeLhmt');
const { createClock } = require('./clock');
const { runBackgroundJob } = require('./native/backgroundFetch');
const { tapNotification, trayOf } = require('./native/notifications');
const { startProcess } = require('./process');

const START = Date.parse('2027-01-06T10:05:00Z');
const MODULE_START = /^__d\(function \([^)]*\) \{/gm;

/** Compiles a bundle made with `--dev false --minify false`, for any number of phones. */
const loadBundle = (file) =>
  new vm.Script(
    fs.readFileSync(file, 'utf8').replace(MODULE_START, '$&__countModule();'),
    { filename: file }
  );

/** Its fields outlive the app's process. Checks read them, and set them to steer it. */
const createPhone = (os, bundle) => {
  const clock = createClock(START);
  const phone = {
    os,
    clock,
    lhmt: createFakeLhmt(clock.now),
    /** The running process, if any. */
    app: null,
    errors: [],
    disk: new Map(),
    /** As in .env. */
    settings: {},
    /** NetInfo's type: 'wifi', 'none' or 'unknown'. */
    network: 'wifi',
    /** What NetInfo last heard, where it has missed a change. */
    staleNetwork: null,
    /** iOS's Background App Refresh. */
    backgroundRefresh: true,
    location: {
      /** What the user answers: 'precise' or 'approximate'. */
      answer: 'precise',
      granted: null,
      prompts: 0,
      coords: { latitude: 54.8985, longitude: 23.9036, accuracy: 30 },
      lastFixAt: -Infinity,
      timeouts: 0,
    },
    notifications: {
      channels: new Map(),
      shown: new Map(),
      /** One for each time that a notification was posted: `{ id, sound, popUp }`. */
      posts: [],
      activityIntent: null,
    },
    jobScheduled: false,
    job: null,
    /** The JSON of each drawing on Android, and of each snapshot on iOS. */
    widgetWrites: [],

    /** Starts the process with no screen in view, unless it is running. */
    wake: () => {
      if (phone.app) return phone.app;
      phone.app = startProcess(phone, bundle);
      if (os === 'ios') phone.app.mountScreens();
      return phone.app;
    },
    open: () => {
      const app = phone.wake();
      if (!app.hasScreens) app.mountScreens();
      app.setState('active');
      return app;
    },
    leave: () => phone.app.setState('background'),
    kill: () => {
      clock.cancelAll();
      phone.app = null;
    },
    tray: () => trayOf(phone),
    runBackgroundJob: () => runBackgroundJob(phone),
    tapNotification: (id) => tapNotification(phone, id),
  };
  return phone;
};

module.exports = { createPhone, loadBundle };
