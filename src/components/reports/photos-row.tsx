import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Photo } from "@/domain/photo";
import { PhotoPickerSheet } from "../photos/photo-picker-sheet";
import { PhotoThumbnail } from "../photos/photo-thumbnail";
import { Row } from "../ui/row";

const THUMBNAIL_COUNT = 3;

interface PhotosRowProps {
  jobId: string;
  photos: Photo[];
  excludedPhotoIds: string[];
  onChange: (excludedPhotoIds: string[]) => void;
}

export function PhotosRow({ jobId, photos, excludedPhotoIds, onChange }: PhotosRowProps): ReactElement {
  const { t } = useTranslation(["reports", "common"]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedPhotos = photos.filter((photo) => !excludedPhotoIds.includes(photo.id));

  if (photos.length === 0) {
    return <Row title={t("setup.photos")} value={t("setup.noPhotos")} />;
  }
  return (
    <>
      <Row
        title={t("setup.photos")}
        value={t("common:progress", { completedCount: selectedPhotos.length, totalCount: photos.length })}
        trailing={
          <View className="flex-row gap-1">
            {selectedPhotos.slice(0, THUMBNAIL_COUNT).map((photo) => (
              <PhotoThumbnail key={photo.id} photo={photo} className="size-8 rounded-lg" />
            ))}
          </View>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <PhotoPickerSheet
        isOpen={isSheetOpen}
        jobId={jobId}
        title={t("setup.pickPhotos")}
        selectedIds={selectedPhotos.map((photo) => photo.id)}
        onChange={(selectedIds) => onChange(photos.map((photo) => photo.id).filter((id) => !selectedIds.includes(id)))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
