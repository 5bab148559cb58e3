import { useFocusEffect } from "expo-router";
import { useState } from "react";
import { BackHandler, Platform } from "react-native";
import { MAX_PHOTOS_PER_JOB, type Photo } from "@/domain/photo";
import { useJobQueueState } from "@/hooks/use-photo-queue";
import { useJobPhotos } from "@/hooks/use-photos";
import { buildPhotoRows, type PhotoRow } from "./photo-rows";

/** In `pair` mode, choosing the second photo opens the pair sheet. */
type SelectionMode = "select" | "pair";

interface GridSheet {
  kind: "menu" | "pair" | "delete";
  photos: Photo[];
}

export interface PhotoGrid {
  jobId: string;
  status: "pending" | "error" | "success";
  reload: () => void;
  photos: Photo[];
  photoCount: number;
  /** The list items: the photos, then a placeholder for each queued photo. */
  rows: PhotoRow[];
  isSelecting: boolean;
  selectionMode: SelectionMode | null;
  selectedPhotos: Photo[];
  /** Starts selecting, or replaces the selection. */
  selectPhotos: (mode: SelectionMode, photos: Photo[]) => void;
  togglePhoto: (photo: Photo) => void;
  endSelection: () => void;
  sheet: GridSheet | null;
  setSheet: (sheet: GridSheet | null) => void;
}

/** The state that the grid's header, rows and selection bar share. */
export function usePhotoGrid(jobId: string): PhotoGrid {
  const { data, status, refetch } = useJobPhotos(jobId);
  const { queuedPhotos } = useJobQueueState(jobId);
  const [selection, setSelection] = useState<{ mode: SelectionMode; photoIds: Set<string> } | null>(null);
  const [sheet, setSheet] = useState<GridSheet | null>(null);

  const photos = data ?? [];
  const storedIds = new Set(photos.map((photo) => photo.id));
  const queuedCount = queuedPhotos.filter((photo) => !storedIds.has(photo.id)).length;
  const selectedPhotos = photos.filter((photo) => selection?.photoIds.has(photo.id));
  const isSelecting = selection !== null;

  useFocusEffect(() => {
    if (!isSelecting || Platform.OS !== "android") {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setSelection(null);
      return true;
    });
    return () => subscription.remove();
  });

  function selectPhotos(mode: SelectionMode, nextPhotos: Photo[]): void {
    setSelection({ mode, photoIds: new Set(nextPhotos.map((photo) => photo.id)) });
  }

  function togglePhoto(photo: Photo): void {
    const otherPhotos = selectedPhotos.filter(({ id }) => id !== photo.id);
    const nextPhotos = selection?.photoIds.has(photo.id) ? otherPhotos : [...otherPhotos, photo];
    if (selection?.mode === "pair" && nextPhotos.length === 2) {
      // The second photo is not selected, so after closing the sheet the user can choose another.
      setSheet({ kind: "pair", photos: nextPhotos });
    } else {
      selectPhotos(selection?.mode ?? "select", nextPhotos);
    }
  }

  return {
    jobId,
    status,
    reload: () => void refetch(),
    photos,
    photoCount: photos.length,
    rows: buildPhotoRows(photos, Math.max(0, Math.min(queuedCount, MAX_PHOTOS_PER_JOB - photos.length))),
    isSelecting,
    selectionMode: selection?.mode ?? null,
    selectedPhotos,
    selectPhotos,
    togglePhoto,
    endSelection: () => setSelection(null),
    sheet,
    setSheet,
  };
}
