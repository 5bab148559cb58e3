import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from "node:crypto";
import JSZip from "jszip";
import { createBackup, createPackage } from "@/services/backup/create-container";
import { openContainer } from "@/services/backup/open-container";
import { restoreBackup } from "@/services/backup/restore-backup";
import { createTemporaryFileUri } from "@/services/storage/temporary-files";

// The functions that encode and decode here follow docs/backup-format.md and share no code with the app.

export const PASSWORD = "site2024!";

function deriveKey(header) {
  return pbkdf2Sync(PASSWORD, header.subarray(12, 28), header.readUInt32BE(8), 32, "sha256");
}

function createNonce(frameIndex) {
  return Buffer.from(frameIndex.toString(16).padStart(24, "0"), "hex");
}

/** Splits a file into its header and its encrypted frames, each with its length prefix and tag. */
export function splitFrames(fileBytes) {
  const bytes = Buffer.from(fileBytes);
  const frames = [];
  for (let offset = 28; offset < bytes.length; offset += frames.at(-1).length) {
    frames.push(bytes.subarray(offset, offset + 4 + bytes.readUInt32BE(offset) + 16));
  }
  return { header: bytes.subarray(0, 28), frames };
}

export function decryptFrames(fileBytes) {
  const { header, frames } = splitFrames(fileBytes);
  const key = deriveKey(header);
  return frames.map((frame, index) => {
    const decipher = createDecipheriv("aes-256-gcm", key, createNonce(index)).setAAD(header);
    decipher.setAuthTag(frame.subarray(-16));
    return Buffer.concat([decipher.update(frame.subarray(4, -16)), decipher.final()]);
  });
}

/** Uses one PBKDF2 iteration, so that the file opens quickly. */
export function encryptFrames(plaintexts) {
  const header = Buffer.concat([Buffer.from("JOBSEAL"), Buffer.of(1, 0, 0, 0, 1), randomBytes(16)]);
  const key = deriveKey(header);
  const frames = plaintexts.flatMap((plaintext, index) => {
    const cipher = createCipheriv("aes-256-gcm", key, createNonce(index)).setAAD(header);
    const lengthPrefix = Buffer.alloc(4);
    lengthPrefix.writeUInt32BE(plaintext.length);
    return [lengthPrefix, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
  });
  return Buffer.concat([header, ...frames]);
}

/** Returns `{ manifest, tables, files }`. Each file must fit one frame. */
export async function decodeContent(fileBytes) {
  const frames = decryptFrames(fileBytes);
  const { kind, schemaVersion, createdAt, recordFrameCount } = JSON.parse(frames.shift().toString());
  const tables = {};
  for (const frame of frames.splice(0, recordFrameCount)) {
    const [entry] = Object.values((await JSZip.loadAsync(frame)).files);
    (tables[entry.name.replace(".json", "")] ??= []).push(...JSON.parse(await entry.async("string")));
  }
  const files = [];
  while (frames.length > 0) {
    files.push({ path: JSON.parse(frames.shift().toString()).path, bytes: frames.shift() });
  }
  return { manifest: { kind, schemaVersion, createdAt }, tables, files };
}

/** The inverse of `decodeContent`. The counts follow the content unless `manifest` sets them. */
export async function encodeContent({ manifest, tables, files }) {
  const encodeJson = (value) => Buffer.from(JSON.stringify(value));
  const recordFrames = await Promise.all(
    Object.entries(tables).map(([name, rows]) =>
      new JSZip()
        .file(`${name}.json`, JSON.stringify(rows))
        .generateAsync({ type: "uint8array", compression: "DEFLATE" }),
    ),
  );
  return encryptFrames([
    encodeJson({
      rowCounts: Object.fromEntries(Object.entries(tables).map(([name, rows]) => [name, rows.length])),
      recordFrameCount: recordFrames.length,
      fileCount: files.length,
      fileByteLength: files.reduce((sum, file) => sum + file.bytes.length, 0),
      ...manifest,
    }),
    ...recordFrames,
    ...files.flatMap(({ path, bytes }) => [encodeJson({ path, byteLength: bytes.length }), bytes]),
  ]);
}

export async function createBackupBytes(context) {
  return context.device.files.readBytes((await createBackup(context, PASSWORD)).uri);
}

export async function createPackageBytes(context, jobId) {
  return context.device.files.readBytes((await createPackage(context, jobId, PASSWORD)).uri);
}

export async function openBytes(device, bytes, password = PASSWORD) {
  const uri = await createTemporaryFileUri(device, "test.jobseal");
  await device.files.writeBytes(uri, bytes);
  return openContainer(device, uri, password);
}

export async function restoreBytes(context, bytes, options = {}) {
  const container = await openBytes(context.device, bytes);
  return restoreBackup(context.device, container, { currentContext: context, ...options });
}

export function listDataDirectories({ files }) {
  return files.listDirectory(files.documentDirectory);
}
