import { expect, test } from "@tests/support/preview-test";

const SIGNATURE_STROKES = [
  [
    [0.12, 0.68],
    [0.2, 0.25],
    [0.26, 0.7],
    [0.15, 0.52],
    [0.32, 0.5],
  ],
  [
    [0.38, 0.68],
    [0.42, 0.3],
    [0.46, 0.6],
    [0.52, 0.32],
    [0.55, 0.68],
    [0.62, 0.52],
    [0.66, 0.68],
    [0.72, 0.52],
    [0.77, 0.68],
    [0.88, 0.5],
  ],
];

const matchText = (text) => new RegExp(text.replace(/[()?]/g, "\\$&"));

async function openBuilder(preview, url, jobTitle) {
  await preview.open(url);
  await preview.press(matchText(jobTitle));
  await preview.press(preview.t("editor:report"));
  await preview.getControl(preview.t("reports:setup.preview")).waitFor();
}

async function openPreview(preview, page) {
  await preview.press(preview.t("reports:setup.preview"));
  await page.frameLocator("iframe").first().locator("section").waitFor();
}

async function drawSignature(preview) {
  for (const stroke of SIGNATURE_STROKES) {
    await preview.drawStroke(preview.getControl(preview.t("reports:signature.pad"), "img"), stroke);
  }
}

function deleteStoredFiles(page, fileExtension) {
  return page.evaluate(async (extension) => {
    async function deleteFiles(directory) {
      for await (const entry of directory.values()) {
        if (entry.kind === "directory") {
          await deleteFiles(entry);
        } else if (entry.name.endsWith(extension)) {
          await directory.removeEntry(entry.name);
        }
      }
    }
    await deleteFiles(await navigator.storage.getDirectory());
  }, fileExtension);
}

test("a handover from the builder to the Archive", async ({ preview, page }) => {
  const { t, press, saveScreenshot } = preview;
  await openBuilder(preview, "/?demo", "Boiler swap");
  await saveScreenshot("reports-setup");
  await press(matchText(t("reports:setup.language")));
  await saveScreenshot("reports-language-sheet");
  await page.getByRole("radio", { checked: true }).last().click();
  await press(matchText(t("reports:setup.sections")));
  await saveScreenshot("reports-sections-sheet");
  await press(t("common:actions.done"));
  await press(new RegExp(`^${t("reports:setup.photos")} .*6`));
  await saveScreenshot("reports-photos-sheet");
  await press(t("common:actions.done"));
  await press(matchText(t("reports:setup.closingNote")));
  await preview.enterText(t("reports:setup.closingNote"), "Ten-year warranty registered. Two keys handed back.");
  await saveScreenshot("reports-closing-note-sheet");
  await press(t("common:actions.done"));
  await saveScreenshot("reports-setup-with-note");

  await openPreview(preview, page);
  await saveScreenshot("reports-preview");
  await press(t("reports:preview.zoomIn"));
  await saveScreenshot("reports-preview-zoomed");

  await press(t("reports:preview.collectAcceptance"));
  await saveScreenshot("reports-signature-empty");
  await press(matchText(t("reports:signature.read")));
  await saveScreenshot("reports-read-document");
  await press(t("common:actions.done"));
  await press(t("reports:signature.acceptWork"), "checkbox");
  await drawSignature(preview);
  await saveScreenshot("reports-signature");
  await press(t("common:actions.close"));
  await saveScreenshot("reports-signature-leave");
  await press(t("reports:signature.leave.cancel"));
  await press(t("reports:signature.confirm"));
  await preview.getControl(t("reports:finalise.action")).waitFor();
  await saveScreenshot("reports-signed");
  await press(t("reports:pending.discard"));
  await saveScreenshot("reports-discard-sheet");
  await press(t("common:actions.cancel"));

  let releasePrinter;
  const isPrinterReleased = new Promise((resolve) => (releasePrinter = resolve));
  await page.route("**/print", (route) => isPrinterReleased.then(() => route.continue()));
  await press(t("reports:finalise.action"));
  await saveScreenshot("reports-finalising");
  await preview.receiveSharedFile(releasePrinter);
  await saveScreenshot("reports-handed-over");
  await press(t("common:actions.done"));

  await press(t("editor:report"));
  await press(matchText(t("common:reportType.defects")), "radio");
  await openPreview(preview, page);
  await saveScreenshot("reports-preview-defect-list");
  await preview.receiveSharedFile(() => press(t("reports:finalise.action")));
  await saveScreenshot("reports-archived");
  await press(t("common:actions.done"));
  await press(t("common:actions.back"));

  await press(t("common:tabs.archive"), "tab");
  await saveScreenshot("archive-list");
  await preview.enterText(t("archive:searchPlaceholder"), "chimney");
  await saveScreenshot("archive-no-results");
  await press(t("archive:noResults.action"));
  await press(matchText(`Boiler swap ${t("common:reportType.handover")}`));
  await saveScreenshot("archive-report");
  await press(t("common:actions.more"));
  await saveScreenshot("archive-report-menu");
  await press(matchText(t("archive:actions.delete")));
  await saveScreenshot("archive-delete-sheet");
  await press(t("common:actions.cancel"));
  await press(t("common:actions.back"));

  await deleteStoredFiles(page, ".pdf");
  await press(/Gutter repair/);
  await preview.getText(t("archive:file.altered")).waitFor();
  await saveScreenshot("archive-report-altered");
});

