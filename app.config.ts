import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Jobseal",
  slug: "jobseal",
  version: "1.0.0",
  scheme: "jobseal",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  plugins: ["expo-router", ["expo-sqlite", { useSQLCipher: true }]],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
