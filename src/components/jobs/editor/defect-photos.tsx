import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { findRow, type FormRow } from "@/domain/job-form/job-form";
import { useJobFormSession } from "@/hooks/use-job-form";
import type { PhotoCapture } from "@/hooks/use-photo-capture";
import { useJobPhotos } from "@/hooks/use-photos";
import { PhotoPickerSheet } from "../../photos/photo-picker-sheet";
import { PhotoThumbnail } from "../../photos/photo-thumbnail";
import { Icon, type IconName } from "../../ui/icon";
import { PressableScale } from "../../ui/pressable-scale";
import { Text } from "../../ui/text";

function ActionTile({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className="min-h-[88px] min-w-[88px] items-center justify-center gap-1 rounded-2xl border-continuous bg-card px-2"
    >
      <Icon name={icon} size={24} tone="primary" />
      <Text variant="caption" weight="semibold" tone="primary" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </PressableScale>
  );
}

export function DefectPhotos({ defect, capture }: { defect: FormRow<"defects">; capture: PhotoCapture }): ReactElement {
  const { t } = useTranslation("editor");
  const session = useJobFormSession();
  const { data: jobPhotos = [] } = useJobPhotos(session.jobId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const shotPhotoId = useRef<string | null>(null);
  const photos = defect.photoIds.flatMap((photoId) => jobPhotos.find(({ id }) => id === photoId) ?? []);

  /** Reads the ids from the store, because the camera calls back after later renders. */
  function editPhotoIds(edit: (photoIds: string[]) => string[]): void {
    const photoIds = findRow(session.store.getState().form, "defects", defect.id)?.photoIds ?? [];
    session.updateRow("defects", defect.id, { photoIds: edit(photoIds) });
  }

  function unlinkPhoto(photoId: string | null): void {
    editPhotoIds((photoIds) => photoIds.filter((id) => id !== photoId));
  }

  function takePhoto(): void {
    capture.takePhoto({
      onPhotoId(photoId) {
        shotPhotoId.current = photoId;
        editPhotoIds((photoIds) => [...photoIds, photoId]);
      },
      onCancel: () => unlinkPhoto(shotPhotoId.current),
    });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <PhotoThumbnail photo={photo} size="small" className="size-[88px] rounded-2xl" />
          <PressableScale
            aria-label={t("defects.unlinkPhoto", { number: index + 1 })}
            onPress={() => unlinkPhoto(photo.id)}
            className="absolute right-0 top-0 size-12 items-end p-1"
          >
            <View className="size-6 items-center justify-center rounded-full bg-black/60">
              <Icon name="close" size={16} tone="white" />
            </View>
          </PressableScale>
        </View>
      ))}
      <ActionTile icon="camera" label={t("defects.takePhoto")} onPress={takePhoto} />
      <ActionTile icon="images" label={t("defects.fromJob")} onPress={() => setIsPickerOpen(true)} />
      <PhotoPickerSheet
        isOpen={isPickerOpen}
        jobId={session.jobId}
        title={t("defects.choosePhotos")}
        selectedIds={defect.photoIds}
        onChange={(photoIds) => editPhotoIds(() => photoIds)}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
