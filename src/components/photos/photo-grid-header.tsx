import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { PhotoCapture } from "@/hooks/use-photo-capture";
import { useJobQueueState } from "@/hooks/use-photo-queue";
import { Banner } from "../ui/banner";
import { cn } from "../ui/class-names";
import { IconTile } from "../ui/icon";
import { PressableScale } from "../ui/pressable-scale";
import { Skeleton } from "../ui/skeleton";
import { Text } from "../ui/text";
import { FailedShotBanner } from "./failed-shot-banner";
import { PhotoSectionHeader } from "./photo-section-header";
import type { PhotoGrid } from "./use-photo-grid";

function EmptyGrid({ capture }: { capture: PhotoCapture }): ReactElement {
  const { t } = useTranslation("photos");
  return (
    <PressableScale
      onPress={capture.isCameraDenied ? capture.importPhotos : () => capture.takePhoto()}
      className="items-center rounded-card border-continuous bg-card px-6 py-6"
    >
      <IconTile name={capture.isCameraDenied ? "images" : "camera"} tone="primary" size="hero" />
      <Text weight="semibold" className="mt-3 text-center">
        {t("grid.emptyTitle")}
      </Text>
      <Text variant="secondary" tone="muted" className="mt-0.5 text-center">
        {t("grid.emptyMessage")}
      </Text>
    </PressableScale>
  );
}

/** Everything above the grid's rows. */
export function PhotoGridHeader({ grid, capture }: { grid: PhotoGrid; capture: PhotoCapture }): ReactElement {
  const { t } = useTranslation(["photos", "common"]);
  const { failedShots } = useJobQueueState(grid.jobId);
  const hasRows = grid.rows.length > 0;

  return (
    <View className={cn("gap-3", hasRows && "pb-3")}>
      <PhotoSectionHeader grid={grid} />
      {capture.isCameraDenied && (
        <Banner
          tone="warning"
          icon="camera"
          title={t("cameraDenied.title")}
          message={t("cameraDenied.message")}
          action={{ label: t("common:actions.openSettings"), onPress: capture.openSettings }}
        />
      )}
      {failedShots.map((failedShot) => (
        <FailedShotBanner key={failedShot.shot.id} failedShot={failedShot} />
      ))}
      {grid.status === "error" && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t("grid.loadFailed")}
          action={{ label: t("common:actions.retry"), onPress: grid.reload }}
        />
      )}
      {grid.status === "pending" && !hasRows && <Skeleton className="aspect-[3/1]" />}
      {grid.status === "success" && !hasRows && <EmptyGrid capture={capture} />}
    </View>
  );
}
