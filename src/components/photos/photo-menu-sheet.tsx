import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { findPair } from "@/domain/pairing";
import type { Photo } from "@/domain/photo";
import { useAppMutation } from "@/hooks/use-app-mutation";
import type { PhotoCapture } from "@/hooks/use-photo-capture";
import { useServiceContext } from "@/hooks/use-services";
import { useUnpairPhotos } from "@/hooks/use-unpair-photos";
import { swapPair } from "@/services/photos/pair-photos";
import { MenuSheet, type MenuItem } from "../ui/menu-sheet";
import { openPairScreen, openReorderScreen } from "./photo-routes";
import type { PhotoGrid } from "./use-photo-grid";

/** The menu that a long press on a grid cell opens. */
export function PhotoMenuSheet({ grid, capture }: { grid: PhotoGrid; capture: PhotoCapture }): ReactElement {
  const { t } = useTranslation("photos");
  const context = useServiceContext();
  const swapping = useAppMutation({ mutationFn: (pairId: string) => swapPair(context, pairId) });
  const unpairing = useUnpairPhotos();
  const menuPhoto = grid.sheet?.kind === "menu" ? grid.sheet.photos[0] : undefined;
  const isOnlyPhoto = grid.photoCount < 2;

  function getPairItems(photo: Photo): MenuItem[] {
    const pair = findPair(grid.photos, photo.pairId);
    if (pair) {
      return [
        { label: t("actions.viewPair"), icon: "eye", onPress: () => openPairScreen(grid.jobId, pair.pairId) },
        { label: t("actions.swap"), icon: "swap-horizontal", onPress: () => swapping.mutate(pair.pairId) },
        { label: t("actions.unpair"), icon: "unlink", onPress: () => unpairing.mutate(pair) },
      ];
    }
    return [
      {
        label: t("actions.takeAfterPhoto"),
        icon: "camera",
        onPress: () => capture.takePhoto({ beforePhotoId: photo.id }),
      },
      {
        label: t("actions.pairWithAnother"),
        icon: "link",
        disabled: isOnlyPhoto,
        onPress: () => grid.selectPhotos("pair", [photo]),
      },
    ];
  }

  function getItems(photo: Photo): MenuItem[] {
    return [
      ...getPairItems(photo),
      { label: t("actions.select"), icon: "checkmark-circle", onPress: () => grid.selectPhotos("select", [photo]) },
      {
        label: t("actions.reorder"),
        icon: "swap-vertical",
        disabled: isOnlyPhoto,
        onPress: () => openReorderScreen(grid.jobId),
      },
      {
        label: t("actions.deletePhoto"),
        icon: "trash",
        isDestructive: true,
        onPress: () => grid.setSheet({ kind: "delete", photos: [photo] }),
      },
    ];
  }

  return (
    <MenuSheet
      isOpen={menuPhoto !== undefined}
      title={t("cell.photo", { number: grid.photos.findIndex(({ id }) => id === menuPhoto?.id) + 1 })}
      items={menuPhoto ? getItems(menuPhoto) : []}
      onClose={() => grid.setSheet(null)}
    />
  );
}
