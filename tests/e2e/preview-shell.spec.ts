import { expect, test } from "@tests/support/preview-test";

test("a phone-sized window shows only the app", async ({ preview, page }) => {
  await page.goto("/?demo", { timeout: 200_000 });

  await expect(preview.getControl("Jobs", "tab")).toBeVisible({ timeout: 200_000 });
  await expect(page.getByText("Load demo data")).toHaveCount(0);
});
