import { format } from "date-fns/format";
import { subDays } from "date-fns/subDays";
import { Asset } from "expo-asset";
import { getStoredEntitlement, setStoredEntitlement } from "@/db/entitlement";
import { updateRow } from "@/db/rows";
import { updateSettings } from "@/db/settings";
import type { HeadlessDeviceServices } from "@/device/device-services";
import type { PickedImage } from "@/device/photo-picker";
import { markJobReady } from "@/services/jobs/save-job";
import type { ServiceContext } from "@/services/service-context";
import { startApp } from "@/services/storage/start-app";
import { createTemporaryFileUri } from "@/services/storage/temporary-files";
import { addDescribedJob } from "../job-description/add-described-job";
import { finaliseDescribedReport } from "../job-description/finalise-described-report";
import { jobDescriptionSchema } from "../job-description/schema";
import { DEMO_JOBS, type DemoJob } from "./demo-jobs";
import { getDemoPhotoUrl, type DemoPhotoName } from "./demo-photos";
import logo from "./logo.png";

async function pickDemoImage(device: HeadlessDeviceServices, name: string, takenAt: Date): Promise<PickedImage> {
  const response = await fetch(name === "logo" ? Asset.fromModule(logo).uri : getDemoPhotoUrl(name as DemoPhotoName));
  const uri = await createTemporaryFileUri(device, name);
  await device.files.writeBytes(uri, new Uint8Array(await response.arrayBuffer()));
  return { uri, fileName: name, exifDateTime: format(takenAt, "yyyy:MM:dd HH:mm:ss"), exifUtcOffset: null };
}

async function addDemoJob(context: ServiceContext, demoJob: DemoJob): Promise<void> {
  const description = jobDescriptionSchema.parse(demoJob);
  const changeTime = subDays(new Date(), demoJob.ageInDays);
  const jobId = await addDescribedJob(context, description, (name) => pickDemoImage(context.device, name, changeTime));
  if (demoJob.isReady) {
    await markJobReady(context, jobId);
  }
  if (description.report) {
    await finaliseDescribedReport(context, jobId, description);
  }
  await context.database.runTransaction((transaction) =>
    updateRow(transaction, "jobs", jobId, { createdAt: changeTime.toISOString(), updatedAt: changeTime.toISOString() }),
  );
}

/** Adds a week of work before the app starts. Does nothing when the database cannot be opened. */
export async function loadDemoData(device: HeadlessDeviceServices): Promise<void> {
  const result = await startApp(device);
  if (result.status !== "ready") {
    return;
  }
  const { database } = result.context;
  const entitlement = await getStoredEntitlement(database);
  await database.runTransaction(async (transaction) => {
    await updateSettings(transaction, { isCompanyPromptDismissed: true });
    // Finalising needs the unlock, whatever the fake store is set to answer.
    await setStoredEntitlement(transaction, { basicUnlocked: true, checkedAt: null });
  });
  for (const demoJob of DEMO_JOBS) {
    await addDemoJob(result.context, demoJob);
  }
  await database.runTransaction((transaction) => setStoredEntitlement(transaction, entitlement));
  await database.close();
}
