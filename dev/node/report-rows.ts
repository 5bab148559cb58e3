import { insertReport } from "@/db/reports";
import type { Report } from "@/domain/report";
import type { ServiceContext } from "@/services/service-context";

const NEWEST_REPORT_TIME = Date.parse("2027-01-10T15:42:00.000Z");
const REPORT_INTERVAL_MS = 6 * 60 * 60 * 1000;

/** A signed handover document, unless `fields` says otherwise. No file exists at its path. */
export function buildReportRow(fields: Partial<Report> & Pick<Report, "id">): Report {
  const finalisedAt = new Date(NEWEST_REPORT_TIME).toISOString();
  return {
    jobId: null,
    reportNumber: "270110-K7Q4",
    type: "handover",
    paper: "A4",
    docLang: "en",
    jobTitle: "Boiler swap",
    customerName: "Harbour Lettings",
    pdfPath: `reports/${fields.id}.pdf`,
    coverPath: null,
    pageCount: 4,
    byteLength: 1_100_000,
    sha256: "0".repeat(64),
    signerName: "Alex Morgan",
    signaturePngPath: null,
    acceptedAt: finalisedAt,
    finalisedAt,
    ...fields,
  };
}

/** Inserts reports titled "Job 1" (the newest) to "Job <reportCount>", without files. */
export function insertReportRows({ database }: ServiceContext, reportCount: number): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (let index = 0; index < reportCount; index += 1) {
      const finalisedAt = new Date(NEWEST_REPORT_TIME - index * REPORT_INTERVAL_MS).toISOString();
      await insertReport(
        transaction,
        buildReportRow({ id: `report${index}`, jobTitle: `Job ${index + 1}`, finalisedAt }),
      );
    }
  });
}
