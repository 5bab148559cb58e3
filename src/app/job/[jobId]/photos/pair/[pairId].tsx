import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PairScreen } from "@/components/photos/pair-screen";

export default function PairRoute(): ReactElement {
  const { pairId } = useLocalSearchParams<{ pairId: string }>();
  return <PairScreen pairId={pairId} />;
}
