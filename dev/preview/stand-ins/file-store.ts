import type { FileStore } from "@/device/file-store";
import { browserCrypto } from "./crypto";

async function getDirectory(uri: string, create: boolean): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of uri.slice("file://".length).split("/").filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, { create });
  }
  return directory;
}

function splitUri(uri: string): { parentUri: string; name: string } {
  const index = uri.lastIndexOf("/");
  return { parentUri: uri.slice(0, index), name: uri.slice(index + 1) };
}

async function getFileHandle(uri: string, create: boolean): Promise<FileSystemFileHandle> {
  const { parentUri, name } = splitUri(uri);
  // The phone's cache directory always exists.
  const directory = await getDirectory(parentUri, parentUri === browserFileStore.cacheDirectory);
  return directory.getFileHandle(name, { create });
}

export async function readBlob(uri: string): Promise<File> {
  return (await getFileHandle(uri, false)).getFile();
}

export async function writeBlob(uri: string, content: Blob | Uint8Array): Promise<void> {
  const stream = await (await getFileHandle(uri, true)).createWritable();
  await stream.write(content as FileSystemWriteChunkType);
  await stream.close();
}

export async function writeCacheFile(content: Blob | Uint8Array, extension: string): Promise<string> {
  const uri = `${browserFileStore.cacheDirectory}/${crypto.randomUUID()}.${extension}`;
  await writeBlob(uri, content);
  return uri;
}

function catchNotFound<Result>(promise: Promise<Result>): Promise<Result | null> {
  return promise.catch((error: Error) => (error.name === "NotFoundError" ? null : Promise.reject(error)));
}

async function deleteEntry(uri: string): Promise<void> {
  const { parentUri, name } = splitUri(uri);
  const directory = await catchNotFound(getDirectory(parentUri, false));
  await catchNotFound(directory?.removeEntry(name, { recursive: true }) ?? Promise.resolve());
}

async function copyFile(sourceUri: string, destinationUri: string): Promise<void> {
  if (await catchNotFound(readBlob(destinationUri))) {
    throw new Error(`destinationUri ${destinationUri} already exists`);
  }
  await writeBlob(destinationUri, await readBlob(sourceUri));
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener("load", () => resolve(reader.result as string));
    reader.addEventListener("error", () => reject(reader.error));
    reader.readAsDataURL(blob);
  });
}

const readBytes = async (uri: string): Promise<Uint8Array> => new Uint8Array(await (await readBlob(uri)).arrayBuffer());

/** Keeps files in the origin private file system, so that they survive a reload. */
export const browserFileStore: FileStore = {
  documentDirectory: "file:///documents",
  cacheDirectory: "file:///cache",
  createDirectory: async (uri) => void (await getDirectory(uri, true)),
  async listDirectory(uri) {
    const directory = await catchNotFound(getDirectory(uri, false));
    return directory ? Array.fromAsync(directory.keys()) : [];
  },
  deleteDirectory: deleteEntry,
  getFileSize: async (uri) => (await catchNotFound(readBlob(uri)))?.size ?? null,
  readBytes,
  readBase64: async (uri) => (await readDataUrl(await readBlob(uri))).split(",")[1] ?? "",
  writeBytes: writeBlob,
  async openReader(uri) {
    const blob = await readBlob(uri);
    let offset = 0;
    return {
      read: async (byteLength) => new Uint8Array(await blob.slice(offset, (offset += byteLength)).arrayBuffer()),
      close: async () => undefined,
    };
  },
  async openWriter(uri) {
    const stream = await (await getFileHandle(uri, true)).createWritable();
    return { write: (bytes) => stream.write(bytes as FileSystemWriteChunkType), close: () => stream.close() };
  },
  // Closing a writable stream has already committed the file.
  syncFile: async (uri) => void (await readBlob(uri)),
  copyFile,
  async moveFile(sourceUri, destinationUri) {
    await copyFile(sourceUri, destinationUri);
    await deleteEntry(sourceUri);
  },
  deleteFile: deleteEntry,
  hashFile: async (uri) => browserCrypto.hashBytes(await readBytes(uri)),
  async getAvailableByteLength() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  // A copy in memory, like the phone's image cache: a URL of the file itself breaks when a cached copy is deleted.
  resolveImageUri: async (uri) => URL.createObjectURL(new Blob([await (await readBlob(uri)).arrayBuffer()])),
};
