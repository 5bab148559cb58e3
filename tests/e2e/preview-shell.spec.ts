import { expect, test } from "@tests/support/preview-test";

test("a second tab explains that the preview is already open", async ({ preview, context }) => {
  await preview.open("/");
  const secondPage = await context.newPage();

  await secondPage.goto("/");

  await expect(secondPage.getByText("The preview is open in another tab")).toBeVisible();
});

test.describe("in a wide window", () => {
  test.use({ viewport: { width: 1280, height: 920 } });

  test("the dev panel loads demo data into the phone frame", async ({ preview, page }) => {
    await preview.open("/");

    await preview.press("Load demo data");

    await expect(page.frameLocator("iframe").getByText("Boiler swap")).toBeVisible({ timeout: 120_000 });
  });

  test("the dev panel's Lose key leads to the recovery screen", async ({ preview, page }) => {
    const frame = page.frameLocator("iframe");
    await preview.open("/");
    await frame.getByText("No jobs yet").waitFor();

    await preview.press("Lose key");

    await expect(frame.getByText("Restore from a backup")).toBeVisible();
  });
});
