const { backgroundFetchModules } = require('./backgroundFetch');
const { libraryModules } = require('./libraries');
const { locationModules } = require('./location');
const { networkModules } = require('./network');
const { notificationModules } = require('./notifications');
const { reactNativeModules } = require('./reactNative');

/** Finds a native module by name. Null is one that JavaScript can do without. */
const createNativeModules = (phone, app) => {
  const modules = Object.assign(
    {},
    ...[
      reactNativeModules,
      libraryModules,
      networkModules,
      locationModules,
      notificationModules,
      backgroundFetchModules,
    ].map((create) => create(phone, app))
  );
  return (name) => {
    if (Object.hasOwn(modules, name)) return modules[name];
    // Noted as well as thrown, since libraries catch such errors.
    const error = new Error(`Unknown native module ${String(name)}`);
    phone.errors.push(error.message);
    throw error;
  };
};

module.exports = { createNativeModules };
