import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Report } from "@/domain/report";
import { useFormatter } from "@/hooks/use-language";
import { IconButton } from "../ui/button";
import { Chip } from "../ui/chip";
import { PressableScale } from "../ui/pressable-scale";
import { Text } from "../ui/text";
import { ReportCover } from "./report-cover";

const COVER_WIDTH = 54;

interface ReportRowProps {
  report: Report;
  title: string;
  subtitle: string;
  onShare: (report: Report) => void;
}

export function ReportRow({ report, title, subtitle, onShare }: ReportRowProps): ReactElement {
  const { t } = useTranslation("archive");
  const { formatRelativeDate } = useFormatter();
  return (
    <View className="flex-row items-center pr-3.5">
      <PressableScale
        onPress={() => router.navigate({ pathname: "/report/[reportId]", params: { reportId: report.id } })}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3.5 pr-2"
      >
        <ReportCover report={report} width={COVER_WIDTH} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {subtitle} · {formatRelativeDate(report.finalisedAt)}
          </Text>
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            {!!report.acceptedAt && <Chip tone="success" icon="checkmark-circle" label={t("signed")} />}
            <Chip label={report.docLang.toUpperCase()} />
          </View>
        </View>
      </PressableScale>
      <IconButton
        icon="share-outline"
        variant="tinted"
        label={t("actions.shareReport", { reportNumber: report.reportNumber })}
        onPress={() => onShare(report)}
      />
    </View>
  );
}
