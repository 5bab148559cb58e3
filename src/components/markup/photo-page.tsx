import type { SkFont } from "@shopify/react-native-skia";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type AccessibilityActionEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { MarkupShape } from "@/domain/markup";
import type { Size } from "@/domain/markup/geometry";
import { clampZoom, NO_ZOOM } from "@/domain/markup/viewport";
import type { Photo } from "@/domain/photo";
import { useOriginalUri } from "@/hooks/use-photo-images";
import { IconTile } from "../ui/icon";
import { Image } from "../ui/image";
import { Text } from "../ui/text";
import { MarkupCanvas } from "./markup-canvas";
import type { Pager } from "./use-drag-gesture";
import type { MarkupEditor } from "./use-markup-editor";
import { usePageGesture } from "./use-page-gesture";
import { usePageState } from "./use-page-state";

const PAGE_GAP = 20;
const IMAGE_CENTER = { x: 0.5, y: 0.5 };

function UnavailablePhoto(): ReactElement {
  const { t } = useTranslation("markup");
  return (
    <View className="flex-1 items-center justify-center gap-2 px-8">
      <IconTile name="image-outline" tone="warning" />
      <Text variant="heading" maxFontSizeMultiplier={1.3} className="text-center">
        {t("unavailable.title")}
      </Text>
      <Text variant="secondary" tone="muted" maxFontSizeMultiplier={1.3} className="text-center">
        {t("unavailable.message")}
      </Text>
    </View>
  );
}

interface PhotoPageProps {
  photo: Photo;
  markup: MarkupShape[];
  index: number;
  viewSize: Size;
  font: SkFont;
  pager: Pager;
  /** Edits the current page, which may be another one. */
  editor: MarkupEditor;
}

export function PhotoPage({ photo, markup, index, viewSize, font, pager, editor }: PhotoPageProps): ReactElement {
  const { t } = useTranslation("markup");
  const original = useOriginalUri(photo.filePath);
  const [hasDecodeError, setHasDecodeError] = useState(false);
  const state = usePageState(photo, viewSize, markup, font);
  const { zoom, layout } = state;
  const { position } = pager;

  const isCurrent = index === pager.index;
  const isUnavailable = original.isError || hasDecodeError;
  const isMarkupHidden = isUnavailable || (isCurrent && editor.activity === "showingOriginal");
  const isEditable = isCurrent && !isMarkupHidden;
  const selectedIndex = isEditable ? editor.selectedIndex : null;
  const markCount = isMarkupHidden ? 0 : markup.length;

  const gesture = usePageGesture(state, {
    testID: photo.id,
    pager,
    tool: isEditable && editor.tool !== "text" ? editor.tool : null,
    color: editor.color,
    selectedIndex,
    onCommitShape: editor.commitShape,
    onTap: (imagePoint, tolerance) => isCurrent && !isUnavailable && editor.handleTap(imagePoint, tolerance),
  });

  useEffect(() => {
    zoom.set(NO_ZOOM);
  }, [isCurrent, zoom]);

  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * (layout.view.width + PAGE_GAP) }],
  }));
  const imageStyle = useAnimatedStyle(() => {
    const { scale, x, y } = clampZoom(zoom.get(), layout);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === "addText") {
      editor.startAddingText(IMAGE_CENTER);
    } else {
      editor.selectNextShape();
    }
  }

  const accessibilityActions = [
    { name: "addText", label: t("text.addTitle") },
    { name: "selectNextMark", label: t("selection.next") },
  ];
  const photoLabel = markCount > 0 ? t("photoWithMarks", { count: markCount }) : t("photoWithoutMarks");

  return (
    <Animated.View aria-hidden={!isCurrent} className="absolute inset-0 overflow-hidden" style={pageStyle}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          accessible
          role="img"
          aria-label={isUnavailable ? `${t("unavailable.title")}. ${t("unavailable.message")}` : photoLabel}
          accessibilityActions={isEditable ? accessibilityActions : []}
          onAccessibilityAction={runAccessibilityAction}
          className="flex-1"
        >
          {isUnavailable ? (
            <UnavailablePhoto />
          ) : (
            <Animated.View className="pointer-events-none flex-1" style={imageStyle}>
              <Image
                source={original.data ? { uri: original.data } : null}
                contentFit="contain"
                allowDownscaling={false}
                cachePolicy="none"
                alt=""
                onError={() => setHasDecodeError(true)}
                className="flex-1"
              />
            </Animated.View>
          )}
          {(isEditable || markCount > 0) && (
            <View testID={`${photo.id}-markup`} className="pointer-events-none absolute inset-0">
              <MarkupCanvas state={state} selectedIndex={selectedIndex} />
            </View>
          )}
        </View>
      </GestureDetector>
    </Animated.View>
  );
}
