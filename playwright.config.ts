import { defineConfig, type Project } from "@playwright/test";
import { findChromiumPath } from "./dev/node/chromium";

const BASE_URL = "http://localhost:8081";
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

function createScreenshotProject(name: string, use: Project["use"]): Project {
  return { name: `screenshots-${name}`, testDir: "tests/screenshots", use: { deviceScaleFactor: 2, ...use } };
}

export default defineConfig({
  testMatch: "*.spec.ts",
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  // react-native-web can report a layout after a list cell has unmounted, and FlashList then throws.
  retries: process.env.CI ? 2 : 0,
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: BASE_URL,
    viewport: PHONE_VIEWPORT,
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromiumPath(), args: ["--font-render-hinting=none"] },
  },
  projects: [
    { name: "e2e", testDir: "tests/e2e" },
    createScreenshotProject("light", { colorScheme: "light" }),
    createScreenshotProject("dark", { colorScheme: "dark" }),
    createScreenshotProject("hu", { locale: "hu-HU", viewport: SMALL_PHONE_VIEWPORT }),
    createScreenshotProject("de", { locale: "de-DE", viewport: SMALL_PHONE_VIEWPORT }),
  ],
  webServer: { command: "npm run dev", url: BASE_URL, reuseExistingServer: true, env: { BROWSER: "none" } },
});
