import { create } from "zustand";
import type { PreparedReport } from "@/domain/report/report-content";
import type { ReportOptions } from "@/domain/report/report-options";

export interface PreviewedReport extends PreparedReport {
  options: ReportOptions;
}

interface ReportBuilderState {
  /** The options that the user changed, by job id. They outlive the builder, so leaving it loses no closing note. */
  changedOptions: Record<string, Partial<ReportOptions> | undefined>;
  /** The content that the preview shows. Signing and finalising use this same object, never a newer one. */
  previewedReport: PreviewedReport | null;
}

export const useReportBuilderStore = create<ReportBuilderState>(() => ({ changedOptions: {}, previewedReport: null }));

export function changeReportOptions(jobId: string, changes: Partial<ReportOptions>): void {
  useReportBuilderStore.setState(({ changedOptions }) => ({
    changedOptions: { ...changedOptions, [jobId]: { ...changedOptions[jobId], ...changes } },
  }));
}

export function resetReportOptions(jobId: string): void {
  useReportBuilderStore.setState(({ changedOptions }) => ({
    changedOptions: { ...changedOptions, [jobId]: undefined },
  }));
}

export function setPreviewedReport(previewedReport: PreviewedReport): void {
  useReportBuilderStore.setState({ previewedReport });
}
