import { readFileSync } from "node:fs";
import { test } from "@tests/support/preview-test";

const DEMO_PHOTO_NAMES = ["gutter", "roof-solar", "radiator", "wall-crack", "pipework", "consumer-unit"];
const UNREADABLE_FILE = { name: "IMG_0412.jpg", mimeType: "image/jpeg", buffer: Buffer.from("not an image") };

const demoFiles = DEMO_PHOTO_NAMES.map((name) => ({
  name: `${name}.jpg`,
  mimeType: "image/jpeg",
  buffer: readFileSync(`dev/demo/photos/${name}.jpg`),
}));

function getCell(preview, number, role = "button") {
  return preview.getControl(new RegExp(`^${preview.t("photos:cell.photo", { number })}(,|$)`), role);
}

async function openQuickJob(preview, url) {
  await preview.open(url);
  await preview.press(/Bathroom refit/);
  await getCell(preview, 2).waitFor();
}

function importFiles(preview, files) {
  return preview.chooseFiles(() => preview.press(preview.t("photos:actions.importPhotos")), files);
}

test("grid, selection, pairing and reordering", async ({ page, preview }) => {
  const { t, press, saveScreenshot } = preview;
  await preview.open("/?demo");
  await press(/Boiler swap/);
  await press(new RegExp(`^${t("photos:grid.title")}`), "tab");
  await getCell(preview, 6).hover();
  await getCell(preview, 6).locator("img").first().waitFor();
  await saveScreenshot("photos-grid");

  await press(t("photos:actions.select"));
  await getCell(preview, 2, "checkbox").click();
  await getCell(preview, 4, "checkbox").click();
  await saveScreenshot("photos-selecting");
  await press(t("common:actions.delete"));
  await saveScreenshot("photos-delete");
  await press(t("common:actions.cancel"));
  await press(t("photos:actions.pair"));
  await saveScreenshot("photos-pair-replacing");
  await press(t("common:actions.close"));
  await press(t("common:actions.cancel"));

  await press(t("photos:actions.pair"));
  await getCell(preview, 3, "checkbox").click();
  await saveScreenshot("photos-pair-choosing");
  await getCell(preview, 4, "checkbox").click();
  await saveScreenshot("photos-pair-sheet");
  await press(t("photos:pair.confirm"));
  await saveScreenshot("photos-paired");
  await press(t("photos:actions.viewPair"));
  await saveScreenshot("photos-pair-side-by-side");
  await press(t("photos:pair.stacked"), "radio");
  await saveScreenshot("photos-pair-stacked");
  await press(t("common:actions.back"));

  await getCell(preview, 5).click({ delay: 900 });
  await saveScreenshot("photos-menu");
  await press(new RegExp(t("photos:actions.reorder")));
  await preview.getText(t("photos:reorder.hint")).waitFor();
  await saveScreenshot("photos-reorder");
  const targetBox = await getCell(preview, 2, "img").boundingBox();
  await getCell(preview, 6, "img").hover();
  await page.mouse.down();
  await page.waitForTimeout(1000);
  await page.mouse.move(targetBox.x + targetBox.width * 0.8, targetBox.y + targetBox.height * 0.9, { steps: 5 });
  await saveScreenshot("photos-reorder-dragging");
  await page.mouse.up();
  await press(t("common:actions.done"));

  await press(new RegExp(`^${t("editor:defects.pill")}`), "tab");
  await press(/Cracked plaster/);
  await press(t("editor:defects.fromJob"));
  await getCell(preview, 1, "checkbox").click();
  await saveScreenshot("photos-picker");

  await press(t("common:actions.done"));
  await page.getByText(t("editor:defects.choosePhotos")).waitFor({ state: "detached" });
  await page.evaluate(() => (window.createImageBitmap = () => new Promise(() => undefined)));
  await press(t("editor:defects.takePhoto"));
  await preview.shootDemoPhoto("gutter");
  await page.getByLabel(t("photos:cell.queued")).last().scrollIntoViewIfNeeded();
  await saveScreenshot("photos-defect-shot-queued");
});

test("camera denied, importing and an unreadable file", async ({ page, preview }) => {
  const { t, saveScreenshot } = preview;
  await openQuickJob(preview, "/?demo&camera=denied");
  await preview.getText(t("photos:cameraDenied.title")).waitFor();
  await saveScreenshot("photos-camera-denied");

  await importFiles(preview, [demoFiles[0], UNREADABLE_FILE]);
  await preview.getText(UNREADABLE_FILE.name).waitFor();
  await saveScreenshot("photos-import-unreadable");
  await preview.press(t("common:actions.dismiss"));

  await page.evaluate(() => (window.createImageBitmap = () => new Promise(() => undefined)));
  await importFiles(preview, demoFiles.slice(1, 3));
  await page.getByLabel(t("photos:cell.queued")).last().scrollIntoViewIfNeeded();
  await saveScreenshot("photos-importing");
});

test("an added shot, an empty grid and a shot that cannot be added", async ({ page, preview }) => {
  const { t, press, saveScreenshot } = preview;
  await openQuickJob(preview, "/?demo");
  await press(t("photos:actions.takePhoto"));
  await preview.shootDemoPhoto("radiator");
  await preview.getText(t("editor:photoAdded.message")).waitFor();
  await saveScreenshot("photos-shot-added");

  await press(t("photos:actions.select"));
  await press(t("photos:actions.selectAll"));
  await press(t("common:actions.delete"));
  await preview.getText(t("photos:delete.title", { count: 3 })).waitFor();
  await press(t("common:actions.delete"));
  await preview.getText(t("photos:grid.emptyMessage")).scrollIntoViewIfNeeded();
  await saveScreenshot("photos-empty");

  await page.evaluate(() => (window.createImageBitmap = () => Promise.reject(new Error("Decoding failed"))));
  await press(t("photos:actions.takePhoto"));
  await preview.shootDemoPhoto("gutter");
  await preview.getText(t("photos:failedShot.title")).waitFor();
  await saveScreenshot("photos-shot-waiting");
  await press(t("common:actions.dismiss"));
  await press(new RegExp(t("photos:failedShot.title")));
  await saveScreenshot("photos-shot-menu");
});
