import { readFile } from "node:fs/promises";
import { test as baseTest, expect } from "@playwright/test";
import { i18n } from "@/i18n/i18n";

/** Printed by browser-only dependencies, about code that is not the app's. */
const IGNORED_MESSAGES = [/GL Driver Message|software WebGL/];
const MAX_SCREENSHOT_ATTEMPTS = 5;

function createPreview(page, t, screenshotDirectory) {
  const getControl = (name, role = "button") =>
    page
      .getByRole(role, { name, exact: typeof name === "string" })
      .filter({ visible: true })
      .last();

  return {
    /** Translates a key such as "common:actions.save" into the project's locale. */
    t,
    getControl,
    getText: (text) => page.getByText(text).filter({ visible: true }).first(),
    async open(url = "/") {
      await page.goto(url, { timeout: 200_000 });
      await page.getByRole("button").first().waitFor({ timeout: 200_000 });
    },
    /** A string matches the whole accessible name; use a RegExp for part of it. */
    press: (name, role) => getControl(name, role).click(),
    enterText: (label, text) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),
    /** Answers the preview's camera with a demo photo, such as "boiler-before". */
    shootDemoPhoto: (name) => page.locator("dialog").getByAltText(name).click(),
    /** Runs `action` and answers the file chooser that it opens. */
    async chooseFiles(action, files) {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), action()]);
      await chooser.setFiles(files);
    },
    /** Runs `action` and returns the file that it shares. */
    async receiveSharedFile(action) {
      const [download] = await Promise.all([page.waitForEvent("download", { timeout: 120_000 }), action()]);
      const path = await download.path();
      return { name: download.suggestedFilename(), path, bytes: await readFile(path) };
    },
    /** Drags the pointer through `points`, given as fractions of the locator's box. */
    async drawStroke(locator, points) {
      await locator.hover();
      const box = await locator.boundingBox();
      const [start, ...rest] = points.map(([x, y]) => [box.x + x * box.width, box.y + y * box.height]);
      await page.mouse.move(...start);
      await page.mouse.down();
      for (const point of rest) {
        await page.mouse.move(...point, { steps: 8 });
      }
      await page.mouse.up();
    },
    async saveScreenshot(name) {
      // Waits for sheets to finish sliding and for thumbnails to load, but not for a spinner to stop.
      let previousImage = Buffer.alloc(0);
      for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
        await page.waitForTimeout(400);
        const image = await page.screenshot({ path: `${screenshotDirectory}/${name}.png` });
        if (image.equals(previousImage)) {
          return;
        }
        previousImage = image;
      }
    },
  };
}

/** Each test gets a fresh install, and fails on console errors, warnings and requests that leave localhost. */
export const test = baseTest.extend({
  async preview({ page, locale }, runTest, testInfo) {
    const problems = [];
    page.on("pageerror", (error) => problems.push(String(error.stack)));
    page.on("console", (message) => {
      if (
        ["error", "warning"].includes(message.type()) &&
        !IGNORED_MESSAGES.some((text) => text.test(message.text()))
      ) {
        problems.push(message.text());
      }
    });
    await page.context().route(
      (url) => url.protocol.startsWith("http") && url.hostname !== "localhost",
      (route) => {
        problems.push(`Request left localhost: ${route.request().url()}`);
        return route.abort();
      },
    );
    // Disconnects Fast Refresh, so that an edit does not reload the app in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);

    const screenshotDirectory = `screenshots/${testInfo.project.name.replace("screenshots-", "")}`;
    await runTest(createPreview(page, i18n.getFixedT(locale.slice(0, 2)), screenshotDirectory));

    expect(problems).toEqual([]);
  },
});

export { expect };
