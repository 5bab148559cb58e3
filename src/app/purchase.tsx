import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PurchaseScreen } from "@/components/purchase/purchase-screen";

export default function PurchaseRoute(): ReactElement {
  const { context } = useLocalSearchParams<{ context?: string }>();
  return <PurchaseScreen hasSignedReport={context === "signedReport"} />;
}
