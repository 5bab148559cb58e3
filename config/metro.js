// Expo's CLI calls Promise.withResolvers, which Node 20 lacks.
require("promise.withresolvers/auto");

const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

const REPOSITORY_ROOT = path.resolve(__dirname, "..");

/**
 * Builds the Metro configuration of one entry point. Uniwind resolves its paths from the working directory, so run
 * Expo from the repository root.
 *
 * @param {string} projectRoot
 * @returns {import("expo/metro-config").MetroConfig}
 */
function createMetroConfig(projectRoot) {
  const config = { ...getDefaultConfig(projectRoot), watchFolders: [REPOSITORY_ROOT] };
  return withUniwindConfig(config, { cssEntryFile: "./src/globals.css", dtsFile: "./src/uniwind-types.d.ts" });
}

module.exports = { createMetroConfig };
