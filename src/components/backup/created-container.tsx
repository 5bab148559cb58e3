import { useState, type ComponentProps, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { navigateBack } from "@/hooks/navigation";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { useServiceContext } from "@/hooks/use-services";
import { confirmBackupSaved } from "@/services/backup/backup-status";
import type { CreatedContainer } from "@/services/backup/create-container";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { BottomBar, ScreenScrollView } from "../ui/screen";
import { StepHero } from "../ui/step-hero";
import { ContainerFileCard } from "./container-file-card";

interface CreatedProps {
  file: CreatedContainer;
  onShare: () => void;
}

interface CreatedLayoutProps extends ComponentProps<typeof StepHero> {
  file: CreatedContainer;
  children: ReactNode;
}

function CreatedLayout({ file, children, ...hero }: CreatedLayoutProps): ReactElement {
  const { t } = useTranslation("backup");
  return (
    <>
      <ScreenScrollView bottomInset={16}>
        <StepHero {...hero} />
        {file.missingFileCount > 0 && (
          <Banner
            tone="warning"
            icon="warning"
            title={t("create.missingFiles", { count: file.missingFileCount })}
            message={t("create.missingFilesMessage")}
          />
        )}
        <ContainerFileCard file={file} />
      </ScreenScrollView>
      <BottomBar>{children}</BottomBar>
    </>
  );
}

function FinishedActions({ onShare }: Pick<CreatedProps, "onShare">): ReactElement {
  const { t } = useTranslation(["backup", "common"]);
  return (
    <>
      <Button label={t("common:actions.done")} onPress={navigateBack} />
      <Button variant="secondary" icon="share-outline" label={t("create.shareAgain")} onPress={onShare} />
    </>
  );
}

/** The share sheet does not report a cancellation, so only the user's answer marks the backup as saved. */
export function CreatedBackup({ file, onShare }: CreatedProps): ReactElement {
  const { t } = useTranslation("backup");
  const context = useServiceContext();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const confirmation = useAppMutation({
    mutationFn: () => confirmBackupSaved(context, file.createdAt),
    onSuccess: () => setIsConfirmed(true),
  });

  return isConfirmed ? (
    <CreatedLayout
      file={file}
      icon="shield-checkmark"
      tone="success"
      title={t("overview.upToDate")}
      message={t("create.backup.savedMessage")}
    >
      <FinishedActions onShare={onShare} />
    </CreatedLayout>
  ) : (
    <CreatedLayout
      file={file}
      icon="cloud-upload"
      tone="info"
      title={t("create.backup.question")}
      message={t("create.backup.questionMessage")}
    >
      <Button label={t("create.backup.yes")} onPress={() => confirmation.mutate()} />
      <Button variant="secondary" icon="share-outline" label={t("create.backup.notYet")} onPress={onShare} />
    </CreatedLayout>
  );
}

export function CreatedPackage({ file, onShare }: CreatedProps): ReactElement {
  const { t } = useTranslation("backup");
  return (
    <CreatedLayout
      file={file}
      icon="checkmark-circle"
      tone="success"
      title={t("create.package.ready")}
      message={t("create.package.readyMessage")}
    >
      <FinishedActions onShare={onShare} />
    </CreatedLayout>
  );
}
