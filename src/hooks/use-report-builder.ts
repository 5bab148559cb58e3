import type { UseQueryResult } from "@tanstack/react-query";
import { getCompany } from "@/db/company";
import { getJobSections } from "@/db/job-sections";
import { getJob } from "@/db/jobs";
import { findPendingReport } from "@/db/pending-reports";
import { listJobPhotos } from "@/db/photos";
import { getReportDraft } from "@/db/report-drafts";
import type { Job } from "@/domain/job";
import type { Photo } from "@/domain/photo";
import type { PendingReport } from "@/domain/report/report-content";
import type { ReportOptions, ReportSection } from "@/domain/report/report-options";
import type { Company } from "@/domain/settings";
import type { ServiceContext } from "@/services/service-context";
import { useDatabaseQuery } from "./use-database-query";

export interface ReportBuilderData {
  job: Job;
  company: Company;
  photos: Photo[];
  entryCounts: Record<ReportSection, number>;
  /** Null until the user changes an option. */
  draftOptions: ReportOptions | null;
  pendingReport: PendingReport | null;
}

async function readBuilderData({ database }: ServiceContext, jobId: string): Promise<ReportBuilderData | null> {
  const job = await getJob(database, jobId);
  if (!job) {
    return null;
  }
  const photos = await listJobPhotos(database, jobId);
  const sections = await getJobSections(database, jobId);
  return {
    job,
    photos,
    company: await getCompany(database),
    draftOptions: await getReportDraft(database, jobId),
    pendingReport: await findPendingReport(database, jobId),
    entryCounts: {
      pairs: photos.filter((photo) => photo.pairRole === "before").length,
      workItems: sections.workItems.length,
      defects: sections.defects.length,
      checklist: sections.checklistItems.length,
      time: sections.timeEntries.length,
      materials: sections.materials.length,
      photos: photos.length,
    },
  };
}

/** The data is null when the job does not exist. */
export function useReportBuilderData(jobId: string): UseQueryResult<ReportBuilderData | null> {
  return useDatabaseQuery(["reportBuilder", jobId], (context) => readBuilderData(context, jobId));
}
