import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { utils, write } from "xlsx";
import { buildImportTable } from "@/domain/customer-import/import-table";
import { previewCustomerImport } from "@/services/customers/import-customers";
import { readImportSheets } from "@/services/customers/read-import-file";

/** `sheets` maps each sheet's name to its rows, or to a worksheet object. */
export function buildWorkbook(sheets, { hiddenSheetNames = [], bookType = "xlsx" } = {}) {
  const workbook = utils.book_new();
  for (const [name, sheet] of Object.entries(sheets)) {
    utils.book_append_sheet(workbook, Array.isArray(sheet) ? utils.aoa_to_sheet(sheet) : sheet, name);
  }
  hiddenSheetNames.forEach((name) => utils.book_set_sheet_visibility(workbook, name, 1));
  return new Uint8Array(write(workbook, { type: "array", bookType, bookSST: true, compression: true }));
}

/** Previews the first sheet of `content`, which is text or bytes, under the suggested mapping. */
export async function previewContent(context, content) {
  const [sheet] = await readImportSheets(new Uint8Array(Buffer.from(content)));
  return previewCustomerImport(context, buildImportTable(sheet));
}

/** Makes the document picker answer with a file of `content`. */
export async function setPickedDocument(device, fileName, content) {
  await device.files.createDirectory(device.files.cacheDirectory);
  device.script.documentPath = join(fileURLToPath(device.files.cacheDirectory), fileName);
  await writeFile(device.script.documentPath, content);
}
