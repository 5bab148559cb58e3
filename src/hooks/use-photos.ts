import type { UseQueryResult } from "@tanstack/react-query";
import { getPhotoPair, listJobPhotos } from "@/db/photos";
import type { Photo, PhotoPair } from "@/domain/photo";
import { useDatabaseQuery } from "./use-database-query";

export function useJobPhotos(jobId: string): UseQueryResult<Photo[]> {
  return useDatabaseQuery(["photos", jobId], (context) => listJobPhotos(context.database, jobId));
}

export function usePhotoPair(pairId: string): UseQueryResult<PhotoPair | null> {
  return useDatabaseQuery(["photoPair", pairId], (context) => getPhotoPair(context.database, pairId));
}
