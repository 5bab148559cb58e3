import type { ExpoConfig } from "expo/config";
import permissionPrompts from "./config/permission-prompts.json";

/** The stores identify the app by it, and a phone keeps the app's data under it. It cannot change after a release. */
const APPLICATION_ID = "app.jobseal";
/** Increase it for every upload to either store. */
const BUILD_NUMBER = 1;

const englishPrompts = permissionPrompts.en.ios;

/** The required-reason APIs that React Native and the Expo modules call, with Apple's reason codes. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ["E174.1"],
  NSPrivacyAccessedAPICategoryFileTimestamp: ["C617.1", "3B52.1"],
  NSPrivacyAccessedAPICategorySystemBootTime: ["35F9.1"],
  NSPrivacyAccessedAPICategoryUserDefaults: ["CA92.1"],
};

const config: ExpoConfig = {
  name: "Jobseal",
  slug: "jobseal",
  version: "1.0.0",
  scheme: "jobseal",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: permissionPrompts,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon-foreground.png",
      backgroundImage: "./assets/adaptive-icon-background.png",
      monochromeImage: "./assets/adaptive-icon-foreground.png",
    },
    // Expo's template and libraries declare these. WRITE_EXTERNAL_STORAGE stays: the camera needs it up to Android 9.
    blockedPermissions: ["android.permission.READ_EXTERNAL_STORAGE", "android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    "expo-router",
    ["expo-sqlite", { useSQLCipher: true }],
    // Its backup rules keep the app's files out of Android's device transfer, which allowBackup does not stop.
    ["expo-secure-store", { configureAndroidBackup: true, faceIDPermission: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: englishPrompts.NSCameraUsageDescription,
        // Never requested, but App Store Connect rejects a binary that links PhotoKit without this text.
        photosPermission: englishPrompts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: englishPrompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#F3F3F6",
        dark: { image: "./assets/splash-icon.png", backgroundColor: "#000000" },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
