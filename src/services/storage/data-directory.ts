import { isValidDatabaseKey, openDatabase } from "@/db/open-database";
import type { HeadlessDeviceServices } from "@/device/device-services";
import type { FileStore } from "@/device/file-store";
import { FILE_DIRECTORIES } from "@/domain/stored-path";
import { deleteAllPhotoCopies } from "../photos/photo-copies-directory";
import type { ServiceContext } from "../service-context";

const MARKER_FILE_NAME = "committed";
const KEY_BYTE_LENGTH = 32;

function getDirectoryUri(files: FileStore, index: number): string {
  return `${files.documentDirectory}/data-${index}`;
}

/** Returns the `<n>` of every `data-<n>` directory, highest first. */
async function listDirectoryIndexes(files: FileStore): Promise<number[]> {
  const names = await files.listDirectory(files.documentDirectory);
  return names
    .filter((name) => /^data-\d+$/.test(name))
    .map((name) => Number(name.slice("data-".length)))
    .sort((left, right) => right - left);
}

/** Returns the URI of the highest directory that has a marker file, or null before the first commit. */
export async function findCurrentDataDirectory(files: FileStore): Promise<string | null> {
  for (const index of await listDirectoryIndexes(files)) {
    const uri = getDirectoryUri(files, index);
    if ((await files.getFileSize(`${uri}/${MARKER_FILE_NAME}`)) !== null) {
      return uri;
    }
  }
  return null;
}

async function getOrCreateKey(device: HeadlessDeviceServices): Promise<string> {
  const storedKey = await device.keyStore.getKey();
  if (storedKey !== null && isValidDatabaseKey(storedKey)) {
    return storedKey;
  }
  const bytes = device.crypto.getRandomBytes(KEY_BYTE_LENGTH);
  const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
  await device.keyStore.setKey(key);
  return key;
}

/** Creates the next data directory with an empty database. It is ignored until `commitDataDirectory`. */
export async function createDataDirectory(device: HeadlessDeviceServices): Promise<ServiceContext> {
  const key = await getOrCreateKey(device);
  const [highestIndex = 0] = await listDirectoryIndexes(device.files);
  const dataDirectory = getDirectoryUri(device.files, highestIndex + 1);
  try {
    for (const name of FILE_DIRECTORIES) {
      await device.files.createDirectory(`${dataDirectory}/${name}`);
    }
    return { device, database: await openDatabase(device.sqlite, dataDirectory, key), dataDirectory };
  } catch (error) {
    await device.files.deleteDirectory(dataDirectory).catch(() => undefined);
    throw error;
  }
}

/** Closes and deletes a directory that was not committed. Never rejects: the next start-up deletes what is left. */
export async function discardDataDirectory({ device, database, dataDirectory }: ServiceContext): Promise<void> {
  try {
    // A commit that failed at its sync has written the marker, which must not outlive any other file.
    await device.files.deleteFile(`${dataDirectory}/${MARKER_FILE_NAME}`).finally(() => database.close());
    await device.files.deleteDirectory(dataDirectory);
  } catch {
    // The caller reports the outcome of the operation that staged the directory.
  }
}

/** Makes the directory of `context` the current one, atomically. */
export async function commitDataDirectory({ device, dataDirectory }: ServiceContext): Promise<void> {
  const markerUri = `${dataDirectory}/${MARKER_FILE_NAME}`;
  await device.files.writeBytes(markerUri, new Uint8Array());
  await device.files.syncFile(markerUri);
}

/** Deletes the staging directories that a kill left above the current one. It needs no open database. */
export async function deleteAbandonedDataDirectories(files: FileStore): Promise<void> {
  const currentUri = await findCurrentDataDirectory(files);
  const uris = (await listDirectoryIndexes(files)).map((index) => getDirectoryUri(files, index));
  for (const uri of currentUri === null ? [] : uris.slice(0, uris.indexOf(currentUri))) {
    await files.deleteDirectory(uri);
  }
}

/** Deletes superseded and abandoned data directories. Call it only after the database of `context` has opened. */
export async function deleteOtherDataDirectories({ device, dataDirectory }: ServiceContext): Promise<void> {
  for (const index of await listDirectoryIndexes(device.files)) {
    const uri = getDirectoryUri(device.files, index);
    if (uri !== dataDirectory) {
      await deleteAllPhotoCopies(device.files);
      await device.files.deleteDirectory(uri);
    }
  }
}
