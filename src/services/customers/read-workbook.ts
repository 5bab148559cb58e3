import type { CellObject, ParsingOptions, Range, WorkSheet } from "xlsx";
import { yieldToEventLoop } from "@/domain/async";
import { UserError } from "@/domain/errors";
import {
  createClaimedRowsError,
  hasText,
  MAX_COLUMN_COUNT,
  MAX_READ_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from "@/domain/spreadsheet/sheet";
import { unzipWorkbook } from "./unzip-workbook";

/** Rows below this are not parsed. It leaves room for empty and merely formatted rows among the data. */
const MAX_ROW_NUMBER = 20_000;

const PARSING_OPTIONS: ParsingOptions = {
  type: "array",
  dense: true,
  cellFormula: false,
  cellHTML: false,
  dateNF: "yyyy-mm-dd",
  sheetRows: MAX_ROW_NUMBER,
};

/** The text that Excel shows, except that a long whole number keeps its digits and an error value is empty. */
function getCellText(cell: CellObject | undefined): string {
  if (cell?.v === undefined || cell.t === "e") {
    return "";
  }
  const isRounded = cell.t === "n" && Number.isInteger(cell.v) && cell.w?.includes("E+");
  return isRounded ? String(cell.v) : (cell.w ?? String(cell.v));
}

/** A cell that is merged down its column belongs to each of its rows. */
function fillMergedRows(rows: SheetRow[], merges: Range[]): void {
  const cellsByRowIndex = new Map(rows.map((row) => [row.rowNumber - 1, row.cells]));
  const lastRowIndex = (rows.at(-1)?.rowNumber ?? 0) - 1;
  for (const { s: start, e: end } of merges) {
    const text = cellsByRowIndex.get(start.r)?.[start.c];
    for (let rowIndex = start.r + 1; text && rowIndex <= Math.min(end.r, lastRowIndex); rowIndex += 1) {
      const cells = cellsByRowIndex.get(rowIndex) ?? [];
      while (cells.length < start.c) {
        cells.push("");
      }
      cells[start.c] = text;
    }
  }
}

function readRows(worksheet: WorkSheet): SheetRow[] {
  const rows: SheetRow[] = [];
  const cellRows: (CellObject | undefined)[][] = worksheet["!data"] ?? [];
  cellRows.forEach((cellRow, rowIndex) => {
    if (rows.length >= MAX_READ_ROW_COUNT) {
      return;
    }
    const cells = Array.from(cellRow.slice(0, MAX_COLUMN_COUNT), getCellText);
    if (cellRow.length > MAX_COLUMN_COUNT) {
      // One more cell stands for the rest of the row, so that the column limit sees its text.
      cells.push(cellRow.slice(MAX_COLUMN_COUNT).map(getCellText).join(""));
    }
    if (cells.some(hasText)) {
      rows.push({ rowNumber: rowIndex + 1, cells });
    }
  });
  fillMergedRows(rows, worksheet["!merges"] ?? []);
  return rows;
}

async function parseWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const [{ read, utils }, unzipped] = await Promise.all([import("xlsx"), unzipWorkbook(bytes)]);
  await yieldToEventLoop();
  const workbook = read(unzipped.bytes, PARSING_OPTIONS);

  const sheets = workbook.SheetNames.map((name): Sheet => {
    const worksheet = workbook.Sheets[name];
    if (!worksheet) {
      throw new Error(`Sheet ${JSON.stringify(name)} could not be parsed`);
    }
    const fullRange: string | undefined = worksheet["!fullref"];
    return {
      name,
      rows: worksheet["!type"] === "chart" ? [] : readRows(worksheet),
      claimedRowCount: fullRange ? utils.decode_range(fullRange).e.r + 1 : null,
    };
  });
  // The reader marks a sheet that it cut short only if the sheet declares its size.
  if (unzipped.lastRowNumber > MAX_ROW_NUMBER && sheets.every((sheet) => sheet.claimedRowCount === null)) {
    throw createClaimedRowsError(unzipped.lastRowNumber);
  }
  return sheets.filter((_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden);
}

/** Returns the visible sheets of an XLSX file, in their order. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await parseWorkbook(bytes);
  } catch (error) {
    throw error instanceof UserError
      ? error
      : new UserError("customers:import.errors.damagedFile", {}, { cause: error });
  }
}
