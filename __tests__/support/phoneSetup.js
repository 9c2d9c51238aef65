jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-webview', () => ({
  WebView: require('react-native').View,
}));

// Harmless notices from inside the navigator, the sheet and the sortable list.
const { warn } = console;
console.warn = (message, ...rest) =>
  /^InteractionManager|Dependencies should only|animatedRef is not/.test(
    message
  ) || warn(message, ...rest);
