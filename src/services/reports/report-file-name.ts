import { buildFileName } from "@/domain/file-name";
import type { Report } from "@/domain/report";
import { i18n } from "@/i18n/i18n";

/** Returns a name such as `Handover document - Boiler swap - 270110-K7Q4.pdf`, in the document language. */
export function getReportFileName(report: Pick<Report, "type" | "docLang" | "jobTitle" | "reportNumber">): string {
  const typeName = i18n.getFixedT(report.docLang, "common")(`reportType.${report.type}`);
  return buildFileName([typeName, report.jobTitle, report.reportNumber], "pdf");
}
