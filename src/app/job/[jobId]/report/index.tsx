import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ReportBuilderScreen } from "@/components/reports/report-builder-screen";

export default function ReportBuilderRoute(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return <ReportBuilderScreen jobId={jobId} />;
}
