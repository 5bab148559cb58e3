import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "@/hooks/use-language";
import { usePendingReport } from "@/hooks/use-pending-report";
import { Banner } from "../ui/banner";

interface PendingReportBannerProps {
  jobId: string;
  onPress: () => void;
}

/** Says that a signed report waits to be finalised. Renders nothing when the job has none. */
export function PendingReportBanner({ jobId, onPress }: PendingReportBannerProps): ReactElement | null {
  const { t } = useTranslation("reports");
  const { formatDateTime } = useFormatter();
  const { data: report } = usePendingReport(jobId);
  if (!report) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="ribbon"
      title={t("pending.title")}
      message={`${report.signerName} · ${formatDateTime(report.signedAt)}`}
      onPress={onPress}
    />
  );
}
