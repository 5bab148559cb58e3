import { pathToFileURL } from "node:url";
import sharp from "sharp";
import { insertCustomers } from "@/db/customers";
import { cancelFileDeletions } from "@/db/pending-file-deletions";
import { insertPhotos, listJobPhotos } from "@/db/photos";
import { createId } from "@/services/create-id";
import { createJob } from "@/services/jobs/create-job";
import { getStoredFileUri, stageFile } from "@/services/storage/stored-files";
import { getDemoPhotoPath } from "./test-context";

const FIXTURE_TIME = "2027-01-10T09:32:00.000Z";

export function createTestJob(context, fields = {}) {
  return createJob(context, { title: "Boiler swap", kind: "quick", ...fields });
}

export async function createTestCustomer(context, fields = {}) {
  const customer = {
    id: createId(context.device),
    name: "Harbour Lettings",
    contactPerson: null,
    phone: null,
    email: null,
    address: null,
    externalRef: null,
    createdAt: FIXTURE_TIME,
    updatedAt: FIXTURE_TIME,
    ...fields,
  };
  await context.database.runTransaction((transaction) => insertCustomers(transaction, [customer]));
  return customer;
}

/** Stores a demo photo as the job's last photo, without the photo queue and without changing the job's status. */
export async function createTestPhoto(context, jobId, { name = "boiler-before", ...fields } = {}) {
  const { files } = context.device;
  const sourcePath = getDemoPhotoPath(name);
  const filePath = await stageFile(context, { directory: "photos", extension: "jpg" }, (uri) =>
    files.copyFile(pathToFileURL(sourcePath).href, uri),
  );
  const { width, height } = await sharp(sourcePath).metadata();
  const photo = {
    id: createId(context.device),
    jobId,
    filePath,
    width,
    height,
    sha256: await files.hashFile(getStoredFileUri(context, filePath)),
    takenAt: FIXTURE_TIME,
    addedAt: FIXTURE_TIME,
    note: null,
    sortOrder: (await listJobPhotos(context.database, jobId)).length,
    markup: [],
    pairId: null,
    pairRole: null,
    ...fields,
  };
  await context.database.runTransaction(async (transaction) => {
    await insertPhotos(transaction, [photo]);
    await cancelFileDeletions(transaction, [filePath]);
  });
  return photo;
}
