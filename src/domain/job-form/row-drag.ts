/** A drag within consecutive rows. Indexes refer to `rowHeights`. */
export interface RowDrag {
  rowHeights: number[];
  fromIndex: number;
}

/** The dragged row passes a neighbour once `offset` covers half of that neighbour. */
export function getDropIndex({ rowHeights, fromIndex }: RowDrag, offset: number): number {
  "worklet";
  const step = offset < 0 ? -1 : 1;
  let dropIndex = fromIndex;
  let remainingDistance = Math.abs(offset);
  let neighbourHeight = rowHeights[dropIndex + step];
  while (neighbourHeight !== undefined && remainingDistance > neighbourHeight / 2) {
    remainingDistance -= neighbourHeight;
    dropIndex += step;
    neighbourHeight = rowHeights[dropIndex + step];
  }
  return dropIndex;
}

/** Returns how far the row at `index` moves to make room for the dragged row at `dropIndex`. */
export function getRowShift({ rowHeights, fromIndex }: RowDrag, dropIndex: number, index: number): number {
  "worklet";
  const draggedHeight = rowHeights[fromIndex] ?? 0;
  if (index > fromIndex && index <= dropIndex) {
    return -draggedHeight;
  }
  return index < fromIndex && index >= dropIndex ? draggedHeight : 0;
}
