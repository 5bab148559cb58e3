import type { PickedDocument } from "@/device/document-picker";
import { readCsvSheet } from "@/domain/customer-import/csv-sheet";
import { UserError } from "@/domain/errors";
import { MAX_FILE_MEGABYTES, type Sheet } from "@/domain/spreadsheet/sheet";
import { decodeText, getUtf16Encoding } from "@/domain/spreadsheet/text-decoding";
import type { ServiceContext } from "../service-context";
import { createTemporaryFileUri } from "../storage/temporary-files";
import { readWorkbook } from "./read-workbook";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const PDF_SIGNATURE = [0x25, 0x50, 0x44, 0x46];
/** The container of .xls and .doc files, and of every encrypted Office file. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function assertWithinSizeLimit(byteLength: number | null): void {
  if (byteLength !== null && byteLength > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new UserError("customers:import.errors.fileTooLarge", { size: MAX_FILE_MEGABYTES });
  }
}

/** Tells the kinds apart by their stream names, which are UTF-16. */
function createCompoundFileError(bytes: Uint8Array): UserError {
  const text = new TextDecoder("utf-16le").decode(bytes);
  if (text.includes("EncryptedPackage")) {
    return new UserError("customers:import.errors.passwordProtected");
  }
  return new UserError(`customers:import.errors.${text.includes("Workbook") ? "legacyWorkbook" : "unsupportedFile"}`);
}

/** Reads the document through a temporary copy, which it deletes. An oversized document is refused unread. */
export async function readPickedDocument({ device }: ServiceContext, document: PickedDocument): Promise<Uint8Array> {
  assertWithinSizeLimit(document.byteLength);
  const uri = await createTemporaryFileUri(device, "customer-import");
  try {
    await document.saveTo(uri);
    assertWithinSizeLimit(await device.files.getFileSize(uri));
    return await device.files.readBytes(uri);
  } finally {
    await device.files.deleteFile(uri);
  }
}

async function readSheetsByKind(bytes: Uint8Array, encoding: string | undefined): Promise<Sheet[]> {
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    return readWorkbook(bytes);
  }
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw createCompoundFileError(bytes);
  }
  if (hasSignature(bytes, PDF_SIGNATURE) || (bytes.includes(0) && !getUtf16Encoding(bytes))) {
    throw new UserError("customers:import.errors.unsupportedFile");
  }
  return [readCsvSheet(decodeText(bytes, encoding))];
}

/**
 * Returns the visible sheets that have text. The content decides the file's kind, never its name.
 * Rejects with `UnknownEncodingError` when a CSV file needs `encoding`.
 */
export async function readImportSheets(bytes: Uint8Array, encoding?: string): Promise<[Sheet, ...Sheet[]]> {
  const sheets = await readSheetsByKind(bytes, encoding);
  const [firstSheet, ...otherSheets] = sheets.filter((sheet) => sheet.rows.length > 0);
  if (!firstSheet) {
    throw new UserError("customers:import.errors.emptyFile");
  }
  return [firstSheet, ...otherSheets];
}
