import { useTranslation } from "react-i18next";
import type { Photo, PhotoPair } from "@/domain/photo";
import { useAppMutation } from "@/hooks/use-app-mutation";
import type { PhotoCapture } from "@/hooks/use-photo-capture";
import { useServiceContext } from "@/hooks/use-services";
import { useUnpairPhotos } from "@/hooks/use-unpair-photos";
import { swapPair } from "@/services/photos/pair-photos";
import type { MenuItem } from "../ui/menu-sheet";
import { openPairScreen } from "./photo-routes";

/** Returns a function that lists the pair actions of a photo's menu. `pair` is null for an unpaired photo. */
export function usePairMenuItems(capture: PhotoCapture): (photo: Photo, pair: PhotoPair | null) => MenuItem[] {
  const { t } = useTranslation("photos");
  const context = useServiceContext();
  const swapping = useAppMutation({ mutationFn: (pairId: string) => swapPair(context, pairId) });
  const unpairing = useUnpairPhotos();

  return (photo, pair) => {
    if (!pair) {
      const takeAfterPhoto = (): void => capture.takePhoto({ beforePhotoId: photo.id });
      return [{ label: t("actions.takeAfterPhoto"), icon: "camera", onPress: takeAfterPhoto }];
    }
    return [
      { label: t("actions.viewPair"), icon: "eye", onPress: () => openPairScreen(photo.jobId, pair.pairId) },
      { label: t("actions.swap"), icon: "swap-horizontal", onPress: () => swapping.mutate(pair.pairId) },
      { label: t("actions.unpair"), icon: "unlink", onPress: () => unpairing.mutate(pair) },
    ];
  };
}
