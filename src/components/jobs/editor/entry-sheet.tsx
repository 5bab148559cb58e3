import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isEntryEmpty } from "@/domain/job-form/form-edits";
import { findRow, type EntrySection, type FormRow } from "@/domain/job-form/job-form";
import { getRowError, validateRow } from "@/domain/job-form/validation";
import { autosaveDraft } from "@/hooks/use-drafts";
import { useJobForm, useJobFormSession } from "@/hooks/use-job-form";
import type { PhotoCapture } from "@/hooks/use-photo-capture";
import { Button, IconButton } from "../../ui/button";
import { Sheet } from "../../ui/sheet";
import { DefectFields } from "./defect-fields";
import type { EntryFieldsProps } from "./entry-fields";
import { MaterialFields } from "./material-fields";
import { TimeEntryFields } from "./time-entry-fields";
import { useRemoveRow } from "./use-undo-toast";

function EntryFields({
  row,
  capture,
  ...props
}: EntryFieldsProps<EntrySection> & { capture: PhotoCapture }): ReactElement {
  if ("defectNumber" in row) {
    return <DefectFields row={row} capture={capture} {...props} />;
  }
  return "date" in row ? <TimeEntryFields row={row} {...props} /> : <MaterialFields row={row} {...props} />;
}

interface EntrySheetProps {
  section: EntrySection;
  isOpen: boolean;
  capture: PhotoCapture;
  onClose: () => void;
}

/** Edits one row in place, so dragging the sheet shut keeps what was typed. */
export function EntrySheet({ section, isOpen, capture, onClose }: EntrySheetProps): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const session = useJobFormSession();
  const removeRow = useRemoveRow();
  const row = useJobForm(({ form, sheet }) =>
    sheet?.type === section ? findRow(form, section, sheet.rowId) : undefined,
  );
  const mode = useJobForm(({ sheet }) => (sheet?.type === section ? sheet.mode : undefined));
  const [rejectedRowId, setRejectedRowId] = useState<string | null>(null);
  const isNew = mode === "add";
  const isUnused = row !== undefined && isNew && isEntryEmpty(section, row);

  function submitRow(submittedRow: FormRow<EntrySection>, onValid: () => void): void {
    if (getRowError(section, submittedRow)) {
      setRejectedRowId(submittedRow.id);
    } else {
      onValid();
    }
  }

  function addNext(): void {
    session.addEntry(section);
    autosaveDraft(session);
  }

  function removeAndClose(rowId: string): void {
    if (!isUnused) {
      removeRow(section, rowId);
    }
    onClose();
  }

  const defectNumber = row && "defectNumber" in row ? row.defectNumber : 0;
  return (
    <Sheet
      isOpen={isOpen && row !== undefined}
      onClose={onClose}
      title={section === "defects" ? t("defects.row", { number: defectNumber }) : t(`${section}.sheetTitle`)}
      subtitle={mode === "fix" ? t("finishEntry") : undefined}
      headerTrailing={
        row && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t(`${section}.remove`)}
            onPress={() => removeAndClose(row.id)}
          />
        )
      }
      footer={
        row && (
          <View className="flex-row gap-2.5">
            <Button
              variant="secondary"
              label={t("saveAndAddNext")}
              onPress={() => submitRow(row, addNext)}
              className="flex-[4]"
            />
            <Button
              label={t("common:actions.done")}
              onPress={() => (isUnused ? onClose() : submitRow(row, onClose))}
              className="flex-[3]"
            />
          </View>
        )
      }
    >
      {row && (
        <EntryFields
          key={row.id}
          row={row}
          errors={!isNew || rejectedRowId === row.id ? validateRow(section, row) : {}}
          shouldFocus={isNew}
          capture={capture}
        />
      )}
    </Sheet>
  );
}
