/** Methods that may be called and do nothing. Any other is missing, and throws. */
const ignoring = (...names) =>
  Object.fromEntries(names.map((name) => [name, () => {}]));

const constants = (values) => ({ ...values, getConstants: () => values });

const EMITTER = ignoring('addListener', 'removeListeners');

module.exports = { constants, EMITTER, ignoring };
