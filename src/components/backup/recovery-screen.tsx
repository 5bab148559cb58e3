import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform } from "react-native";
import { usePickedContainer, type PickedContainer } from "@/hooks/use-picked-container";
import type { ContainerFile } from "@/services/backup/container-file";
import type { RecoveryReason } from "@/services/storage/start-app";
import { EmptyState } from "../ui/empty-state";
import { Screen } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { Text } from "../ui/text";
import { ChooseFileBar } from "./choose-file-bar";
import { PasswordStep } from "./password-step";
import { RestoreStep } from "./restore-step";

function FileStep({ picked, file }: { picked: PickedContainer; file: ContainerFile }): ReactElement {
  const { t } = useTranslation("backup");
  if (!picked.container) {
    return <PasswordStep file={file} onOpened={picked.setContainer} onChooseAnother={picked.pick} />;
  }
  if (picked.container.manifest.kind === "backup") {
    return <RestoreStep container={picked.container} isUnexpected={false} onChooseAnother={picked.pick} />;
  }
  return (
    <>
      <EmptyState icon="cube" tone="info" title={t("errors.isPackage")} message={t("recovery.isPackageMessage")} />
      <ChooseFileBar picked={picked} label={t("open.chooseAnother")} />
    </>
  );
}

/** Replaces the whole app when its data does not open, so it has no router and no database. */
export function RecoveryScreen({ reason }: { reason: RecoveryReason }): ReactElement {
  const { t } = useTranslation("backup");
  const picked = usePickedContainer();
  const { file, clear } = picked;

  // Without a router, Android's back button would leave the app from the password and review steps.
  useEffect(() => {
    if (!file || Platform.OS !== "android") {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      clear();
      return true;
    });
    return () => subscription.remove();
  }, [file, clear]);

  if (file) {
    return (
      <Screen>
        <ScreenHeader title={t("open.backup.title")} onBack={clear} />
        <FileStep picked={picked} file={file} />
      </Screen>
    );
  }
  return (
    <Screen>
      <EmptyState
        icon={reason === "keyMissing" ? "key" : "warning"}
        tone="warning"
        title={t(`recovery.${reason}.title`)}
        message={t(`recovery.${reason}.message`)}
      >
        <Text variant="secondary" tone="muted" className="text-center">
          {t(`recovery.${reason}.hint`)}
        </Text>
      </EmptyState>
      <ChooseFileBar picked={picked} label={t("open.backup.choose")} />
    </Screen>
  );
}
