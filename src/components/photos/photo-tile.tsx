import { use, type ReactElement } from "react";
import { View } from "react-native";
import { cn } from "../ui/class-names";
import { Icon } from "../ui/icon";
import { DefectNumbersContext } from "./defect-numbers-context";
import { PhotoBadge } from "./photo-badge";
import type { PhotoCell } from "./photo-rows";
import { PhotoThumbnail } from "./photo-thumbnail";
import { usePhotoLabels } from "./use-photo-labels";

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <View className={cn("absolute inset-0 items-end p-1.5", isSelected && "bg-white/25")}>
      <View
        className={cn(
          "size-[26px] items-center justify-center rounded-full border-2 border-white",
          isSelected ? "bg-primary" : "bg-black/30",
        )}
      >
        {isSelected && <Icon name="checkmark" size={16} tone="onPrimary" />}
      </View>
    </View>
  );
}

interface PhotoTileProps {
  cell: PhotoCell;
  /** Undefined hides the selection mark. */
  isSelected?: boolean;
}

/** A thumbnail with its badges. It fills its parent, which carries the accessibility label. */
export function PhotoTile({ cell, isSelected }: PhotoTileProps): ReactElement {
  const pairLabel = usePhotoLabels().getPairLabel(cell);
  const { photo } = cell;
  const defectNumbers = use(DefectNumbersContext)[photo.id];
  return (
    <>
      <PhotoThumbnail photo={photo} className="absolute inset-0" />
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      <View aria-hidden className="absolute inset-x-1.5 bottom-1.5 flex-row flex-wrap-reverse gap-1">
        {pairLabel !== null && <PhotoBadge label={pairLabel} />}
        {defectNumbers !== undefined && <PhotoBadge icon="warning" label={defectNumbers} />}
        {!!photo.note && <PhotoBadge icon="chatbox" />}
      </View>
      {photo.markup.length > 0 && (
        <View aria-hidden className="absolute left-1.5 top-1.5">
          <PhotoBadge icon="brush" />
        </View>
      )}
    </>
  );
}
