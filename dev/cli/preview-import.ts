import { stat } from "node:fs/promises";
import { basename } from "node:path";
import { pathToFileURL } from "node:url";
import { normalizeCustomerFields, type CustomerFields } from "@/domain/customer";
import { findKnownHeaderRow } from "@/domain/customer-import/header-row";
import {
  applyFieldChanges,
  listFieldChanges,
  type ImportAction,
  type PreviewRow,
} from "@/domain/customer-import/import-preview";
import { buildImportTable } from "@/domain/customer-import/import-table";
import { UserError } from "@/domain/errors";
import type { Sheet } from "@/domain/spreadsheet/sheet";
import { applyCustomerImport, previewCustomerImport } from "@/services/customers/import-customers";
import { readImportSheets, readPickedDocument } from "@/services/customers/read-import-file";
import type { ServiceContext } from "@/services/service-context";
import { installWindows1252Decoder } from "../node/text-decoder";

interface FileOptions {
  filePath: string;
  /** Defaults to the first sheet that has known headers. */
  sheetName?: string;
  encoding?: string;
}

interface PreviewImportOptions extends FileOptions {
  existingCustomersPath?: string;
}

interface PreviewEntry {
  action: ImportAction;
  /** For an update, the customer as it would be stored. */
  customer: CustomerFields;
}

function selectSheet(sheets: [Sheet, ...Sheet[]], sheetName: string | undefined): Sheet {
  if (sheetName === undefined) {
    return sheets.find((sheet) => findKnownHeaderRow(sheet.rows)) ?? sheets[0];
  }
  const namedSheet = sheets.find((sheet) => sheet.name?.toLowerCase() === sheetName.toLowerCase());
  if (!namedSheet) {
    throw new UserError("customers:import.errors.unknownSheet", { sheetName });
  }
  return namedSheet;
}

async function previewFile(context: ServiceContext, options: FileOptions): Promise<PreviewRow[]> {
  const { filePath, sheetName, encoding } = options;
  const bytes = await readPickedDocument(context, {
    name: basename(filePath),
    byteLength: (await stat(filePath)).size,
    saveTo: (uri) => context.device.files.copyFile(pathToFileURL(filePath).href, uri),
  });
  const sheet = selectSheet(await readImportSheets(bytes, encoding), sheetName);
  return previewCustomerImport(context, buildImportTable(sheet));
}

function toPreviewEntry(row: PreviewRow): PreviewEntry {
  const fields = row.action === "update" ? applyFieldChanges(row.customer, listFieldChanges(row)) : row.fields;
  return { action: row.action, customer: normalizeCustomerFields(fields) };
}

/** Previews `filePath` under the suggested mapping, after importing `existingCustomersPath`. */
export async function previewImportFile(
  context: ServiceContext,
  options: PreviewImportOptions,
): Promise<PreviewEntry[]> {
  installWindows1252Decoder();
  if (options.existingCustomersPath !== undefined) {
    await applyCustomerImport(context, await previewFile(context, { filePath: options.existingCustomersPath }));
  }
  return (await previewFile(context, options)).map(toPreviewEntry);
}
