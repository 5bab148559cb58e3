import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PreviewedReportGate } from "@/components/reports/previewed-report-gate";
import { ReadDocumentScreen } from "@/components/reports/read-document-screen";

export default function ReadDocumentRoute(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return <PreviewedReportGate jobId={jobId} screen={ReadDocumentScreen} />;
}
