import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { navigateBack } from "@/hooks/navigation";
import { showErrorToast } from "@/hooks/use-app-mutation";
import { useJobForm, useJobFormSession } from "@/hooks/use-job-form";
import { useSaveOnLeave, type SaveJob } from "@/hooks/use-job-saving";
import { isDraftOutdated } from "@/store/job-form-session";
import type { JobFormState } from "@/store/job-form-store";
import { IconButton } from "../../ui/button";
import { ScreenHeader } from "../../ui/screen-header";
import { JobMenuSheet } from "../job-menu-sheet";

function getSaveState(state: JobFormState): "saved" | "saving" | "failed" {
  if (state.hasWriteFailed) {
    return "failed";
  }
  return isDraftOutdated(state) ? "saving" : "saved";
}

interface EditorHeaderProps {
  savedTitle: string;
  isTitleShown: boolean;
  saveJob: SaveJob;
}

export function EditorHeader({ savedTitle, isTitleShown, saveJob }: EditorHeaderProps): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const session = useJobFormSession();
  const title = useJobForm(({ form }) => form.details.title.trim()) || savedTitle;
  const saveState = useJobForm(getSaveState);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useSaveOnLeave(saveJob);

  /** Saves first, so that the delete confirmation counts the rows that were just added. */
  function openMenu(): void {
    Keyboard.dismiss();
    session.saveForm().catch(showErrorToast);
    setIsMenuOpen(true);
  }

  return (
    <>
      <ScreenHeader
        title={isTitleShown ? title : undefined}
        subtitle={t(`saveState.${saveState}`)}
        trailing={<IconButton icon="ellipsis-horizontal" label={t("common:actions.more")} onPress={openMenu} />}
      />
      <JobMenuSheet
        isOpen={isMenuOpen}
        job={{ id: session.jobId, title }}
        onClose={() => setIsMenuOpen(false)}
        onBeforeAction={saveJob}
        onDeleted={navigateBack}
      />
    </>
  );
}
