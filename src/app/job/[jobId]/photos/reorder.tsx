import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ReorderScreen } from "@/components/photos/reorder-screen";

export default function ReorderRoute(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return <ReorderScreen jobId={jobId} />;
}
