import sharp from "sharp";
import { expect, test } from "@tests/support/preview-test";

test("dragging a photo changes its position in the job", async ({ page, preview }) => {
  await preview.open("/?demo");
  await preview.press(/Bathroom refit/);
  await preview.press("Reorder photos");
  const secondCell = preview.getControl("Photo 2, After", "img");
  await secondCell.hover();
  const targetBox = await secondCell.boundingBox();

  await preview.getControl("Photo 1, Before", "img").hover();
  await page.mouse.down();
  // A drag starts only after a long press.
  await page.waitForTimeout(1000);
  await page.mouse.move(targetBox.x + targetBox.width * 0.7, targetBox.y + targetBox.height / 2, { steps: 20 });
  await page.waitForTimeout(500);
  await page.mouse.up();
  await preview.getControl("Photo 1, After", "img").waitFor();
  await preview.press("Done");

  await expect(preview.getControl("Photo 2, Before")).toBeVisible();
});

test("holding a dragged photo at the bottom edge scrolls it to the end of a long grid", async ({ page, preview }) => {
  const buffer = await sharp({ create: { width: 40, height: 30, channels: 3, background: "teal" } })
    .jpeg()
    .toBuffer();
  const files = Array.from({ length: 31 }, (_, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer }));
  await preview.open("/?demo");
  await preview.press(/Bathroom refit/);
  await preview.chooseFiles(() => preview.press("Import photos"), files);
  await preview.getText("Photos · 33").waitFor({ timeout: 120_000 });
  await preview.press("Reorder photos");
  const doneBox = await preview.getControl("Done").boundingBox();

  await preview.getControl("Photo 1, Before", "img").hover();
  await page.mouse.down();
  await page.waitForTimeout(1000);
  await page.mouse.move(doneBox.x + doneBox.width - 20, doneBox.y, { steps: 10 });
  await preview.getControl("Photo 33, Before", "img").waitFor();
  await page.mouse.up();
  await preview.press("Done");

  await expect(preview.getControl("Photo 1, After")).toBeVisible();
});
