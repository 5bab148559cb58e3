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
