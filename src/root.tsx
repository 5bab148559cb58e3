import "./i18n/plural-rules-polyfill";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement } from "react";
import { AppProviders } from "./components/app/app-providers";
import type { DeviceServices } from "./device/device-services";

void SplashScreen.preventAutoHideAsync();

const routes = require.context("./app");

export function Root({ device }: { device: DeviceServices }): ReactElement {
  return (
    <AppProviders device={device}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
