import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { JobEditorScreen } from "@/components/jobs/editor/job-editor-screen";

export default function JobRoute(): ReactElement {
  const { jobId, defectPhotoId } = useLocalSearchParams<{ jobId: string; defectPhotoId?: string }>();
  return <JobEditorScreen jobId={jobId} defectPhotoId={defectPhotoId} />;
}
