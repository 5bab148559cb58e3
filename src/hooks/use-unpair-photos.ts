import { useTranslation } from "react-i18next";
import type { PhotoPair } from "@/domain/photo";
import { pairPhotos, unpairPhotos } from "@/services/photos/pair-photos";
import { showToast } from "@/store/toast-store";
import { showErrorToast, useAppMutation, type AppMutation } from "./use-app-mutation";
import { useServiceContext } from "./use-services";

/** Dissolves a pair and offers Undo. */
export function useUnpairPhotos(): AppMutation<PhotoPair> {
  const { t } = useTranslation(["photos", "common"]);
  const context = useServiceContext();
  return useAppMutation({
    mutationFn: (pair: PhotoPair) => unpairPhotos(context, pair.pairId),
    onSuccess(_result, { before, after }) {
      const photoIds = { beforePhotoId: before.id, afterPhotoId: after.id };
      showToast({
        message: t("pair.unpaired"),
        action: { label: t("common:actions.undo"), onPress: () => pairPhotos(context, photoIds).catch(showErrorToast) },
      });
    },
  });
}
