import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../ui/screen";
import { LargeTitleHeader } from "../ui/screen-header";

export function ArchiveScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <LargeTitleHeader title={t("tabs.archive")} />
    </Screen>
  );
}
