import { hasText, type SheetRow } from "../spreadsheet/sheet";
import { cleanCellText, isEmailAddress, isFlagOrNumber, isPhoneNumber } from "./cell-text";
import { matchHeader, type HeaderKind, type HeaderMatch } from "./header-matching";

/** What a column can hold. Several columns may have the same role. */
export const COLUMN_ROLES = [
  "name",
  "company",
  "contactPerson",
  "firstName",
  "lastName",
  "phone",
  "email",
  "street",
  "houseNumber",
  "postcode",
  "city",
  "region",
  "country",
  "externalRef",
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export interface ImportColumn extends Pick<HeaderMatch, "rank" | "isLeadingFamilyName"> {
  index: number;
  /** Empty when the column has none. */
  header: string;
  sampleValues: string[];
  /** Null leaves the column out of the import. */
  role: ColumnRole | null;
}

const SAMPLE_VALUE_COUNT = 3;
/** Only the first of these that the sheet has becomes the customer number: "ID" is a tax number in some exports. */
const REFERENCE_KINDS: HeaderKind[] = ["externalRef", "reference", "id"];
const NAME_ROLES: (ColumnRole | null)[] = ["name", "company", "contactPerson", "firstName", "lastName"];

/** "Nom" beside "Prénom" is the last name, and "Nombre" beside "Apellidos" is the first name. */
function suggestNameRole(sheetKinds: Set<HeaderKind>): ColumnRole {
  if (sheetKinds.has("firstName") !== sheetKinds.has("lastName")) {
    return sheetKinds.has("firstName") ? "lastName" : "firstName";
  }
  return sheetKinds.has("fullName") ? "contactPerson" : "name";
}

/** For a header such as "Contact" or "Address", which people also use for emails and phones. */
function suggestRoleByValues(sampleValues: string[], defaultRole: ColumnRole): ColumnRole {
  if (sampleValues.length === 0) {
    return defaultRole;
  }
  if (sampleValues.every(isEmailAddress)) {
    return "email";
  }
  return sampleValues.every(isPhoneNumber) ? "phone" : defaultRole;
}

function suggestRole(kind: HeaderKind, sheetKinds: Set<HeaderKind>, sampleValues: string[]): ColumnRole | null {
  const hasName = sheetKinds.has("name") || sheetKinds.has("fullName");
  switch (kind) {
    case "name":
      return suggestNameRole(sheetKinds);
    case "fullName":
      return "name";
    case "customer":
      if (!hasName) {
        return "name";
      }
      return sheetKinds.has("company") || sampleValues.every(isFlagOrNumber) ? null : "company";
    case "contactName":
      return hasName || sheetKinds.has("customer") ? "contactPerson" : "name";
    case "contactPerson":
      return suggestRoleByValues(sampleValues, "contactPerson");
    case "address":
      return suggestRoleByValues(sampleValues, "street");
    case "externalRef":
    case "reference":
    case "id":
      return kind === REFERENCE_KINDS.find((referenceKind) => sheetKinds.has(referenceKind)) ? "externalRef" : null;
    default:
      return kind;
  }
}

/** "Address" beside "Street" repeats the parts as a whole, so it ranks as an address of its own, just before them. */
function getRank(match: HeaderMatch, matches: (HeaderMatch | null)[]): number {
  const isWholeAddress =
    match.kind === "address" &&
    !match.isNumbered &&
    matches.some((other) => other?.kind === "street" && other.rank === match.rank && !other.isNumbered);
  return isWholeAddress ? match.rank - 0.5 : match.rank;
}

function listSampleValues(dataRows: SheetRow[], index: number): string[] {
  const values: string[] = [];
  for (const { cells } of dataRows) {
    const cell = cells[index];
    if (cell && hasText(cell) && values.push(cleanCellText(cell)) === SAMPLE_VALUE_COUNT) {
      break;
    }
  }
  return values;
}

/** Returns every column, each with the role that its header or, for emails, its values suggest. */
export function suggestColumns(headers: string[], dataRows: SheetRow[], columnCount: number): ImportColumn[] {
  const matches = headers.map(matchHeader);
  const sheetKinds = new Set(matches.flatMap((match) => match?.kind ?? []));
  return Array.from({ length: columnCount }, (_, index): ImportColumn => {
    const match = matches[index];
    const sampleValues = listSampleValues(dataRows, index);
    const holdsEmails = sampleValues.length > 0 && sampleValues.every(isEmailAddress);
    const valueRole = holdsEmails && !sheetKinds.has("email") ? "email" : null;
    return {
      index,
      header: cleanCellText(headers[index] ?? ""),
      sampleValues,
      role: match ? suggestRole(match.kind, sheetKinds, sampleValues) : valueRole,
      rank: match ? getRank(match, matches) : 0,
      isLeadingFamilyName: match?.isLeadingFamilyName ?? false,
    };
  });
}

/** The columns worth showing: an address book export has dozens of empty ones. */
export function listFilledColumns(columns: ImportColumn[]): ImportColumn[] {
  return columns.filter((column) => column.sampleValues.length > 0);
}

export function hasNameColumn(columns: ImportColumn[]): boolean {
  return columns.some((column) => NAME_ROLES.includes(column.role));
}
