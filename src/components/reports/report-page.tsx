import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { ScopedTheme } from "uniwind";
import type { ReportLayout } from "@/domain/report/report-layout";
import { useErrorMessage } from "@/hooks/use-language";
import { useReportPageHtml } from "@/hooks/use-report-pages";
import { useDeviceServices } from "@/hooks/use-services";
import { Button } from "../ui/button";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

interface ReportPageProps {
  layout: ReportLayout;
  pageIndex: number;
  width: number;
  height: number;
}

/** One sheet of the preview. It shows the HTML that is printed. */
export function ReportPage({ layout, pageIndex, width, height }: ReportPageProps): ReactElement {
  const { t } = useTranslation(["reports", "common"]);
  const { HtmlViewer } = useDeviceServices();
  const getErrorMessage = useErrorMessage();
  const { data: html, error, refetch } = useReportPageHtml(layout, pageIndex);

  return (
    <ScopedTheme theme="light">
      <View
        role="group"
        aria-label={t("preview.page", { pageNumber: pageIndex + 1, pageCount: layout.pages.length })}
        className="items-center justify-center bg-card"
        style={{ width, height, boxShadow: "0 1px 5px rgba(0, 0, 0, 0.18)" }}
      >
        {html !== undefined && (
          <HtmlViewer html={html} contentWidth={layout.pageSize.width} width={width} height={height} />
        )}
        {html === undefined && !error && (
          <ActivityIndicator aria-label={t("common:loading")} colorClassName="accent-muted" />
        )}
        {error && (
          <View className="max-w-80 items-center gap-3 px-5">
            <Icon name="alert-circle" size={40} tone="danger" />
            <Text variant="secondary" tone="muted" className="text-center">
              {getErrorMessage(error)}
            </Text>
            <Button variant="plain" icon="refresh" label={t("common:actions.retry")} onPress={() => void refetch()} />
          </View>
        )}
      </View>
    </ScopedTheme>
  );
}
