import { hasText, HEADER_SEARCH_ROW_COUNT, type SheetRow } from "../spreadsheet/sheet";
import { isEmailAddress, isPhoneNumber } from "./cell-text";
import { matchHeader, type HeaderKind } from "./header-matching";

const NAME_KINDS: HeaderKind[] = ["name", "fullName", "customer", "contactName", "company", "firstName", "lastName"];

function hasContactDetails(row: SheetRow): boolean {
  return row.cells.some((cell) => isEmailAddress(cell) || isPhoneNumber(cell));
}

function countTextCells(row: SheetRow): number {
  return row.cells.filter(hasText).length;
}

/** The number of different headers that `row` holds. One alone counts only if it is a name: "Mobile" is also a value. */
function scoreHeaderRow(row: SheetRow): number {
  if (hasContactDetails(row)) {
    return 0;
  }
  const kinds = new Set(row.cells.filter(hasText).flatMap((cell) => matchHeader(cell)?.kind ?? []));
  return kinds.size > 1 || NAME_KINDS.some((kind) => kinds.has(kind)) ? kinds.size : 0;
}

/** Returns the first of the rows with the most known headers, or null when no row has any. */
export function findKnownHeaderRow(rows: SheetRow[]): { row: SheetRow; score: number } | null {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => ({ row, score: scoreHeaderRow(row) }));
  const bestScore = Math.max(1, ...candidates.map(({ score }) => score));
  return candidates.find(({ score }) => score === bestScore) ?? null;
}

/** Unknown headers show as the first full row, without contact details, above rows that have them. */
function findUnknownHeaderRow(rows: SheetRow[]): SheetRow | undefined {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const firstDataIndex = firstRows.findIndex(hasContactDetails);
  const fullWidth = Math.max(...firstRows.map(countTextCells));
  return firstRows.slice(0, Math.max(0, firstDataIndex)).find((row) => countTextCells(row) === fullWidth);
}

/** Returns the row number of the header, or null when the sheet starts with data. */
export function detectHeaderRowNumber(rows: SheetRow[]): number | null {
  return (findKnownHeaderRow(rows)?.row ?? findUnknownHeaderRow(rows))?.rowNumber ?? null;
}
