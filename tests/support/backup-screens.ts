import { fileURLToPath } from "node:url";
import { waitFor } from "@testing-library/react-native";
import { PASSWORD } from "./containers";
import { enterText, press } from "./render-app";

export async function enterNewPassword(password = PASSWORD, repeatedPassword = password) {
  await enterText("Password (at least 8 characters)", password);
  await enterText("Repeat password", repeatedPassword);
}

/** Returns the file system path of the first file that the app shares. */
export async function waitForSharedPath(device) {
  await waitFor(() => expect(device.script.sharedFiles).toHaveLength(1));
  return fileURLToPath(device.script.sharedFiles[0].uri);
}

export async function submitPassword(password = PASSWORD) {
  await enterText("Password", password);
  await press("Open file");
}

export async function confirmRestore() {
  await press("Restore this backup");
  await press("Replace all data");
}
