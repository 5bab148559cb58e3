import { UserError } from "../errors";
import { hasText, type SheetRow } from "./sheet";

interface Field {
  value: string;
  /** The index of the separator or line break after the field, or the length of the text. */
  endIndex: number;
}

/** Returns the index of the quote that closes the one at `openingIndex`, or -1. */
function findClosingQuote(text: string, openingIndex: number): number {
  let index = text.indexOf('"', openingIndex + 1);
  while (index !== -1 && text[index + 1] === '"') {
    index = text.indexOf('"', index + 2);
  }
  return index;
}

/** Returns a function that reads the field at an index, or null when its quotes do not pair up. */
function createFieldReader(text: string, separator: string): (startIndex: number) => Field | null {
  const fieldEndPattern = new RegExp(`[${separator}\\r\\n]`, "g");

  function findFieldEnd(startIndex: number): number {
    fieldEndPattern.lastIndex = startIndex;
    return fieldEndPattern.test(text) ? fieldEndPattern.lastIndex - 1 : text.length;
  }

  return (startIndex) => {
    const plainEndIndex = findFieldEnd(startIndex);
    const plainValue = text.slice(startIndex, plainEndIndex);
    if (!plainValue.trimStart().startsWith('"')) {
      return { value: plainValue, endIndex: plainEndIndex };
    }
    const openingIndex = text.indexOf('"', startIndex);
    const closingIndex = findClosingQuote(text, openingIndex);
    if (closingIndex === -1) {
      return null;
    }
    const endIndex = findFieldEnd(closingIndex + 1);
    if (!hasText(text.slice(closingIndex + 1, endIndex))) {
      return { value: text.slice(openingIndex + 1, closingIndex).replaceAll('""', '"'), endIndex };
    }
    // In `"Bob" Smith` the quotes are part of the text. Around a separator or a line break, their meaning is unknown.
    return endIndex === plainEndIndex ? { value: plainValue, endIndex } : null;
  };
}

/**
 * Parses RFC 4180 text with any line ends, and with spaces allowed around a quoted field.
 * Returns the first `maxRowCount` rows that have text.
 */
export function parseCsv(text: string, separator: string, maxRowCount: number = Infinity): SheetRow[] {
  const readField = createFieldReader(text, separator);
  const rows: SheetRow[] = [];
  let index = 0;

  for (let rowNumber = 1; index < text.length && rows.length < maxRowCount; rowNumber += 1) {
    const cells: string[] = [];
    let terminator: string | undefined;
    do {
      const field = readField(index);
      if (!field) {
        throw new UserError("customers:import.errors.unclosedQuote", { rowNumber });
      }
      cells.push(field.value);
      terminator = text[field.endIndex];
      index = field.endIndex + (terminator === "\r" && text[field.endIndex + 1] === "\n" ? 2 : 1);
    } while (terminator === separator);

    if (cells.some(hasText)) {
      rows.push({ rowNumber, cells });
    }
  }
  return rows;
}
