import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { Sheet } from "./sheet";
import { Text } from "./text";
import { useDeferredAction } from "./use-deferred-action";

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: "danger" | "primary";
  /** The callback of the render in which the user confirmed. It runs after the sheet has closed. */
  onConfirm: () => void;
  /** Called for both answers. */
  onClose: () => void;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant = "danger",
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const { closeAndRun, onClosed } = useDeferredAction(onClose);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={onClosed}
      title={title}
      footer={
        <>
          <Button variant={variant} label={confirmLabel} onPress={() => closeAndRun(onConfirm)} />
          <Button variant="secondary" label={cancelLabel ?? t("actions.cancel")} onPress={onClose} />
        </>
      }
    >
      <Text tone="muted" className="pb-2">
        {message}
      </Text>
    </Sheet>
  );
}
