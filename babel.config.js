const alias = require('./scripts/aliases');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      { alias, cwd: __dirname, extensions: ['.ts', '.tsx', '.js', '.json'] },
    ],
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
