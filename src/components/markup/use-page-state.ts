import type { SkFont } from "@shopify/react-native-skia";
import { useEffect } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import type { MarkupShape } from "@/domain/markup";
import { getCanvasSize, type Size } from "@/domain/markup/geometry";
import type { MarkupMetrics } from "@/domain/markup/text-layout";
import { NO_ZOOM, type ViewLayout, type Zoom } from "@/domain/markup/viewport";

/** What a page's gestures write and its canvas reads, on the UI thread and without a React render. */
export interface PageState {
  layout: ViewLayout;
  metrics: MarkupMetrics;
  zoom: SharedValue<Zoom>;
  /** Whether the current touch has pinched. The finger that stays down afterwards must not draw. */
  hasPinched: SharedValue<boolean>;
  /** A finished drag updates it at once, so that the mark does not blink while React catches up. */
  shapes: SharedValue<MarkupShape[]>;
  /** The shape under the finger. */
  draftShape: SharedValue<MarkupShape | null>;
  /** The index in `shapes` that `draftShape` replaces; null while it is a new shape. */
  draftIndex: SharedValue<number | null>;
}

export function usePageState(image: Size, view: Size, markup: MarkupShape[], font: SkFont): PageState {
  const { width, height } = image;
  const zoom = useSharedValue(NO_ZOOM);
  const hasPinched = useSharedValue(false);
  const shapes = useSharedValue(markup);
  const draftShape = useSharedValue<MarkupShape | null>(null);
  const draftIndex = useSharedValue<number | null>(null);

  useEffect(() => {
    shapes.set(markup);
  }, [markup, shapes]);

  const size = getCanvasSize({ width, height });
  return { layout: { view, image: size }, metrics: { size, font }, zoom, hasPinched, shapes, draftShape, draftIndex };
}
