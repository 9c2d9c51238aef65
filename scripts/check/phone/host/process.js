// One run of the app's process: the bundle, in a new engine, over the native fakes.
const { name: appName } = require('../../../../app.json');
const { createEngine } = require('./engine');
const { createNativeModules } = require('./native');
const { createViewTree } = require('./views');

const PATIENCE = 30_000;
const ROOT_TAG = 11;

const startProcess = (phone, script) => {
  const { clock } = phone;
  const { tree, globals: viewGlobals } = createViewTree();
  const callableModules = {};
  let lastTaskId = 0;

  const app = {
    views: tree,
    state: 'background',
    hasScreens: false,
    headlessTasks: 0,
    listensForFetch: false,
    unreadTap: null,
    modulesRun: 0,
    emit: (...event) => app.global.__rctDeviceEventEmitter.emit(...event),

    /** What an activity does on Android, and AppDelegate at every launch on iOS. */
    mountScreens: () => {
      app.hasScreens = true;
      app.global.RN$AppRegistry.runApplication(appName, {
        rootTag: ROOT_TAG,
        initialProps: {},
        fabric: true,
      });
    },
    setState: (state) => {
      app.state = state;
      app.emit('appStateDidChange', { app_state: state });
    },
    startHeadlessTask: (name, data) =>
      callableModules.AppRegistry().startHeadlessTask(++lastTaskId, name, data),

    until: async (what, isDone) => {
      if (await clock.pass(PATIENCE, isDone)) return;
      throw new Error(`Waited in vain for ${what}`);
    },
    /** Waits for a view with this test id, and gives it. */
    shows: async (testID) => {
      await app.until(testID, () => tree.find(testID));
      return tree.find(testID);
    },
    tap: async (testID) => {
      tree.send(await app.shows(testID), 'topClick');
      await clock.pass(0);
    },
    type: async (testID, text) =>
      tree.send(await app.shows(testID), 'topChange', { text, eventCount: 1 }),
  };

  // JavaTimerManager.kt. iOS suspends the whole process instead.
  const timersArePaused = () =>
    phone.os === 'android' && app.state !== 'active' && app.headlessTasks === 0;
  const nativeModule = createNativeModules(phone, app);

  app.global = createEngine(clock, timersArePaused, {
    ...viewGlobals,
    RN$TurboInterop: true,
    RN$UnifiedNativeModuleProxy: true,
    RN$registerCallableModule: (name, create) => {
      callableModules[name] = create;
    },
    nativeModuleProxy: new Proxy({}, { get: (_, name) => nativeModule(name) }),
    __countModule: () => {
      app.modulesRun += 1;
    },
  });
  script.runInContext(app.global);
  return app;
};

module.exports = { startProcess };
