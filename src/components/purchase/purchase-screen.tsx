import { Stack } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { navigateBack } from "@/hooks/navigation";
import { useEntitlement } from "@/hooks/use-entitlement";
import { usePurchase } from "@/hooks/use-purchase";
import { isUnlockOutcome } from "@/services/purchase/purchase";
import { showToast } from "@/store/toast-store";
import { AppIcon } from "../ui/app-icon";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { RowGroup } from "../ui/card";
import { Icon } from "../ui/icon";
import { QueryScreen } from "../ui/query-screen";
import { Row } from "../ui/row";
import { BottomBar, Screen, ScreenScrollView } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { Text } from "../ui/text";
import { useIsWindowShort } from "../ui/use-is-window-short";
import { PurchaseActions } from "./purchase-actions";
import { StoreNotice } from "./store-notice";

const FEATURES = [
  { name: "reports", icon: "ribbon", tone: "primary" },
  { name: "export", icon: "grid", tone: "info" },
  { name: "backups", icon: "lock-closed", tone: "success" },
] as const;

interface PurchaseScreenProps {
  /** The user came from a signed report that waits to be finalised. */
  hasSignedReport: boolean;
}

function PurchaseContent({ hasSignedReport, isLocked }: PurchaseScreenProps & { isLocked: boolean }): ReactElement {
  const { t } = useTranslation(["purchase", "common"]);
  const purchase = usePurchase(isLocked);
  const { outcome } = purchase;
  const isWindowShort = useIsWindowShort();
  const [wasLocked, setWasLocked] = useState(isLocked);
  if (isLocked && !wasLocked) {
    setWasLocked(true);
  }
  // Follows the stored entitlement, because a pending payment completes outside any call from this screen.
  const hasJustUnlocked = wasLocked && !isLocked && purchase.runningAction === null;

  const leaveScreen = useEffectEvent(() => {
    showToast({ message: t(`unlocked.${outcome && isUnlockOutcome(outcome) ? outcome : "purchased"}`) });
    navigateBack();
  });
  useEffect(() => {
    if (hasJustUnlocked) {
      leaveScreen();
    }
  }, [hasJustUnlocked]);

  return (
    <Screen>
      <ScreenHeader backIcon="close" />
      <ScreenScrollView bottomInset={16}>
        <View className="items-center pb-2">
          {!isWindowShort && (
            <View className="pb-4 pt-3">
              <AppIcon size={88} />
            </View>
          )}
          <Text role="heading" variant="title" className="text-center">
            {t(isLocked ? "title" : "ownedTitle")}
          </Text>
          <Text tone="muted" className="mt-1.5 text-center">
            {t(isLocked ? "subtitle" : "ownedSubtitle")}
          </Text>
        </View>
        {hasSignedReport && (
          <Banner
            tone="success"
            icon="checkmark-circle"
            title={t("reportSaved.title")}
            message={t("reportSaved.message")}
          />
        )}
        <RowGroup>
          {FEATURES.map(({ name, icon, tone }) => (
            <Row
              key={name}
              icon={icon}
              iconTone={tone}
              title={t(`features.${name}.title`)}
              subtitle={t(`features.${name}.subtitle`)}
              trailing={!isLocked && <Icon name="checkmark-circle" tone="success" />}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
      <BottomBar>
        {isLocked && outcome && !isUnlockOutcome(outcome) && <StoreNotice outcome={outcome} />}
        {isLocked ? (
          <PurchaseActions purchase={purchase} />
        ) : (
          <Button variant="secondary" label={t("common:actions.done")} onPress={navigateBack} />
        )}
      </BottomBar>
    </Screen>
  );
}

/** Offers the unlock, and returns to the previous screen once it is stored. */
export function PurchaseScreen({ hasSignedReport }: PurchaseScreenProps): ReactElement {
  const entitlementQuery = useEntitlement();
  return (
    <>
      <Stack.Screen options={{ animation: "slide_from_bottom" }} />
      <QueryScreen query={entitlementQuery}>
        {({ basicUnlocked }) => <PurchaseContent hasSignedReport={hasSignedReport} isLocked={!basicUnlocked} />}
      </QueryScreen>
    </>
  );
}
