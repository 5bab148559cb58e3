import type { HeadlessDeviceServices } from "@/device/device-services";
import { decodeHeader, HEADER_BYTE_LENGTH } from "@/domain/backup/container-format";
import { UserError } from "@/domain/errors";
import { deleteAbandonedDataDirectories } from "../storage/data-directory";
import { createTemporaryFileUri } from "../storage/temporary-files";
import { assertFreeSpace } from "./free-space";

/** A `.jobseal` file among the temporary files. */
export interface ContainerFile {
  uri: string;
  /** The name to show; `uri` may end in another. */
  fileName: string;
  byteLength: number;
}

/** Rejects when the system has emptied the cache since the file was written. */
export async function getContainerByteLength(device: HeadlessDeviceServices, uri: string): Promise<number> {
  const byteLength = await device.files.getFileSize(uri);
  if (byteLength === null) {
    throw new UserError("backup:errors.fileGone");
  }
  return byteLength;
}

export async function readHeader(device: HeadlessDeviceServices, uri: string): Promise<Uint8Array> {
  await getContainerByteLength(device, uri);
  const reader = await device.files.openReader(uri);
  return reader.read(HEADER_BYTE_LENGTH).finally(() => reader.close());
}

/** Never rejects: the next start-up deletes all temporary files. */
export function deleteContainerFile(device: HeadlessDeviceServices, { uri }: { uri: string }): Promise<void> {
  return device.files.deleteFile(uri).catch(() => undefined);
}

/** Opens the document picker and returns a local copy whose header is valid, or null when the user cancels. */
export async function pickContainerFile(device: HeadlessDeviceServices): Promise<ContainerFile | null> {
  const document = await device.documentPicker.pickDocument();
  if (!document) {
    return null;
  }
  // A start-up that ends on the recovery screen deletes nothing, so an interrupted restore may still occupy the space.
  await deleteAbandonedDataDirectories(device.files);
  await assertFreeSpace(device.files, document.byteLength ?? 0);
  const uri = await createTemporaryFileUri(device, "picked.jobseal");
  try {
    await document.saveTo(uri);
    decodeHeader(await readHeader(device, uri));
    return { uri, fileName: document.name, byteLength: await getContainerByteLength(device, uri) };
  } catch (error) {
    await deleteContainerFile(device, { uri });
    throw error;
  }
}

export async function shareContainerFile(device: HeadlessDeviceServices, { uri }: ContainerFile): Promise<void> {
  await getContainerByteLength(device, uri);
  await device.sharing.shareFile(uri, "jobseal");
}
