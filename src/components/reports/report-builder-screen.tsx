import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PendingReport } from "@/domain/report/report-content";
import { useFinaliseReport } from "@/hooks/use-finalise-report";
import { useReportBuilderData } from "@/hooks/use-report-builder";
import { QueryScreen } from "../ui/query-screen";
import { Screen } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { BuilderSteps } from "./builder-steps";
import { FinaliseStep } from "./finalise-step";
import { SetupStep } from "./setup-step";

/** Shows the set-up of a new report, or the last step when the job has a signed report waiting. */
export function ReportBuilderScreen({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation("reports");
  const builderQuery = useReportBuilderData(jobId);
  const finalisation = useFinaliseReport<PendingReport>();

  return (
    <QueryScreen query={builderQuery}>
      {(data) => {
        // Finalising deletes the pending report's row before this screen leaves.
        const signedReport = finalisation.activeReport ?? data.pendingReport;
        return (
          <Screen>
            <ScreenHeader title={t("title")} subtitle={data.job.title} backIcon="close" />
            <BuilderSteps currentStep={signedReport ? "finalise" : "setup"} />
            {signedReport ? (
              <FinaliseStep report={signedReport} finalisation={finalisation} />
            ) : (
              <SetupStep data={data} />
            )}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
