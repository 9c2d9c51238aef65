jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-webview', () => ({
  WebView: require('react-native').View,
}));

// The stack navigator's use of InteractionManager is deprecated but harmless.
const { warn } = console;
console.warn = (message, ...rest) =>
  /^InteractionManager/.test(message) || warn(message, ...rest);
