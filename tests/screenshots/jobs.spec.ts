import { interceptStatements } from "@tests/support/preview-database";
import { test } from "@tests/support/preview-test";

test("the empty Jobs list", async ({ preview }) => {
  const { t } = preview;
  await preview.open("/");
  await preview.press(t("settings:prompt.skip"));
  await preview.saveScreenshot("jobs-empty");

  await preview.press(t("jobs:newJob.title"));
  await preview.press(t("jobs:newJob.create"));
  await preview.saveScreenshot("jobs-new-job-error");

  await preview.open("/no-such-page");
  await preview.saveScreenshot("not-found");
});

test("the Jobs list with a week of work", async ({ preview, page }) => {
  const { t } = preview;
  await preview.open("/?demo");
  await preview.saveScreenshot("jobs-list");

  await preview.press(t("common:actions.more"));
  await preview.saveScreenshot("jobs-list-menu");
  await page.keyboard.press("Escape");

  await preview.getControl(/Boiler swap/).click({ delay: 900 });
  await preview.saveScreenshot("jobs-job-menu");
  await preview.press(t("jobs:menu.delete"));
  await preview.saveScreenshot("jobs-delete");
  await preview.press(t("common:actions.cancel"));

  await preview.enterText(t("jobs:search"), "zzz");
  await preview.saveScreenshot("jobs-no-results");
  await preview.press(t("jobs:noResults.action"));

  await preview.press(t("jobs:newJob.title"));
  await preview.enterText(t("jobs:newJob.titleLabel"), "Replace the communal boiler, flue and all pipework ".repeat(3));
  await preview.saveScreenshot("jobs-new-job");
  await preview.press(t("jobs:newJob.create"));
  await preview.press(t("common:actions.back"));
  await preview.saveScreenshot("jobs-long-title");
});

test("failed and slow reads", async ({ preview, page }) => {
  const { t } = preview;
  await preview.open("/?demo");
  await preview.getControl(/Boiler swap/).waitFor();
  await interceptStatements(page, "LIMIT ? OFFSET ?");
  await preview.enterText(t("jobs:search"), "Boiler");
  await preview.getControl(t("common:actions.retry")).waitFor();
  await preview.saveScreenshot("jobs-error");

  await preview.open("/");
  await preview.getControl(/Boiler swap/).waitFor();
  await interceptStatements(page, "FROM work_items");
  await preview.press(/Boiler swap/);
  await preview.getControl(t("common:actions.retry")).waitFor();
  await preview.saveScreenshot("editor-error");

  await preview.press(t("common:actions.back"));
  await interceptStatements(page, "FROM work_items", "hang");
  await preview.press(/Boiler swap/);
  await preview.saveScreenshot("editor-loading");
});
