import { normalizeCustomerFields } from "../customer";
import { buildImportPreview, listFieldChanges, switchRowAction } from "./import-preview";

const ANN = { name: "Ann Lee", email: "ann@lee.example" };

/** Rows are numbered from 2. Each customer's id is its index. */
function previewRows(rows, customers) {
  return buildImportPreview(
    rows.map((fields, index) => ({ rowNumber: index + 2, fields: normalizeCustomerFields(fields), problem: null })),
    customers.map((fields, index) => ({ ...normalizeCustomerFields(fields), id: String(index) })),
  );
}

const listActions = (rows) => rows.map((row) => row.action);

test("externalRef matches before name and email", () => {
  const rows = previewRows([{ ...ANN, externalRef: "c1" }], [ANN, { name: "Bob", externalRef: "C1" }]);

  expect(rows).toMatchObject([{ action: "update", customer: { name: "Bob" }, possibleMatch: null }]);
});

test("name and email match in any letter case", () => {
  expect(listActions(previewRows([{ name: "ANN LEE", email: "Ann@Lee.example" }], [ANN]))).toEqual(["update"]);
});

test("a name matches alone when neither side has an email", () => {
  expect(listActions(previewRows([{ name: "Ann" }], [{ name: "Ann" }]))).toEqual(["update"]);
});

test("a row gives its externalRef to a matching customer who has none", () => {
  const [row] = previewRows([{ ...ANN, externalRef: "C1" }], [ANN]);

  expect(listFieldChanges(row)).toEqual([{ fieldName: "externalRef", oldValue: null, newValue: "C1" }]);
});

test("different externalRefs never match", () => {
  const rows = previewRows([{ ...ANN, externalRef: "C1" }], [{ ...ANN, externalRef: "C2" }]);

  expect(rows).toMatchObject([{ action: "new", possibleMatch: null }]);
});

test("a shared email alone marks a new row as a possible duplicate", () => {
  const rows = previewRows([{ ...ANN, name: "Lee Ltd" }], [ANN]);

  expect(rows).toMatchObject([{ action: "new", possibleMatch: { sharedField: "email" } }]);
});

test("a shared name without an email marks a new row as a possible duplicate", () => {
  const rows = previewRows([{ name: ANN.name }], [ANN]);

  expect(rows).toMatchObject([{ action: "new", possibleMatch: { sharedField: "name" } }]);
});

test("a row that matches several customers is an error", () => {
  expect(previewRows([ANN], [ANN, ANN])).toMatchObject([{ action: "error", problem: "severalMatches" }]);
});

test("a row that repeats an earlier row names it", () => {
  const rows = previewRows([ANN, { name: "Bob" }, { ...ANN, name: "ann lee" }], []);

  expect(rows[2]).toMatchObject({ action: "error", problem: "repeatedRow", earlierRowNumber: 2 });
});

test("a second row for one customer is a repeat, however it matches", () => {
  const rows = previewRows([{ name: "Renamed", externalRef: "C1" }, ANN], [{ ...ANN, externalRef: "C1" }]);

  expect(listActions(rows)).toEqual(["update", "error"]);
});

test("an empty cell and another letter case change nothing", () => {
  const [row] = previewRows([{ ...ANN, name: "ANN LEE" }], [{ ...ANN, phone: "0117" }]);

  expect(listFieldChanges(row)).toEqual([]);
});

describe("switching a row", () => {
  test("a possible duplicate becomes an update", () => {
    const [row] = switchRowAction(previewRows([{ ...ANN, name: "Lee Ltd" }], [ANN]), 2);

    expect(listFieldChanges(row)).toEqual([{ fieldName: "name", oldValue: "Ann Lee", newValue: "Lee Ltd" }]);
  });

  test("a match by name becomes new", () => {
    expect(listActions(switchRowAction(previewRows([ANN], [ANN]), 2))).toEqual(["new"]);
  });

  test("a match by externalRef stays an update", () => {
    const fields = { ...ANN, externalRef: "C1" };

    expect(listActions(switchRowAction(previewRows([fields], [fields]), 2))).toEqual(["update"]);
  });

  test("a possible duplicate stays new while another row updates that customer", () => {
    const rows = previewRows([ANN, { ...ANN, name: "Lee Ltd" }], [ANN]);

    expect(listActions(switchRowAction(rows, 3))).toEqual(["update", "new"]);
  });
});
