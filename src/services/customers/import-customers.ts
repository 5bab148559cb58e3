import { insertCustomers, listCustomers, updateCustomerRow } from "@/db/customers";
import { yieldToEventLoop, type TaskOptions } from "@/domain/async";
import type { Customer } from "@/domain/customer";
import {
  applyFieldChanges,
  buildImportPreview,
  countActions,
  listFieldChanges,
  type PreviewRow,
} from "@/domain/customer-import/import-preview";
import { buildImportRecords } from "@/domain/customer-import/import-records";
import type { ImportTable } from "@/domain/customer-import/import-table";
import { throwIfCancelled } from "@/domain/errors";
import { createId } from "../create-id";
import type { ServiceContext } from "../service-context";

const BATCH_SIZE = 200;

export interface ImportResult {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  skippedCount: number;
}

/** Writes nothing. */
export async function previewCustomerImport(context: ServiceContext, table: ImportTable): Promise<PreviewRow[]> {
  const records = buildImportRecords(table);
  await yieldToEventLoop();
  return buildImportPreview(records, await listCustomers(context.database));
}

/** Writes the new and update rows of a preview in one transaction. A cancellation rolls it back. */
export function applyCustomerImport(
  context: ServiceContext,
  rows: PreviewRow[],
  { signal, onProgress }: TaskOptions = {},
): Promise<ImportResult> {
  const now = new Date().toISOString();

  return context.database.runTransaction(async (transaction) => {
    let updatedCount = 0;
    for (let index = 0; index < rows.length; index += BATCH_SIZE) {
      onProgress?.({ completedCount: index, totalCount: rows.length });
      await yieldToEventLoop();
      throwIfCancelled(signal);

      const newCustomers: Customer[] = [];
      for (const row of rows.slice(index, index + BATCH_SIZE)) {
        const changes = row.action === "update" ? listFieldChanges(row) : [];
        if (row.action === "new") {
          newCustomers.push({ ...row.fields, id: createId(context.device), createdAt: now, updatedAt: now });
        } else if (row.action === "update" && changes.length > 0) {
          await updateCustomerRow(transaction, { ...applyFieldChanges(row.customer, changes), updatedAt: now });
          updatedCount += 1;
        }
      }
      await insertCustomers(transaction, newCustomers);
    }
    const counts = countActions(rows);
    return {
      addedCount: counts.new,
      updatedCount,
      unchangedCount: counts.update - updatedCount,
      skippedCount: counts.error,
    };
  });
}
