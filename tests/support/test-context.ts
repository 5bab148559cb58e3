import { join } from "node:path";
import { openContext, openUnlockedContext } from "@dev/node/node-context";
import { chromiumPrinter, createNodeDevice } from "@dev/node/node-device";
import { addCleanup } from "./cleanup";

addCleanup("file", () => chromiumPrinter.close());

/** A phone without app data. It is deleted after the test. */
export async function createTestDevice() {
  const device = await createNodeDevice();
  addCleanup("test", () => device.dispose());
  return device;
}

/** A fresh, unlocked install. */
export async function createTestContext() {
  return openUnlockedContext(await createTestDevice());
}

/** Ends the app's process and starts it again on the same device. */
export async function restartContext({ device }) {
  await device.closeConnections();
  return openContext(device);
}

export function getDemoPhotoPath(name) {
  return join(__dirname, "../../dev/demo/photos", `${name}.jpg`);
}
