import {
  useCompetingGestures,
  useExclusiveGestures,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from "react-native-gesture-handler";
import { withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Point } from "@/domain/markup/geometry";
import { getImageRect, scaleZoom, toggleZoom, toImagePoint } from "@/domain/markup/viewport";
import { MIN_DRAG_DISTANCE, SETTLE_TIMING, TOUCH_RADIUS, useDragGesture, type DragOptions } from "./use-drag-gesture";
import type { PageState } from "./use-page-state";

const DOUBLE_TAP_DELAY_MS = 220;
/** In view points, measured from the first tap to the second. */
const DOUBLE_TAP_DISTANCE = 24;

interface PageGestureOptions extends DragOptions {
  /** `tolerance` is in canvas units. */
  onTap: (imagePoint: Point, tolerance: number) => void;
}

/** Combines the drag with pinch and double tap, which zoom, and the single tap, which selects. */
export function usePageGesture(state: PageState, options: PageGestureOptions): ComposedGesture {
  const { layout, metrics, zoom, hasPinched } = state;
  const { testID, onTap } = options;
  const drag = useDragGesture(state, { ...options, testID: `${testID}-drag` });

  const pinch = usePinchGesture({
    testID: `${testID}-pinch`,
    onUpdate: (event) => {
      "worklet";
      hasPinched.set(true);
      // While one of the two fingers lifts, the focal point jumps to the other.
      if (event.numberOfPointers > 1) {
        zoom.set(scaleZoom(zoom.get(), event.scaleChange, { x: event.focalX, y: event.focalY }, layout));
      }
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: DOUBLE_TAP_DISTANCE,
    onActivate: (event) => {
      "worklet";
      zoom.set(withTiming(toggleZoom(zoom.get(), event, layout), SETTLE_TIMING));
    },
  });

  const singleTap = useTapGesture({
    testID: `${testID}-tap`,
    maxDistance: MIN_DRAG_DISTANCE,
    onActivate: (event) => {
      "worklet";
      const imageRect = getImageRect(zoom.get(), layout);
      scheduleOnRN(onTap, toImagePoint(event, imageRect), (TOUCH_RADIUS * metrics.size.width) / imageRect.width);
    },
  });

  const movement = useSimultaneousGestures(drag, pinch);
  const taps = useExclusiveGestures(doubleTap, singleTap);
  return useCompetingGestures(movement, taps);
}