test("a locked app, an empty report and a job that changed after signing", async ({ preview, page }) => {
  const { t, press, saveScreenshot } = preview;
  await openBuilder(preview, "/?demo&billing=success", "Bathroom refit");
  await press(matchText(t("common:reportType.defects")), "radio");
  await press(t("reports:setup.preview"));
  await expect(page.getByRole("alert").first()).toBeVisible();
  await saveScreenshot("reports-locked-nothing-to-report");
  await press(matchText(t("common:reportType.handover")), "radio");
  await openPreview(preview, page);
  await saveScreenshot("reports-preview-locked");

  await press(t("reports:preview.collectAcceptance"));
  await press(t("reports:signature.acceptWork"), "checkbox");
  await drawSignature(preview);
  await press(t("reports:signature.confirm"));
  await preview.getControl(t("reports:finalise.action")).waitFor();
  await press(t("common:actions.close"));
  await saveScreenshot("reports-pending-banner");
  await preview.enterText(t("editor:details.title"), "Bathroom refit, ground floor");
  await press(matchText(t("reports:pending.title")));
  await saveScreenshot("reports-signed-job-changed");
});

test("a report whose photo files are missing", async ({ preview, page }) => {
  const { t, press, saveScreenshot } = preview;
  await openBuilder(preview, "/?demo", "Bathroom refit");
  await saveScreenshot("reports-setup-quick-job");
  await deleteStoredFiles(page, ".jpg");
  await press(t("reports:setup.preview"));
  await page.getByRole("alert").first().waitFor();
  await saveScreenshot("reports-preview-missing-photo");
});

test("a first report, without company details and with 25 reservations", async ({ preview, page }) => {
  const { t, press, saveScreenshot } = preview;
  await preview.open();
  await press(t("settings:prompt.skip"));
  await press(t("common:tabs.archive"), "tab");
  await saveScreenshot("archive-empty");
  await press(t("archive:empty.action"));
  await press(t("jobs:newJob.title"));
  await preview.enterText(
    t("jobs:newJob.titleLabel"),
    "Replace the guttering and both downpipes at the rear of the workshop",
  );
  await press(matchText(t("common:jobKind.worksheet")), "radio");
  await press(t("jobs:newJob.create"));
  for (let number = 1; number <= 25; number += 1) {
    await preview.enterText(t("editor:workItems.add"), `Refix bracket ${number} and seal the joint behind it`);
    await page.keyboard.press("Enter");
  }
  await press(t("editor:report"));
  await saveScreenshot("reports-company-prompt");

  await openPreview(preview, page);
  await press(t("reports:preview.collectAcceptance"));
  await saveScreenshot("reports-signature-25-reservations");
  await drawSignature(preview);
  await saveScreenshot("reports-signature-25-reservations-scrolled");
});
