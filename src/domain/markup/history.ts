import type { MarkupShape } from "../markup";

/** The versions of one photo's markup, oldest first. Versions share their unchanged shapes. */
export interface MarkupHistory {
  versions: MarkupShape[][];
  index: number;
}

export function createHistory(shapes: MarkupShape[]): MarkupHistory {
  return { versions: [shapes], index: 0 };
}

export function getCurrentShapes({ versions, index }: MarkupHistory): MarkupShape[] {
  return versions[index] ?? [];
}

/** Drops the versions that could have been redone. Unchanged `shapes` add no version. */
export function addVersion(history: MarkupHistory, shapes: MarkupShape[]): MarkupHistory {
  if (JSON.stringify(shapes) === JSON.stringify(getCurrentShapes(history))) {
    return history;
  }
  return { versions: [...history.versions.slice(0, history.index + 1), shapes], index: history.index + 1 };
}

export function canUndo(history: MarkupHistory): boolean {
  return history.index > 0;
}

export function canRedo(history: MarkupHistory): boolean {
  return history.index < history.versions.length - 1;
}

export function undoVersion(history: MarkupHistory): MarkupHistory {
  return canUndo(history) ? { ...history, index: history.index - 1 } : history;
}

export function redoVersion(history: MarkupHistory): MarkupHistory {
  return canRedo(history) ? { ...history, index: history.index + 1 } : history;
}
