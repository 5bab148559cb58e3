import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PhotoViewerScreen } from "@/components/markup/photo-viewer-screen";

export default function PhotoRoute(): ReactElement {
  const { jobId, photoId } = useLocalSearchParams<{ jobId: string; photoId: string }>();
  return <PhotoViewerScreen jobId={jobId} photoId={photoId} />;
}
