import { useTranslation } from "react-i18next";
import type { RowSection } from "@/domain/job-form/job-form";
import { useJobFormSession } from "@/hooks/use-job-form";
import { hideToast, showToast, useToastStore } from "@/store/toast-store";

export function useUndoToast(): (message: string, undo: () => void) => void {
  const { t } = useTranslation();
  return (message, undo) => showToast({ message, action: { label: t("actions.undo"), onPress: undo } });
}

export function useRemoveRow(): (section: RowSection, rowId: string) => void {
  const { t } = useTranslation("editor");
  const session = useJobFormSession();
  const showUndoToast = useUndoToast();
  return (section, rowId) => showUndoToast(t(`${section}.removed`), session.removeRow(section, rowId));
}

/**
 * Call it when the editor loses focus: a later Undo would change a form that nothing saves.
 * An error stays, because its Retry may hold the only copy of an edit.
 */
export function hideActionToast(): void {
  const { toast } = useToastStore.getState();
  if (toast?.action && toast.kind !== "error") {
    hideToast();
  }
}
