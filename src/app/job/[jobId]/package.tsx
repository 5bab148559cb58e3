import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CreatePackageScreen } from "@/components/backup/create-screen";

export default function PackageRoute(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return <CreatePackageScreen jobId={jobId} />;
}
