import { SCHEMA_VERSION } from "@/db/migrations/migrate";
import type { HeadlessDeviceServices } from "@/device/device-services";
import { assertIntact, decodeJson, manifestSchema, type Manifest } from "@/domain/backup/container-format";
import { UserError } from "@/domain/errors";
import { getContainerByteLength, readHeader } from "./container-file";
import { deriveContainerKey, readFrames, type ContainerKey } from "./frames";

/** A file whose password is right. Only its manifest has been verified. */
export interface OpenedContainer extends ContainerKey {
  uri: string;
  manifest: Manifest;
}

export async function openContainer(
  device: HeadlessDeviceServices,
  uri: string,
  password: string,
): Promise<OpenedContainer> {
  const containerKey = await deriveContainerKey(device.crypto, await readHeader(device, uri), password);
  const frame = await readFrames(device, { uri, ...containerKey }, (frames) => frames.readFrame());
  // The version is read first, because a newer release may have changed the other fields.
  if (decodeJson(frame, manifestSchema.pick({ schemaVersion: true })).schemaVersion > SCHEMA_VERSION) {
    throw new UserError("backup:errors.tooNew");
  }
  const manifest = decodeJson(frame, manifestSchema);
  assertIntact(manifest.fileByteLength < (await getContainerByteLength(device, uri)), "The file is truncated");
  return { uri, ...containerKey, manifest };
}
