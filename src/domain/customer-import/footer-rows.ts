import { hasText, type SheetRow } from "../spreadsheet/sheet";
import { isPhoneNumber } from "./cell-text";

const TOTAL_LABELS = [
  "(?:grand |sub.?)?totals?|sum|count",
  "(?:gesamt|zwischen)?summe|(?:ins)?gesamt|gesamtergebnis|anzahl",
  "sous.total|total g[eé]n[eé]ral|totaux|totales|suma",
  "(?:mind)?összesen|végösszeg",
].join("|");
/** A label alone or before a number, as in "Gesamt: 3 Kunden". "Total Plumbing" and "Total 24 Ltd" are names. */
const TOTAL_PATTERN = new RegExp(`^(?:${TOTAL_LABELS})(?:\\s?:(?:\\s?\\d.*)?|\\s\\d+)?$`, "i");
const AMOUNT_PATTERN = /^[-(]?[€£$]?\s?\d[\d\s.,']*(?:[€£$]|eur|ft|huf|lei|ron|gbp)?\)?$/i;
/** A footnote mark, a label such as "Source:", a date or a page number. */
const NOTE_PATTERN = /^[*#(]|:(?:\s|$)|\d[./-]\d\d?[./-]\d|^(?:page|seite|p[aá]gina) \d|^\d+\. oldal/i;
const MIN_SENTENCE_WORD_COUNT = 4;

function getFirstText(row: SheetRow): string {
  return row.cells.find(hasText)?.trim() ?? "";
}

function hasTotalLabel(row: SheetRow): boolean {
  return TOTAL_PATTERN.test(getFirstText(row));
}

function isAmount(cell: string): boolean {
  const hasDecimals = /[.,]\d\d?\s*$/.test(cell);
  return AMOUNT_PATTERN.test(cell.trim()) && (hasDecimals || !isPhoneNumber(cell));
}

/** Whether `row` holds only a total label and amounts. A customer named "Total" has other details, or no amount. */
export function isTotalRow(row: SheetRow): boolean {
  if (!hasTotalLabel(row)) {
    return false;
  }
  const texts = row.cells.filter(hasText);
  return texts.slice(1).every(isAmount) && texts.some((text) => /\d/.test(text));
}

/**
 * Returns the numbers of the rows that look like notes, among those below the last row with customer details.
 * Such a row may also be a customer with only a name, so the user decides.
 */
export function findNoteRowNumbers(dataRows: SheetRow[]): Set<number> {
  const lastFullIndex = dataRows.findLastIndex((row) => row.cells.filter(hasText).length > 1 && !hasTotalLabel(row));
  const lastFullRow = dataRows[lastFullIndex];
  const noteRows = dataRows.slice(lastFullIndex + 1).filter((row, offset) => {
    const text = getFirstText(row);
    const isBelowGap = lastFullRow !== undefined && row.rowNumber > lastFullRow.rowNumber + offset + 1;
    const isSentence = text.split(/\s+/).length >= MIN_SENTENCE_WORD_COUNT;
    return (isBelowGap && isSentence) || NOTE_PATTERN.test(text) || hasTotalLabel(row);
  });
  return new Set(noteRows.map((row) => row.rowNumber));
}
