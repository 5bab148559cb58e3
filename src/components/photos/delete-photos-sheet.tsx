import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { findPair } from "@/domain/pairing";
import type { Photo } from "@/domain/photo";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { reportPhotoFailures } from "@/hooks/use-photo-queue";
import { useServiceContext } from "@/hooks/use-services";
import { retryFailedShots } from "@/services/photos/camera-shots";
import { deletePhotos } from "@/services/photos/delete-photos";
import { ConfirmSheet } from "../ui/confirm-sheet";

interface DeletePhotosSheetProps {
  isOpen: boolean;
  photos: Photo[];
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeletePhotosSheet({ isOpen, photos, onClose, onDeleted }: DeletePhotosSheetProps): ReactElement {
  const { t } = useTranslation(["photos", "common"]);
  const context = useServiceContext();
  const deletion = useAppMutation({
    mutationFn: (deletedPhotos: Photo[]) =>
      deletePhotos(
        context,
        deletedPhotos.map((photo) => photo.id),
      ),
    onSuccess(_result, [photo]) {
      onDeleted?.();
      if (photo) {
        // The deletion may have made room for a shot that met the photo limit or a full disk.
        reportPhotoFailures(retryFailedShots(context, photo.jobId));
      }
    },
  });

  const count = photos.length;
  const message = t("delete.message", { count });
  const splitsPair = photos.some(({ pairId }) => pairId !== null && findPair(photos, pairId) === null);
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t("delete.title", { count })}
      message={splitsPair ? `${message} ${t("delete.dissolvesPair")}` : message}
      confirmLabel={t("common:actions.delete")}
      onConfirm={() => deletion.mutate(photos)}
      onClose={onClose}
    />
  );
}
