import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ErrorKey } from "@/domain/job-form/validation";
import { Text } from "../../ui/text";

export function useErrorText(): (messageKey: ErrorKey | undefined) => string | null {
  const { t } = useTranslation(["editor"]);
  return (messageKey) => (messageKey ? t(messageKey) : null);
}

export function ErrorText({ messageKey, className }: { messageKey: ErrorKey; className?: string }): ReactElement {
  const getErrorText = useErrorText();
  return (
    <Text role="alert" variant="caption" tone="danger" className={className}>
      {getErrorText(messageKey)}
    </Text>
  );
}
