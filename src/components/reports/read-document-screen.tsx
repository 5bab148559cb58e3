import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { addSignatureBlock, type PreparedReport, type ReportContent } from "@/domain/report/report-content";
import { navigateBack } from "@/hooks/navigation";
import { usePendingReport } from "@/hooks/use-pending-report";
import { Button } from "../ui/button";
import { QueryScreen } from "../ui/query-screen";
import { BottomBar, Screen } from "../ui/screen";
import { CustomerScope } from "./customer-scope";
import { DocumentViewer } from "./document-viewer";

function DocumentReader({ content }: { content: ReportContent }): ReactElement {
  const { t } = useTranslation(["reports", "common"]);
  return (
    <Screen>
      <DocumentViewer title={t("preview.document")} content={content} />
      <BottomBar>
        <Button label={t("common:actions.done")} onPress={navigateBack} />
      </BottomBar>
    </Screen>
  );
}

/** The document as the customer reads it before signing. */
export function ReadDocumentScreen({ report }: { report: PreparedReport }): ReactElement {
  return (
    <CustomerScope language={report.content.docLang}>
      <DocumentReader content={addSignatureBlock(report.content)} />
    </CustomerScope>
  );
}

/** The job's signed report, exactly as Finalise will print it. */
export function SignedDocumentScreen({ jobId }: { jobId: string }): ReactElement {
  const pendingReportQuery = usePendingReport(jobId);
  return <QueryScreen query={pendingReportQuery}>{({ content }) => <DocumentReader content={content} />}</QueryScreen>;
}
