import { useRef, useState, type ComponentRef, type ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedReaction, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { moveItem } from "@/domain/arrays";
import type { Point } from "@/domain/markup/geometry";
import type { Photo } from "@/domain/photo";
import { useDragAutoScroll } from "@/hooks/use-drag-auto-scroll";
import type { PhotoMove } from "@/services/photos/move-photo";
import { playTapHaptic } from "../ui/haptics";
import { buildPhotoCells } from "./photo-rows";
import { PhotoThumbnail } from "./photo-thumbnail";
import { ReorderCell } from "./reorder-cell";
import { getCellIndexAt, getReorderLayout, isNearViewport } from "./reorder-layout";

const LONG_PRESS_MS = 250;
const DRAGGED_SCALE = 1.1;

interface ReorderGridProps {
  photos: Photo[];
  onMove: (move: PhotoMove) => void;
}

/** Mounts only the cells near the screen. A copy of the dragged photo follows the finger above the scroll view. */
export function ReorderGrid({ photos, onMove }: ReorderGridProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const layout = getReorderLayout(width, photos.length);
  const viewportRef = useRef<ComponentRef<typeof View>>(null);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const autoScroll = useDragAutoScroll(viewportRef);
  const { pointer } = autoScroll;
  const scrollOffset = useSharedValue(0);
  const touchPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const startIndex = useSharedValue(0);
  const [firstRowIndex, setFirstRowIndex] = useState(0);
  const [fromIndex, setFromIndex] = useState<number | null>(null);
  const [touchedIndex, setTouchedIndex] = useState(0);

  const draggedPhoto = fromIndex === null ? undefined : photos[fromIndex];
  const shownPhotos = fromIndex === null ? photos : moveItem(photos, fromIndex, touchedIndex);
  // The touched view must be neither moved among its siblings nor unmounted, or the system may cancel the touch.
  const mountedCells = buildPhotoCells(shownPhotos)
    .filter(({ photo, index }) => photo === draggedPhoto || isNearViewport(index, firstRowIndex, height, layout))
    .sort((first, second) => photos.indexOf(first.photo) - photos.indexOf(second.photo));

  const getTouchedIndex = (): number => {
    "worklet";
    const { x, y } = touchPoint.get();
    return getCellIndexAt({ x, y: y + scrollOffset.get() }, layout);
  };

  function startDrag(index: number): void {
    if (index < photos.length) {
      playTapHaptic();
      setFromIndex(index);
      setTouchedIndex(index);
      autoScroll.start(scrollOffset.get(), { top: 0, bottom: layout.contentHeight }, (y) =>
        scrollViewRef.current?.scrollTo({ y, animated: false }),
      );
    }
  }

  function finishDrag(index: number, toIndex: number | null): void {
    const photo = photos[index];
    autoScroll.stop();
    setFromIndex(null);
    if (photo && toIndex !== null) {
      onMove({ photoId: photo.id, toIndex });
    }
  }

  const gesture = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: ({ x, y, absoluteY }) => {
      "worklet";
      touchPoint.set({ x, y });
      pointer.set({ absoluteY, translationY: 0 });
      startIndex.set(getTouchedIndex());
      scheduleOnRN(startDrag, startIndex.get());
    },
    onUpdate: ({ x, y, absoluteY, translationY }) => {
      "worklet";
      touchPoint.set({ x, y });
      pointer.set({ absoluteY, translationY });
    },
    onDeactivate: ({ canceled }) => {
      "worklet";
      scheduleOnRN(finishDrag, startIndex.get(), canceled ? null : getTouchedIndex());
    },
  });

  const isDragging = fromIndex !== null;
  useAnimatedReaction(
    () => {
      const { x, y } = touchPoint.get();
      return isDragging ? getCellIndexAt({ x, y: y + scrollOffset.get() }, layout) : null;
    },
    (index, previousIndex) => {
      if (index !== null && index !== previousIndex) {
        scheduleOnRN(setTouchedIndex, index);
      }
    },
  );

  const { cellSize } = layout;
  const draggedStyle = useAnimatedStyle(() => {
    const { x, y } = touchPoint.get();
    return {
      transform: [{ translateX: x - cellSize / 2 }, { translateY: y - cellSize / 2 }, { scale: DRAGGED_SCALE }],
    };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View ref={viewportRef} collapsable={false} className="flex-1">
        <ScrollView
          ref={scrollViewRef}
          scrollEnabled={!isDragging}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            scrollOffset.set(contentOffset.y);
            setFirstRowIndex(Math.floor(contentOffset.y / layout.stride));
          }}
          contentContainerStyle={{ height: layout.contentHeight }}
        >
          {mountedCells.map((cell) => (
            <ReorderCell
              key={cell.photo.id}
              {...cell}
              layout={layout}
              isDragged={cell.photo === draggedPhoto}
              onMove={onMove}
            />
          ))}
        </ScrollView>
        {draggedPhoto && (
          <Animated.View className="pointer-events-none absolute left-0 top-0" style={draggedStyle}>
            <PhotoThumbnail
              photo={draggedPhoto}
              className="rounded-xl border-2 border-primary"
              style={{ width: cellSize, height: cellSize }}
            />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}
