import { usePreventRemove } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useErrorMessage } from "@/hooks/use-language";
import type { PhotoEdits } from "@/hooks/use-photo-edits";
import { Banner } from "../ui/banner";
import { ConfirmSheet } from "../ui/confirm-sheet";

/** Shows a failed save with Retry, and asks before the user leaves with edits that are not saved. */
export function UnsavedEditsGuard({ edits }: { edits: PhotoEdits }): ReactElement {
  const { t } = useTranslation(["markup", "common"]);
  const getMessage = useErrorMessage();
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);

  usePreventRemove(edits.saveError !== null, ({ repeat }) => setBlockedNavigation({ repeat }));

  return (
    <>
      {edits.saveError && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t("saveFailed.title")}
          message={getMessage(edits.saveError)}
          action={{ label: t("common:actions.retry"), onPress: () => void edits.saveEdits() }}
        />
      )}
      <ConfirmSheet
        isOpen={blockedNavigation !== null}
        title={t("common:discardChanges.title")}
        message={t("saveFailed.discardMessage")}
        confirmLabel={t("common:discardChanges.confirm")}
        onConfirm={() => {
          edits.discardEdits();
          blockedNavigation?.repeat();
        }}
        onClose={() => setBlockedNavigation(null)}
      />
    </>
  );
}
