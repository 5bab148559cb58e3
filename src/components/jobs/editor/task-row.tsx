import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { TaskSection } from "@/domain/job-form/job-form";
import { getRowError } from "@/domain/job-form/validation";
import { useFormRow, useJobForm, useJobFormSession } from "@/hooks/use-job-form";
import { IconButton } from "../../ui/button";
import { GroupedCell } from "../../ui/card";
import { Checkbox } from "../../ui/checkbox";
import { TextInput } from "../../ui/text-field";
import { ErrorText } from "./error-text";
import { TaskDragHandle } from "./task-drag";
import { useRemoveRow } from "./use-undo-toast";

interface TaskRowProps {
  section: TaskSection;
  rowId: string;
  rowIndex: number;
}

/** A work item or a checklist item. */
export function TaskRow({ section, rowId, rowIndex }: TaskRowProps): ReactElement | null {
  const { t } = useTranslation("editor");
  const session = useJobFormSession();
  const task = useFormRow(section, rowId);
  const isActive = useJobForm((state) => state.activeTaskId === rowId);
  const removeRow = useRemoveRow();
  if (!task) {
    return null;
  }

  const errorKey = getRowError(section, task);
  const inputLabel = t(`${section}.row`, { number: rowIndex + 1 });
  const text = errorKey ? inputLabel : task.text;
  return (
    <GroupedCell isFirst={rowIndex === 0} isLast={false}>
      <View className="flex-row items-center">
        <Checkbox
          isLabelHidden
          label={text}
          isChecked={task.isChecked}
          onChange={(isChecked) => session.updateRow(section, rowId, { isChecked })}
        />
        {/* The key keeps a recycled cell from carrying the focus over to another row. */}
        <TextInput
          key={rowId}
          multiline
          scrollEnabled={false}
          aria-label={inputLabel}
          value={task.text}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onChangeText={(newText) => session.updateRow(section, rowId, { text: newText })}
          onFocus={() => session.setActiveTask(rowId)}
          className="flex-1 py-3.5"
        />
        {(isActive || errorKey) && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            tone="danger"
            label={t("task.remove", { text })}
            onPress={() => removeRow(section, rowId)}
          />
        )}
        <TaskDragHandle section={section} rowIndex={rowIndex} label={t("task.reorder", { text })} />
      </View>
      {errorKey && <ErrorText messageKey={errorKey} className="-mt-1 pb-2.5 pl-[52px] pr-3.5" />}
    </GroupedCell>
  );
}
