import { hasOverlongField, type CustomerFields } from "../customer";
import { UserError } from "../errors";
import { getUsedWidth } from "../spreadsheet/sheet";
import { cleanCellText, isRoundedNumber } from "./cell-text";
import { COLUMN_ROLES, hasNameColumn, type ColumnRole, type ImportColumn } from "./column-mapping";
import { findNoteRowNumbers } from "./footer-rows";
import type { ImportTable } from "./import-table";

export type RecordProblem = "emptyName" | "extraCells" | "roundedNumber" | "overlongField";

/** One data row as customer fields. */
export interface ImportRecord {
  rowNumber: number;
  fields: CustomerFields;
  problem: RecordProblem | null;
  /** The row looks like a note below the table. */
  isPossibleNote: boolean;
}

/** For each role, its column indices in order of preference. */
type RoleIndices = Record<ColumnRole, number[]>;

const ADDRESS_ROLES: (ColumnRole | null)[] = ["street", "houseNumber", "postcode", "city", "region", "country"];

function groupIndicesByRole(columns: ImportColumn[]): RoleIndices {
  const sortedColumns = [...columns].sort((left, right) => left.rank - right.rank || left.index - right.index);
  const entries = COLUMN_ROLES.map((role) => [
    role,
    sortedColumns.filter((column) => column.role === role).map((column) => column.index),
  ]);
  return Object.fromEntries(entries);
}

/** One group for each address of the sheet. A plain "City" beside "Home address" belongs to that address. */
function groupAddressColumns(columns: ImportColumn[]): RoleIndices[] {
  const streetRanks = columns.filter((column) => column.role === "street").map((column) => column.rank);
  const firstRank = streetRanks.length > 0 ? Math.min(...streetRanks) : 0;
  const getGroupRank = (column: ImportColumn): number => Math.max(column.rank, firstRank);
  const addressColumns = columns.filter((column) => ADDRESS_ROLES.includes(column.role));
  const ranks = [...new Set(addressColumns.map(getGroupRank))].sort((left, right) => left - right);
  return ranks.map((rank) => groupIndicesByRole(addressColumns.filter((column) => getGroupRank(column) === rank)));
}

function joinParts(left: string, separator: string, right: string): string {
  return left === "" || right === "" ? left + right : left + separator + right;
}

function readFirstValue(cells: string[], indices: number[]): string {
  for (const index of indices) {
    const value = cells[index] && cleanCellText(cells[index]);
    if (value) {
      return value;
    }
  }
  return "";
}

/** Skips a value that repeats an earlier one, as "Display name" repeats "Name". */
function readJoinedValues(cells: string[], indices: number[], separator: string, isAddress: boolean = false): string {
  const values: string[] = [];
  for (const index of indices) {
    const value = cells[index] && cleanCellText(cells[index], isAddress);
    if (value && !values.includes(value)) {
      values.push(value);
    }
  }
  return values.join(separator);
}

function readAddress(cells: string[], groups: RoleIndices[]): string {
  const group =
    groups.length > 1 ? (groups.find(({ street }) => readFirstValue(cells, street)) ?? groups[0]) : groups[0];
  if (!group) {
    return "";
  }
  const street = readJoinedValues(cells, group.street, ", ", true);
  const houseNumber = readFirstValue(cells, group.houseNumber);
  const postcode = readFirstValue(cells, group.postcode);
  const city = readFirstValue(cells, group.city);
  // Where postcodes have letters, as in the UK, they follow the town and the house number precedes the street.
  const isBritishOrder = /[a-z]/i.test(postcode);
  const parts = [
    isBritishOrder ? joinParts(houseNumber, " ", street) : joinParts(street, " ", houseNumber),
    isBritishOrder ? joinParts(city, " ", postcode) : joinParts(postcode, " ", city),
    readFirstValue(cells, group.region),
    readFirstValue(cells, group.country),
  ];
  return parts.filter(Boolean).join(", ");
}

function createFieldReader(columns: ImportColumn[]): (cells: string[]) => CustomerFields {
  const indices = groupIndicesByRole(columns);
  const addressGroups = groupAddressColumns(columns);
  const isFamilyNameFirst = columns.some((column) => column.isLeadingFamilyName);

  return (cells) => {
    const company = readJoinedValues(cells, indices.company, " ");
    const fullName = readJoinedValues(cells, indices.name, " ");
    const contactPerson = readJoinedValues(cells, indices.contactPerson, ", ");
    const firstName = readJoinedValues(cells, indices.firstName, " ");
    const lastName = readJoinedValues(cells, indices.lastName, " ");
    const person = isFamilyNameFirst ? joinParts(lastName, " ", firstName) : joinParts(firstName, " ", lastName);
    const name = company || fullName || person || contactPerson;
    const otherName = [contactPerson, person, fullName].find(
      (candidate) => candidate !== "" && candidate.toLowerCase() !== name.toLowerCase(),
    );
    return {
      name,
      contactPerson: otherName ?? null,
      phone: readFirstValue(cells, indices.phone) || null,
      email: readFirstValue(cells, indices.email) || null,
      address: readAddress(cells, addressGroups) || null,
      externalRef: readFirstValue(cells, indices.externalRef) || null,
    };
  };
}

function findProblem(fields: CustomerFields, hasExtraCells: boolean): RecordProblem | null {
  if (hasExtraCells) {
    return "extraCells";
  }
  if (fields.name === "") {
    return "emptyName";
  }
  if (isRoundedNumber(fields.phone) || isRoundedNumber(fields.externalRef)) {
    return "roundedNumber";
  }
  return hasOverlongField(fields) ? "overlongField" : null;
}

/** Returns why the table cannot be previewed as it is mapped, or null. */
export function findMappingError({ dataRows, columns }: ImportTable): UserError | null {
  if (dataRows.length === 0) {
    return new UserError("customers:import.errors.noDataRows");
  }
  return hasNameColumn(columns) ? null : new UserError("customers:import.errors.noNameColumn");
}

export function buildImportRecords(table: ImportTable): ImportRecord[] {
  const mappingError = findMappingError(table);
  if (mappingError) {
    throw mappingError;
  }
  const readFields = createFieldReader(table.columns);
  // In a CSV row that is wider than the header, an unquoted separator has moved values into the wrong columns.
  const maxWidth = table.sheet.name === null && table.headerRow ? table.headerRow.cells.length : Infinity;
  const noteRowNumbers = findNoteRowNumbers(table.dataRows);
  return table.dataRows.map(({ rowNumber, cells }) => {
    const fields = readFields(cells);
    const problem = findProblem(fields, getUsedWidth(cells) > maxWidth);
    return { rowNumber, fields, problem, isPossibleNote: noteRowNumbers.has(rowNumber) };
  });
}
