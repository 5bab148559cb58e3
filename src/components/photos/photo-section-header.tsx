import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useJobQueueState } from "@/hooks/use-photo-queue";
import { useServiceContext } from "@/hooks/use-services";
import { stopImports } from "@/services/photos/photo-queue";
import { IconButton, TextButton } from "../ui/button";
import { SectionHeader } from "../ui/section-header";
import { openReorderScreen } from "./photo-routes";
import { SelectAllButton } from "./select-all-button";
import type { PhotoGrid } from "./use-photo-grid";

/** The count or the queue's progress, with the actions that apply. */
export function PhotoSectionHeader({ grid }: { grid: PhotoGrid }): ReactElement {
  const { t } = useTranslation("photos");
  const context = useServiceContext();
  const { jobId, photoCount } = grid;
  const { queuedPhotos, processedCount } = useJobQueueState(jobId);
  const title = photoCount === 0 ? t("grid.title") : t("grid.titleWithCount", { photoCount });

  if (grid.isSelecting) {
    return (
      <SectionHeader title={title}>
        {grid.selectionMode === "select" && (
          <SelectAllButton
            areAllSelected={grid.selectedPhotos.length === photoCount}
            onChange={(areAllSelected) => grid.selectPhotos("select", areAllSelected ? grid.photos : [])}
          />
        )}
      </SectionHeader>
    );
  }
  if (queuedPhotos.length > 0) {
    const progress = { number: processedCount + 1, totalCount: processedCount + queuedPhotos.length };
    return (
      <SectionHeader title={t("grid.titleWhileAdding", progress)}>
        {queuedPhotos.some((photo) => photo.origin === "library") && (
          <TextButton label={t("actions.stop")} onPress={() => stopImports(context, jobId)} />
        )}
      </SectionHeader>
    );
  }
  return (
    <SectionHeader title={title}>
      {photoCount >= 2 && (
        <>
          <IconButton
            icon="swap-vertical"
            variant="plain"
            label={t("actions.reorder")}
            onPress={() => openReorderScreen(jobId)}
            className="-m-2.5"
          />
          <TextButton label={t("actions.pair")} onPress={() => grid.selectPhotos("pair", [])} />
        </>
      )}
      {photoCount >= 1 && <TextButton label={t("actions.select")} onPress={() => grid.selectPhotos("select", [])} />}
    </SectionHeader>
  );
}
