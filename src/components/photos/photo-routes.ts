import { router } from "expo-router";
import type { Photo } from "@/domain/photo";

export function openPhotoViewer({ id, jobId }: Pick<Photo, "id" | "jobId">): void {
  router.navigate({ pathname: "/job/[jobId]/photo/[photoId]", params: { jobId, photoId: id } });
}

/** Returns to the job's editor, which opens a new defect with `photo`. */
export function openNewDefect({ id, jobId }: Photo): void {
  router.dismissTo({ pathname: "/job/[jobId]", params: { jobId, defectPhotoId: id } });
}

export function openPairScreen(jobId: string, pairId: string): void {
  router.navigate({ pathname: "/job/[jobId]/photos/pair/[pairId]", params: { jobId, pairId } });
}

export function openReorderScreen(jobId: string): void {
  router.navigate({ pathname: "/job/[jobId]/photos/reorder", params: { jobId } });
}
