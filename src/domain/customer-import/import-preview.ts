import { CUSTOMER_FIELD_NAMES, type Customer, type CustomerFieldName, type CustomerFields } from "../customer";
import { createMatchIndex, foldStoredName, foldStoredValue, getCustomerKeys, getRecordKeys } from "./customer-matching";
import type { ImportRecord, RecordProblem } from "./import-records";

export const IMPORT_ACTIONS = ["new", "update", "error"] as const;
export type ImportAction = (typeof IMPORT_ACTIONS)[number];

interface RowBase {
  rowNumber: number;
  /** The row's own values. */
  fields: CustomerFields;
}

/** A customer whom the row may or may not describe. The user can switch such a row between new and update. */
interface PossibleMatch {
  customer: Customer;
  sharedField: "email" | "name";
}

interface NewRow extends RowBase {
  action: "new";
  possibleMatch: PossibleMatch | null;
  /** Set when the user has switched a `possibleNote` error to new. */
  isPossibleNote?: boolean;
}

interface UpdateRow extends RowBase {
  action: "update";
  customer: Customer;
  /** Null for a match by `externalRef`, which is certain. */
  possibleMatch: PossibleMatch | null;
}

interface ErrorRow extends RowBase {
  action: "error";
  problem: RecordProblem | "severalMatches" | "repeatedRow" | "possibleNote";
  /** Set for `repeatedRow`. */
  earlierRowNumber?: number;
}

export type PreviewRow = NewRow | UpdateRow | ErrorRow;

interface FieldChange {
  fieldName: CustomerFieldName;
  oldValue: string | null;
  newValue: string;
}

/** An empty cell erases nothing, and a value that differs only in letter case or spacing changes nothing. */
export function listFieldChanges({ customer, fields }: UpdateRow): FieldChange[] {
  const changes: FieldChange[] = [];
  for (const fieldName of CUSTOMER_FIELD_NAMES) {
    const oldValue = customer[fieldName];
    const newValue = fields[fieldName];
    if (newValue === null || newValue === oldValue) {
      continue;
    }
    const foldedOldValue = fieldName === "name" ? foldStoredName(customer) : foldStoredValue(oldValue);
    if (foldStoredValue(newValue) !== foldedOldValue) {
      changes.push({ fieldName, oldValue, newValue });
    }
  }
  return changes;
}

export function applyFieldChanges(customer: Customer, changes: FieldChange[]): Customer {
  return { ...customer, ...Object.fromEntries(changes.map((change) => [change.fieldName, change.newValue])) };
}

/** Decides what each record does to `customers`. At most one row updates a customer. */
export function buildImportPreview(records: ImportRecord[], customers: Customer[]): PreviewRow[] {
  const customerIndex = createMatchIndex<Customer>();
  customers.forEach((customer) => customerIndex.add(customer, getCustomerKeys(customer)));
  const earlierRowIndex = createMatchIndex<number>();
  const rowNumbersByCustomerId = new Map<string, number>();

  return records.map(({ rowNumber, fields, problem, isPossibleNote }): PreviewRow => {
    if (problem) {
      return { rowNumber, fields, action: "error", problem };
    }
    const keys = getRecordKeys(fields);
    const { items: matches, isByRef } = customerIndex.findMatches(keys);
    const customer = matches[0];
    if (matches.length > 1) {
      return { rowNumber, fields, action: "error", problem: "severalMatches" };
    }
    const earlierRowNumber =
      earlierRowIndex.findMatches(keys).items[0] ?? (customer && rowNumbersByCustomerId.get(customer.id));
    if (earlierRowNumber !== undefined) {
      return { rowNumber, fields, action: "error", problem: "repeatedRow", earlierRowNumber };
    }
    earlierRowIndex.add(rowNumber, keys);

    if (customer) {
      rowNumbersByCustomerId.set(customer.id, rowNumber);
      const possibleMatch = isByRef ? null : ({ customer, sharedField: "name" } as const);
      return { rowNumber, fields, action: "update", customer, possibleMatch };
    }
    if (isPossibleNote) {
      return { rowNumber, fields, action: "error", problem: "possibleNote" };
    }
    const { items: similarCustomers, sharedField } = customerIndex.findSimilar(keys);
    const similarCustomer = similarCustomers.length === 1 ? similarCustomers[0] : undefined;
    const possibleMatch = similarCustomer ? { customer: similarCustomer, sharedField } : null;
    return { rowNumber, fields, action: "new", possibleMatch };
  });
}

/** Returns the ids of the customers that a row updates. */
export function getUpdatedCustomerIds(rows: PreviewRow[]): Set<string> {
  return new Set(rows.flatMap((row) => (row.action === "update" ? row.customer.id : [])));
}

/** Returns the row under its other action, or null when it has none. No row may update a customer of `updatedCustomerIds`. */
export function getSwitchedRow(row: PreviewRow, updatedCustomerIds: Set<string>): PreviewRow | null {
  const { rowNumber, fields } = row;
  if (row.action === "error") {
    return row.problem === "possibleNote"
      ? { rowNumber, fields, action: "new", possibleMatch: null, isPossibleNote: true }
      : null;
  }
  const { possibleMatch } = row;
  if (row.action === "update") {
    return possibleMatch && { rowNumber, fields, action: "new", possibleMatch };
  }
  if (row.isPossibleNote) {
    return { rowNumber, fields, action: "error", problem: "possibleNote" };
  }
  return possibleMatch && !updatedCustomerIds.has(possibleMatch.customer.id)
    ? { rowNumber, fields, action: "update", customer: possibleMatch.customer, possibleMatch }
    : null;
}

/** Switches a possible match between new and update, and a possible note between error and new. */
export function switchRowAction(rows: PreviewRow[], rowNumber: number): PreviewRow[] {
  const updatedCustomerIds = getUpdatedCustomerIds(rows);
  return rows.map((row) => (row.rowNumber === rowNumber ? (getSwitchedRow(row, updatedCustomerIds) ?? row) : row));
}

export function countActions(rows: PreviewRow[]): Record<ImportAction, number> {
  const counts = { new: 0, update: 0, error: 0 };
  rows.forEach((row) => (counts[row.action] += 1));
  return counts;
}
