import { Canvas, DashPathEffect, Group, Picture, Rect, type SkPicture } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import type { SkiaApi } from "@/device/graphics";
import type { MarkupShape } from "@/domain/markup";
import { drawMarkup, LINE_WIDTH } from "@/domain/markup/draw-markup";
import { expandRect } from "@/domain/markup/geometry";
import { getShapeBounds, omitShape } from "@/domain/markup/shape-editing";
import type { MarkupMetrics } from "@/domain/markup/text-layout";
import { getImageRect } from "@/domain/markup/viewport";
import { useDeviceServices } from "@/hooks/use-services";
import type { PageState } from "./use-page-state";

const SELECTION_MARGIN = 5;
const SELECTION_DASHES = [6, 5];

function recordMarkup(skia: SkiaApi, shapes: MarkupShape[], metrics: MarkupMetrics): SkPicture {
  "worklet";
  const recorder = skia.PictureRecorder();
  const canvas = recorder.beginRecording({ x: 0, y: 0, ...metrics.size });
  drawMarkup(skia, canvas, shapes, metrics);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

function SelectionOutline({ state, index }: { state: PageState; index: number }): ReactElement {
  const { layout, metrics, zoom, shapes, draftShape, draftIndex } = state;
  const rect = useDerivedValue(() => {
    const shape = draftIndex.get() === index ? draftShape.get() : shapes.get()[index];
    if (!shape) {
      return { x: 0, y: 0, width: 0, height: 0 };
    }
    const imageRect = getImageRect(zoom.get(), layout);
    const scale = imageRect.width / metrics.size.width;
    const { x, y, width, height } = expandRect(getShapeBounds(shape, metrics), LINE_WIDTH + SELECTION_MARGIN / scale);
    return { x: imageRect.x + x * scale, y: imageRect.y + y * scale, width: width * scale, height: height * scale };
  });

  return (
    <>
      <Rect rect={rect} style="stroke" strokeWidth={3} color="rgba(0, 0, 0, 0.55)" />
      <Rect rect={rect} style="stroke" strokeWidth={1.5} color="white">
        <DashPathEffect intervals={SELECTION_DASHES} />
      </Rect>
    </>
  );
}

interface MarkupCanvasProps {
  state: PageState;
  selectedIndex: number | null;
}

/** Draws a page's marks over its image. A drag records only the shape under the finger again, and a zoom none. */
export function MarkupCanvas({ state, selectedIndex }: MarkupCanvasProps): ReactElement {
  const { skia } = useDeviceServices();
  const { layout, metrics, zoom, shapes, draftShape, draftIndex } = state;

  const transform = useDerivedValue(() => {
    const { x, y, width } = getImageRect(zoom.get(), layout);
    return [{ translateX: x }, { translateY: y }, { scale: width / metrics.size.width }];
  });
  const committedPicture = useDerivedValue(() =>
    recordMarkup(skia, omitShape(shapes.get(), draftIndex.get()), metrics),
  );
  const draftPicture = useDerivedValue(() => {
    const shape = draftShape.get();
    return recordMarkup(skia, shape ? [shape] : [], metrics);
  });

  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <Group clip={{ x: 0, y: 0, ...metrics.size }}>
          <Picture picture={committedPicture} />
          <Picture picture={draftPicture} />
        </Group>
      </Group>
      {selectedIndex !== null && <SelectionOutline state={state} index={selectedIndex} />}
    </Canvas>
  );
}
