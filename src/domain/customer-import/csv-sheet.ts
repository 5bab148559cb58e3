import { UserError } from "../errors";
import { parseCsv } from "../spreadsheet/csv-parser";
import { HEADER_SEARCH_ROW_COUNT, MAX_READ_ROW_COUNT, type Sheet, type SheetRow } from "../spreadsheet/sheet";
import { findKnownHeaderRow } from "./header-row";

/** In order of preference: the later ones are more often part of a value. */
const SEPARATORS = ["\t", ";", "|", ","];
/** Excel's first line, which it does not count as a row. */
const SEPARATOR_LINE_PATTERN = /^"?sep=([\t;|,])"?[\t;, ]*(?:\r\n?|\n)/i;
/** The start of a vCard, a web page, XML, JSON or RTF. */
const OTHER_FORMAT_PATTERN = /^\s*(?:BEGIN:V|<[!?a-z]|\{\s*["\\]|\[\s*\{)/i;
const SAMPLE_LENGTH = 16_384;

interface SeparatorScore {
  separator: string;
  knownHeaderCount: number;
  /** The rows that have as many cells as the header or, without a known header, the most common count above 1. */
  regularRowCount: number;
}

function countRowsOfWidth(rows: SheetRow[], width: number): number {
  return rows.filter((row) => row.cells.length === width).length;
}

/** Removes quotes and the separators between them, so that the result parses under every separator. */
function buildDetectionSample(text: string): string {
  const sample = text.replace(/^[\s;|,"]*[\r\n]/, "").slice(0, SAMPLE_LENGTH);
  return sample.replace(/"[^"\r\n]*"/g, (field) => field.replace(/[\t;|,]/g, " ")).replaceAll('"', "");
}

function scoreSeparator(sample: string, separator: string): SeparatorScore {
  const rows = parseCsv(sample, separator, HEADER_SEARCH_ROW_COUNT);
  const header = findKnownHeaderRow(rows);
  const widths = header ? [header.row.cells.length] : rows.map((row) => row.cells.length).filter((width) => width > 1);
  return {
    separator,
    knownHeaderCount: header?.score ?? 0,
    regularRowCount: Math.max(0, ...widths.map((width) => countRowsOfWidth(rows, width))),
  };
}

/** Prefers the separator that reveals the most known headers, then the one that gives the most regular rows. */
function detectSeparator(text: string): string {
  const sample = buildDetectionSample(text);
  const scores = SEPARATORS.map((separator) => scoreSeparator(sample, separator));
  return scores.reduce((best, score) => {
    const advantage = score.knownHeaderCount - best.knownHeaderCount || score.regularRowCount - best.regularRowCount;
    return advantage > 0 ? score : best;
  }).separator;
}

export function readCsvSheet(text: string): Sheet {
  if (OTHER_FORMAT_PATTERN.test(text)) {
    throw new UserError("customers:import.errors.unsupportedFile");
  }
  const [separatorLine = "", declaredSeparator] = SEPARATOR_LINE_PATTERN.exec(text) ?? [];
  const body = text.slice(separatorLine.length);
  const rows = parseCsv(body, declaredSeparator ?? detectSeparator(body), MAX_READ_ROW_COUNT);
  return { name: null, rows, claimedRowCount: null };
}
