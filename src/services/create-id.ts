import { customRandom } from "nanoid";
import type { HeadlessDeviceServices } from "@/device/device-services";

/** Lower case only, because ids are also file names and some file systems ignore letter case. */
const ID_ALPHABET = "0123456789abcdefghijklmnopqrstuvwxyz";
/** About 124 random bits, as many as a UUID has. */
const ID_LENGTH = 24;

export function createId(device: Pick<HeadlessDeviceServices, "crypto">): string {
  return customRandom(ID_ALPHABET, ID_LENGTH, device.crypto.getRandomBytes)();
}
