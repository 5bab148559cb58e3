import type JSZip from "jszip";
import { z } from "zod";
import {
  assertIntact,
  DamagedContainerError,
  decodeJson,
  encodeJson,
  MAX_FRAME_BYTE_LENGTH,
} from "@/domain/backup/container-format";
import type { RecordRow, RecordTable } from "@/domain/backup/record-table";

export interface RecordBatch {
  table: RecordTable;
  rows: RecordRow[];
}

/** jszip documents `internalStream`, but its type declarations omit it. */
interface StreamableZipEntry extends JSZip.JSZipObject {
  internalStream(type: "uint8array"): JSZip.JSZipStreamHelper<Uint8Array>;
}

async function createZip(): Promise<JSZip> {
  const { default: Zip } = await import("jszip");
  return new Zip();
}

/** Stores without compression: records are a small part of a file, and deflating is slow without a JIT. */
export async function encodeRecordFrame({ table, rows }: RecordBatch): Promise<Uint8Array> {
  const zip = await createZip();
  return zip.file(`${table.name}.json`, encodeJson(rows)).generateAsync({ type: "uint8array", compression: "STORE" });
}

/** Counts the actual output, because the size that a ZIP declares may be false. */
function unzipEntry(entry: StreamableZipEntry): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream("uint8array");
    let byteLength = 0;
    stream.on("data", (chunk) => {
      byteLength += chunk.byteLength;
      if (byteLength > MAX_FRAME_BYTE_LENGTH) {
        stream.pause();
        reject(new Error(`${entry.name} unzips to more than ${MAX_FRAME_BYTE_LENGTH} bytes`));
      }
    });
    stream.accumulate().then(resolve, reject);
  });
}

function throwDamaged(cause: unknown): never {
  throw new DamagedContainerError(cause);
}

/** Accepts only one of `tables`, and only rows that pass its schema. */
export async function decodeRecordFrame(frame: Uint8Array, tables: RecordTable[]): Promise<RecordBatch> {
  const zip = await createZip();
  const [entry, ...otherEntries] = Object.values((await zip.loadAsync(frame).catch(throwDamaged)).files);
  assertIntact(entry !== undefined && otherEntries.length === 0, "A record frame must hold exactly one entry");
  const table = tables.find(({ name }) => entry.name === `${name}.json`);
  assertIntact(table !== undefined, `${entry.name} is not a known table`);
  const json = await unzipEntry(entry as StreamableZipEntry).catch(throwDamaged);
  return { table, rows: decodeJson(json, z.array(table.rowSchema)) };
}
