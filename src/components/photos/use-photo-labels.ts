import { use } from "react";
import { useTranslation } from "react-i18next";
import type { Photo } from "@/domain/photo";
import { useFormatter } from "@/hooks/use-language";
import { DefectNumbersContext } from "./defect-numbers-context";
import type { PhotoCell } from "./photo-rows";

interface PhotoLabels {
  /** "Before", or "Before 2" in a job with several pairs. Null for an unpaired photo. */
  getPairLabel: (cell: PhotoCell) => string | null;
  /** What a screen reader says for a cell. */
  getCellLabel: (cell: PhotoCell) => string;
  /** The capture time, or "Added …" when it is unknown. */
  getTimeLabel: (photo: Photo) => string;
}

export function usePhotoLabels(): PhotoLabels {
  const { t } = useTranslation(["photos", "common"]);
  const formatter = useFormatter();
  const defectNumbers = use(DefectNumbersContext);

  function getPairLabel({ photo, pairNumber }: PhotoCell): string | null {
    return photo.pairRole && [t(`common:pairRole.${photo.pairRole}`), pairNumber].filter(Boolean).join(" ");
  }

  return {
    getPairLabel,
    getCellLabel: (cell) =>
      [
        t("cell.photo", { number: cell.index + 1 }),
        getPairLabel(cell),
        cell.photo.note && t("cell.hasNote"),
        cell.photo.markup.length > 0 && t("cell.hasMarkup"),
        cell.photo.id in defectNumbers && t("cell.defects", { numbers: defectNumbers[cell.photo.id] }),
      ]
        .filter(Boolean)
        .join(", "),
    getTimeLabel: ({ takenAt, addedAt }) =>
      takenAt === null ? t("addedAt", { time: formatter.formatDateTime(addedAt) }) : formatter.formatDateTime(takenAt),
  };
}
