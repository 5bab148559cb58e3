import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RecoveryReason } from "@/services/storage/start-app";
import { EmptyState } from "../ui/empty-state";
import { Screen } from "../ui/screen";

export function RecoveryScreen({ reason }: { reason: RecoveryReason }): ReactElement {
  const { t } = useTranslation("backup");
  return (
    <Screen>
      <EmptyState icon="key" tone="warning" title={t("recovery.title")} message={t(`recovery.${reason}`)} />
    </Screen>
  );
}
