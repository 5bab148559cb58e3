import type { SkFont } from "@shopify/react-native-skia";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { useStore } from "zustand";
import type { Size } from "@/domain/markup/geometry";
import { getCurrentShapes } from "@/domain/markup/history";
import type { Photo } from "@/domain/photo";
import type { PhotoEditsStore } from "@/store/photo-edits-store";
import { PhotoPage } from "./photo-page";
import { SETTLE_TIMING } from "./use-drag-gesture";
import type { MarkupEditor } from "./use-markup-editor";

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
  font: SkFont;
  store: PhotoEditsStore;
  editor: MarkupEditor;
}

/** Mounts the current photo and its two neighbours, so at most three photos are decoded. */
export function PhotoPager({ photos, index, onIndexChange, font, store, editor }: PhotoPagerProps): ReactElement {
  const histories = useStore(store, (state) => state.histories);
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 });
  const position = useSharedValue(index);

  useEffect(() => {
    position.set(withTiming(index, SETTLE_TIMING));
  }, [index, position]);

  const pager = { position, index, pageCount: photos.length, onIndexChange };
  const firstIndex = Math.max(0, index - 1);
  const mountedPhotos = viewSize.width > 0 ? photos.slice(firstIndex, index + 2) : [];

  return (
    <View
      testID="photo-canvas"
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen can report an empty layout.
        if (layout.width > 0 && layout.height > 0) {
          setViewSize({ width: layout.width, height: layout.height });
        }
      }}
      className="flex-1 overflow-hidden"
    >
      {mountedPhotos.map((photo, offset) => {
        const history = histories[photo.id];
        return (
          <PhotoPage
            key={photo.id}
            photo={photo}
            markup={history ? getCurrentShapes(history) : photo.markup}
            index={firstIndex + offset}
            viewSize={viewSize}
            font={font}
            pager={pager}
            editor={editor}
          />
        );
      })}
    </View>
  );
}
