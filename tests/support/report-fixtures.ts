import { PDFDocument } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { replaceJobSections } from "@/db/job-sections";
import { getDefaultSections } from "@/domain/report/report-options";
import { createId } from "@/services/create-id";
import { signReport } from "@/services/reports/pending-report";
import { prepareReport } from "@/services/reports/prepare-report";
import { createTemporaryFileUri } from "@/services/storage/temporary-files";

const DEFECT_DEFAULTS = {
  description: "Cracked plaster",
  severity: "medium",
  photoIds: [],
  resolved: false,
  location: null,
  dueDate: null,
  isOutOfScope: false,
};

/** Replaces the job's sections. Ids, defect numbers and the other fields of a defect have defaults. */
export function setJobSections(context, jobId, sections) {
  const addIds = (items = []) => items.map((item) => ({ id: createId(context.device), ...item }));
  return context.database.runTransaction((transaction) =>
    replaceJobSections(transaction, jobId, {
      workItems: addIds(sections.workItems),
      defects: addIds(sections.defects).map((item, index) => ({
        ...DEFECT_DEFAULTS,
        defectNumber: index + 1,
        ...item,
      })),
      checklistItems: addIds(sections.checklistItems),
      timeEntries: addIds(sections.timeEntries),
      materials: addIds(sections.materials),
    }),
  );
}

export function prepareTestReport(context, jobId, { type = "handover", ...options } = {}) {
  const defaults = { paper: "A4", docLang: "en", excludedPhotoIds: [], photoSize: "medium", closingNote: "" };
  return prepareReport(context, jobId, { type, sections: getDefaultSections(type), ...defaults, ...options });
}

export async function createTestPng() {
  const image = sharp({ create: { width: 90, height: 30, channels: 4, background: "#14213D" } });
  return new Uint8Array(await image.png().toBuffer());
}

export async function signTestReport(context, prepared, signing = {}) {
  const defaults = { signerName: "Alex Morgan", remarks: "", signaturePng: await createTestPng() };
  return signReport(context, prepared, { ...defaults, ...signing });
}

/** Replaces Chromium with a printer of blank pages, as many as `getPageCount(requestedCount)` resolves to. */
export function installBlankPrinter({ device }, getPageCount = (requestedCount) => requestedCount) {
  const printHtml = jest.fn(async (html) => {
    const pdf = await PDFDocument.create();
    const pageCount = await getPageCount(html.split("<section>").length - 1);
    Array.from({ length: pageCount }, () => pdf.addPage());
    const uri = await createTemporaryFileUri(device, "print.pdf");
    await device.files.writeBytes(uri, await pdf.save({ addDefaultPage: false }));
    return uri;
  });
  device.printer = { printHtml };
  return printHtml;
}
