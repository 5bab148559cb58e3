import { copyFile, readFile } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { z } from "zod";
import { getDataCounts } from "@/db/data-counts";
import { createBackup } from "@/services/backup/create-container";
import { openContainer } from "@/services/backup/open-container";
import { restoreBackup } from "@/services/backup/restore-backup";
import type { ServiceContext } from "@/services/service-context";
import { getStoredFileUri } from "@/services/storage/stored-files";
import { addDescribedJob } from "../job-description/add-described-job";
import { finaliseDescribedReport } from "../job-description/finalise-described-report";
import { jobDescriptionSchema, type JobDescription } from "../job-description/schema";
import { createPickedImage } from "../node/system-script";

async function addJobFile(
  context: ServiceContext,
  jobPath: string,
): Promise<{ jobId: string; description: JobDescription }> {
  const result = jobDescriptionSchema.safeParse(JSON.parse(new TextDecoder().decode(await readFile(jobPath))));
  if (!result.success) {
    throw new Error(`${jobPath} is not a valid job description:\n${z.prettifyError(result.error)}`);
  }
  const jobId = await addDescribedJob(context, result.data, (path) =>
    createPickedImage(context.device.files, resolve(dirname(jobPath), path)),
  );
  return { jobId, description: result.data };
}

export async function renderReportFile(context: ServiceContext, jobPath: string, outputPath: string): Promise<object> {
  const { jobId, description } = await addJobFile(context, jobPath);
  const { pdfPath, pageCount, byteLength, sha256 } = await finaliseDescribedReport(context, jobId, description);
  await copyFile(fileURLToPath(getStoredFileUri(context, pdfPath)), outputPath);
  return { pageCount, byteLength, sha256 };
}

export async function createBackupFile(
  context: ServiceContext,
  jobPath: string,
  outputPath: string,
  password: string,
): Promise<object> {
  const { jobId, description } = await addJobFile(context, jobPath);
  if (description.report) {
    await finaliseDescribedReport(context, jobId, description);
  }
  const { uri, byteLength } = await createBackup(context, password);
  await copyFile(fileURLToPath(uri), outputPath);
  return { byteLength };
}

export async function restoreBackupFile(context: ServiceContext, path: string, password: string): Promise<object> {
  const container = await openContainer(context.device, pathToFileURL(path).href, password);
  const restored = await restoreBackup(context.device, container, { currentContext: context });
  const { jobCount, photoCount, reportCount } = await getDataCounts(restored.context.database);
  return { jobCount, photoCount, reportCount };
}
