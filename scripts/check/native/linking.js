// React Native's own view of the native libraries and of our TurboModule.
const fs = require('node:fs');
const { dependencies } = require('../../../package.json');
const { exists, filesIn, fromRoot, reactNative, read } = require('./project');

const PLATFORMS = ['android', 'ios'];
const ANDROID_ONLY = ['react-native-android-widget'];
const OUTPUT = '.cache/codegen';

const isNative = (name) =>
  name !== 'react-native' &&
  PLATFORMS.some((platform) => exists(`node_modules/${name}/${platform}`));

const checkAutolinking = () => {
  const linked = JSON.parse(reactNative('config')).dependencies;
  return Object.keys(dependencies)
    .filter(isNative)
    .flatMap((name) =>
      (ANDROID_ONLY.includes(name) ? ['android'] : PLATFORMS)
        .filter((platform) => !linked[name]?.platforms[platform])
        .map((platform) => `${name} is not linked on ${platform}`)
    );
};

const checkCodegen = () => {
  fs.rmSync(fromRoot(OUTPUT), { recursive: true, force: true });
  for (const platform of PLATFORMS) {
    reactNative('codegen', '--platform', platform, '--outputPath', OUTPUT);
  }
  const [header] = filesIn(OUTPUT, /ios\/.*\/GiedraSpecs\.h$/, null);
  const [java] = filesIn(OUTPUT, /\/NativeWidgetBridgeSpec\.java$/, null);
  if (!header || !java) return ['WidgetBridge was not generated'];

  const [protocol] = read(header).match(/@protocol[^]*?@end/);
  const bridge = read('ios/Giedra/WidgetBridge.mm');
  return protocol
    .match(/^- .*(?=;)/gm)
    .filter((method) => !bridge.includes(method))
    .map((method) => `WidgetBridge.mm lacks ${method}`);
};

module.exports = { checkAutolinking, checkCodegen };
