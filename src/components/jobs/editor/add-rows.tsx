import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { EntrySection, TaskSection } from "@/domain/job-form/job-form";
import { isBlank } from "@/domain/job-form/validation";
import { useJobForm, useJobFormSession } from "@/hooks/use-job-form";
import { GroupedCell } from "../../ui/card";
import { Icon } from "../../ui/icon";
import { PressableScale } from "../../ui/pressable-scale";
import { Text } from "../../ui/text";
import { TextInput, type TextInputHandle } from "../../ui/text-field";

function AddIcon(): ReactElement {
  return (
    <View className="h-[52px] w-[52px] items-center justify-center pl-0.5">
      <Icon name="add-circle" size={24} tone="primary" />
    </View>
  );
}

interface NewTaskRowProps {
  section: TaskSection;
  isFirst: boolean;
  onAdded: () => void;
}

/** Return adds the typed text as a row and keeps the keyboard open for the next one. */
export function NewTaskRow({ section, isFirst, onAdded }: NewTaskRowProps): ReactElement {
  const { t } = useTranslation("editor");
  const session = useJobFormSession();
  const text = useJobForm(({ form }) => form.newTasks[section]?.text ?? "");
  const inputRef = useRef<TextInputHandle>(null);

  function submitText(): void {
    if (session.commitNewTask(section)) {
      onAdded();
    } else {
      inputRef.current?.blur();
    }
  }

  return (
    <GroupedCell isFirst={isFirst} isLast>
      <View className="flex-row items-center">
        <Pressable aria-hidden tabIndex={-1} onPress={isBlank(text) ? () => inputRef.current?.focus() : submitText}>
          <AddIcon />
        </Pressable>
        <TextInput
          key={section}
          ref={inputRef}
          aria-label={t(`${section}.add`)}
          placeholder={t(`${section}.add`)}
          placeholderTextColorClassName="accent-primary"
          value={text}
          returnKeyType="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={(newText) => session.setNewTaskText(section, newText)}
          onFocus={() => session.setActiveTask(null)}
          onSubmitEditing={submitText}
          className="min-h-[52px] flex-1 pr-3.5"
        />
      </View>
    </GroupedCell>
  );
}

export function NewEntryRow({ section, isFirst }: { section: EntrySection; isFirst: boolean }): ReactElement {
  const { t } = useTranslation("editor");
  const session = useJobFormSession();
  return (
    <GroupedCell isFirst={isFirst} isLast>
      <PressableScale
        aria-label={t(`${section}.add`)}
        onPress={() => session.addEntry(section)}
        className="flex-row items-center pr-3.5"
      >
        <AddIcon />
        <Text tone="primary" className="flex-1 py-2">
          {t(`${section}.add`)}
        </Text>
      </PressableScale>
    </GroupedCell>
  );
}
