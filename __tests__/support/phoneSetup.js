jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-webview', () => ({
  WebView: require('react-native').View,
}));

// The font draws these characters as pictures, so they are no part of any text.
jest.mock('../../src/assets/data/glyphs.json', () =>
  JSON.parse(
    JSON.stringify(
      jest.requireActual('../../src/assets/data/glyphs.json')
    ).replace(/[\ue000-\uf8ff]/g, '')
  )
);

// The stack navigator still uses it.
const { warn } = console;
console.warn = (message, ...rest) =>
  /^InteractionManager/.test(message) || warn(message, ...rest);
