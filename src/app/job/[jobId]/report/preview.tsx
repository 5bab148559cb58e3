import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PreviewScreen } from "@/components/reports/preview-screen";
import { PreviewedReportGate } from "@/components/reports/previewed-report-gate";

export default function PreviewRoute(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return <PreviewedReportGate jobId={jobId} screen={PreviewScreen} />;
}
