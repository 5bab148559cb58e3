import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { cn } from "../ui/class-names";
import { GRID_COLUMN_COUNT, type PhotoCell, type PhotoRow, type PlaceholderCell } from "./photo-rows";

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

export function QueuedPhotoPlaceholder({ cell }: { cell: PlaceholderCell }): ReactElement {
  const { t } = useTranslation("photos");
  return (
    <View
      accessible
      aria-busy
      role="img"
      aria-label={t("cell.queued")}
      className="flex-1 items-center justify-center bg-fill"
    >
      {cell === "processing" && <ActivityIndicator colorClassName="accent-muted" />}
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
            {typeof cell === "string" ? <QueuedPhotoPlaceholder cell={cell} /> : cell && renderCell(cell)}
          </View>
        );
      })}
    </View>
  );
}
