const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

require('./scripts/buildMapPage')();

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's own imports need none of Babel's helpers, which slow start-up.
  transformer: {
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
  resolver: {
    blockList: [
      /[/\\]\.cache[/\\]ktlint[/\\]/,
      /[/\\]scripts[/\\]\w+[/\\]node_modules[/\\]/,
    ],
  },
});
