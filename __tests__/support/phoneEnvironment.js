const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's environment, with the real Skia to draw the chart. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit();
  }
};
