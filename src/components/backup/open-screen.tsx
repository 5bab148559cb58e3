import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ContainerKind } from "@/domain/backup/container-format";
import { usePickedContainer, type PickedContainer } from "@/hooks/use-picked-container";
import { EmptyState } from "../ui/empty-state";
import { Screen } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { ChooseFileBar } from "./choose-file-bar";
import { ImportStep } from "./import-step";
import { PasswordStep } from "./password-step";
import { RestoreStep } from "./restore-step";

interface OpenScreenProps {
  /** What the user set out to open. A file of the other kind leads to its own action. */
  expectedKind: ContainerKind;
}

function CurrentStep({ picked, expectedKind }: OpenScreenProps & { picked: PickedContainer }): ReactElement {
  const { t } = useTranslation("backup");
  const { file, container } = picked;
  if (container) {
    const Step = container.manifest.kind === "backup" ? RestoreStep : ImportStep;
    return (
      <Step
        container={container}
        isUnexpected={container.manifest.kind !== expectedKind}
        onChooseAnother={picked.pick}
      />
    );
  }
  if (file) {
    return <PasswordStep file={file} onOpened={picked.setContainer} onChooseAnother={picked.pick} />;
  }
  return (
    <>
      <EmptyState
        icon={expectedKind === "backup" ? "arrow-undo" : "download"}
        tone="success"
        title={t(`open.${expectedKind}.heading`)}
        message={t(`open.${expectedKind}.message`)}
      />
      <ChooseFileBar picked={picked} label={t(`open.${expectedKind}.choose`)} />
    </>
  );
}

export function OpenScreen({ expectedKind }: OpenScreenProps): ReactElement {
  const { t } = useTranslation("backup");
  const picked = usePickedContainer();
  return (
    <Screen>
      <ScreenHeader title={t(`open.${picked.container?.manifest.kind ?? expectedKind}.title`)} />
      <CurrentStep picked={picked} expectedKind={expectedKind} />
    </Screen>
  );
}
