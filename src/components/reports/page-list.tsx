import { useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { FlatList, GestureDetector, ScrollView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import type { ReportLayout } from "@/domain/report/report-layout";
import { getCurrentPageIndex, getPageGeometry, MIN_ZOOM } from "./page-geometry";
import { ReportPage } from "./report-page";
import type { PageZoom } from "./use-page-zoom";

/** In viewport heights: the visible one, and one above and below. */
const MOUNTED_WINDOW_SIZE = 3;

interface PageListProps {
  layout: ReportLayout;
  pageZoom: PageZoom;
  onPageChange: (pageIndex: number) => void;
}

/** Mounts only the pages near the viewport. It is a FlatList, because a recycled web view would show the wrong page. */
export function PageList({ layout, pageZoom, onPageChange }: PageListProps): ReactElement {
  const { zoom, pinchGesture, pinchStyle, horizontalScrollRef, listRef, recordScrollOffset, finishZoom } = pageZoom;
  const window = useWindowDimensions();
  const [viewportHeight, setViewportHeight] = useState(window.height);
  const { contentWidth, pageWidth, pageHeight, cellHeight } = getPageGeometry(layout.pageSize, window.width, zoom);
  const pageCount = layout.pages.length;

  return (
    <GestureDetector gesture={pinchGesture} touchAction="manipulation">
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      >
        <Animated.View style={[{ flex: 1, transformOrigin: "left top" }, pinchStyle]}>
          <ScrollView
            ref={horizontalScrollRef}
            horizontal
            bounces={false}
            scrollEnabled={zoom > MIN_ZOOM}
            simultaneousWith={pinchGesture}
            scrollEventThrottle={16}
            onScroll={(event) => recordScrollOffset({ x: event.nativeEvent.contentOffset.x })}
          >
            <FlatList
              ref={listRef}
              testID="report-pages"
              data={layout.pages}
              keyExtractor={(_page, index) => String(index)}
              getItemLayout={(_pages, index) => ({ index, length: cellHeight, offset: index * cellHeight })}
              initialNumToRender={1}
              maxToRenderPerBatch={1}
              windowSize={MOUNTED_WINDOW_SIZE}
              // A page that is taller than the viewport scrolls freely, or its foot could not be read.
              snapToInterval={cellHeight <= viewportHeight ? cellHeight : undefined}
              decelerationRate="fast"
              simultaneousWith={pinchGesture}
              scrollEventThrottle={16}
              onScroll={(event) => {
                const { y } = event.nativeEvent.contentOffset;
                recordScrollOffset({ y });
                onPageChange(getCurrentPageIndex(y, { viewportHeight, cellHeight, pageCount }));
              }}
              onContentSizeChange={finishZoom}
              style={{ width: contentWidth }}
              renderItem={({ index }) => (
                <View className="items-center justify-center" style={{ height: cellHeight }}>
                  <ReportPage layout={layout} pageIndex={index} width={pageWidth} height={pageHeight} />
                </View>
              )}
            />
          </ScrollView>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
