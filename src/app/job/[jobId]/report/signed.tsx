import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { SignedDocumentScreen } from "@/components/reports/read-document-screen";

export default function SignedDocumentRoute(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return <SignedDocumentScreen jobId={jobId} />;
}
