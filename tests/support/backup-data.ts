import sharp from "sharp";
import { updateCompany } from "@/db/company";
import { replaceJobSections } from "@/db/job-sections";
import { updateJob } from "@/db/jobs";
import { SCHEMA_VERSION } from "@/db/migrations/migrate";
import { cancelFileDeletions } from "@/db/pending-file-deletions";
import { insertPendingShot } from "@/db/pending-photos";
import { insertPhotos } from "@/db/photos";
import { listReferencedPaths, readAllRows } from "@/db/records";
import { insertReport } from "@/db/reports";
import { getRecordTables } from "@/domain/backup/container-tables";
import { getDefaultSections } from "@/domain/report/report-options";
import { createId } from "@/services/create-id";
import { loadJobForm, saveDraft } from "@/services/jobs/drafts";
import { deletePhotos } from "@/services/photos/delete-photos";
import { signReport } from "@/services/reports/pending-report";
import { prepareReport } from "@/services/reports/prepare-report";
import { saveReportDraft } from "@/services/reports/report-draft";
import { getStoredFileUri, stageFile } from "@/services/storage/stored-files";
import { createTestCustomer, createTestJob } from "./fixtures";

const TIME = "2025-01-10T09:32:00.000Z";
const ARROW = { type: "arrow", color: "red", start: { x: 0.1, y: 0.2 }, end: { x: 0.7, y: 0.6 } };

function drawImage(format, background) {
  return sharp({ create: { width: 8, height: 6, channels: 3, background } })
    .toFormat(format)
    .toBuffer();
}

async function storeFile(context, directory, extension, bytes) {
  const path = await stageFile(context, { directory, extension }, (uri) => context.device.files.writeBytes(uri, bytes));
  await context.database.runTransaction((transaction) => cancelFileDeletions(transaction, [path]));
  return path;
}

/** Adds a photo whose file is `bytes`, by default an 8x6 JPEG. */
export async function createSmallPhoto(context, jobId, { bytes = null, ...fields } = {}) {
  const content = bytes ?? (await drawImage("jpeg", "steelblue"));
  const photo = {
    id: createId(context.device),
    jobId,
    filePath: await storeFile(context, "photos", "jpg", content),
    width: 8,
    height: 6,
    sha256: await context.device.crypto.hashBytes(content),
    takenAt: TIME,
    addedAt: TIME,
    note: null,
    sortOrder: 0,
    markup: [],
    pairId: null,
    pairRole: null,
    ...fields,
  };
  await context.database.runTransaction((transaction) => insertPhotos(transaction, [photo]));
  return photo;
}

/** Archives a signed report without printing it. */
export async function createSmallReport(context, jobId, fields = {}) {
  const pdfBytes = new TextEncoder().encode("%PDF-1.4\n%%EOF\n");
  const report = {
    id: createId(context.device),
    jobId,
    reportNumber: "270110-K7Q4",
    type: "handover",
    paper: "A4",
    docLang: "en",
    jobTitle: "Boiler swap",
    customerName: "Harbour Lettings",
    pdfPath: await storeFile(context, "reports", "pdf", pdfBytes),
    coverPath: await storeFile(context, "covers", "jpg", await drawImage("jpeg", "tan")),
    pageCount: 1,
    byteLength: pdfBytes.byteLength,
    sha256: await context.device.crypto.hashBytes(pdfBytes),
    signerName: "Priya Nair",
    signaturePngPath: await storeFile(context, "signatures", "png", await drawImage("png", "navy")),
    acceptedAt: TIME,
    finalisedAt: TIME,
    ...fields,
  };
  await context.database.runTransaction((transaction) => insertReport(transaction, report));
  return report;
}

