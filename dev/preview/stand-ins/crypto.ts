import type { CipherParameters, CryptoService } from "@/device/crypto";

const TAG_BYTE_LENGTH = 16;

async function runAesGcm(
  operation: "encrypt" | "decrypt",
  data: BufferSource,
  { key, nonce, additionalData }: CipherParameters,
): Promise<Uint8Array> {
  const cryptoKey = await crypto.subtle.importKey("raw", key as BufferSource, "AES-GCM", false, [operation]);
  const algorithm = { name: "AES-GCM", iv: nonce, additionalData };
  return new Uint8Array(await crypto.subtle[operation](algorithm, cryptoKey, data));
}

export const browserCrypto: CryptoService = {
  getRandomBytes: (byteLength) => crypto.getRandomValues(new Uint8Array(byteLength)),
  async hashBytes(bytes) {
    const digest = new Uint8Array(await crypto.subtle.digest("SHA-256", bytes as BufferSource));
    return Array.from(digest, (byte) => byte.toString(16).padStart(2, "0")).join("");
  },
  async deriveKey(password, salt, iterations) {
    const passwordKey = await crypto.subtle.importKey("raw", password as BufferSource, "PBKDF2", false, ["deriveBits"]);
    const algorithm = { name: "PBKDF2", hash: "SHA-256", salt, iterations };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, passwordKey, 256));
  },
  async encrypt(plaintext, parameters) {
    const output = await runAesGcm("encrypt", plaintext as BufferSource, parameters);
    return { ciphertext: output.subarray(0, -TAG_BYTE_LENGTH), tag: output.subarray(-TAG_BYTE_LENGTH) };
  },
  async decrypt({ ciphertext, tag }, parameters) {
    return runAesGcm("decrypt", await new Blob([ciphertext, tag] as BlobPart[]).arrayBuffer(), parameters);
  },
};
