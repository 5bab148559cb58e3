import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ArchivedReportScreen } from "@/components/archive/archived-report-screen";

export default function ArchivedReportRoute(): ReactElement {
  const { reportId, source } = useLocalSearchParams<{ reportId: string; source?: "builder" }>();
  return <ArchivedReportScreen reportId={reportId} isNew={source === "builder"} />;
}
