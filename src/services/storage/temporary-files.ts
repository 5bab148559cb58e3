import type { HeadlessDeviceServices } from "@/device/device-services";
import type { FileStore } from "@/device/file-store";
import { createId } from "../create-id";

function getTemporaryDirectory(files: FileStore): string {
  return `${files.cacheDirectory}/temporary`;
}

/** Returns an unused URI that ends in `fileName`, which a share sheet shows. The next start-up deletes the file. */
export async function createTemporaryFileUri(device: HeadlessDeviceServices, fileName: string): Promise<string> {
  const directory = `${getTemporaryDirectory(device.files)}/${createId(device)}`;
  await device.files.createDirectory(directory);
  return `${directory}/${encodeURIComponent(fileName)}`;
}

export function deleteTemporaryFiles(files: FileStore): Promise<void> {
  return files.deleteDirectory(getTemporaryDirectory(files));
}
