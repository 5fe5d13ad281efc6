const CanvasKitInit = require("canvaskit-wasm/bin/full/canvaskit");
const NativeEnvironment = require("jest-expo/src/preset/nativeEnvironment");

/** React Native's environment with real Skia, which Skia's own jest set-up finds as a global. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await CanvasKitInit();
  }
};
