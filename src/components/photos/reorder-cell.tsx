import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import type { PhotoMove } from "@/services/photos/move-photo";
import { PhotoBadge } from "./photo-badge";
import type { PhotoCell } from "./photo-rows";
import { PhotoTile } from "./photo-tile";
import { usePhotoLabels } from "./use-photo-labels";
import { useIsThumbnailNeeded, type ReorderViewport } from "./use-reorder-viewport";

interface ReorderCellProps {
  cell: PhotoCell;
  photoCount: number;
  viewport: ReorderViewport;
  onMove: (move: PhotoMove) => void;
}

/** A draggable cell. Screen readers move it through its accessibility actions. */
export function ReorderCell({ cell, photoCount, viewport, onMove }: ReorderCellProps): ReactElement {
  const { t } = useTranslation("photos");
  const { getCellLabel } = usePhotoLabels();
  const isThumbnailNeeded = useIsThumbnailNeeded(viewport, cell);
  const { photo, index } = cell;
  const moves = (
    [
      { name: "moveEarlier", toIndex: index - 1 },
      { name: "moveLater", toIndex: index + 1 },
      { name: "moveToStart", toIndex: 0 },
      { name: "moveToEnd", toIndex: photoCount - 1 },
    ] as const
  ).filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < photoCount);

  function runAction(actionName: string): void {
    const toIndex = moves.find(({ name }) => name === actionName)?.toIndex;
    if (toIndex !== undefined) {
      onMove({ photoId: photo.id, toIndex });
      AccessibilityInfo.announceForAccessibility(t("reorder.moved", { number: toIndex + 1, totalCount: photoCount }));
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={getCellLabel(cell)}
      accessibilityActions={moves.map(({ name }) => ({ name, label: t(`actions.${name}`) }))}
      onAccessibilityAction={(event) => runAction(event.nativeEvent.actionName)}
      className="aspect-square overflow-hidden rounded-xl border-continuous bg-fill"
    >
      {isThumbnailNeeded && (
        <View className="pointer-events-none flex-1">
          <PhotoTile cell={cell} />
          <View className="absolute right-1.5 top-1.5">
            <PhotoBadge label={String(index + 1)} />
          </View>
        </View>
      )}
    </View>
  );
}
