import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView } from "react-native";
import { Banner } from "../ui/banner";

const NOTICE_STYLES = {
  cancelled: { tone: "muted", icon: "close-circle" },
  refused: { tone: "danger", icon: "alert-circle" },
  pending: { tone: "info", icon: "time" },
  nothingToRestore: { tone: "warning", icon: "search" },
  unreachable: { tone: "warning", icon: "cloud-offline" },
} as const;

/** Explains an outcome that left the app locked. With large text it scrolls, so that the buttons stay on screen. */
export function StoreNotice({ outcome }: { outcome: keyof typeof NOTICE_STYLES }): ReactElement {
  const { t } = useTranslation("purchase");
  const title = t(`notices.${outcome}.title`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <ScrollView alwaysBounceVertical={false} className="max-h-48 grow-0">
      <Banner {...NOTICE_STYLES[outcome]} title={title} message={t(`notices.${outcome}.message`)} />
    </ScrollView>
  );
}
