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
}

interface UpdateRow extends RowBase {
  action: "update";
  customer: Customer;
  /** Null for a match by `externalRef`, which is certain. */
  possibleMatch: PossibleMatch | null;
}

interface ErrorRow extends RowBase {
  action: "error";
  problem: RecordProblem | "severalMatches" | "repeatedRow";
  /** Set for `repeatedRow`. */
  earlierRowNumber?: number;
}

export type PreviewRow = NewRow | UpdateRow | ErrorRow;

type SwitchableRow = (NewRow | UpdateRow) & { possibleMatch: PossibleMatch };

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

  return records.map(({ rowNumber, fields, problem }): PreviewRow => {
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

/** A row cannot be switched to update a customer whom another row updates. */
export function canSwitchRow(row: PreviewRow, updatedCustomerIds: Set<string>): row is SwitchableRow {
  if (row.action === "error" || !row.possibleMatch) {
    return false;
  }
  return row.action === "update" || !updatedCustomerIds.has(row.possibleMatch.customer.id);
}

/** Switches a row with a possible match between new and update. */
export function switchRowAction(rows: PreviewRow[], rowNumber: number): PreviewRow[] {
  const updatedCustomerIds = getUpdatedCustomerIds(rows);
  return rows.map((row) => {
    if (row.rowNumber !== rowNumber || !canSwitchRow(row, updatedCustomerIds)) {
      return row;
    }
    const { fields, possibleMatch } = row;
    return row.action === "new"
      ? { rowNumber, fields, possibleMatch, action: "update", customer: possibleMatch.customer }
      : { rowNumber, fields, possibleMatch, action: "new" };
  });
}

export function countActions(rows: PreviewRow[]): Record<ImportAction, number> {
  const counts = { new: 0, update: 0, error: 0 };
  rows.forEach((row) => (counts[row.action] += 1));
  return counts;
}
