import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsLocked } from "@/hooks/use-entitlement";
import { navigateToPurchase } from "@/hooks/use-finalise-report";
import { Banner } from "../ui/banner";

interface LockBannerProps {
  isSigned?: boolean;
  isCompact?: boolean;
}

/** Renders nothing once the app is unlocked. */
export function LockBanner({ isSigned = false, isCompact = false }: LockBannerProps): ReactElement | null {
  const { t } = useTranslation("reports");
  if (!useIsLocked()) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="lock-closed"
      title={t("lock.title")}
      message={isCompact ? undefined : t("lock.message")}
      onPress={() => navigateToPurchase({ isSigned })}
    />
  );
}
