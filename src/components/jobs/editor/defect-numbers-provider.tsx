import type { ReactElement, ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";
import type { FormRow } from "@/domain/job-form/job-form";
import { useJobForm } from "@/hooks/use-job-form";
import { DefectNumbersContext } from "../../photos/defect-numbers-context";

function getDefectNumbersByPhotoId(defects: FormRow<"defects">[]): Record<string, string> {
  const numbers: Record<string, string> = {};
  for (const { defectNumber, photoIds } of defects) {
    for (const photoId of photoIds) {
      numbers[photoId] = photoId in numbers ? `${numbers[photoId]}, ${defectNumber}` : String(defectNumber);
    }
  }
  return numbers;
}

/** Lets the grid and the photo picker show which photos already belong to a defect. */
export function DefectNumbersProvider({ children }: { children: ReactNode }): ReactElement {
  const numbers = useJobForm(useShallow(({ form }) => getDefectNumbersByPhotoId(form.defects)));
  return <DefectNumbersContext value={numbers}>{children}</DefectNumbersContext>;
}
