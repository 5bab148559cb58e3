import { read, utils } from "xlsx";
import { listCustomers } from "@/db/customers";
import { setStoredEntitlement } from "@/db/entitlement";
import { replaceJobSections } from "@/db/job-sections";
import { updateJob } from "@/db/jobs";
import { LANGUAGE_CODES } from "@/domain/language";
import { createTestCustomer, createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { previewContent } from "@tests/support/spreadsheets";
import { createTestContext } from "@tests/support/test-context";
import { LockedError } from "../purchase/unlock-gate";
import { exportSpreadsheet } from "./export-spreadsheet";
import { applyCustomerImport } from "./import-customers";

const AWKWARD_CUSTOMERS = [
  { name: "=1+1", phone: "+36 30 123", externalRef: "007" },
  { name: "Szűcs & <Fia>", contactPerson: "Anna", email: "A@b.example", address: "Fő utca 1\n1011 Budapest" },
  { name: "Name", contactPerson: "name", email: "n/a", phone: "'0117" },
  { name: "a_x0041_b", address: "Hull ::: Bath" },
  { name: "-", contactPerson: "Desk" },
  { name: "Cafe\u0301 😀", phone: "4917012345678" },
];

async function exportBytes(context, kind, language = "en") {
  return context.device.files.readBytes(await exportSpreadsheet(context, kind, language));
}

async function exportWorksheet(context, kind, language) {
  const workbook = read(await exportBytes(context, kind, language), { cellStyles: true });
  return workbook.Sheets[workbook.SheetNames[0]];
}

async function createContextWithCustomers(customers) {
  const context = await createTestContext();
  for (const fields of customers) {
    await createTestCustomer(context, fields);
  }
  return context;
}

test("headers are in the app language", async () => {
  const worksheet = await exportWorksheet(await createContextWithCustomers([{}]), "customers", "de");

  expect(utils.sheet_to_json(worksheet, { header: 1 })[0].join()).toBe(
    "Name,Ansprechpartner,Telefon,E-Mail,Adresse,Kundennummer,Aufträge,Angelegt",
  );
});

test("text that looks like a formula or a number stays text", async () => {
  const { A2, C2, F2 } = await exportWorksheet(await createContextWithCustomers([AWKWARD_CUSTOMERS[0]]), "customers");

  expect([A2, C2, F2].map(({ t, v, f, z }) => [t, v, f, z])).toEqual([
    ["s", "=1+1", undefined, "@"],
    ["s", "+36 30 123", undefined, "@"],
    ["s", "007", undefined, "@"],
  ]);
});

test("a column is as wide as its text, up to 50 characters", async () => {
  const context = await createContextWithCustomers([{ name: "n".repeat(20), contactPerson: "c".repeat(200) }]);

  const worksheet = await exportWorksheet(context, "customers");

  expect(worksheet["!cols"].slice(0, 2).map((column) => Math.floor(column.width))).toEqual([24, 50]);
});

test.each(LANGUAGE_CODES)("importing an export in %s changes nothing", async (language) => {
  const context = await createContextWithCustomers(AWKWARD_CUSTOMERS);
  const storedCustomers = await listCustomers(context.database);

  const rows = await previewContent(context, await exportBytes(context, "customers", language));
  const result = await applyCustomerImport(context, rows);

  expect(result.unchangedCount).toBe(AWKWARD_CUSTOMERS.length);
  expect(await listCustomers(context.database)).toEqual(storedCustomers);
});

test.each(LANGUAGE_CODES)("an export in %s carries every field to another phone", async (language) => {
  const fields = { ...AWKWARD_CUSTOMERS[1], phone: "0117", externalRef: "007" };
  const bytes = await exportBytes(await createContextWithCustomers([fields]), "customers", language);

  expect(await previewContent(await createTestContext(), bytes)).toMatchObject([{ action: "new", fields }]);
});

test("a job summary has real dates, counts and a duration", async () => {
  const context = await createTestContext();
  const customer = await createTestCustomer(context);
  const job = await createTestJob(context, { customerId: customer.id, siteAddress: "8 Quay Street" });
  await createTestPhoto(context, job.id);
  const defect = { description: "Leak", severity: "low", photoIds: [], isOutOfScope: false };
  await context.database.runTransaction(async (transaction) => {
    const startAt = new Date(2027, 0, 10, 18).toISOString();
    await updateJob(transaction, { ...job, startAt, createdAt: startAt });
    await replaceJobSections(transaction, job.id, {
      workItems: [],
      checklistItems: [],
      materials: [],
      defects: [1, 2].map((number) => ({ ...defect, id: `d${number}`, defectNumber: number, resolved: number === 1 })),
      timeEntries: [1440, 720].map((minutes) => ({ id: `t${minutes}`, date: "2027-01-10", minutes })),
    });
  });

  const worksheet = await exportWorksheet(context, "jobs");

  expect([..."ABCDEFGHIJK"].map((column) => worksheet[`${column}2`]?.v)).toEqual([
    "Boiler swap",
    "Harbour Lettings",
    "8 Quay Street",
    "In progress",
    46_397.75,
    undefined,
    46_397,
    1,
    2,
    1,
    1.5,
  ]);
  expect([worksheet.E2.w, worksheet.K2.w]).toEqual(["1/10/27 18:00", "36:00"]);
});

test("an export needs the unlock", async () => {
  const context = await createContextWithCustomers([{}]);
  await context.database.runTransaction((transaction) =>
    setStoredEntitlement(transaction, { basicUnlocked: false, checkedAt: null }),
  );

  await expect(exportSpreadsheet(context, "customers", "en")).rejects.toThrow(LockedError);
});

test("an export without rows is refused", async () => {
  await expect(exportSpreadsheet(await createTestContext(), "jobs", "en")).rejects.toThrow("jobs.empty");
});
