import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LANGUAGE_NAMES } from "@/domain/language";
import type { PendingReport } from "@/domain/report/report-content";
import { useAppMutation } from "@/hooks/use-app-mutation";
import type { Finalisation } from "@/hooks/use-finalise-report";
import { useServiceContext } from "@/hooks/use-services";
import { discardPendingReport } from "@/services/reports/pending-report";
import { Banner } from "../ui/banner";
import { RowGroup } from "../ui/card";
import { ConfirmSheet } from "../ui/confirm-sheet";
import { Icon } from "../ui/icon";
import { Row } from "../ui/row";
import { BottomBar, ScreenScrollView } from "../ui/screen";
import { Text } from "../ui/text";
import { FinaliseButton, FinaliseProgress } from "./finalise-controls";
import { LockBanner } from "./lock-banner";
import { ReadDocumentRow } from "./read-document-row";
import { SignatureCard } from "./signature-card";

interface FinaliseStepProps {
  report: PendingReport;
  finalisation: Finalisation<PendingReport>;
}

/** A signed report that waits: the user finalises it, or discards it on purpose. */
export function FinaliseStep({ report, finalisation }: FinaliseStepProps): ReactElement {
  const { t } = useTranslation(["reports", "common"]);
  const context = useServiceContext();
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const discarding = useAppMutation({ mutationFn: () => discardPendingReport(context, report.jobId) });
  const { content, signerName } = report;
  const isFinalising = finalisation.activeReport !== null;

  return (
    <>
      <ScreenScrollView bottomInset={16}>
        {report.hasJobChanged && (
          <Banner
            tone="warning"
            icon="warning"
            title={t("pending.changedTitle")}
            message={t("pending.changedMessage")}
          />
        )}
        <LockBanner isSigned />
        <SignatureCard report={report} />
        <Text variant="secondary" tone="muted" className="px-4 text-center">
          {t("pending.saved")}
        </Text>
        <RowGroup>
          <Row
            title={t(`common:reportType.${content.type}`)}
            subtitle={`${content.reportNumber} · ${content.paper} · ${LANGUAGE_NAMES[content.docLang]}`}
          />
          <ReadDocumentRow jobId={report.jobId} content={content} disabled={isFinalising} />
        </RowGroup>
        <RowGroup>
          <Row
            title={t("pending.discard")}
            titleTone="danger"
            leading={<Icon name="trash-outline" tone="danger" />}
            hasChevron={false}
            disabled={isFinalising}
            onPress={() => setIsDiscardSheetOpen(true)}
          />
        </RowGroup>
      </ScreenScrollView>
      <BottomBar>
        {isFinalising ? (
          <FinaliseProgress progress={finalisation.progress} onCancel={finalisation.cancel} />
        ) : (
          <FinaliseButton isLocked={finalisation.isLocked} onPress={() => finalisation.start(report)} />
        )}
      </BottomBar>
      <ConfirmSheet
        isOpen={isDiscardSheetOpen}
        title={t("pending.discardTitle")}
        message={t("pending.discardMessage", { signerName })}
        confirmLabel={t("pending.discardConfirm")}
        onConfirm={discarding.mutate}
        onClose={() => setIsDiscardSheetOpen(false)}
      />
    </>
  );
}
