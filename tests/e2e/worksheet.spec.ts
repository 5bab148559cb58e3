import { join } from "node:path";
import { expect, test } from "@tests/support/preview-test";
import { readPdfText } from "@tests/support/read-pdf";

const PHOTO_PATHS = ["boiler-before", "boiler-after", "wall-crack", "pipework", "radiator", "consumer-unit"].map(
  (name) => join(__dirname, `../../dev/demo/photos/${name}.jpg`),
);
const PHOTO_NOTES = {
  1: "Old boiler, leaking at the heat exchanger.",
  2: "New 30 kW combi with new pipework.",
  4: "System refilled and pressure tested.",
  5: "Living room radiator balanced, new thermostatic valve fitted.",
  6: "Boiler circuit checked at the fuse box.",
};
const WORK_ITEMS = ["Remove old boiler", "Fit 30 kW combi and flue", "Flush and balance radiators"];
const CHECKLIST_ITEMS = ["Gas tightness test", "Flue gas analysis", "Controls explained", "Site left clean"];
const DEFECT_DESCRIPTION = "Cracked plaster by the flue. To be filled and painted once dry.";

async function createWorksheet(preview) {
  await preview.press("New job");
  await preview.enterText("Title", "Boiler swap");
  await preview.press(/Worksheet/, "radio");
  await preview.press("Create job");
}

async function enterFields(preview, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await preview.enterText(label, text);
  }
}

async function pickDate(preview, rowName, date) {
  await preview.press(rowName);
  // The picker opens on today, and reports only a change.
  await preview.enterText("Date picker", "");
  await preview.enterText("Date picker", date);
}

/** Focuses the add row once, so every later item relies on return keeping the focus. */
async function typeTasks(page, label, texts) {
  await page.getByLabel(label, { exact: true }).click();
  for (const text of texts) {
    await page.keyboard.type(text);
    await page.keyboard.press("Enter");
  }
}

test("a job entered through the screens survives a force-quit and reaches the PDF whole", async ({ preview, page }) => {
  test.slow();
  await preview.open("/");
  await preview.press("Skip for now");

  await test.step("company", async () => {
    await preview.press("Settings", "tab");
    await preview.press(/Add your company/);
    await enterFields(preview, {
      "Company name": "Northgate Heating Ltd",
      Address: "Unit 4, Foundry Yard\nBristol BS2 0XX",
      "Tax ID": "GB 000 0000 00",
      Phone: "0117 496 0100",
      Email: "office@northgate.example",
    });
    await preview.press("Save");
    await preview.press("Jobs", "tab");
  });

  await test.step("details", async () => {
    await createWorksheet(preview);
    await preview.press("Add customer");
    await preview.press("New customer");
    await enterFields(preview, { Name: "Harbour Lettings", Phone: "0117 496 0233", Address: "8 Quay Street, Bristol" });
    await preview.press("Save customer");
    await preview.press("Add site address");
    await preview.enterText("Site address", "14 Mill Lane, Bristol");
    await preview.press(/Add GPS pin/);
    await preview.getControl("Remove GPS pin").waitFor();
    await preview.press("Done");
    await preview.press("Add dates");
    await pickDate(preview, /^Start/, "2027-01-08");
    await pickDate(preview, /^End/, "2027-01-10");
    await preview.press("Done");
  });

  await test.step("work items, checklist and photos", async () => {
    await typeTasks(page, "Add work item", WORK_ITEMS);
    await typeTasks(page, "Add checklist item", CHECKLIST_ITEMS);
    for (const text of [...WORK_ITEMS, ...CHECKLIST_ITEMS]) {
      await preview.press(text, "checkbox");
    }
    await preview.chooseFiles(() => preview.press("Import photos"), PHOTO_PATHS);
    await preview.getControl("Photos 6", "tab").waitFor();
  });

  await test.step("force-quit in the middle of a defect", async () => {
    await preview.press("Add defect");
    await preview.enterText("Description", "Cracked plaster by the fl");
    await page.getByText("Saved", { exact: true }).waitFor();
    await preview.open("/");
    await preview.press(/^Resume draft/);
    await expect(page.getByLabel("Description")).toHaveValue("Cracked plaster by the fl");
  });

  await test.step("defect", async () => {
    await preview.enterText("Description", DEFECT_DESCRIPTION);
    await pickDate(preview, /^Fix by/, "2027-01-24");
    await preview.press("From job");
    await preview.press("Photo 3", "checkbox");
    await preview.press("Done");
    await page.getByText("Photos of this defect").waitFor({ state: "detached" });
    await preview.press("Done");
  });

  await test.step("time and materials", async () => {
    await preview.press("Add time");
    for (const [date, Hours, Minutes, Note] of [
      ["2027-01-08", "3", "30", "Strip out"],
      ["2027-01-09", "4", "45", "Boiler, flue and pipework"],
      ["2027-01-10", "1", "30", "Commissioning"],
    ]) {
      await pickDate(preview, /^Date/, date);
      await enterFields(preview, { Hours, Minutes, Note });
      await preview.press("Save and add next");
    }
    await preview.press("Done");
    await preview.press(/^Materials/, "tab");
    await preview.press("Add material");
    for (const [Name, Quantity, Unit] of [
      ["Combi boiler, 30 kW", "1", "pc"],
      ["Copper pipe, 22 mm", "6,5", "m"],
      ["Lever valve", "4", "pcs"],
      ["Inhibitor", "0.5", "l"],
    ]) {
      await enterFields(preview, { Name, Quantity, Unit });
      await preview.press("Save and add next");
    }
    await preview.press("Done");
  });

  await test.step("pair, notes and markup", async () => {
    await preview.press(/^Photos/, "tab");
    await preview.press("Pair");
    await preview.press("Photo 1", "checkbox");
    await preview.press("Photo 2", "checkbox");
    await preview.press("Pair photos");
    for (const [number, note] of Object.entries(PHOTO_NOTES)) {
      await preview.press(new RegExp(`^Photo ${number}`));
      await preview.enterText("Note", note);
      await preview.press("Back");
    }
    await preview.press(/^Photo 4/);
    await preview.press("Circle");
    await preview.drawStroke(page.getByTestId("photo-canvas"), [
      [0.2, 0.3],
      [0.5, 0.5],
    ]);
    await preview.press("Back");
    await preview.getControl(/^Photo 4.*marked up/).waitFor();
  });

  await preview.press("Report");
  await preview.press("Preview");
  await preview.press("Collect acceptance");
  await preview.press(/^I accept the work/, "checkbox");
  await preview.enterText("Your name", "Alex Morgan");
  await preview.drawStroke(preview.getControl("Signature pad", "img"), [
    [0.1, 0.6],
    [0.3, 0.3],
    [0.5, 0.6],
    [0.85, 0.4],
  ]);
  await preview.press("Confirm");
  const sharedFile = await preview.receiveSharedFile(() => preview.press("Finalise"));

  const { text } = await readPdfText(sharedFile.bytes);
  const expectedTexts = [
    ["Northgate Heating Ltd", "Unit 4, Foundry Yard", "GB 000 0000 00", "0117 496 0100", "office@northgate.example"],
    ["Harbour Lettings", "8 Quay Street, Bristol", "0117 496 0233"],
    ["Boiler swap", "14 Mill Lane, Bristol", "51.45451", "2.58791", "8 Jan – 10 Jan 2027"],
    WORK_ITEMS,
    [DEFECT_DESCRIPTION, "Medium", "Fix by 24 January 2027"],
    CHECKLIST_ITEMS,
    ["Strip out", "3:30", "Boiler, flue and pipework", "4:45", "Commissioning", "1:30", "9:45"],
    ["Combi boiler, 30 kW 1 pc", "Copper pipe, 22 mm 6.5 m", "Lever valve 4 pcs", "Inhibitor 0.5 l"],
    Object.values(PHOTO_NOTES),
    ["Alex Morgan"],
  ].flat();
  expect(expectedTexts.filter((expectedText) => !text.includes(expectedText))).toEqual([]);
});

