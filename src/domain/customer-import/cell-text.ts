import { normalizeLine, normalizeLines } from "../customer";

/** What people and database exports put in a cell that has no value. */
const PLACEHOLDER_PATTERN = /^(?:[-–—?=*_.`]+|#?[Nn]\/[Aa]|NULL|null|\\N)$/;
/** `="0123"` and `'0123` keep Excel from reading a CSV value as a number or a formula. */
const TEXT_GUARD_PATTERN = /^="(.*)"$|^'(?=[\d+=@-])/;
/** Google Contacts joins several values of one cell with this. */
const VALUE_SEPARATOR = " ::: ";
/** Printable ASCII words with single spaces between them, which need no Unicode normalisation. */
const PLAIN_TEXT_PATTERN = /^[!-~]+(?: [!-~]+)*$/;

/** Returns the value that a person means by `cell`, or "" when there is none. */
export function cleanCellText(cell: string, keepsLineBreaks: boolean = false): string {
  let text = cell;
  if (!PLAIN_TEXT_PATTERN.test(text)) {
    text = (keepsLineBreaks ? normalizeLines(text) : normalizeLine(text)).normalize("NFC");
  }
  if (text[0] === "=" || text[0] === "'") {
    text = text.replace(TEXT_GUARD_PATTERN, "$1").trim();
  }
  if (text.includes(VALUE_SEPARATOR)) {
    text = text.slice(0, text.indexOf(VALUE_SEPARATOR));
  }
  return PLACEHOLDER_PATTERN.test(text) ? "" : text;
}

export function isEmailAddress(cell: string): boolean {
  return /^[^\s@]+@[^\s@.]+\.[^\s@]+$/.test(cell.trim());
}

export function isPhoneNumber(cell: string): boolean {
  return /^[+(]{0,2}\d[\d\s()./-]{6,}$/.test(cell.trim());
}

export function isFlagOrNumber(text: string): boolean {
  return /^(?:[a-z]{0,2}-?\d+|true|false|yes|no|x|ja|nein|oui|non|s[ií]|igen|nem|da|nu)?$/i.test(text);
}

/** Excel saves a long number to CSV as it shows it, such as `4.9E+12`, and the other digits are lost. */
export function isRoundedNumber(text: string | null): boolean {
  return text !== null && /^\d(?:[.,]\d+)?e\+\d+$/i.test(text);
}
