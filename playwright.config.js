const { launchOptions } = require('./e2e/support/browser');

module.exports = {
  testDir: 'e2e',
  globalSetup: './e2e/support/setup.js',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
  },
};
