import type { UseQueryResult } from "@tanstack/react-query";
import { getCompany } from "@/db/company";
import { getJobSections } from "@/db/job-sections";
import { getJob } from "@/db/jobs";
import { findPendingReport } from "@/db/pending-reports";
import { listJobPhotos } from "@/db/photos";
import type { Job } from "@/domain/job";
import type { Photo } from "@/domain/photo";
import type { PendingReport } from "@/domain/report/report-content";
import { getDefaultSections, type ReportOptions, type ReportSection } from "@/domain/report/report-options";
import type { Company } from "@/domain/settings";
import type { ServiceContext } from "@/services/service-context";
import { useReportBuilderStore } from "@/store/report-builder-store";
import { useDatabaseQuery } from "./use-database-query";

export interface ReportBuilderData {
  job: Job;
  company: Company;
  photos: Photo[];
  entryCounts: Record<ReportSection, number>;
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

/** The user's choices over the defaults: a handover document with the paper and language of Settings. */
export function useReportOptions(jobId: string, company: Company): ReportOptions {
  const changedOptions = useReportBuilderStore((state) => state.changedOptions[jobId]);
  return {
    type: "handover",
    paper: company.defaultPaper,
    docLang: company.defaultDocLang,
    sections: getDefaultSections("handover"),
    photoIds: null,
    photoSize: "medium",
    closingNote: "",
    ...changedOptions,
  };
}
