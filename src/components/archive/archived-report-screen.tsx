import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import type { Report } from "@/domain/report";
import { navigateBack } from "@/hooks/navigation";
import { useDeleteReport, useIsReportFileIntact, useOpenReport, useReport, useShareReport } from "@/hooks/use-archive";
import { showToast } from "@/store/toast-store";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { Icon } from "../ui/icon";
import { PressableScale } from "../ui/pressable-scale";
import { QueryScreen } from "../ui/query-screen";
import { BottomBar, Screen, ScreenScrollView } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { Text } from "../ui/text";
import { ReportCover } from "./report-cover";
import { ReportDetails } from "./report-details";
import { ReportMenu } from "./report-menu";

const COVER_WIDTH = 164;

interface ArchivedReportProps {
  report: Report;
  isNew: boolean;
  isJobHandedOver: boolean;
  onDelete: () => void;
}

function ReportHeadline({ report, isNew, isJobHandedOver }: Omit<ArchivedReportProps, "onDelete">): ReactElement {
  const { t } = useTranslation(["archive", "common"]);
  const newTitle = t(report.type === "handover" && isJobHandedOver ? "finalised.handoverTitle" : "finalised.title");
  const newMessage = t(report.acceptedAt ? "finalised.signedMessage" : "finalised.message", { title: report.jobTitle });
  return (
    <View className="gap-1 px-2 pb-2 pt-1">
      <Text role="heading" variant="title" className="text-center">
        {isNew ? newTitle : report.jobTitle}
      </Text>
      <Text tone="muted" className="text-center">
        {isNew ? newMessage : t(`common:reportType.${report.type}`)}
      </Text>
    </View>
  );
}

function ArchivedReport({ report, isNew, isJobHandedOver, onDelete }: ArchivedReportProps): ReactElement {
  const { t } = useTranslation(["archive", "common"]);
  const isFileIntact = useIsReportFileIntact(report);
  const share = useShareReport();
  const open = useOpenReport();
  const isFileAltered = isFileIntact === false;

  const shareReport = useEffectEvent(() => share.mutate(report));
  useEffect(() => {
    if (isNew) {
      shareReport();
    }
  }, [isNew]);

  return (
    <Screen>
      <ScreenHeader
        backIcon={isNew ? "close" : "back"}
        trailing={<ReportMenu report={report} onOpen={() => open.mutate(report)} onDelete={onDelete} />}
      />
      <ScreenScrollView bottomInset={16}>
        {isFileAltered && (
          <Banner tone="danger" icon="warning" title={t("file.altered")} message={t("file.alteredHelp")} />
        )}
        <PressableScale
          aria-label={t("actions.open")}
          disabled={isFileAltered}
          onPress={() => open.mutate(report)}
          className="mb-1 self-center"
        >
          <ReportCover report={report} width={COVER_WIDTH} />
          {(isNew || !!report.acceptedAt) && !isFileAltered && (
            <Animated.View entering={ZoomIn.delay(150)} style={{ position: "absolute", right: -20, bottom: -10 }}>
              <View className="size-14 items-center justify-center rounded-full border-4 border-background bg-success">
                <Icon name="checkmark-sharp" size={30} tone="inverse" />
              </View>
            </Animated.View>
          )}
        </PressableScale>
        <ReportHeadline report={report} isNew={isNew} isJobHandedOver={isJobHandedOver} />
        <ReportDetails report={report} isFileIntact={isFileIntact} />
      </ScreenScrollView>
      <BottomBar className="flex-row">
        {isNew ? (
          <Button variant="secondary" label={t("common:actions.done")} onPress={navigateBack} className="shrink grow" />
        ) : (
          <Button
            variant="secondary"
            label={t("actions.open")}
            disabled={isFileAltered}
            onPress={() => open.mutate(report)}
            className="shrink grow"
          />
        )}
        <Button
          icon="share-outline"
          label={t("actions.share")}
          disabled={isFileAltered}
          onPress={() => share.mutate(report)}
          className="shrink grow"
        />
      </BottomBar>
    </Screen>
  );
}

interface ArchivedReportScreenProps {
  reportId: string;
  /** The report was finalised a moment ago: the screen confirms that, and opens the share sheet. */
  isNew: boolean;
}

export function ArchivedReportScreen({ reportId, isNew }: ArchivedReportScreenProps): ReactElement {
  const { t } = useTranslation("archive");
  const reportQuery = useReport(reportId);
  const deletion = useDeleteReport(() => {
    showToast({ message: t("delete.done") });
    navigateBack();
  });

  // The row is gone before its files are, and "not found" would show until the screen leaves.
  if (deletion.isPending && reportQuery.data === null) {
    return <Screen>{null}</Screen>;
  }
  return (
    <QueryScreen query={reportQuery}>
      {(data) => <ArchivedReport {...data} isNew={isNew} onDelete={() => deletion.mutate(data.report)} />}
    </QueryScreen>
  );
}
