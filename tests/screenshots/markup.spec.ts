import { interceptStatements } from "@tests/support/preview-database";
import { test } from "@tests/support/preview-test";

async function openPhoto(preview, number) {
  await preview.open("/?demo");
  await preview.press(/Boiler swap/);
  await preview.press(new RegExp(`^${preview.t("photos:cell.photo", { number })}`));
}

test("viewer and markup", async ({ preview, page }) => {
  const { t, press, saveScreenshot, drawStroke } = preview;
  const canvas = page.getByTestId("photo-canvas");
  await openPhoto(preview, 3);
  await press(t("markup:tools.arrow"));
  await saveScreenshot("markup-viewer");

  await press(t("markup:showOriginal"), "switch");
  await saveScreenshot("markup-original");

  await press(t("markup:nextPhoto"));
  await press(t("markup:nextPhoto"));
  await saveScreenshot("markup-without-marks");

  await press(t("markup:tools.freehand"));
  await press(t("markup:colors.blue"), "radio");
  await drawStroke(canvas, [
    [0.2, 0.3],
    [0.3, 0.38],
    [0.27, 0.48],
    [0.36, 0.58],
    [0.33, 0.7],
  ]);
  await press(t("markup:tools.rectangle"));
  await press(t("markup:colors.green"), "radio");
  await drawStroke(canvas, [
    [0.5, 0.25],
    [0.82, 0.48],
  ]);
  await press(t("markup:tools.text"));
  await press(t("markup:colors.yellow"), "radio");
  const { width, height } = await canvas.boundingBox();
  await canvas.click({ position: { x: width * 0.7, y: height * 0.72 } });
  await preview.enterText(t("markup:text.label"), "Damp 💧");
  await saveScreenshot("markup-text-error");

  await preview.enterText(t("markup:text.label"), "Damp patch above the crack, 38% on the meter at chest height");
  await saveScreenshot("markup-text-sheet");

  await press(t("common:actions.done"));
  await saveScreenshot("markup-selected");

  await press(t("markup:selection.delete"));
  await saveScreenshot("markup-mark-deleted");

  await press(t("common:actions.undo"));
  await canvas.dblclick({ position: { x: width * 0.4, y: height * 0.5 } });
  await preview.enterText(t("markup:note.label"), "The crack was there before work began. ".repeat(5));
  await saveScreenshot("markup-zoomed-long-note");

  await press(t("common:actions.more"));
  await saveScreenshot("markup-menu");
});

test("a pair, a failed save and a missing file", async ({ preview, page }) => {
  const { t, press, saveScreenshot } = preview;
  await openPhoto(preview, 1);
  await saveScreenshot("markup-paired");

  await press(t("common:actions.more"));
  await saveScreenshot("markup-pair-menu");

  await page.keyboard.press("Escape");
  await page.evaluate(async () => {
    const documents = await (await navigator.storage.getDirectory()).getDirectoryHandle("documents");
    await (await documents.getDirectoryHandle("data-1")).removeEntry("photos", { recursive: true });
  });
  await press(t("markup:nextPhoto"));
  await press(t("markup:nextPhoto"));
  await saveScreenshot("markup-missing-file");

  await interceptStatements(page, "UPDATE photos");
  await press(t("markup:previousPhoto"));
  await preview.enterText(t("markup:note.label"), "Flue sealed and tested.");
  await preview.getText(t("markup:saveFailed.title")).waitFor();
  await saveScreenshot("markup-save-failed");

  await press(t("common:actions.back"));
  await saveScreenshot("markup-discard");
});
