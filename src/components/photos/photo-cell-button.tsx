import type { ReactElement } from "react";
import { PressableScale, type PressableScaleProps } from "../ui/pressable-scale";
import type { PhotoCell } from "./photo-rows";
import { PhotoTile } from "./photo-tile";
import { usePhotoLabels } from "./use-photo-labels";

interface PhotoCellButtonProps extends PressableScaleProps {
  cell: PhotoCell;
  /** Makes the button a checkbox. */
  isSelected?: boolean;
}

export function PhotoCellButton({ cell, isSelected, ...props }: PhotoCellButtonProps): ReactElement {
  const { getCellLabel } = usePhotoLabels();
  return (
    <PressableScale
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      aria-label={getCellLabel(cell)}
      className="flex-1"
      {...props}
    >
      <PhotoTile cell={cell} isSelected={isSelected} />
    </PressableScale>
  );
}
