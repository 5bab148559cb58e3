import { utils, write } from "xlsx";
import { test } from "@tests/support/preview-test";

const CUSTOMER_CSV = `Company,Contact person,Phone,Email,Address
Bellevue Dental,Priya Shah,0117 496 0001,desk@bellevue.example,"2 Park Row, Bristol BS1 5LJ"
Hillside Garage,,,,
Meadow Farm,Tom Ellis,,tom@meadow.example,Long Ashton
Wohnungsverwaltungsgesellschaft Schönebeck-Grünewalde und Umgebung mbH & Co. KG,Dr. Annegret Müller-Lüdenscheidt,+49 3928 555 0100,hausverwaltung.technischer.dienst@schoenebeck-gruenewalde.example,"Friedrich-Ludwig-Jahn-Straße 128a, 39218 Schönebeck"
`;

const CUSTOMER_ROWS = [
  ["Name", "Phone", "E-mail", "Street", "Postcode", "Town", "Notes"],
  ["Bellevue Dental", "0117 496 0142", "desk@bellevue.example"],
  ["Castle View Hotel", "", "desk@castleview.example", "4 Castle Street", "BS2 0AD", "Bristol", "Side entrance"],
  ["", "0117 496 0555"],
  ["Dockside Gym", "", "hello@dockside.example", "", "", "", "Mornings only"],
  ["Meadow Farm Shop", "", "tom@meadow.example"],
  ["Ferry Café", "0117 496 0377"],
  [],
  ["Last checked: 3 March"],
];

function createFile(name, content, encoding) {
  return { name, mimeType: "application/octet-stream", buffer: Buffer.from(content, encoding) };
}

function createWorkbookFile() {
  const workbook = utils.book_new(utils.aoa_to_sheet(CUSTOMER_ROWS), "Customers");
  utils.book_append_sheet(
    workbook,
    utils.aoa_to_sheet([
      ["Supplier", "Terms"],
      ["Pipe Depot", "30 days"],
    ]),
    "Suppliers",
  );
  return createFile("customers.xlsx", write(workbook, { type: "buffer" }));
}

function chooseFile(preview, file) {
  return preview.chooseFiles(() => preview.press(preview.t("customers:import.start.chooseFile")), [file]);
}

async function openImport(preview) {
  await preview.press(preview.t("common:actions.more"));
  await preview.press(new RegExp(preview.t("customers:import.title")));
}

async function importCustomerCsv(preview) {
  await openImport(preview);
  await chooseFile(preview, createFile("customers.csv", CUSTOMER_CSV));
  await preview.press(preview.t("customers:import.mapping.preview"));
  await preview.press(preview.t("customers:import.preview.apply"));
  await preview.press(preview.t("common:actions.done"));
}

/** Sets a minimum delay for every timer, so that a task that yields runs long enough for a screenshot. */
function setTimerDelay(page, minDelayMs) {
  return page.evaluate((minDelay) => {
    window.originalSetTimeout ??= window.setTimeout.bind(window);
    window.setTimeout = (callback, delay = 0) => window.originalSetTimeout(callback, Math.max(delay, minDelay));
  }, minDelayMs);
}

/** Holds back the messages to the browser's SQLite worker until `window.resumeDatabase()`. */
function suspendDatabase(page) {
  return page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    const resumption = new Promise((resolve) => (window.resumeDatabase = resolve));
    Worker.prototype.postMessage = function (...parameters) {
      resumption.then(() => postMessage.apply(this, parameters));
    };
  });
}

async function closeSheet(page) {
  await page.keyboard.press("Escape");
  await page.waitForTimeout(500);
}

