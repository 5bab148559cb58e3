export interface CipherParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  additionalData: Uint8Array;
}

export interface EncryptedData {
  ciphertext: Uint8Array;
  tag: Uint8Array;
}

export interface CryptoService {
  getRandomBytes(byteLength: number): Uint8Array;
  /** Returns the SHA-256 in lower-case hex. */
  hashBytes(bytes: Uint8Array): Promise<string>;
  /** PBKDF2-HMAC-SHA-256 with a 32-byte result. */
  deriveKey(password: Uint8Array, salt: Uint8Array, iterationCount: number): Promise<Uint8Array>;
  /** AES-256-GCM with a 16-byte tag. */
  encrypt(plaintext: Uint8Array, parameters: CipherParameters): Promise<EncryptedData>;
  /** Rejects when authentication fails. */
  decrypt(data: EncryptedData, parameters: CipherParameters): Promise<Uint8Array>;
}
