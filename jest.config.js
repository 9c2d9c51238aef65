require('./scripts/buildMapPage')();

// Far from Vilnius, so that any use of the device's zone shows.
process.env.TZ = 'America/New_York';

const rules = {
  displayName: 'rules',
  testEnvironment: 'node',
  testMatch: [
    '<rootDir>/__tests__/{domain,utils,network,store,assets}/**/*.test.js',
  ],
  transformIgnorePatterns: ['node_modules/(?!uuid)'],
};

const phone = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testEnvironment: '<rootDir>/__tests__/support/phoneEnvironment.js',
  testMatch,
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/__tests__/support/phoneSetup.js',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify/react-native-skia|uuid|immer|@reduxjs|react-redux|react-error-boundary))',
  ],
  fakeTimers: { enableGlobally: true },
});

const onBothPlatforms = [
  '<rootDir>/__tests__/platform/**/*.test.js',
  '<rootDir>/__tests__/screens/tour.test.js',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    rules,
    phone('ios', [
      ...onBothPlatforms,
      '<rootDir>/__tests__/screens/**/*.test.js',
    ]),
    phone('android', onBothPlatforms),
  ],
};
