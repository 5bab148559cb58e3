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

interface TakePhotoOptions extends CameraOptions {
  /** Called once the shot is stored, possibly after the screen has closed. */
  onAdded?: (photoId: string) => void;
}

interface PhotoCaptureOptions extends PickerOptions {
  /** Called when the user has chosen library images, before they are processed. */
  onImportStarted?: () => void;
}

export interface PhotoCapture {
  isCameraDenied: boolean;
  takePhoto: (options?: TakePhotoOptions) => void;
  importPhotos: () => void;
  openSettings: () => void;
}

/** Opens the camera or the library for a job. Both are available again as soon as the picker closes. */
export function usePhotoCapture(
  jobId: string,
  { onBeforeLaunch, onImportStarted }: PhotoCaptureOptions = {},
): PhotoCapture {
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
    takePhoto: ({ onAdded, ...options } = {}) =>
      picker.mutate(async () => {
        const cameraShot = await openCamera(context, jobId, { ...options, onBeforeLaunch });
        if (cameraShot) {
          reportPhotoFailures(
            addCameraShot(context, cameraShot).then((result) => {
              result.photoIds.forEach((photoId) => onAdded?.(photoId));
              return result;
            }),
          );
        }
      }),
    importPhotos: () =>
      picker.mutate(async () => {
        const images = await openLibrary(context, jobId, { onBeforeLaunch });
        if (images.length > 0) {
          reportPhotoFailures(addPhotos(context, jobId, images));
          onImportStarted?.();
        }
      }),
  };
}
