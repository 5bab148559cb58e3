import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { toDataCounts } from "@/db/data-counts";
import { usePackageImport } from "@/hooks/use-backup";
import { useFormatter } from "@/hooks/use-language";
import type { OpenedContainer } from "@/services/backup/open-container";
import { Banner } from "../ui/banner";
import { DelayedButton } from "../ui/delayed-button";
import { ScreenScrollView } from "../ui/screen";
import { StepHero } from "../ui/step-hero";
import { CountTable } from "./count-table";
import { ReadTaskBar } from "./task-bar";

interface ImportStepProps {
  container: OpenedContainer;
  /** The user set out to restore a backup. */
  isUnexpected: boolean;
  onChooseAnother: () => void;
}

export function ImportStep({ container, isUnexpected, onChooseAnother }: ImportStepProps): ReactElement {
  const { t } = useTranslation("backup");
  const { formatDateTime } = useFormatter();
  const task = usePackageImport(container);
  const { createdAt, rowCounts } = container.manifest;

  return (
    <>
      <ScreenScrollView bottomInset={16}>
        {isUnexpected && (
          <Banner
            tone="info"
            icon="information-circle"
            title={t("errors.isPackage")}
            message={t("import.isPackageMessage")}
          />
        )}
        <StepHero
          icon="cube"
          tone="success"
          title={t("import.heading")}
          message={t("open.madeAt", { date: formatDateTime(createdAt) })}
        />
        <CountTable columns={[{ title: t("create.package.title"), counts: toDataCounts(rowCounts) }]} />
        <Banner
          tone="success"
          icon="checkmark-circle"
          title={t("import.safeTitle")}
          message={t("import.safeMessage")}
        />
      </ScreenScrollView>
      <ReadTaskBar task={task} onChooseAnother={onChooseAnother}>
        <DelayedButton label={t("import.action")} onPress={() => task.start()} />
      </ReadTaskBar>
    </>
  );
}
