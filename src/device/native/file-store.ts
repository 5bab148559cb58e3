import { Directory, File, FileMode, Paths } from "expo-file-system";
import { excludeFromBackup, syncFile } from "@modules/file-durability";
import type { FileStore } from "../file-store";

/** One subdirectory holds all data, so that one flag keeps it out of iCloud backups. */
const documentDirectory = new Directory(Paths.document, "jobseal");

function removeTrailingSlash(uri: string): string {
  return uri.replace(/\/$/, "");
}

async function deleteEntry(entry: File | Directory): Promise<void> {
  if (entry.exists) {
    entry.delete();
  }
}

export function createNativeFileStore(): FileStore {
  documentDirectory.create({ idempotent: true });
  excludeFromBackup(documentDirectory.uri);

  return {
    documentDirectory: removeTrailingSlash(documentDirectory.uri),
    cacheDirectory: removeTrailingSlash(Paths.cache.uri),
    createDirectory: async (uri) => new Directory(uri).create({ intermediates: true, idempotent: true }),
    async listDirectory(uri) {
      const directory = new Directory(uri);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    deleteDirectory: (uri) => deleteEntry(new Directory(uri)),
    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    readBytes: (uri) => new File(uri).bytes(),
    readBase64: (uri) => new File(uri).base64(),
    async writeBytes(uri, bytes) {
      const file = new File(uri);
      file.create({ overwrite: true });
      await file.write(bytes);
    },
    async openReader(uri) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      return { read: (byteLength) => handle.readBytes(byteLength), close: async () => handle.close() };
    },
    async openWriter(uri) {
      const file = new File(uri);
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      return { write: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
    },
    syncFile,
    copyFile: (sourceUri, destinationUri) => new File(sourceUri).copy(new File(destinationUri)),
    moveFile: (sourceUri, destinationUri) => new File(sourceUri).move(new File(destinationUri)),
    deleteFile: (uri) => deleteEntry(new File(uri)),
    hashFile: (uri) => new File(uri).digest("SHA-256"),
    getAvailableByteLength: async () => Paths.availableDiskSpace,
    resolveImageUri: async (uri) => uri,
  };
}
