const alias = require('./scripts/aliases');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // A module runs when it is first used, so start-up runs only what Home needs.
      { lazyImportExportTransform: () => true },
    ],
  ],
  plugins: [
    [
      'module-resolver',
      { alias, cwd: __dirname, extensions: ['.ts', '.tsx', '.js', '.json'] },
    ],
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
