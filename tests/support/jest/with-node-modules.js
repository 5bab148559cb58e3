const CanvasKitInit = require("canvaskit-wasm/bin/full/canvaskit");

/** Loaded once per worker, outside Jest's module registry, so that a stand-in does not see React Native's globals. */
const HOST_MODULES = {
  "@shopify/react-native-skia/lib/commonjs/headless": () => require("@shopify/react-native-skia/lib/commonjs/headless"),
  "@signalapp/sqlcipher": () => require("@signalapp/sqlcipher"),
  "playwright-core": () => require("playwright-core"),
  sharp: () => require("sharp"),
  unpdf: () => require("unpdf"),
};

let canvasKitPromise;

/** Extends a Jest environment with CanvasKit, so that Skia really draws, and with the host's native modules. */
function withNodeModules(BaseEnvironment) {
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      canvasKitPromise ??= CanvasKitInit();
      globalThis.CanvasKit = this.global.CanvasKit = await canvasKitPromise;
      this.global.hostModules = HOST_MODULES;
      // CanvasKit and the host modules check arguments against the host's constructors.
      Object.assign(this.global, { ArrayBuffer, Uint8Array, Uint16Array, Uint32Array, Float32Array });
    }
  };
}

module.exports = { withNodeModules };
