// An empty JavaScript context, with the globals of Hermes and of React Native's
// ReactCommon/react/runtime: ReactInstance.cpp and TimerManager.cpp.
const vm = require('node:vm');

const NOT_IN_HERMES = [
  'WebAssembly',
  'SharedArrayBuffer',
  'Atomics',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
];
const FRAME = 16;

const SET_UP = new vm.Script(`(now) => {
  ${NOT_IN_HERMES.map((name) => `delete globalThis.${name};`).join('')}
  globalThis.Date = new Proxy(Date, {
    construct: (RealDate, args, target) =>
      Reflect.construct(RealDate, args.length ? args : [now()], target),
  });
  Date.now = now;
}`);

const createTimers = (clock, arePaused, uptime) => {
  const cancels = new Map();
  let lastId = 0;
  const starter =
    ({ repeats }) =>
    (callback, ms, ...args) => {
      const id = ++lastId;
      const arm = () =>
        cancels.set(id, clock.after(Math.max(1, ms || 0), fire, arePaused));
      const fire = () => {
        if (repeats) arm();
        else cancels.delete(id);
        callback(...args);
      };
      arm();
      return id;
    };
  const setTimeout = starter({ repeats: false });
  const clear = (id) => {
    cancels.get(id)?.();
    cancels.delete(id);
  };
  return {
    setTimeout,
    setInterval: starter({ repeats: true }),
    requestAnimationFrame: (draw) => setTimeout(() => draw(uptime()), FRAME),
    clearTimeout: clear,
    clearInterval: clear,
    cancelAnimationFrame: clear,
  };
};

const createEngine = (clock, arePaused, globals) => {
  const startedAt = clock.now();
  const uptime = () => clock.now() - startedAt;
  const context = vm.createContext({
    HermesInternal: { hasPromise: () => true },
    TextEncoder,
    atob,
    btoa,
    RN$Bridgeless: true,
    nativePerformanceNow: uptime,
    nativeLoggingHook: () => {},
    ...createTimers(clock, arePaused, uptime),
    ...globals,
  });
  SET_UP.runInContext(context)(clock.now);
  return context;
};

module.exports = { createEngine };
