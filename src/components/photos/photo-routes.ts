import { router } from "expo-router";
import type { Photo } from "@/domain/photo";

export function openPhotoViewer({ id, jobId }: Photo): void {
  router.navigate({ pathname: "/job/[jobId]/photo/[photoId]", params: { jobId, photoId: id } });
}

export function openPairScreen(jobId: string, pairId: string): void {
  router.navigate({ pathname: "/job/[jobId]/photos/pair/[pairId]", params: { jobId, pairId } });
}

export function openReorderScreen(jobId: string): void {
  router.navigate({ pathname: "/job/[jobId]/photos/reorder", params: { jobId } });
}
