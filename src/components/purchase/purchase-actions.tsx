import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Purchase } from "@/hooks/use-purchase";
import { Button } from "../ui/button";

function PrimaryAction({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation(["purchase", "common"]);
  const { price, runningAction } = purchase;
  if (price === undefined) {
    return <Button variant="secondary" label={t("connecting")} isLoading />;
  }
  if (price === null) {
    return <Button icon="refresh" label={t("common:actions.retry")} onPress={purchase.retryPrice} />;
  }
  return (
    <Button
      label={t("buy", { price })}
      isLoading={runningAction === "purchase"}
      disabled={runningAction === "restore"}
      onPress={() => purchase.runAction("purchase")}
    />
  );
}

export function PurchaseActions({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation("purchase");
  return (
    <>
      <PrimaryAction purchase={purchase} />
      <Button
        variant="plain"
        label={t("restore")}
        isLoading={purchase.runningAction === "restore"}
        disabled={purchase.runningAction === "purchase"}
        onPress={() => purchase.runAction("restore")}
        className="-mt-1"
      />
    </>
  );
}
