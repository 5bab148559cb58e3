import { usePanGesture, type PanGesture } from "react-native-gesture-handler";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { DrawingTool, MarkupColor, MarkupShape } from "@/domain/markup";
import type { Point } from "@/domain/markup/geometry";
import { isWithinShapeBounds } from "@/domain/markup/hit-test";
import { extendShape, isAccidentalShape, moveShape, putShape, startShape } from "@/domain/markup/shape-editing";
import {
  dampOverscroll,
  getImageRect,
  getSwipeTargetIndex,
  isZoomedIn,
  panZoom,
  toImagePoint,
} from "@/domain/markup/viewport";
import type { PageState } from "./use-page-state";

export const SETTLE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
/** In view points: a mark this near to the finger is hit. */
export const TOUCH_RADIUS = 20;
/** In view points: a shorter movement is a tap. */
export const MIN_DRAG_DISTANCE = 6;
const FLING_SECONDS = 0.12;

export interface Pager {
  /** The fractional index of the visible page. */
  position: SharedValue<number>;
  index: number;
  pageCount: number;
  onIndexChange: (index: number) => void;
}

export interface DragOptions {
  testID: string;
  pager: Pager;
  /** With null, a drag never draws. */
  tool: DrawingTool | null;
  color: MarkupColor;
  selectedIndex: number | null;
  onCommitShape: (index: number | null, shape: MarkupShape) => void;
}

type DragMode = "draw" | "move" | "pan" | "swipe";

/** One finger moves the selected mark, draws, pans a zoomed photo or turns the page, in that order. Two always pan. */
export function useDragGesture(state: PageState, options: DragOptions): PanGesture {
  const { layout, metrics, zoom, hasPinched, shapes, draftShape, draftIndex } = state;
  const { testID, pager, tool, color, selectedIndex, onCommitShape } = options;
  const { position, index, pageCount, onIndexChange } = pager;
  const pageWidth = layout.view.width;
  const mode = useSharedValue<DragMode>("pan");
  const touchOrigin = useSharedValue<Point>({ x: 0, y: 0 });

  const clearDraft = (): void => {
    "worklet";
    draftShape.set(null);
    draftIndex.set(null);
  };

  const startDrag = (): DragMode => {
    "worklet";
    const imageRect = getImageRect(zoom.get(), layout);
    const origin = toImagePoint(touchOrigin.get(), imageRect);
    const tolerance = (TOUCH_RADIUS * metrics.size.width) / imageRect.width;
    const selectedShape = selectedIndex === null ? undefined : shapes.get()[selectedIndex];
    if (selectedShape && isWithinShapeBounds(origin, selectedShape, metrics, tolerance)) {
      draftShape.set(selectedShape);
      draftIndex.set(selectedIndex);
      return "move";
    }
    if (tool !== null) {
      draftShape.set(startShape(tool, color, origin));
      return "draw";
    }
    return isZoomedIn(zoom.get()) ? "pan" : "swipe";
  };

  const updateDraft = (viewPoint: Point): void => {
    "worklet";
    const imageRect = getImageRect(zoom.get(), layout);
    const point = toImagePoint(viewPoint, imageRect);
    const draft = draftShape.get();
    const movedIndex = draftIndex.get();
    const movedShape = movedIndex === null ? undefined : shapes.get()[movedIndex];
    if (movedShape) {
      const origin = toImagePoint(touchOrigin.get(), imageRect);
      draftShape.set(moveShape(movedShape, { x: point.x - origin.x, y: point.y - origin.y }, metrics));
    } else if (draft) {
      draftShape.set(extendShape(draft, point, imageRect));
    }
  };

  const commitDraft = (): void => {
    "worklet";
    const draft = draftShape.get();
    if (draft && (mode.get() === "move" || !isAccidentalShape(draft, getImageRect(zoom.get(), layout)))) {
      shapes.set(putShape(shapes.get(), draftIndex.get(), draft));
      scheduleOnRN(onCommitShape, draftIndex.get(), draft);
    }
  };

  return usePanGesture({
    testID,
    minDistance: MIN_DRAG_DISTANCE,
    averageTouches: true,
    onBegin: (event) => {
      "worklet";
      hasPinched.set(false);
      touchOrigin.set({ x: event.x, y: event.y });
    },
    onActivate: (event) => {
      "worklet";
      mode.set(event.numberOfPointers > 1 || hasPinched.get() ? "pan" : startDrag());
      updateDraft(event);
    },
    onUpdate: (event) => {
      "worklet";
      // The second finger of a pinch lands after the first has moved; what the first began is dropped.
      if (event.numberOfPointers > 1 && mode.get() !== "pan") {
        mode.set("pan");
        clearDraft();
        position.set(withTiming(index, SETTLE_TIMING));
      }
      if (mode.get() === "pan") {
        zoom.set(panZoom(zoom.get(), { x: event.changeX, y: event.changeY }, layout));
      } else if (mode.get() === "swipe") {
        position.set(dampOverscroll(index - event.translationX / pageWidth, pageCount));
      } else {
        updateDraft(event);
      }
    },
    onDeactivate: (event) => {
      "worklet";
      const { translationX, velocityX, velocityY, canceled } = event;
      if (mode.get() === "swipe") {
        const targetIndex = canceled
          ? index
          : getSwipeTargetIndex(index, pageCount, translationX / pageWidth, velocityX / pageWidth);
        position.set(withTiming(targetIndex, SETTLE_TIMING));
        scheduleOnRN(onIndexChange, targetIndex);
      } else if (mode.get() === "pan" && tool === null) {
        const fling = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
        zoom.set(withTiming(panZoom(zoom.get(), fling, layout), SETTLE_TIMING));
      } else if (!canceled) {
        commitDraft();
      }
      clearDraft();
    },
  });
}
