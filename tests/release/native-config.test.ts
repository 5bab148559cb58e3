import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { LANGUAGE_CODES } from "@/domain/language";
import packageJson from "../../package.json";

const REPOSITORY_ROOT = join(__dirname, "../..");

function runJsonCommand(program, parameters) {
  const output = execFileSync(join(REPOSITORY_ROOT, "node_modules/.bin", program), [...parameters, "--json"], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
  return JSON.parse(output.toString());
}

// Introspection applies every config plugin to Expo's native template, in memory.
const config = runJsonCommand("expo", ["config", "--type", "introspect"]);
const { ios, android } = config._internal.modResults;
const linkedModules = {
  apple: runJsonCommand("expo-modules-autolinking", ["resolve", "--platform", "apple"]).modules,
  android: runJsonCommand("expo-modules-autolinking", ["resolve", "--platform", "android"]).modules,
};

function listLibraryPermissions() {
  const manifestPaths = linkedModules.android
    .flatMap((linkedModule) => linkedModule.projects)
    .map((project) => join(project.sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync);
  return manifestPaths.flatMap((path) =>
    [...readFileSync(path, "utf8").matchAll(/<uses-permission\s+android:name="([^"]+)"/g)].map((match) => match[1]),
  );
}

test("the app's version is the package's", () => {
  expect(config.version).toBe(packageJson.version);
});

test("SQLCipher is compiled in on both platforms", () => {
  expect(ios.podfileProperties["expo.sqlite.useSQLCipher"]).toBe("true");
  expect(android.gradleProperties).toContainEqual({ type: "property", key: "expo.sqlite.useSQLCipher", value: "true" });
});

describe.each(["apple", "android"])("autolinking for %s", (platform) => {
  const packageNames = linkedModules[platform].map((linkedModule) => linkedModule.packageName);

  test("includes both local modules", () => {
    expect(packageNames).toEqual(expect.arrayContaining(["file-durability", "store-billing"]));
  });

  test("includes no development client, update or analytics module", () => {
    expect(packageNames.filter((name) => /expo-dev-|updates|insights|observe|sentry|firebase/.test(name))).toEqual([]);
  });
});

describe("Android", () => {
  const { manifest } = android.manifest;
  const application = manifest.application[0].$;

  test("the app and its Expo modules declare only the expected permissions", () => {
    const entries = manifest["uses-permission"].map((entry) => entry.$);
    const removedNames = entries
      .filter((entry) => entry["tools:node"] === "remove")
      .map((entry) => entry["android:name"]);
    const declaredNames = new Set([...entries.map((entry) => entry["android:name"]), ...listLibraryPermissions()]);

    expect([...declaredNames].filter((name) => !removedNames.includes(name)).sort()).toEqual([
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("system backup is off", () => {
    expect(application["android:allowBackup"]).toBe("false");
  });

  test("cloud backup and device transfer include no files", () => {
    const rulesPath = `${application["android:dataExtractionRules"].slice(1)}.xml`;
    const rules = readFileSync(
      join(REPOSITORY_ROOT, "node_modules/expo-secure-store/android/src/main/res", rulesPath),
      "utf8",
    );

    expect(rules.match(/<cloud-backup|<device-transfer|<include domain="\w+"/g)).toEqual([
      "<cloud-backup",
      '<include domain="sharedpref"',
      "<device-transfer",
      '<include domain="sharedpref"',
    ]);
  });
});

describe("iOS", () => {
  // Expo adds the development launcher's local network prompt, with a build phase that strips it from a release.
  const promptKeys = Object.keys(ios.infoPlist)
    .filter((key) => key.includes("UsageDescription") && !String(ios.infoPlist[key]).startsWith("Expo Dev Launcher"))
    .sort();

  test("only the camera, foreground location and photo picker have a prompt", () => {
    expect(promptKeys).toEqual([
      "NSCameraUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test.each(LANGUAGE_CODES)("every prompt has a text in %s", (language) => {
    expect(Object.keys(config.locales[language].ios).sort()).toEqual(promptKeys);
  });

  test("there is no background mode and no access to the app's files", () => {
    expect(Object.keys(ios.infoPlist).filter((key) => /BackgroundModes|FileSharing|InPlace/.test(key))).toEqual([]);
  });

  test("the privacy manifest declares no tracking and no collected data", () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

test("the development build has its own identifier, so that it cannot replace a store build", () => {
  const developmentConfig = runJsonCommand("expo", ["config", "dev/phone"]);

  expect([developmentConfig.ios.bundleIdentifier, developmentConfig.android.package]).toEqual([
    "app.jobseal.dev",
    "app.jobseal.dev",
  ]);
});