test("customer list and page", async ({ preview, page }) => {
  const { t } = preview;
  await preview.open("/?demo");
  await suspendDatabase(page);
  await preview.press(t("common:tabs.customers"), "tab");
  await preview.saveScreenshot("customers-loading");
  await page.evaluate(() => window.resumeDatabase());
  await importCustomerCsv(preview);
  await preview.getText("Bellevue Dental").waitFor();
  await preview.saveScreenshot("customers-list");

  await preview.press(t("common:actions.more"));
  await preview.saveScreenshot("customers-menu");
  await preview.press(new RegExp(t("customers:export.customers.title")));
  await preview.getControl(t("customers:export.action")).waitFor();
  await preview.saveScreenshot("customers-export");
  await preview.receiveSharedFile(() => preview.press(t("customers:export.action")));

  await preview.press(/^Harbour Lettings/);
  await preview.getText("Boiler swap").waitFor();
  await preview.saveScreenshot("customers-page");
  await preview.press(t("common:actions.more"));
  await preview.press(new RegExp(t("customers:delete.action")));
  await preview.getText(t("customers:delete.blockedTitle")).waitFor();
  await preview.saveScreenshot("customers-delete-blocked");
  await preview.press(t("common:actions.close"));
  await preview.press(t("common:actions.edit"));
  await preview.saveScreenshot("customers-edit");
  await closeSheet(page);
  await preview.press(t("common:actions.back"));

  await preview.enterText(t("customers:search"), "Zephyr");
  await preview.saveScreenshot("customers-no-results");
  await preview.enterText(t("customers:search"), "schonebeck");
  await preview.press(/^Wohnung/);
  await preview.saveScreenshot("customers-page-long-text");
  await preview.press(t("common:actions.more"));
  await preview.press(new RegExp(t("customers:delete.action")));
  await preview.getText(t("customers:delete.title")).waitFor();
  await preview.saveScreenshot("customers-delete");
  await preview.press(t("common:actions.cancel"));

  await preview.press(t("customers:page.newJob"));
  await preview.getControl(new RegExp(t("common:jobKind.quick")), "radio").waitFor();
  await page.getByRole("textbox").last().fill("Roof check");
  await page.keyboard.press("Enter");
  await preview.getControl(t("editor:markReady")).waitFor();
  await preview.press(/Wohnung/);
  await preview.getText(t("customers:picker.title")).waitFor();
  await preview.saveScreenshot("customers-picker");
});

test("empty list and import", async ({ preview, page }) => {
  const { t } = preview;
  await preview.open("/customers");
  await preview.getText(t("customers:empty.title")).waitFor();
  await preview.saveScreenshot("customers-empty");
  await preview.press(t("customers:newCustomer"));
  await preview.press(t("customers:form.save"));
  await preview.saveScreenshot("customers-form-error");
  await closeSheet(page);
  await importCustomerCsv(preview);

  await openImport(preview);
  await preview.getText(t("customers:import.start.title")).waitFor();
  await preview.saveScreenshot("customers-import-start");
  await chooseFile(preview, createFile("invoice.pdf", "%PDF-1.7"));
  await preview.saveScreenshot("customers-import-refused");
  await chooseFile(preview, createFile("lista.csv", "Kovács Gyõzõ;Gyõr\nSzûcs Anna;Pécs\n", "latin1"));
  await preview.saveScreenshot("customers-import-encoding");
  await preview.press(/windows-1250/);
  await preview.saveScreenshot("customers-import-no-name-column");
  await preview.press(t("common:actions.back"));
  await preview.press(t("common:actions.back"));

  await chooseFile(preview, createWorkbookFile());
  await preview.getText(t("customers:import.sheet.title")).waitFor();
  await preview.saveScreenshot("customers-import-sheet");
  await preview.press(/Customers/);
  await preview.saveScreenshot("customers-import-mapping");
  await preview.press(new RegExp(t("customers:import.mapping.headerRow")));
  await preview.saveScreenshot("customers-import-header-row");
  await closeSheet(page);
  await preview.press(/^Phone:/);
  await preview.saveScreenshot("customers-import-role");
  await closeSheet(page);
  await preview.press(t("customers:import.mapping.preview"));
  await preview.saveScreenshot("customers-import-preview");
  await preview.press(`2 ${t("customers:import.actions.error")}`);
  await preview.saveScreenshot("customers-import-preview-filtered");
  await preview.press(t("customers:import.preview.apply"));
  await preview.getText(t("customers:import.result.title")).waitFor();
  await preview.saveScreenshot("customers-import-result");
});

test("a long import and a locked export", async ({ preview, page }) => {
  const { t } = preview;
  const names = Array.from({ length: 5000 }, (_, index) => `Flat ${index + 1}`);
  await preview.open("/customers?billing=success");
  await openImport(preview);
  await chooseFile(preview, createFile("flats.csv", ["Name", ...names].join("\n")));
  await preview.press(t("customers:import.mapping.preview"));
  await preview.getControl(t("customers:import.preview.apply")).waitFor();
  await setTimerDelay(page, 200);
  await preview.press(t("customers:import.preview.apply"));
  await preview.getText(t("customers:import.preview.saving")).waitFor();
  await preview.saveScreenshot("customers-import-applying");
  await setTimerDelay(page, 0);
  await preview.press(t("common:actions.done"));

  await preview.press(t("common:actions.more"));
  await preview.press(new RegExp(t("customers:export.customers.title")));
  await preview.getControl(t("customers:export.action")).waitFor();
  await preview.saveScreenshot("customers-export-locked");
});
