// Expo compiles only this file; the hook lets it import another TypeScript file.
import "tsx/cjs";
import { resolve } from "node:path";
import type { ExpoConfig } from "expo/config";
import releaseConfig from "../../app.config";

/** The release configuration names its assets relative to the repository root, which is not this project's root. */
function resolveAssetPath(_key: string, value: unknown): unknown {
  return typeof value === "string" && value.startsWith("./assets/") ? resolve(__dirname, "../..", value) : value;
}

const baseConfig: ExpoConfig = JSON.parse(JSON.stringify(releaseConfig), resolveAssetPath);

/** The release app under its own identifier, so that installing it never replaces a store build or its data. */
const config: ExpoConfig = {
  ...baseConfig,
  name: "Jobseal Dev",
  slug: "jobseal-dev",
  scheme: "jobseal-dev",
  ios: { ...baseConfig.ios, bundleIdentifier: `${baseConfig.ios?.bundleIdentifier}.dev` },
  android: { ...baseConfig.android, package: `${baseConfig.android?.package}.dev` },
  experiments: { ...baseConfig.experiments, typedRoutes: false },
};

export default config;
