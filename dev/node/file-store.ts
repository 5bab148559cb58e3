import { createHash } from "node:crypto";
import { constants, createReadStream, existsSync, mkdirSync } from "node:fs";
import * as fs from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { fileURLToPath, pathToFileURL } from "node:url";
import type { FileStore } from "@/device/file-store";

function createRootDirectory(rootPath: string, name: string): string {
  mkdirSync(join(rootPath, name), { recursive: true });
  return pathToFileURL(join(rootPath, name)).href;
}

export function createNodeFileStore(rootPath: string): FileStore {
  return {
    documentDirectory: createRootDirectory(rootPath, "documents"),
    cacheDirectory: createRootDirectory(rootPath, "cache"),
    async createDirectory(uri) {
      await fs.mkdir(fileURLToPath(uri), { recursive: true });
    },
    listDirectory: async (uri) => (existsSync(fileURLToPath(uri)) ? [...(await fs.readdir(fileURLToPath(uri)))] : []),
    deleteDirectory: (uri) => fs.rm(fileURLToPath(uri), { recursive: true, force: true }),
    getFileSize: async (uri) => (existsSync(fileURLToPath(uri)) ? (await fs.stat(fileURLToPath(uri))).size : null),
    // A plain Uint8Array, as on the phone: Buffer has other methods and a slice() that does not copy.
    readBytes: async (uri) => new Uint8Array(await fs.readFile(fileURLToPath(uri))),
    readBase64: (uri) => fs.readFile(fileURLToPath(uri), "base64"),
    writeBytes: (uri, bytes) => fs.writeFile(fileURLToPath(uri), bytes),
    async openReader(uri) {
      const handle = await fs.open(fileURLToPath(uri), "r");
      return {
        async read(byteLength) {
          const { buffer, bytesRead } = await handle.read(new Uint8Array(byteLength), 0, byteLength, null);
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async openWriter(uri) {
      const handle = await fs.open(fileURLToPath(uri), "wx");
      return { write: (bytes) => handle.writeFile(bytes), close: () => handle.close() };
    },
    async syncFile(uri) {
      const handle = await fs.open(fileURLToPath(uri), "r+");
      await handle.sync().finally(() => handle.close());
    },
    copyFile: (sourceUri, destinationUri) =>
      fs.copyFile(fileURLToPath(sourceUri), fileURLToPath(destinationUri), constants.COPYFILE_EXCL),
    async moveFile(sourceUri, destinationUri) {
      if (existsSync(fileURLToPath(destinationUri))) {
        throw new Error(`destinationUri ${destinationUri} already exists`);
      }
      await fs.rename(fileURLToPath(sourceUri), fileURLToPath(destinationUri));
    },
    deleteFile: (uri) => fs.rm(fileURLToPath(uri), { force: true }),
    async hashFile(uri) {
      const hash = createHash("sha256");
      await pipeline(createReadStream(fileURLToPath(uri)), hash);
      return hash.digest("hex");
    },
    async getAvailableByteLength() {
      const { bavail, bsize } = await fs.statfs(rootPath);
      return bavail * bsize;
    },
    resolveImageUri: async (uri) => uri,
  };
}
