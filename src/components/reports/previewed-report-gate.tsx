import { Redirect } from "expo-router";
import type { ComponentType, ReactElement } from "react";
import { useReportBuilderStore, type PreviewedReport } from "@/store/report-builder-store";

interface PreviewedReportGateProps {
  jobId: string;
  screen: ComponentType<{ report: PreviewedReport }>;
}

/** Renders `screen` with the job's previewed report. A link that skips the preview goes to the builder's first step. */
export function PreviewedReportGate({ jobId, screen: ReportScreen }: PreviewedReportGateProps): ReactElement {
  const report = useReportBuilderStore((state) => state.previewedReport);
  if (report?.jobId !== jobId) {
    return <Redirect href={{ pathname: "/job/[jobId]/report", params: { jobId } }} />;
  }
  return <ReportScreen report={report} />;
}
