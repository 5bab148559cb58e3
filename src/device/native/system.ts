import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { Linking } from "react-native";
import type { SystemService } from "../system";

const KEEP_AWAKE_TAG = "jobseal";

export const nativeSystem: SystemService = {
  getLocales,
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
};
