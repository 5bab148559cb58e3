import * as crypto from "node:crypto";
import type { CryptoService } from "@/device/crypto";
import { createNodeApiCipher } from "@/device/node-api-cipher";

export const nodeCrypto: CryptoService = {
  ...createNodeApiCipher(crypto),
  getRandomBytes: (byteLength) => new Uint8Array(crypto.randomBytes(byteLength)),
  hashBytes: async (bytes) => crypto.createHash("sha256").update(bytes).digest("hex"),
};
