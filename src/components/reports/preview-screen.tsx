import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { useFinaliseReport } from "@/hooks/use-finalise-report";
import { useErrorMessage } from "@/hooks/use-language";
import { useReportImageWarmUp, useReportLayout } from "@/hooks/use-report-pages";
import { useServiceContext } from "@/hooks/use-services";
import { prepareReport } from "@/services/reports/prepare-report";
import type { PreviewedReport } from "@/store/report-builder-store";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { BottomBar, Screen } from "../ui/screen";
import { BuilderSteps } from "./builder-steps";
import { DocumentViewer } from "./document-viewer";
import { FinaliseButton, FinaliseProgress } from "./finalise-controls";
import { LockBanner } from "./lock-banner";

const SECONDARY_ACTION_CLASSES = "-my-1.5";

function PreviewActions({ report }: { report: PreviewedReport }): ReactElement {
  const { t } = useTranslation(["reports", "common"]);
  const context = useServiceContext();
  const getErrorMessage = useErrorMessage();
  const { data: layout } = useReportLayout(report.content);
  const imageWarmUp = useReportImageWarmUp(layout);
  const finalisation = useFinaliseReport(() => router.dismiss());
  const workReport = useAppMutation({
    mutationFn: () => prepareReport(context, report.jobId, { ...report.options, type: "work" }),
    onSuccess: (prepared) => finalisation.start(prepared),
  });

  function collectSignature(): void {
    router.navigate({ pathname: "/job/[jobId]/report/sign", params: { jobId: report.jobId } });
  }

  if (finalisation.activeReport) {
    return <FinaliseProgress progress={finalisation.progress} onCancel={finalisation.cancel} />;
  }
  // A report with a photo that cannot be printed must not be signed: it could never be finalised.
  if (imageWarmUp.error) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={getErrorMessage(imageWarmUp.error)}
        action={{ label: t("common:actions.retry"), onPress: () => void imageWarmUp.refetch() }}
      />
    );
  }
  return (
    <>
      <LockBanner isCompact />
      {report.content.type === "handover" ? (
        <>
          <Button icon="create" label={t("preview.collectAcceptance")} disabled={!layout} onPress={collectSignature} />
          <Button
            variant="plain"
            label={t("preview.sendAsWorkReport")}
            disabled={!layout}
            isLoading={workReport.isPending}
            onPress={workReport.mutate}
            className={SECONDARY_ACTION_CLASSES}
          />
        </>
      ) : (
        <>
          <FinaliseButton
            isLocked={finalisation.isLocked}
            disabled={!layout}
            onPress={() => finalisation.start(report)}
          />
          <Button
            variant="plain"
            label={t("preview.addSignature")}
            disabled={!layout}
            onPress={collectSignature}
            className={SECONDARY_ACTION_CLASSES}
          />
        </>
      )}
    </>
  );
}

export function PreviewScreen({ report }: { report: PreviewedReport }): ReactElement {
  const { t } = useTranslation("reports");
  return (
    <Screen>
      <DocumentViewer title={t("preview.title")} content={report.content}>
        <BuilderSteps currentStep="preview" />
      </DocumentViewer>
      <BottomBar>
        <PreviewActions report={report} />
      </BottomBar>
    </Screen>
  );
}
