import { digest } from "expo-crypto";
import { nativeCrypto } from "./crypto";

jest.mock("expo-crypto", () => ({ CryptoDigestAlgorithm: { SHA256: "SHA-256" }, digest: jest.fn() }));
jest.mock("react-native-quick-crypto", () => {
  const crypto = require("node:crypto");
  return { __esModule: true, default: crypto, randomBytes: crypto.randomBytes, Buffer: require("node:buffer").Buffer };
});

const PARAMETERS = { key: new Uint8Array(32), nonce: new Uint8Array(12), additionalData: Uint8Array.of(7) };

test("a digest is returned as lower-case hex", async () => {
  digest.mockResolvedValue(Uint8Array.of(0x0a, 0xff).buffer);

  expect(await nativeCrypto.hashBytes(Uint8Array.of(1))).toBe("0aff");
});

test("decrypt returns what encrypt received", async () => {
  const encrypted = await nativeCrypto.encrypt(Uint8Array.of(1, 2, 3), PARAMETERS);

  expect([...(await nativeCrypto.decrypt(encrypted, PARAMETERS))]).toEqual([1, 2, 3]);
});

test("decrypt rejects a truncated tag", async () => {
  const { ciphertext, tag } = await nativeCrypto.encrypt(Uint8Array.of(1), PARAMETERS);

  await expect(nativeCrypto.decrypt({ ciphertext, tag: tag.subarray(0, 12) }, PARAMETERS)).rejects.toThrow(
    "tag has 12 bytes, expected 16",
  );
});
