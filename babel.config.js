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
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
});
