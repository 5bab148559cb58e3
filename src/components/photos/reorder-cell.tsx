import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import type { PhotoMove } from "@/services/photos/move-photo";
import { cn } from "../ui/class-names";
import { PhotoBadge } from "./photo-badge";
import type { PhotoCell } from "./photo-rows";
import { PhotoTile } from "./photo-tile";
import { getCellOrigin, type ReorderLayout } from "./reorder-layout";
import { usePhotoLabels } from "./use-photo-labels";

const SLIDE_DURATION_MS = 180;

interface ReorderCellProps extends PhotoCell {
  layout: ReorderLayout;
  /** The cell then marks where the photo will land. */
  isDragged: boolean;
  onMove: (move: PhotoMove) => void;
}

/** Slides to the position of its index. Screen readers move it through its accessibility actions. */
export const ReorderCell = memo(function ReorderCell({
  layout,
  isDragged,
  onMove,
  ...cell
}: ReorderCellProps): ReactElement {
  const { t } = useTranslation("photos");
  const { getCellLabel } = usePhotoLabels();
  const isMotionReduced = useReducedMotion();
  const { photo, index } = cell;
  const { cellCount: photoCount, cellSize } = layout;
  const { x, y } = getCellOrigin(index, layout);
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
    <Animated.View
      accessible
      role="img"
      aria-label={getCellLabel(cell)}
      accessibilityActions={moves.map(({ name }) => ({ name, label: t(`actions.${name}`) }))}
      onAccessibilityAction={(event) => runAction(event.nativeEvent.actionName)}
      className="absolute overflow-hidden rounded-xl border-continuous bg-fill"
      style={{
        left: x,
        top: y,
        width: cellSize,
        height: cellSize,
        transitionProperty: ["left", "top"],
        transitionDuration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
      }}
    >
      <View className={cn("pointer-events-none flex-1", isDragged && "opacity-30")}>
        <PhotoTile cell={cell} />
        <View className="absolute right-1.5 top-1.5">
          <PhotoBadge label={String(index + 1)} />
        </View>
      </View>
    </Animated.View>
  );
});
