import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import type { Photo } from "@/domain/photo";
import { navigateBack } from "@/hooks/navigation";
import { showErrorToast, useAppMutation } from "@/hooks/use-app-mutation";
import { useJobPhotos } from "@/hooks/use-photos";
import { useServiceContext } from "@/hooks/use-services";
import { movePhoto, type PhotoMove } from "@/services/photos/move-photo";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { playTapHaptic } from "../ui/haptics";
import { QueryScreen } from "../ui/query-screen";
import { BottomBar, Screen } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { Text } from "../ui/text";
import { buildPhotoCells } from "./photo-rows";
import { ReorderCell } from "./reorder-cell";
import { REORDER_COLUMN_COUNT, REORDER_GAP, REORDER_MARGIN, useReorderViewport } from "./use-reorder-viewport";

const SCROLL_THROTTLE_MS = 50;

function SortablePhotoGrid({ jobId, photos }: { jobId: string; photos: Photo[] }): ReactElement {
  const context = useServiceContext();
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();
  const viewport = useReorderViewport();
  const [failureCount, setFailureCount] = useState(0);
  const moving = useAppMutation({
    mutationFn: (move: PhotoMove) => movePhoto(context, jobId, move),
    allowsOverlap: true,
    onError(error) {
      showErrorToast(error);
      setFailureCount((count) => count + 1);
    },
  });

  return (
    <Animated.ScrollView
      ref={scrollableRef}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={(event) => viewport.setState({ scrollOffset: event.nativeEvent.contentOffset.y })}
      contentContainerStyle={{ paddingHorizontal: REORDER_MARGIN, paddingBottom: REORDER_MARGIN }}
    >
      <Sortable.Grid
        // The grid keeps the dropped order by itself, so after a failed save it remounts to show the stored one.
        key={failureCount}
        data={buildPhotoCells(photos)}
        keyExtractor={(cell) => cell.photo.id}
        renderItem={({ item }) => (
          <ReorderCell cell={item} photoCount={photos.length} viewport={viewport} onMove={moving.mutate} />
        )}
        columns={REORDER_COLUMN_COUNT}
        rowGap={REORDER_GAP}
        columnGap={REORDER_GAP}
        scrollableRef={scrollableRef}
        onDragStart={({ key }) => {
          playTapHaptic();
          viewport.setState({ draggedPhotoId: key });
        }}
        onDragEnd={({ key, toIndex }) => moving.mutate({ photoId: key, toIndex })}
      />
    </Animated.ScrollView>
  );
}

/** A separate screen because a sortable grid mounts every cell. Each drop is saved at once. */
export function ReorderScreen({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation(["photos", "common"]);
  return (
    <QueryScreen query={useJobPhotos(jobId)}>
      {(photos) => (
        <Screen>
          <ScreenHeader title={t("actions.reorder")} />
          {photos.length === 0 ? (
            <EmptyState icon="images" title={t("grid.emptyTitle")} message={t("picker.emptyMessage")} />
          ) : (
            <>
              <Text variant="secondary" tone="muted" className="px-6 pb-3 text-center">
                {t("reorder.hint")}
              </Text>
              <SortablePhotoGrid jobId={jobId} photos={photos} />
            </>
          )}
          <BottomBar>
            <Button label={t("common:actions.done")} onPress={navigateBack} />
          </BottomBar>
        </Screen>
      )}
    </QueryScreen>
  );
}
