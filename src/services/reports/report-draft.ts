import { upsertReportDraft } from "@/db/report-drafts";
import type { ReportOptions } from "@/domain/report/report-options";
import type { ServiceContext } from "../service-context";

/** The options are not job content, so saving them changes neither the job's status nor its revision. */
export function saveReportDraft(context: ServiceContext, jobId: string, options: ReportOptions): Promise<void> {
  return context.database.runTransaction((transaction) => upsertReportDraft(transaction, jobId, options));
}
