const alias = require('./scripts/aliases');

// Hermes has classes of its own, and Metro's imports need none of Babel's helpers.
const FOR_METRO = {
  unstable_transformProfile: 'hermes-stable',
  disableImportExportTransform: true,
};

module.exports = (api) => ({
  presets: [
    ['module:@react-native/babel-preset', api.env('test') ? {} : FOR_METRO],
  ],
  plugins: [
    [
      'module-resolver',
      { alias, cwd: __dirname, extensions: ['.ts', '.tsx', '.js', '.json'] },
    ],
  ],
  // Else React Native's Text and View search their props for symbols at every draw.
  assumptions: { objectRestNoSymbols: true },
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
});
