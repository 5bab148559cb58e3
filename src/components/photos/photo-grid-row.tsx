import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { playTapHaptic } from "../ui/haptics";
import { PhotoCellButton } from "./photo-cell-button";
import { openPhotoViewer } from "./photo-routes";
import { PhotoRowLayout } from "./photo-row-layout";
import type { PhotoCell, PhotoRow } from "./photo-rows";
import type { PhotoGrid } from "./use-photo-grid";

function GridCell({ grid, cell }: { grid: PhotoGrid; cell: PhotoCell }): ReactElement {
  const { t } = useTranslation();
  const { photo } = cell;

  function openMenu(): void {
    playTapHaptic();
    grid.setSheet({ kind: "menu", photos: [photo] });
  }

  return grid.isSelecting ? (
    <PhotoCellButton
      cell={cell}
      isSelected={grid.selectedPhotos.includes(photo)}
      onPress={() => grid.togglePhoto(photo)}
    />
  ) : (
    <PhotoCellButton
      cell={cell}
      onPress={() => openPhotoViewer(photo)}
      onLongPress={openMenu}
      accessibilityActions={[{ name: "longpress", label: t("actions.more") }]}
      onAccessibilityAction={openMenu}
    />
  );
}

/** One item of the editor's virtualised list. */
export function PhotoGridRow({ grid, row }: { grid: PhotoGrid; row: PhotoRow }): ReactElement {
  return <PhotoRowLayout row={row} renderCell={(cell) => <GridCell grid={grid} cell={cell} />} />;
}
