const { EMITTER, ignoring } = require('./stubs');

// Android holds an app with approximate location to one new fix in this time.
const COARSE_INTERVAL = 10 * 60_000;
const TIME_TO_FIX = 500;
const TIMEOUT = 3;

const locationModules = ({ os, clock, location }) => {
  const statusOf = (permission) =>
    location.granted === 'precise' ||
    (location.granted && !permission.endsWith('FINE_LOCATION'))
      ? 'granted'
      : 'denied';
  const statusesOf = (permissions) =>
    Object.fromEntries(permissions.map((name) => [name, statusOf(name)]));
  // RNPermissionsModuleImpl.kt prompts for whichever is not granted yet.
  const ask = (permissions) => {
    if (permissions.every((name) => statusOf(name) === 'granted')) return;
    location.prompts += 1;
    location.granted = location.answer;
  };

  return {
    RNPermissions: {
      check: async (permission) => statusOf(permission),
      checkMultiple: async (permissions) => statusesOf(permissions),
      request: async (permission) => {
        ask([permission]);
        return statusOf(permission);
      },
      requestMultiple: async (permissions) => {
        ask(permissions);
        return statusesOf(permissions);
      },
    },
    RNCGeolocation: {
      ...EMITTER,
      ...ignoring('setConfiguration'),
      // AndroidLocationManager.java: the last fix if it is young enough, else a new one.
      getCurrentPosition: ({ maximumAge, timeout }, onPosition, onError) => {
        const age = clock.now() - location.lastFixAt;
        const reply = () => onPosition({ coords: location.coords });
        const isCoarse = os === 'android' && location.granted === 'approximate';
        if (age < maximumAge) {
          clock.after(0, reply);
        } else if (isCoarse && age + timeout < COARSE_INTERVAL) {
          location.timeouts += 1;
          clock.after(timeout, () => onError({ code: TIMEOUT }));
        } else {
          location.lastFixAt = clock.now();
          clock.after(TIME_TO_FIX, reply);
        }
      },
    },
  };
};

module.exports = { locationModules };