test("dragging a work item by its handle reorders the list", async ({ preview, page }) => {
  await preview.open("/");
  await preview.press("Skip for now");
  await createWorksheet(preview);
  await typeTasks(page, "Add work item", ["First", "Second", "Third"]);

  await preview.drawStroke(page.getByLabel("Reorder First"), [
    [0.5, 0.5],
    [0.5, 2.6],
  ]);

  await expect(page.getByLabel("Work item 3")).toHaveValue("First");
});

test("holding a dragged work item at the top edge scrolls it to the start of a long list", async ({
  preview,
  page,
}) => {
  await preview.open("/");
  await preview.press("Skip for now");
  await createWorksheet(preview);
  await typeTasks(
    page,
    "Add work item",
    Array.from({ length: 40 }, (_, index) => `Task ${index + 1}`),
  );
  const handle = page.getByLabel("Reorder Task 40");
  await handle.hover();
  const { x, width } = await handle.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2, 110, { steps: 10 });
  await expect(page.getByRole("heading", { name: "Work items" })).toBeInViewport({ ratio: 1 });
  await expect(handle).toBeInViewport();
  await page.mouse.up();

  await expect(page.getByLabel("Work item 1", { exact: true })).toHaveValue("Task 40");
});

test.describe("with a changeable time zone", () => {
  test.use({ timezoneId: "" });

  test("calendar dates stay the same after a change of time zone", async ({ preview, page }) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setTimezoneOverride", { timezoneId: "Pacific/Auckland" });
    await preview.open("/");
    await preview.press("Skip for now");
    await createWorksheet(preview);
    await preview.press("Add defect");
    await preview.enterText("Description", "Crack");
    await pickDate(preview, /^Fix by/, "2026-03-24");
    await preview.press("Done");
    await preview.press("Add time");
    await pickDate(preview, /^Date/, "2026-03-08");
    await preview.enterText("Hours", "2");
    await preview.press("Done");
    await preview.press("Back");
    await preview.getText("1 open defect").waitFor();

    await session.send("Emulation.setTimezoneOverride", { timezoneId: "Pacific/Honolulu" });
    await preview.open("/");
    await preview.press(/Boiler swap/);

    await expect(preview.getText("Fix by 24 Mar")).toBeVisible();
    await expect(preview.getText("8 Mar 2026")).toBeVisible();
  });
});
