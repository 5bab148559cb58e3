export interface KeyStore {
  /** Resolves to null when no key is stored. Rejects when the key store cannot be read. */
  getKey(): Promise<string | null>;
  setKey(key: string): Promise<void>;
}
