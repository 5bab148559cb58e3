import * as SecureStore from "expo-secure-store";
import type { KeyStore } from "../key-store";

const ENTRY_NAME = "databaseKey";
/** Readable while the phone is locked, and never copied to another device. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeKeyStore: KeyStore = {
  getKey: () => SecureStore.getItemAsync(ENTRY_NAME, OPTIONS),
  setKey: (key) => SecureStore.setItemAsync(ENTRY_NAME, key, OPTIONS),
};
