import { z } from "zod";
import { UserError } from "../errors";

const MAGIC_BYTES = Array.from("JOBSEAL", (character) => character.charCodeAt(0));
const FORMAT_VERSION = 1;
const VERSION_OFFSET = 7;
const ITERATION_COUNT_OFFSET = 8;
const SALT_OFFSET = 12;
const ITERATION_COUNT = 600_000;
const MAX_ITERATION_COUNT = 10_000_000;
const NONCE_BYTE_LENGTH = 12;

export const HEADER_BYTE_LENGTH = 28;
export const SALT_BYTE_LENGTH = 16;
export const LENGTH_PREFIX_BYTE_LENGTH = 4;
export const TAG_BYTE_LENGTH = 16;
/** The plaintext length of a full file frame, and the target length of a record frame. */
export const CHUNK_BYTE_LENGTH = 1024 * 1024;
export const MAX_FRAME_BYTE_LENGTH = 8 * CHUNK_BYTE_LENGTH;

const countSchema = z.int().nonnegative();

export const manifestSchema = z.object({
  kind: z.enum(["backup", "package"]),
  schemaVersion: z.int().positive(),
  createdAt: z.iso.datetime(),
  rowCounts: z.record(z.string(), countSchema),
  recordFrameCount: countSchema,
  fileCount: countSchema,
  fileByteLength: countSchema,
});
export type Manifest = z.infer<typeof manifestSchema>;
export type ContainerKind = Manifest["kind"];

export function sumRowCounts(rowCounts: Manifest["rowCounts"]): number {
  return Object.values(rowCounts).reduce((sum, rowCount) => sum + rowCount, 0);
}

export const fileEntrySchema = z.object({ path: z.string(), byteLength: countSchema });
export type FileEntry = z.infer<typeof fileEntrySchema>;

/** Authenticated encryption cannot tell a wrong password from changed bytes, so both have one message. */
export class DamagedContainerError extends UserError {
  constructor(cause: unknown) {
    super("backup:errors.damaged", {}, { cause });
    this.name = "DamagedContainerError";
  }
}

export function assertIntact(condition: boolean, violation: string): asserts condition {
  if (!condition) {
    throw new DamagedContainerError(violation);
  }
}

export function readUint32(bytes: Uint8Array, offset: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength).getUint32(offset);
}

export function writeUint32(bytes: Uint8Array, offset: number, value: number): void {
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength).setUint32(offset, value);
}

export function encodeHeader(salt: Uint8Array): Uint8Array {
  const header = new Uint8Array(HEADER_BYTE_LENGTH);
  header.set([...MAGIC_BYTES, FORMAT_VERSION]);
  writeUint32(header, ITERATION_COUNT_OFFSET, ITERATION_COUNT);
  header.set(salt, SALT_OFFSET);
  return header;
}

/** `header` is shorter than `HEADER_BYTE_LENGTH` when the file is. */
export function decodeHeader(header: Uint8Array): { iterationCount: number; salt: Uint8Array } {
  if (MAGIC_BYTES.some((byte, index) => header[index] !== byte)) {
    throw new UserError("backup:errors.notJobseal");
  }
  const version = header[VERSION_OFFSET] ?? 0;
  if (version > FORMAT_VERSION) {
    throw new UserError("backup:errors.tooNew");
  }
  assertIntact(version > 0 && header.byteLength === HEADER_BYTE_LENGTH, "The header is invalid or truncated");
  const iterationCount = readUint32(header, ITERATION_COUNT_OFFSET);
  assertIntact(iterationCount > 0 && iterationCount <= MAX_ITERATION_COUNT, `iterationCount is ${iterationCount}`);
  return { iterationCount, salt: header.slice(SALT_OFFSET) };
}

export function encodeNonce(frameIndex: number): Uint8Array {
  const nonce = new Uint8Array(NONCE_BYTE_LENGTH);
  writeUint32(nonce, NONCE_BYTE_LENGTH - 4, frameIndex);
  return nonce;
}

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

export function decodeJson<Value>(bytes: Uint8Array, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes)));
  } catch (error) {
    throw new DamagedContainerError(error);
  }
}
