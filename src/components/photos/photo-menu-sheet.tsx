import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { findPair } from "@/domain/pairing";
import type { Photo } from "@/domain/photo";
import type { PhotoCapture } from "@/hooks/use-photo-capture";
import { MenuSheet, type MenuItem } from "../ui/menu-sheet";
import { openNewDefect, openReorderScreen } from "./photo-routes";
import { usePairMenuItems } from "./use-pair-menu-items";
import type { PhotoGrid } from "./use-photo-grid";

/** The menu that a long press on a grid cell opens. */
export function PhotoMenuSheet({ grid, capture }: { grid: PhotoGrid; capture: PhotoCapture }): ReactElement {
  const { t } = useTranslation("photos");
  const getPairItems = usePairMenuItems(capture);
  const menuPhoto = grid.sheet?.kind === "menu" ? grid.sheet.photos[0] : undefined;
  const isOnlyPhoto = grid.photoCount < 2;

  function getItems(photo: Photo): MenuItem[] {
    const pair = findPair(grid.photos, photo.pairId);
    const pairWithAnother: MenuItem = {
      label: t("actions.pairWithAnother"),
      icon: "link",
      disabled: isOnlyPhoto,
      onPress: () => grid.selectPhotos("pair", [photo]),
    };
    return [
      { label: t("actions.createDefect"), icon: "warning", onPress: () => openNewDefect(photo) },
      ...getPairItems(photo, pair),
      ...(pair ? [] : [pairWithAnother]),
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
