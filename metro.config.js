const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

require('./scripts/buildMapPage')();

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: [
      /[/\\]\.cache[/\\]ktlint[/\\]/,
      /[/\\]scripts[/\\]\w+[/\\]node_modules[/\\]/,
    ],
  },
});
