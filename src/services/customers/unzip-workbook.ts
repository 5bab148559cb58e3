import type JSZip from "jszip";
import { yieldToEventLoop } from "@/domain/async";
import { UserError } from "@/domain/errors";
import { MAX_DATA_ROW_COUNT } from "@/domain/spreadsheet/sheet";

/** Holds 5,000 rows of more than 100 filled columns. */
const MAX_UNZIPPED_MEGABYTES = 30;
const MAX_PART_COUNT = 2000;
/** Pictures and other binary parts are never inflated. */
const XML_PART_PATTERN = /\.(?:xml|rels|vml)$/i;

/** JSZip documents `internalStream`, but its type declarations omit it. */
interface StreamingEntry extends JSZip.JSZipObject {
  internalStream(type: "uint8array"): JSZip.JSZipStreamHelper<Uint8Array>;
}

interface UnzippedWorkbook {
  /** A ZIP file of the XML parts without compression, so that reading it inflates nothing. */
  bytes: Uint8Array;
  /** The highest row number of any sheet. */
  lastRowNumber: number;
}

function createTooLargeError(): UserError {
  return new UserError("customers:import.errors.unzippedTooLarge", {
    size: MAX_UNZIPPED_MEGABYTES,
    limit: MAX_DATA_ROW_COUNT,
  });
}

/** Counts the inflated bytes, because the sizes that a ZIP file declares can be wrong. */
function inflateEntry(entry: StreamingEntry, maxByteLength: number): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream("uint8array");
    let byteLength = 0;
    stream.on("data", (chunk) => {
      byteLength += chunk.length;
      if (byteLength > maxByteLength) {
        stream.pause();
        reject(createTooLargeError());
      }
    });
    stream.accumulate().then(resolve, reject);
  });
}

function findLastRowNumber(part: Uint8Array): number {
  const xml = new TextDecoder().decode(part);
  const index = xml.lastIndexOf('row r="');
  return index === -1 ? 0 : Number(/\d+/.exec(xml.slice(index, index + 20))?.[0] ?? 0);
}

/** The spreadsheet reader drops the formatted runs of a string that starts with plain text, so that becomes a run. */
function wrapLeadingText(sharedStrings: Uint8Array): Uint8Array {
  const xml = new TextDecoder().decode(sharedStrings);
  const wrappedXml = xml.replace(/<si>\s*(<t[ >][^<]*<\/t>)\s*(?=<r>)/g, "<si><r>$1</r>");
  return wrappedXml === xml ? sharedStrings : new TextEncoder().encode(wrappedXml);
}

/** Inflates the XML parts of an XLSX file within a size limit, which the spreadsheet reader does not have. */
export async function unzipWorkbook(bytes: Uint8Array): Promise<UnzippedWorkbook> {
  const { default: Zip } = await import("jszip");
  const zip = await Zip.loadAsync(bytes);
  if (zip.file(/^xl[/\\]workbook\.xml$/i).length === 0) {
    throw new UserError("customers:import.errors.unsupportedFile");
  }
  const entries = zip.file(XML_PART_PATTERN) as StreamingEntry[];
  if (entries.length > MAX_PART_COUNT) {
    throw createTooLargeError();
  }

  const storedZip = new Zip();
  let remainingByteLength = MAX_UNZIPPED_MEGABYTES * 1024 * 1024;
  let lastRowNumber = 0;
  for (const entry of entries) {
    const part = await inflateEntry(entry, remainingByteLength);
    remainingByteLength -= part.length;
    const isSharedStrings = /sharedStrings\.xml$/i.test(entry.name);
    storedZip.file(entry.name, isSharedStrings ? wrapLeadingText(part) : part, { createFolders: false });
    if (/worksheets[/\\][^/\\]+$/i.test(entry.name)) {
      lastRowNumber = Math.max(lastRowNumber, findLastRowNumber(part));
      await yieldToEventLoop();
    }
  }
  return { bytes: await storedZip.generateAsync({ type: "uint8array", compression: "STORE" }), lastRowNumber };
}