/** Creates "Boiler swap" with a row in every table of a package: a pair, markup, a defect photo and a report. */
export async function createCompleteJob(context) {
  const createRowId = () => createId(context.device);
  const customer = await createTestCustomer(context, { phone: "0117 496 0001" });
  const job = await createTestJob(context, { kind: "worksheet", customerId: customer.id, siteAddress: "Fő utca 8" });
  const pairId = createRowId();
  const beforePhoto = await createSmallPhoto(context, job.id, { pairId, pairRole: "before", markup: [ARROW] });
  const afterPhoto = await createSmallPhoto(context, job.id, {
    pairId,
    pairRole: "after",
    sortOrder: 1,
    note: "Új 🔧",
  });
  const defect = {
    id: createRowId(),
    defectNumber: 1,
    description: "Flue seal is cracked",
    severity: "high",
    photoIds: [afterPhoto.id],
    resolved: false,
    location: "Kitchen",
    dueDate: "2027-02-01",
    isOutOfScope: false,
  };
  await context.database.runTransaction(async (transaction) => {
    await updateJob(transaction, { ...job, lat: 51.45451234567891, lng: -2.58791, startAt: TIME, nextDefectNumber: 2 });
    await replaceJobSections(transaction, job.id, {
      workItems: [{ id: createRowId(), description: "Fit boiler", done: true }],
      defects: [defect],
      checklistItems: [{ id: createRowId(), label: "Gas test", checked: false }],
      timeEntries: [{ id: createRowId(), date: "2027-01-10", minutes: 90, note: null }],
      materials: [{ id: createRowId(), name: "Copper pipe", quantity: 2.5, unit: "m" }],
    });
  });
  return { customer, job, beforePhoto, afterPhoto, report: await createSmallReport(context, job.id) };
}

/** Adds "Roof check" with a draft, a queued camera shot, and a signed report that still uses a deleted photo. */
export async function createUnfinishedJob(context) {
  const job = await createTestJob(context, { title: "Roof check" });
  const photo = await createSmallPhoto(context, job.id, { markup: [ARROW] });
  const options = {
    type: "handover",
    paper: "A4",
    docLang: "de",
    sections: getDefaultSections("handover"),
    excludedPhotoIds: [],
    photoSize: "medium",
    closingNote: "",
  };
  await saveReportDraft(context, job.id, options);
  await signReport(context, await prepareReport(context, job.id, options), {
    signerName: "Jo Weber",
    remarks: "",
    signaturePng: await drawImage("png", "black"),
  });
  await deletePhotos(context, [photo.id]);
  const { form } = await loadJobForm(context, job.id);
  await saveDraft(context, job.id, {
    form: { ...form, details: { ...form.details, siteAddress: "Mill La" } },
    sheet: null,
  });
  const filePath = await storeFile(context, "captures", "jpg", await drawImage("jpeg", "olive"));
  const shot = { id: createId(context.device), jobId: job.id, filePath, takenAt: TIME, beforePhotoId: null };
  await context.database.runTransaction((transaction) => insertPendingShot(transaction, shot));
  return job;
}

/** Puts a row in every table of a backup, and a file in every directory. */
export async function fillEveryTable(context) {
  const company = {
    name: "Northgate Heating",
    addressLines: ["4 Mill Lane", "Bristol"],
    logoPath: await storeFile(context, "logos", "png", await drawImage("png", "orange")),
    logoWidth: 8,
    logoHeight: 6,
    contractorName: "Sam Carter",
    contractorSignaturePath: await storeFile(context, "signatures", "png", await drawImage("png", "gray")),
  };
  await context.database.runTransaction((transaction) => updateCompany(transaction, company));
  await createUnfinishedJob(context);
  return createCompleteJob(context);
}

/** Returns every row of a backup's tables, and the SHA-256 of every file that they reference. */
export async function readAllData(context) {
  const tables = getRecordTables("backup", SCHEMA_VERSION);
  const hashes = {};
  for (const path of await listReferencedPaths(context.database, { tables, jobId: null })) {
    hashes[path] = await context.device.files.hashFile(getStoredFileUri(context, path));
  }
  return { rows: await readAllRows(context.database, tables), hashes };
}
