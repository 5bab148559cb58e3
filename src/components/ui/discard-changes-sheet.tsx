import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "./confirm-sheet";

interface DiscardChangesSheetProps {
  isOpen: boolean;
  /** Runs after the sheet has closed. */
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet({ isOpen, onDiscard, onClose }: DiscardChangesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t("discardChanges.title")}
      message={t("discardChanges.message")}
      confirmLabel={t("discardChanges.confirm")}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
