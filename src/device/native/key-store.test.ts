import { getItemAsync, setItemAsync } from "expo-secure-store";
import { nativeKeyStore } from "./key-store";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test("the key is stored for this device only", async () => {
  await nativeKeyStore.setKey("abc");

  expect(setItemAsync).toHaveBeenCalledWith("databaseKey", "abc", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});

test("a read error rejects instead of reporting a missing key", async () => {
  getItemAsync.mockRejectedValue(new Error("Keychain is locked"));

  await expect(nativeKeyStore.getKey()).rejects.toThrow("Keychain is locked");
});
