import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import QuickCrypto, { Buffer, randomBytes } from "react-native-quick-crypto";
import type { CryptoService } from "../crypto";
import { createNodeApiCipher, type NodeCryptoApi } from "../node-api-cipher";

export const nativeCrypto: CryptoService = {
  // The library implements Node's API with a Buffer type of its own.
  ...createNodeApiCipher(QuickCrypto as unknown as NodeCryptoApi),
  getRandomBytes: (byteLength) => randomBytes(byteLength),
  hashBytes: async (bytes) =>
    Buffer.from(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)).toString("hex"),
};
