import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { cn } from "../ui/class-names";
import { Skeleton } from "../ui/skeleton";
import { GRID_COLUMN_COUNT, type PhotoCell, type PhotoRow } from "./photo-rows";

const GRID_GAP = 3;

/** Rounds the corners that lie on the outline of the grid. */
function getCornerClasses({ cells, isFirst, nextRowCellCount }: PhotoRow, columnIndex: number): string {
  const isLeftmost = columnIndex === 0;
  const isRightmost = columnIndex === cells.length - 1;
  const isBottommost = columnIndex >= nextRowCellCount;
  return cn(
    isFirst && isLeftmost && "rounded-tl-card",
    isFirst && isRightmost && "rounded-tr-card",
    isBottommost && isLeftmost && "rounded-bl-card",
    isBottommost && isRightmost && "rounded-br-card",
  );
}

function QueuedPhotoPlaceholder(): ReactElement {
  const { t } = useTranslation("photos");
  return (
    <View accessible aria-busy role="img" aria-label={t("cell.queued")} className="flex-1">
      <Skeleton className="flex-1 rounded-none" />
    </View>
  );
}

interface PhotoRowLayoutProps {
  row: PhotoRow;
  renderCell: (cell: PhotoCell) => ReactNode;
}

/** Square columns, keyed by index so that a recycled row reuses its views. */
export function PhotoRowLayout({ row, renderCell }: PhotoRowLayoutProps): ReactElement {
  return (
    <View className="flex-row" style={{ gap: GRID_GAP, paddingTop: row.isFirst ? 0 : GRID_GAP }}>
      {Array.from({ length: GRID_COLUMN_COUNT }, (_, columnIndex) => {
        const cell = row.cells[columnIndex];
        return (
          <View
            key={columnIndex}
            className={cn("aspect-square flex-1 overflow-hidden border-continuous", getCornerClasses(row, columnIndex))}
          >
            {cell === null && <QueuedPhotoPlaceholder />}
            {cell && renderCell(cell)}
          </View>
        );
      })}
    </View>
  );
}
