import { create } from "zustand";
import type { PreparedReport } from "@/domain/report/report-content";
import type { ReportOptions } from "@/domain/report/report-options";

export interface PreviewedReport extends PreparedReport {
  options: ReportOptions;
}

interface ReportBuilderState {
  /** The content that the preview shows. Signing and finalising use this same object, never a newer one. */
  previewedReport: PreviewedReport | null;
}

export const useReportBuilderStore = create<ReportBuilderState>(() => ({ previewedReport: null }));

export function setPreviewedReport(previewedReport: PreviewedReport): void {
  useReportBuilderStore.setState({ previewedReport });
}
