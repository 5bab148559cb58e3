import type { CellObject, WorkSheet } from "xlsx";
import { yieldToEventLoop } from "@/domain/async";

/** `date` and `dateTime` values are ISO 8601 instants, and `duration` values are minutes. Null is an empty cell. */
export type ExportColumn<Row> =
  | { header: string; type: "text" | "date" | "dateTime"; getValue: (row: Row) => string | null }
  | { header: string; type: "number" | "duration"; getValue: (row: Row) => number };

type ColumnType = ExportColumn<unknown>["type"];

/** Excel shows `m/d/yy` and `m/d/yy h:mm`, its built-in formats 14 and 22, in the reader's regional format. */
const NUMBER_FORMATS: Record<ColumnType, string> = {
  text: "@",
  date: "m/d/yy",
  dateTime: "m/d/yy h:mm",
  number: "0",
  duration: "[h]:mm",
};

/** In characters. */
const MIN_COLUMN_WIDTHS: Record<ColumnType, number> = { text: 12, date: 13, dateTime: 19, number: 8, duration: 9 };
const MAX_COLUMN_WIDTH = 50;
/** Leaves room for the filter button in the header. */
const COLUMN_PADDING = 4;

const MAX_CELL_LENGTH = 32_767;
const MINUTES_PER_DAY = 1440;
/** The Excel serial number of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;
const ROWS_PER_YIELD = 1000;

/** Excel has no time zones, so the serial number holds the device's local time. */
function toDateSerial(instant: string): number {
  const date = new Date(instant);
  const localMinutes = Math.floor(date.getTime() / 60_000) - date.getTimezoneOffset();
  return UNIX_EPOCH_SERIAL + localMinutes / MINUTES_PER_DAY;
}

/** A reader decodes `_x0041_` as "A" unless its first underscore is escaped. */
function createTextCell(text: string): CellObject {
  const escapedText = text.replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_");
  return { t: "s", v: escapedText.slice(0, MAX_CELL_LENGTH), z: NUMBER_FORMATS.text };
}

function createCell(type: ColumnType, value: string | number | null): CellObject {
  if (value === null) {
    return { t: "z" };
  }
  if (typeof value === "number") {
    return { t: "n", v: type === "duration" ? value / MINUTES_PER_DAY : value, z: NUMBER_FORMATS[type] };
  }
  if (type === "text") {
    return createTextCell(value);
  }
  const serial = toDateSerial(value);
  return { t: "n", v: type === "date" ? Math.floor(serial) : serial, z: NUMBER_FORMATS[type] };
}

function getColumnWidth<Row>(column: ExportColumn<Row>, rows: Row[]): number {
  const longestLength =
    column.type === "text" ? rows.reduce((length, row) => Math.max(length, column.getValue(row)?.length ?? 0), 0) : 0;
  const contentWidth = Math.max(longestLength, column.header.length) + COLUMN_PADDING;
  return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTHS[column.type], contentWidth));
}

/** Returns an XLSX file with one sheet: a header row with filters, then `rows`. No cell is a formula. */
export async function writeWorkbook<Row>(
  sheetName: string,
  columns: ExportColumn<Row>[],
  rows: Row[],
): Promise<Uint8Array> {
  const { utils, writeXLSX } = await import("xlsx");
  const cells = [columns.map((column) => createTextCell(column.header))];
  for (const row of rows) {
    cells.push(columns.map((column) => createCell(column.type, column.getValue(row))));
    if (cells.length % ROWS_PER_YIELD === 0) {
      await yieldToEventLoop();
    }
  }
  const range = utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: columns.length - 1 });
  const worksheet: WorkSheet = {
    "!data": cells,
    "!ref": range,
    "!autofilter": { ref: range },
    "!cols": columns.map((column) => ({ wch: getColumnWidth(column, rows) })),
  };
  // Numbers and the iOS preview show text only from the shared string table.
  const options = { type: "array", bookSST: true, compression: true } as const;
  return new Uint8Array(writeXLSX(utils.book_new(worksheet, sheetName), options));
}
