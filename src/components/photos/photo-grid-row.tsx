import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { playTapHaptic } from "../ui/haptics";
import { PhotoCellButton } from "./photo-cell-button";
import { openPhotoViewer } from "./photo-routes";
import { PhotoRowLayout } from "./photo-row-layout";
import type { PhotoCell, PhotoRow } from "./photo-rows";
import type { PhotoGrid } from "./use-photo-grid";

interface GridCellProps extends PhotoCell, Pick<PhotoGrid, "setSheet"> {
  /** Null outside selection mode. */
  selection: { isSelected: boolean; onToggle: () => void } | null;
}

/** Takes the cell's fields as separate props, so that adding a photo does not render the existing cells. */
const GridCell = memo(function GridCell({
  photo,
  index,
  pairNumber,
  selection,
  setSheet,
}: GridCellProps): ReactElement {
  const { t } = useTranslation();
  const cell = { photo, index, pairNumber };

  function openMenu(): void {
    playTapHaptic();
    setSheet({ kind: "menu", photos: [photo] });
  }

  return selection ? (
    <PhotoCellButton cell={cell} isSelected={selection.isSelected} onPress={selection.onToggle} />
  ) : (
    <PhotoCellButton
      cell={cell}
      onPress={() => openPhotoViewer(photo)}
      onLongPress={openMenu}
      accessibilityActions={[{ name: "longpress", label: t("actions.more") }]}
      onAccessibilityAction={openMenu}
    />
  );
});

/** One item of the editor's virtualised list. */
export function PhotoGridRow({ grid, row }: { grid: PhotoGrid; row: PhotoRow }): ReactElement {
  function renderCell(cell: PhotoCell): ReactElement {
    const selection = grid.isSelecting
      ? { isSelected: grid.selectedPhotos.includes(cell.photo), onToggle: () => grid.togglePhoto(cell.photo) }
      : null;
    return <GridCell {...cell} selection={selection} setSheet={grid.setSheet} />;
  }

  return <PhotoRowLayout row={row} renderCell={renderCell} />;
}
