import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { UserError } from "@/domain/errors";
import { addPhotos } from "@/services/photos/add-photos";
import { addCameraShot } from "@/services/photos/camera-shots";
import { openCamera, openLibrary, type CameraOptions, type PickerOptions } from "@/services/photos/open-picker";
import { showToast } from "@/store/toast-store";
import { showErrorToast, useAppMutation } from "./use-app-mutation";
import { useForegroundChange } from "./use-app-state";
import { reportPhotoFailures } from "./use-photo-queue";
import { useServiceContext } from "./use-services";

export interface PhotoCapture {
  isCameraDenied: boolean;
  takePhoto: (options?: CameraOptions) => void;
  importPhotos: () => void;
  openSettings: () => void;
}

/** Opens the camera or the library for a job. Both are available again as soon as the picker closes. */
export function usePhotoCapture(jobId: string, { onBeforeLaunch }: PickerOptions = {}): PhotoCapture {
  const { t } = useTranslation(["photos", "common"]);
  const context = useServiceContext();
  const { data: permission, refetch: refetchPermission } = useQuery({
    queryKey: ["cameraPermission"],
    queryFn: () => context.device.photoPicker.getCameraPermission(),
    gcTime: 0,
  });
  useForegroundChange((isForeground) => {
    if (isForeground) {
      void refetchPermission();
    }
  });

  const settings = useAppMutation({ mutationFn: () => context.device.system.openSettings() });
  // One mutation for both pickers, so that its double-tap guard also keeps them from opening together.
  const picker = useAppMutation({
    mutationFn: (openPicker: () => Promise<void>) => openPicker(),
    onError(error) {
      if (error instanceof UserError && error.messageKey === "photos:errors.cameraDenied") {
        void refetchPermission();
        showToast({
          message: t("errors.cameraDenied"),
          action: { label: t("common:actions.openSettings"), onPress: () => settings.mutate() },
        });
      } else {
        showErrorToast(error);
      }
    },
  });

  return {
    isCameraDenied: permission === "denied",
    openSettings: () => settings.mutate(),
    takePhoto: (options) =>
      picker.mutate(async () => {
        const cameraShot = await openCamera(context, jobId, { ...options, onBeforeLaunch });
        if (cameraShot) {
          reportPhotoFailures(addCameraShot(context, cameraShot));
        }
      }),
    importPhotos: () =>
      picker.mutate(async () => {
        const images = await openLibrary(context, jobId, { onBeforeLaunch });
        reportPhotoFailures(addPhotos(context, jobId, images));
      }),
  };
}
