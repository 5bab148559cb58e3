import { readCsvSheet } from "./csv-sheet";
import { buildImportPreview, switchRowAction } from "./import-preview";
import { buildImportRecords } from "./import-records";
import { buildImportTable } from "./import-table";

/** Returns the preview rows of `footer`, which follows one customer and starts at row 3. */
function previewFooter(footer, customers = []) {
  const table = buildImportTable(readCsvSheet(`Name;Phone;Balance\nAnn Lee;0117 496 0001;10\n${footer}`));
  return buildImportPreview(buildImportRecords(table), customers).slice(1);
}

test.each([
  "Total;;1,234.50",
  "SUMME;;12 345 678,90 €",
  "Gesamt: 3 Kunden",
  "Összesen:;;120 000 Ft",
  ";Total général;2",
])("the total row %j is ignored", (footer) => {
  expect(previewFooter(footer)).toEqual([]);
});

test.each(["* Regular customer", "Source: accounts", "Stand 01.03.2027", "\nExported from the accounts", "Total"])(
  "the row %j is skipped as a possible note",
  (footer) => {
    expect(previewFooter(footer)).toMatchObject([{ action: "error", problem: "possibleNote" }]);
  },
);

test.each(["Total Plumbing Ltd;;20", "\nCarl Ray", "Mr and Mrs Ray", "Total;0117 496 0002\nBob;0117 496 0003"])(
  "the row %j is a customer",
  (footer) => {
    expect(previewFooter(footer)[0]).toMatchObject({ action: "new" });
  },
);

test("a possible note that names a stored customer is an update", () => {
  const customer = { id: "1", name: "Total", contactPerson: null, email: null, externalRef: null };

  expect(previewFooter("Total", [customer])).toMatchObject([{ action: "update" }]);
});

test("switching a possible note makes it new", () => {
  expect(switchRowAction(previewFooter("Total"), 3)).toMatchObject([{ action: "new", fields: { name: "Total" } }]);
});

test("switching a possible note twice skips it again", () => {
  const rows = previewFooter("Total");

  expect(switchRowAction(switchRowAction(rows, 3), 3)).toEqual(rows);
});
