import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useJobPhotos } from "@/hooks/use-photos";
import { Button } from "../ui/button";
import { EmptyState, ErrorState } from "../ui/empty-state";
import { Sheet } from "../ui/sheet";
import { SkeletonList } from "../ui/skeleton";
import { Text } from "../ui/text";
import { PhotoCellButton } from "./photo-cell-button";
import { PhotoRowLayout } from "./photo-row-layout";
import { buildPhotoRows } from "./photo-rows";
import { SelectAllButton } from "./select-all-button";

interface PhotoPickerProps {
  jobId: string;
  selectedIds: string[];
  /** Receives the ids in the job's order, followed by the selected ids that have no photo row yet. */
  onChange: (selectedIds: string[]) => void;
}

function PhotoPicker({ jobId, selectedIds, onChange }: PhotoPickerProps): ReactElement {
  const { t } = useTranslation("photos");
  const { data: photos, error, refetch } = useJobPhotos(jobId);
  if (!photos) {
    return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <SkeletonList rowHeight={116} />;
  }
  if (photos.length === 0) {
    return <EmptyState icon="images" title={t("grid.emptyTitle")} message={t("picker.emptyMessage")} />;
  }

  const photoIds = photos.map((photo) => photo.id);
  const selectedIdSet = new Set(selectedIds);
  const count = photoIds.filter((id) => selectedIdSet.has(id)).length;

  function selectPhotos(isSelected: (photoId: string) => boolean): void {
    onChange([...photoIds.filter(isSelected), ...selectedIds.filter((id) => !photoIds.includes(id))]);
  }

  function togglePhoto(photoId: string): void {
    selectPhotos((id) => (id === photoId ? !selectedIdSet.has(id) : selectedIdSet.has(id)));
  }

  return (
    <>
      <View className="flex-row items-center gap-4 px-4 pb-3">
        <Text aria-live="polite" variant="secondary" tone="muted" className="flex-1">
          {count === 0 ? t("selection.none") : t("selection.count", { count })}
        </Text>
        <SelectAllButton
          areAllSelected={count === photos.length}
          onChange={(areAllSelected) => selectPhotos(() => areAllSelected)}
        />
      </View>
      <FlashList
        data={buildPhotoRows(photos)}
        keyExtractor={(row) => row.key}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        renderItem={({ item: row }) => (
          <PhotoRowLayout
            row={row}
            renderCell={(cell) => (
              <PhotoCellButton
                cell={cell}
                isSelected={selectedIdSet.has(cell.photo.id)}
                onPress={() => togglePhoto(cell.photo.id)}
              />
            )}
          />
        )}
      />
    </>
  );
}

interface PhotoPickerSheetProps extends PhotoPickerProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

/** Chooses among the job's photos. Every tap calls `onChange`, so closing the sheet in any way keeps the choice. */
export function PhotoPickerSheet({ isOpen, title, onClose, ...pickerProps }: PhotoPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      layout="fill"
      footer={<Button label={t("actions.done")} onPress={onClose} />}
    >
      <PhotoPicker {...pickerProps} />
    </Sheet>
  );
}
