import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { toDataCounts, type DataCounts } from "@/db/data-counts";
import { useDataCounts, useHasWorkAfter, useRestore } from "@/hooks/use-backup";
import { useFormatter } from "@/hooks/use-language";
import { useOptionalServiceContext } from "@/hooks/use-services";
import type { OpenedContainer } from "@/services/backup/open-container";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { ConfirmSheet } from "../ui/confirm-sheet";
import { ScreenScrollView } from "../ui/screen";
import { StepHero } from "../ui/step-hero";
import { CountTable } from "./count-table";
import { ReadTaskBar } from "./task-bar";

interface RestoreStepProps {
  container: OpenedContainer;
  /** The user set out to import a package. */
  isUnexpected: boolean;
  onChooseAnother: () => void;
}

function CountComparison({ backupCounts }: { backupCounts: DataCounts }): ReactElement {
  const { t } = useTranslation("backup");
  const { data: phoneCounts } = useDataCounts();
  return (
    <CountTable
      columns={[
        { title: t("restore.inBackup"), counts: backupCounts },
        { title: t("restore.onPhone"), counts: phoneCounts },
      ]}
    />
  );
}

function NewerWorkWarning({ backupCreatedAt }: { backupCreatedAt: string }): ReactElement | null {
  const { t } = useTranslation("backup");
  const { data: hasNewerWork } = useHasWorkAfter(backupCreatedAt);
  return hasNewerWork ? (
    <Banner tone="danger" icon="time" title={t("restore.newerWorkTitle")} message={t("restore.newerWorkMessage")} />
  ) : null;
}

export function RestoreStep({ container, isUnexpected, onChooseAnother }: RestoreStepProps): ReactElement {
  const { t } = useTranslation("backup");
  const { formatDateTime } = useFormatter();
  const hasOpenData = useOptionalServiceContext() !== null;
  const task = useRestore(container);
  const [isConfirming, setIsConfirming] = useState(false);
  const backupCounts = toDataCounts(container.manifest.rowCounts);

  return (
    <>
      <ScreenScrollView bottomInset={16}>
        {isUnexpected && (
          <Banner
            tone="info"
            icon="information-circle"
            title={t("errors.isBackup")}
            message={t("restore.isBackupMessage")}
          />
        )}
        <StepHero
          icon="lock-open"
          tone="success"
          title={t("restore.heading")}
          message={t("open.madeAt", { date: formatDateTime(container.manifest.createdAt) })}
        />
        {hasOpenData ? (
          <>
            <NewerWorkWarning backupCreatedAt={container.manifest.createdAt} />
            <CountComparison backupCounts={backupCounts} />
          </>
        ) : (
          <CountTable columns={[{ title: t("restore.inBackup"), counts: backupCounts }]} />
        )}
        <Banner tone="warning" icon="warning" title={t("restore.replaceTitle")} message={t("restore.replaceMessage")} />
      </ScreenScrollView>
      <ReadTaskBar task={task} onChooseAnother={onChooseAnother}>
        <Button label={t("restore.action")} onPress={() => setIsConfirming(true)} />
      </ReadTaskBar>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t("restore.confirmTitle")}
        message={t("restore.confirmMessage")}
        confirmLabel={t("restore.confirm")}
        onConfirm={() => task.start()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
