import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { moveItem } from "@/domain/arrays";
import type { Photo } from "@/domain/photo";
import { navigateBack } from "@/hooks/navigation";
import { showErrorToast, useAppMutation } from "@/hooks/use-app-mutation";
import { useJobPhotos } from "@/hooks/use-photos";
import { useServiceContext } from "@/hooks/use-services";
import { movePhoto, type PhotoMove } from "@/services/photos/move-photo";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { QueryScreen } from "../ui/query-screen";
import { BottomBar, Screen } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { Text } from "../ui/text";
import { ReorderGrid } from "./reorder-grid";

/** Applying `move` to photos that already include it changes nothing. */
function applyMove(photos: Photo[], move: PhotoMove): Photo[] {
  const fromIndex = photos.findIndex(({ id }) => id === move.photoId);
  return moveItem(photos, fromIndex, move.toIndex);
}

/** Shows a move at once, and the stored order again when saving it fails. */
function SavingReorderGrid({ jobId, photos }: { jobId: string; photos: Photo[] }): ReactElement {
  const context = useServiceContext();
  const [lastMove, setLastMove] = useState<PhotoMove | null>(null);
  const moving = useAppMutation({
    mutationFn: (move: PhotoMove) => movePhoto(context, jobId, move),
    allowsOverlap: true,
    onError(error) {
      showErrorToast(error);
      setLastMove(null);
    },
  });

  function saveMove(move: PhotoMove): void {
    setLastMove(move);
    moving.mutate(move);
  }

  return <ReorderGrid photos={lastMove ? applyMove(photos, lastMove) : photos} onMove={saveMove} />;
}

/** A separate screen, because in the editor's grid a long press opens the photo's menu. */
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
              <SavingReorderGrid jobId={jobId} photos={photos} />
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
