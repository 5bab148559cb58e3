import { listCustomerSummaries } from "@/db/customers";
import { listJobExportRows, type JobExportRow } from "@/db/job-export";
import { CUSTOMER_FIELD_NAMES } from "@/domain/customer";
import { sortByName, type CustomerSummary } from "@/domain/customer-list";
import { throwIfCancelled, UserError } from "@/domain/errors";
import { buildFileName } from "@/domain/file-name";
import type { LanguageCode } from "@/domain/language";
import { toCalendarDate } from "@/i18n/format";
import { i18n } from "@/i18n/i18n";
import { assertUnlocked } from "../purchase/unlock-gate";
import type { ServiceContext } from "../service-context";
import { createTemporaryFileUri } from "../storage/temporary-files";
import { writeWorkbook, type ExportColumn } from "./write-workbook";

export type ExportKind = "customers" | "jobs";

async function writeCustomerWorkbook(context: ServiceContext, language: LanguageCode): Promise<Uint8Array> {
  const t = i18n.getFixedT(language, ["customers", "common"]);
  const customers = await listCustomerSummaries(context.database);
  if (customers.length === 0) {
    throw new UserError("customers:export.customers.empty");
  }
  const columns: ExportColumn<CustomerSummary>[] = [
    ...CUSTOMER_FIELD_NAMES.map((fieldName) => ({
      header: t(`fields.${fieldName}`),
      type: "text" as const,
      getValue: (customer: CustomerSummary) => customer[fieldName],
    })),
    { header: t("common:tabs.jobs"), type: "number", getValue: (customer) => customer.jobCount },
    { header: t("export.columns.created"), type: "date", getValue: (customer) => customer.createdAt },
  ];
  return writeWorkbook(t("common:tabs.customers"), columns, sortByName(customers, language));
}

async function writeJobWorkbook(context: ServiceContext, language: LanguageCode): Promise<Uint8Array> {
  const t = i18n.getFixedT(language, ["customers", "common"]);
  const jobs = await listJobExportRows(context.database);
  if (jobs.length === 0) {
    throw new UserError("customers:export.jobs.empty");
  }
  const columns: ExportColumn<JobExportRow>[] = [
    { header: t("export.columns.title"), type: "text", getValue: (job) => job.title },
    { header: t("export.columns.customer"), type: "text", getValue: (job) => job.customerName },
    { header: t("export.columns.site"), type: "text", getValue: (job) => job.siteAddress },
    { header: t("export.columns.status"), type: "text", getValue: (job) => t(`common:jobStatus.${job.status}`) },
    { header: t("export.columns.start"), type: "dateTime", getValue: (job) => job.startAt },
    { header: t("export.columns.end"), type: "dateTime", getValue: (job) => job.endAt },
    { header: t("export.columns.created"), type: "date", getValue: (job) => job.createdAt },
    { header: t("export.columns.photos"), type: "number", getValue: (job) => job.photoCount },
    { header: t("export.columns.defects"), type: "number", getValue: (job) => job.defectCount },
    { header: t("export.columns.openDefects"), type: "number", getValue: (job) => job.openDefectCount },
    { header: t("export.columns.timeWorked"), type: "duration", getValue: (job) => job.totalMinutes },
  ];
  return writeWorkbook(t("common:tabs.jobs"), columns, jobs);
}

/** Writes an XLSX file with headers in `language`, and returns its temporary URI. */
export async function exportSpreadsheet(
  context: ServiceContext,
  kind: ExportKind,
  language: LanguageCode,
  signal?: AbortSignal,
): Promise<string> {
  await assertUnlocked(context);
  const bytes = await (kind === "customers" ? writeCustomerWorkbook : writeJobWorkbook)(context, language);
  const title = i18n.getFixedT(language, "common")(`tabs.${kind}`);
  const uri = await createTemporaryFileUri(context.device, buildFileName([title, toCalendarDate(new Date())], "xlsx"));
  await context.device.files.writeBytes(uri, bytes);
  throwIfCancelled(signal);
  return uri;
}
