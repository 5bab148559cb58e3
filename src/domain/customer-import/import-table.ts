import { UserError } from "../errors";
import {
  createClaimedRowsError,
  getUsedWidth,
  MAX_COLUMN_COUNT,
  MAX_DATA_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from "../spreadsheet/sheet";
import { cleanCellText } from "./cell-text";
import { suggestColumns, type ColumnRole, type ImportColumn } from "./column-mapping";
import { isTotalRow } from "./footer-rows";
import { detectHeaderRowNumber } from "./header-row";

export interface ImportTable {
  sheet: Sheet;
  headerRow: SheetRow | null;
  dataRows: SheetRow[];
  columns: ImportColumn[];
}

/** Lists that were printed in pages or pasted together repeat their header. */
function createHeaderRepeatCheck(headers: string[]): (row: SheetRow) => boolean {
  const foldCell = (cell: string = ""): string => cell.trim().toLowerCase();
  const foldedHeaders = headers.map((header) => foldCell(header));
  return (row) =>
    foldedHeaders.length > 0 && foldedHeaders.every((header, index) => header === foldCell(row.cells[index]));
}

/** A row of only placeholders, such as a rule of dashes, counts as empty. */
function hasValue(row: SheetRow): boolean {
  return row.cells.some((cell) => cleanCellText(cell) !== "");
}

/** Splits `sheet` at `headerRowNumber` (null for no header), checks the limits and suggests a mapping. */
export function buildImportTable(
  sheet: Sheet,
  headerRowNumber: number | null = detectHeaderRowNumber(sheet.rows),
): ImportTable {
  const headerIndex = sheet.rows.findIndex((row) => row.rowNumber === headerRowNumber);
  const headerRow = sheet.rows[headerIndex] ?? null;
  const bodyRows = sheet.rows.slice(headerIndex + 1);
  if (bodyRows.length > MAX_DATA_ROW_COUNT) {
    throw new UserError("customers:import.errors.tooManyRows", { limit: MAX_DATA_ROW_COUNT });
  }
  if (sheet.claimedRowCount !== null) {
    throw createClaimedRowsError(sheet.claimedRowCount);
  }
  const columnCount = sheet.rows.reduce((count, row) => Math.max(count, getUsedWidth(row.cells)), 0);
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new UserError("customers:import.errors.tooManyColumns", { limit: MAX_COLUMN_COUNT });
  }
  const headers = headerRow?.cells.slice(0, columnCount) ?? [];
  const isHeaderRepeat = createHeaderRepeatCheck(headers);
  const dataRows = bodyRows.filter((row) => hasValue(row) && !isHeaderRepeat(row) && !isTotalRow(row));
  return { sheet, headerRow, dataRows, columns: suggestColumns(headers, dataRows, columnCount) };
}

export function setColumnRole(table: ImportTable, columnIndex: number, role: ColumnRole | null): ImportTable {
  const columns = table.columns.map((column) => (column.index === columnIndex ? { ...column, role } : column));
  return { ...table, columns };
}
