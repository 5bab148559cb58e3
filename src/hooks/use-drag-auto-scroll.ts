import { useEffect, useRef, type ComponentRef, type RefObject } from "react";
import type { View } from "react-native";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { addScrollDistance, getAutoScrollSpeed, type VerticalRange } from "@/domain/auto-scroll";

export interface DragAutoScroll {
  /** The drag gesture writes it. `absoluteY` is in window coordinates. */
  pointer: SharedValue<{ absoluteY: number; translationY: number }>;
  /** Starts at the scroll offset `initialOffset`, and scrolls no further than needed to show `content`. */
  start: (initialOffset: number, content: VerticalRange, scrollTo: (offset: number) => void) => void;
  stop: () => void;
}

/** Scrolls while a dragging finger is near the top or bottom edge of the view in `viewportRef`. */
export function useDragAutoScroll(viewportRef: RefObject<ComponentRef<typeof View> | null>): DragAutoScroll {
  const pointer = useSharedValue({ absoluteY: 0, translationY: 0 });
  const frameId = useRef(0);

  useEffect(() => () => cancelAnimationFrame(frameId.current), []);

  return {
    pointer,
    start(initialOffset, content, scrollTo) {
      let viewport: VerticalRange | null = null;
      viewportRef.current?.measureInWindow((_x, top, _width, height) => (viewport = { top, bottom: top + height }));

      function scheduleFrame(offset: number): void {
        const scheduledAt = performance.now();
        frameId.current = requestAnimationFrame(() => {
          let nextOffset = offset;
          if (viewport) {
            const { absoluteY, translationY } = pointer.get();
            const elapsedSeconds = (performance.now() - scheduledAt) / 1000;
            const distance = getAutoScrollSpeed(absoluteY, translationY, viewport) * elapsedSeconds;
            nextOffset = addScrollDistance(offset, distance, content, viewport.bottom - viewport.top);
          }
          if (nextOffset !== offset) {
            scrollTo(nextOffset);
          }
          scheduleFrame(nextOffset);
        });
      }

      cancelAnimationFrame(frameId.current);
      scheduleFrame(initialOffset);
    },
    stop: () => cancelAnimationFrame(frameId.current),
  };
}
