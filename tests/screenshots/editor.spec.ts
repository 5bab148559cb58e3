import { test } from "@tests/support/preview-test";

function startsWith(text) {
  return new RegExp(`^${text}`);
}

async function createJob(preview, title) {
  await preview.press(preview.t("jobs:newJob.title"));
  await preview.enterText(preview.t("jobs:newJob.titleLabel"), title);
  await preview.press(preview.t("jobs:newJob.create"));
}

test("worksheet", async ({ preview, page }) => {
  const { t } = preview;
  const pressDone = () => preview.press(t("common:actions.done"));
  const showSection = (section) => preview.press(startsWith(t(`editor:${section}.pill`)), "tab");
  await preview.open("/?demo");
  await preview.press(/Boiler swap/);
  await preview.getText("Harbour Lettings").waitFor();
  await preview.saveScreenshot("editor-worksheet");

  await preview.press(/Mill Lane.*GPS/);
  await preview.saveScreenshot("editor-site");
  await pressDone();

  await showSection("workItems");
  await preview.saveScreenshot("editor-work-items");

  await preview.press(/Cracked plaster/);
  await preview.saveScreenshot("editor-defect");
  await preview.press(t("editor:saveAndAddNext"));
  await preview.press(t("editor:saveAndAddNext"));
  await preview.saveScreenshot("editor-defect-error");
  await pressDone();

  await showSection("checklistItems");
  await preview.saveScreenshot("editor-checklist");
  await preview.enterText(t("editor:checklistItems.row", { number: 1 }), "");
  await preview.enterText(
    t("editor:checklistItems.row", { number: 2 }),
    "Flue gas analysis at full and at minimum rate, printed and left with the tenant",
  );
  await preview.saveScreenshot("editor-checklist-error");
  await page
    .getByLabel(t("editor:checklistItems.row", { number: 1 }), { exact: true })
    .last()
    .focus();
  await preview.press(t("editor:task.remove", { text: t("editor:checklistItems.row", { number: 1 }) }));
  await showSection("timeEntries");
  await preview.saveScreenshot("editor-undo");

  await preview.press(/Strip out/);
  await preview.saveScreenshot("editor-time-entry");
  await pressDone();

  await showSection("materials");
  await preview.saveScreenshot("editor-materials");
  await preview.press(t("editor:materials.add"));
  await preview.enterText(t("editor:materials.name"), "Co");
  await preview.saveScreenshot("editor-material");
  await page.keyboard.press("Escape");
  await preview.getText(t("editor:errors.quantity")).waitFor();
  await preview.saveScreenshot("editor-incomplete-row");
  await preview.press(t("editor:report"));
  await preview.saveScreenshot("editor-incomplete-report");

  await preview.open("/");
  await preview.getControl(startsWith(t("editor:draft.resume"))).waitFor();
  await preview.saveScreenshot("editor-resume-draft");
  await preview.press(t("editor:draft.discard"));
  await preview.saveScreenshot("editor-discard-draft");
});

test("quick job", async ({ preview }) => {
  const { t } = preview;
  const pressDone = () => preview.press(t("common:actions.done"));
  await preview.open("/?demo&location=denied");
  await preview.press(/Bathroom refit/);
  await preview.getControl(t("editor:report")).waitFor();
  await preview.saveScreenshot("editor-quick-job");

  await preview.press(/Church Street/);
  await preview.enterText(t("editor:site.address"), "");
  await preview.press(startsWith(t("editor:site.addPin")));
  await preview.saveScreenshot("editor-site-denied");
  await pressDone();
  await preview.press(t("common:actions.back"));

  await createJob(preview, "Replace the consumer unit and rewire the kitchen and the utility room");
  await preview.getControl(t("editor:details.addDates")).waitFor();
  await preview.saveScreenshot("editor-empty");

  await preview.press(t("editor:details.addDates"));
  await preview.press(startsWith(t("editor:dates.end")));
  await preview.enterText("Date picker", "2027-01-08");
  await preview.press(startsWith(t("editor:dates.start")));
  await preview.enterText("Date picker", "2027-01-12");
  await preview.saveScreenshot("editor-dates-error");
  await preview.press(t("editor:clearDate", { label: t("editor:dates.end") }));
  await pressDone();

  await preview.press(startsWith(t("editor:expand.title")));
  await preview.press(startsWith(t("editor:workItems.pill")), "tab");
  await preview.saveScreenshot("editor-empty-worksheet");
  await preview.press(t("editor:copyChecklist.action"));
  await preview.saveScreenshot("editor-copy-checklist");
  await preview.enterText(t("editor:copyChecklist.search"), "Roof");
  await preview.saveScreenshot("editor-copy-checklist-no-results");
});
