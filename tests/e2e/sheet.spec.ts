import { expect, test } from "@tests/support/preview-test";

test.beforeEach(async ({ preview }) => {
  await preview.open("/");
  await preview.press("Skip for now");
  await preview.press("New job");
  await preview.getControl("New job", "heading").hover();
});

test("tapping the backdrop closes a sheet", async ({ preview, page }) => {
  await page.mouse.click(195, 100);

  await expect(preview.getControl("Create job")).toBeHidden();
});

test("dragging its header down closes a sheet", async ({ preview }) => {
  await preview.drawStroke(preview.getControl("New job", "heading"), [
    [0.5, 0.5],
    [0.5, 8],
  ]);

  await expect(preview.getControl("Create job")).toBeHidden();
});
