import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ReportContent } from "@/domain/report/report-content";
import { useReportLayout } from "@/hooks/use-report-pages";
import { Icon } from "../ui/icon";
import { Row } from "../ui/row";

interface ReadDocumentRowProps {
  jobId: string;
  content: ReportContent;
  disabled?: boolean;
}

export function ReadDocumentRow({ jobId, content, disabled }: ReadDocumentRowProps): ReactElement {
  const { t } = useTranslation(["reports", "common"]);
  const { data: layout } = useReportLayout(content);
  const pathname = content.signature ? "/job/[jobId]/report/signed" : "/job/[jobId]/report/read";
  return (
    <Row
      title={t("signature.read")}
      titleTone="primary"
      leading={<Icon name="document-text-outline" tone="primary" />}
      value={layout && t("common:counts.pages", { count: layout.pages.length })}
      disabled={disabled}
      onPress={() => router.navigate({ pathname, params: { jobId } })}
    />
  );
}
