import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PreviewedReportGate } from "@/components/reports/previewed-report-gate";
import { SignatureScreen } from "@/components/reports/signature-screen";

export default function SignatureRoute(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return <PreviewedReportGate jobId={jobId} screen={SignatureScreen} />;
}
