import { UserError } from "../errors";

export const MAX_FILE_MEGABYTES = 5;
export const MAX_DATA_ROW_COUNT = 5000;
export const MAX_COLUMN_COUNT = 500;
/** The header is one of this many first rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;
/** A reader stops after this many rows, which is over the limit wherever the header is. */
export const MAX_READ_ROW_COUNT = MAX_DATA_ROW_COUNT + HEADER_SEARCH_ROW_COUNT + 1;

export interface SheetRow {
  /** 1-based, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** Only the rows that have text, and at most `MAX_READ_ROW_COUNT`. */
  rows: SheetRow[];
  /** Set when the sheet extends, with empty rows, beyond the range that was read. */
  claimedRowCount: number | null;
}

export function hasText(cell: string | undefined): boolean {
  return cell !== undefined && cell.trim() !== "";
}

/** The number of cells up to the last one with text. */
export function getUsedWidth(cells: string[]): number {
  let width = cells.length;
  while (width > 0 && !hasText(cells[width - 1])) {
    width -= 1;
  }
  return width;
}

/** Returns the column's name in a spreadsheet program: A for index 0, AA for 26. */
export function getColumnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}

export function createClaimedRowsError(claimedRowCount: number): UserError {
  return new UserError("customers:import.errors.tooManyEmptyRows", { claimedRowCount, limit: MAX_DATA_ROW_COUNT });
}
