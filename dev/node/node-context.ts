import { setStoredEntitlement } from "@/db/entitlement";
import type { HeadlessDeviceServices } from "@/device/device-services";
import type { ServiceContext } from "@/services/service-context";
import { startApp } from "@/services/storage/start-app";
import { chromiumPrinter, createNodeDevice, type NodeDevice } from "./node-device";

export interface NodeContext extends ServiceContext {
  device: NodeDevice;
}

/** Runs the app's start-up on `device`. Rejects unless the data opens. */
export async function openContext<Device extends HeadlessDeviceServices>(
  device: Device,
): Promise<ServiceContext & { device: Device }> {
  const result = await startApp(device);
  if (result.status !== "ready") {
    throw new Error(`Start-up needs recovery: ${result.reason}`);
  }
  return result.context as ServiceContext & { device: Device };
}

export async function openUnlockedContext(device: NodeDevice): Promise<NodeContext> {
  const context = await openContext(device);
  await context.database.runTransaction((transaction) =>
    setStoredEntitlement(transaction, { basicUnlocked: true, checkedAt: new Date().toISOString() }),
  );
  return context;
}

/** Runs `task` on a fresh, unlocked install, then deletes the install and stops Chromium. */
export async function runInTemporaryContext<Result>(task: (context: NodeContext) => Promise<Result>): Promise<Result> {
  const device = await createNodeDevice();
  try {
    return await task(await openUnlockedContext(device));
  } finally {
    await device.dispose();
    await chromiumPrinter.close();
  }
}
