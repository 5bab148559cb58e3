import { useRef, useState, type ComponentRef, type RefObject } from "react";
import type { FlatList, ScrollView, ViewStyle } from "react-native";
import { usePinchGesture, type PinchGesture } from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, type AnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { getZoomedOffset, MAX_ZOOM, MIN_ZOOM, type Point } from "./page-geometry";

const BUTTON_ZOOM = 2;
const ORIGIN: Point = { x: 0, y: 0 };

export interface PageZoom {
  zoom: number;
  /** Switches between the fitted page and a size that is comfortable to read. */
  toggleZoom: () => void;
  pinchGesture: PinchGesture;
  pinchStyle: AnimatedStyle<ViewStyle>;
  horizontalScrollRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  listRef: RefObject<FlatList | null>;
  recordScrollOffset: (offset: Partial<Point>) => void;
  /** Call it when the list has its new size. */
  finishZoom: () => void;
}

/** A pinch scales the pages with a transform. When it ends, they are laid out at the new size, which keeps text sharp. */
export function usePageZoom(): PageZoom {
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const horizontalScrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const listRef = useRef<FlatList>(null);
  const scrollOffset = useRef(ORIGIN);
  const zoomedOffset = useRef<Point | null>(null);
  const pinchScale = useSharedValue(1);
  const focalPoint = useSharedValue(ORIGIN);

  function applyZoom(nextZoom: number, focal: Point): void {
    if (nextZoom === zoom) {
      pinchScale.set(1);
      return;
    }
    zoomedOffset.current = getZoomedOffset(scrollOffset.current, focal, nextZoom / zoom);
    setZoom(nextZoom);
  }

  const pinchGesture = usePinchGesture({
    testID: "page-pinch",
    onActivate: (event) => {
      "worklet";
      focalPoint.set({ x: event.focalX, y: event.focalY });
    },
    onUpdate: (event) => {
      "worklet";
      pinchScale.set(clamp(event.scale, MIN_ZOOM / zoom, MAX_ZOOM / zoom));
    },
    onDeactivate: () => {
      "worklet";
      // Rounded, so that any change of zoom is large enough to change the list's size.
      scheduleOnRN(applyZoom, Math.round(zoom * pinchScale.get() * 20) / 20, focalPoint.get());
    },
  });

  const pinchStyle = useAnimatedStyle(() => {
    const { x, y } = focalPoint.get();
    const scale = pinchScale.get();
    return { transform: [{ translateX: x * (1 - scale) }, { translateY: y * (1 - scale) }, { scale }] };
  });

  return {
    zoom,
    pinchGesture,
    pinchStyle,
    horizontalScrollRef,
    listRef,
    toggleZoom: () => applyZoom(zoom === MIN_ZOOM ? BUTTON_ZOOM : MIN_ZOOM, ORIGIN),
    recordScrollOffset(offset) {
      scrollOffset.current = { ...scrollOffset.current, ...offset };
    },
    finishZoom() {
      const offset = zoomedOffset.current;
      if (offset) {
        zoomedOffset.current = null;
        horizontalScrollRef.current?.scrollTo({ x: offset.x, animated: false });
        listRef.current?.scrollToOffset({ offset: offset.y, animated: false });
        pinchScale.set(1);
      }
    },
  };
}
