import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useJobReports, useShareReport } from "@/hooks/use-archive";
import { RowGroup } from "../ui/card";
import { SectionHeader } from "../ui/section-header";
import { ReportRow } from "./report-row";

/** The job's archived reports, newest first. Renders nothing when there are none. */
export function JobReports({ jobId }: { jobId: string }): ReactElement | null {
  const { t } = useTranslation(["archive", "common"]);
  const { data: reports } = useJobReports(jobId);
  const share = useShareReport();
  if (!reports?.length) {
    return null;
  }
  return (
    <View className="gap-3">
      <SectionHeader title={t("jobReports")} />
      <RowGroup>
        {reports.map((report) => (
          <ReportRow
            key={report.id}
            report={report}
            title={t(`common:reportType.${report.type}`)}
            subtitle={report.reportNumber}
            onShare={share.mutate}
          />
        ))}
      </RowGroup>
    </View>
  );
}
