import type * as NodeCrypto from "node:crypto";
import type { CryptoService } from "./crypto";

export type NodeCryptoApi = Pick<typeof NodeCrypto, "pbkdf2" | "createCipheriv" | "createDecipheriv">;

const KEY_BYTE_LENGTH = 32;
const TAG_BYTE_LENGTH = 16;

/** Builds the cipher operations on Node's crypto API, which react-native-quick-crypto implements on the phone. */
export function createNodeApiCipher(api: NodeCryptoApi): Pick<CryptoService, "deriveKey" | "encrypt" | "decrypt"> {
  return {
    deriveKey: (password, salt, iterationCount) =>
      new Promise((resolve, reject) => {
        api.pbkdf2(password, salt, iterationCount, KEY_BYTE_LENGTH, "sha256", (error, key) =>
          error ? reject(error) : resolve(key),
        );
      }),

    async encrypt(plaintext, { key, nonce, additionalData }) {
      const cipher = api.createCipheriv("aes-256-gcm", key, nonce);
      cipher.setAAD(additionalData);
      // GCM is a stream mode: update() returns all output and final() returns none.
      const ciphertext = cipher.update(plaintext);
      cipher.final();
      return { ciphertext, tag: cipher.getAuthTag() };
    },

    async decrypt({ ciphertext, tag }, { key, nonce, additionalData }) {
      // react-native-quick-crypto 1.1.11 accepts truncated tags.
      if (tag.byteLength !== TAG_BYTE_LENGTH) {
        throw new Error(`tag has ${tag.byteLength} bytes, expected ${TAG_BYTE_LENGTH}`);
      }
      const decipher = api.createDecipheriv("aes-256-gcm", key, nonce);
      decipher.setAAD(additionalData);
      decipher.setAuthTag(tag);
      const plaintext = decipher.update(ciphertext);
      decipher.final();
      return plaintext;
    },
  };
}
