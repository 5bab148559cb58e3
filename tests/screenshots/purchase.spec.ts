import { test } from "@tests/support/preview-test";

/** Does what the preview's dev panel does. */
function setBillingScenario(page, scenario) {
  return page.evaluate((value) => {
    localStorage.setItem("billing", value);
    window.dispatchEvent(new StorageEvent("storage", { key: "billing" }));
  }, scenario);
}

test("every billing outcome", async ({ preview, page }) => {
  const { t } = preview;
  const buyLabel = t("purchase:buy", { price: "£14.99" });
  const lockedChip = page.getByText(t("settings:locked"), { exact: true });
  const openPurchase = () => preview.press(new RegExp(t("settings:edition")));
  async function saveOutcome(name, messageKey) {
    await preview.getText(t(messageKey)).waitFor();
    await preview.saveScreenshot(`purchase-${name}`);
  }

  await preview.open("/settings?billing=timeout");
  await lockedChip.scrollIntoViewIfNeeded();
  await preview.saveScreenshot("purchase-settings-locked");
  await openPurchase();
  await saveOutcome("connecting", "purchase:connecting");
  await saveOutcome("timeout", "purchase:notices.unreachable.title");

  await setBillingScenario(page, "cancel");
  await preview.press(t("common:actions.retry"));
  await saveOutcome("offer", "purchase:title");
  await preview.press(t("purchase:restore"));
  await saveOutcome("nothing-to-restore", "purchase:notices.nothingToRestore.title");

  for (const [scenario, outcome] of [
    ["cancel", "cancelled"],
    ["refusal", "refused"],
    ["pending", "pending"],
    ["unreachable", "unreachable"],
  ]) {
    await setBillingScenario(page, scenario);
    await preview.press(buyLabel);
    await saveOutcome(outcome, `purchase:notices.${outcome}.title`);
  }

  for (const [scenario, label, outcome, name] of [
    ["alreadyOwned", buyLabel, "alreadyOwned", "already-owned"],
    ["alreadyOwned", t("purchase:restore"), "restored", "restored"],
    ["success", buyLabel, "purchased", "purchased"],
  ]) {
    await setBillingScenario(page, scenario);
    await preview.press(label);
    await saveOutcome(name, `purchase:unlocked.${outcome}`);
    await setBillingScenario(page, "cancel");
    await lockedChip.waitFor();
    await openPurchase();
  }
});

test("from a signed report, and once owned", async ({ preview }) => {
  await preview.open("/purchase?context=signedReport&billing=success");
  await preview.getText("£14.99").waitFor();
  await preview.saveScreenshot("purchase-signed-report");

  await preview.press(/14\.99/);
  await preview.getText(preview.t("purchase:unlocked.purchased")).waitFor();
  await preview.open("/purchase");
  await preview.getText(preview.t("purchase:ownedSubtitle")).waitFor();
  await preview.saveScreenshot("purchase-owned");
});
