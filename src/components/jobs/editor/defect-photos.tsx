import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { findRow, type FormRow } from "@/domain/job-form/job-form";
import { useJobFormSession } from "@/hooks/use-job-form";
import type { PhotoCapture } from "@/hooks/use-photo-capture";
import { useJobQueueState } from "@/hooks/use-photo-queue";
import { useJobPhotos } from "@/hooks/use-photos";
import { PhotoBadge } from "../../photos/photo-badge";
import { PhotoPickerSheet } from "../../photos/photo-picker-sheet";
import { openPhotoViewer } from "../../photos/photo-routes";
import { QueuedPhotoPlaceholder } from "../../photos/photo-row-layout";
import { PhotoThumbnail } from "../../photos/photo-thumbnail";
import { Icon, type IconName } from "../../ui/icon";
import { PressableScale } from "../../ui/pressable-scale";
import { Text } from "../../ui/text";
import { useUndoToast } from "./use-undo-toast";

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

/** The editor hides the sheet while the viewer is open, and shows it again afterwards. */
export function DefectPhotos({ defect, capture }: { defect: FormRow<"defects">; capture: PhotoCapture }): ReactElement {
  const { t } = useTranslation("editor");
  const session = useJobFormSession();
  const { data: jobPhotos = [] } = useJobPhotos(session.jobId);
  const { queuedPhotos } = useJobQueueState(session.jobId);
  const showUndoToast = useUndoToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const shotPhotoId = useRef<string | null>(null);
  const photos = defect.photoIds.flatMap((photoId) => jobPhotos.find(({ id }) => id === photoId) ?? []);
  const queuedIds = defect.photoIds.filter(
    (photoId) => queuedPhotos.some(({ id }) => id === photoId) && !photos.some(({ id }) => id === photoId),
  );

  /** Reads the ids from the store, because the camera calls back after later renders. */
  function editPhotoIds(edit: (photoIds: string[]) => string[]): void {
    const photoIds = findRow(session.store.getState().form, "defects", defect.id)?.photoIds ?? [];
    session.updateRow("defects", defect.id, { photoIds: edit(photoIds) });
  }

  function unlinkPhoto(photoId: string | null): void {
    editPhotoIds((photoIds) => photoIds.filter((id) => id !== photoId));
  }

  function unlinkPhotoWithUndo(photoId: string): void {
    unlinkPhoto(photoId);
    showUndoToast(t("defects.photoUnlinked"), () =>
      editPhotoIds((photoIds) => [...new Set([...defect.photoIds, ...photoIds])]),
    );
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
          <PressableScale
            aria-label={t("defects.openPhoto", { number: index + 1 })}
            onPress={() => {
              Keyboard.dismiss();
              openPhotoViewer(photo);
            }}
          >
            <PhotoThumbnail photo={photo} size="small" className="size-[88px] rounded-2xl" />
            <View className="absolute bottom-1 left-1">
              <PhotoBadge icon="expand" />
            </View>
          </PressableScale>
          <PressableScale
            aria-label={t("defects.unlinkPhoto", { number: index + 1 })}
            hitSlop={{ top: 8, right: 8 }}
            onPress={() => unlinkPhotoWithUndo(photo.id)}
            className="absolute right-0 top-0 size-10 items-end p-1"
          >
            <View className="size-6 items-center justify-center rounded-full bg-black/60">
              <Icon name="close" size={16} tone="white" />
            </View>
          </PressableScale>
        </View>
      ))}
      {queuedIds.map((photoId) => (
        <View key={photoId} className="size-[88px] overflow-hidden rounded-2xl">
          <QueuedPhotoPlaceholder cell="processing" />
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
