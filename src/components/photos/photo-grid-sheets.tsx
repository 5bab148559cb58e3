import type { ReactElement } from "react";
import type { PhotoCapture } from "@/hooks/use-photo-capture";
import { DeletePhotosSheet } from "./delete-photos-sheet";
import { PairPhotosSheet } from "./pair-photos-sheet";
import { PhotoMenuSheet } from "./photo-menu-sheet";
import type { PhotoGrid } from "./use-photo-grid";

/** Render it outside the virtualised list, which unmounts cells that are far off screen. */
export function PhotoGridSheets({ grid, capture }: { grid: PhotoGrid; capture: PhotoCapture }): ReactElement {
  const sheetPhotos = grid.sheet?.photos ?? [];
  const closeSheet = (): void => grid.setSheet(null);
  return (
    <>
      <PhotoMenuSheet grid={grid} capture={capture} />
      <PairPhotosSheet
        isOpen={grid.sheet?.kind === "pair"}
        photos={sheetPhotos}
        onClose={closeSheet}
        onPaired={grid.endSelection}
      />
      <DeletePhotosSheet
        isOpen={grid.sheet?.kind === "delete"}
        photos={sheetPhotos}
        onClose={closeSheet}
        onDeleted={grid.endSelection}
      />
    </>
  );
}
