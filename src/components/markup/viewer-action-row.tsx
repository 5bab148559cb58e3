import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../ui/button";
import { Text } from "../ui/text";
import { PillButton } from "./pill-button";
import type { MarkupEditor } from "./use-markup-editor";

function SelectionActions({ editor }: { editor: MarkupEditor }): ReactElement {
  const { t } = useTranslation(["markup", "common"]);
  return (
    <>
      <PillButton
        icon="trash-outline"
        tone="danger"
        label={t("common:actions.delete")}
        aria-label={t("selection.delete")}
        onPress={editor.deleteSelectedShape}
      />
      {editor.selectedShape?.type === "text" && (
        <PillButton
          icon="create-outline"
          label={t("common:actions.edit")}
          aria-label={t("text.editTitle")}
          onPress={editor.startEditingText}
        />
      )}
      <IconButton icon="checkmark" label={t("common:actions.done")} onPress={editor.endActivity} />
    </>
  );
}

/** Until the photo has a mark there is no original to show, so the same space explains the tools. */
function OriginalToggleOrHint({ editor }: { editor: MarkupEditor }): ReactElement {
  const { t } = useTranslation("markup");
  if (editor.shapes.length === 0) {
    const toolHintKey = editor.tool === "text" ? "hints.text" : "hints.draw";
    return (
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3} className="text-center">
        {t(editor.tool === null ? "hints.chooseTool" : toolHintKey)}
      </Text>
    );
  }
  const isOriginalShown = editor.activity === "showingOriginal";
  return (
    <PillButton
      role="switch"
      aria-checked={isOriginalShown}
      icon={isOriginalShown ? "eye" : "eye-outline"}
      tone={isOriginalShown ? "inverse" : "foreground"}
      label={t("showOriginal")}
      onPress={editor.toggleOriginal}
      className={isOriginalShown ? "bg-foreground" : undefined}
    />
  );
}

interface ViewerActionRowProps {
  editor: MarkupEditor;
  isPhotoAvailable: boolean;
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
}

/** The arrows turn the page while a drawing tool takes the swipe, and for screen readers. */
export function ViewerActionRow(props: ViewerActionRowProps): ReactElement {
  const { editor, isPhotoAvailable, index, photoCount, onIndexChange } = props;
  const { t } = useTranslation("markup");
  return (
    <View className="min-h-11 flex-row items-center justify-center gap-2">
      {editor.selectedShape ? (
        <SelectionActions editor={editor} />
      ) : (
        <>
          <IconButton
            icon="chevron-back"
            variant="plain"
            tone="muted"
            label={t("previousPhoto")}
            disabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <View className="flex-1 flex-row justify-center">
            {isPhotoAvailable && <OriginalToggleOrHint editor={editor} />}
          </View>
          <IconButton
            icon="chevron-forward"
            variant="plain"
            tone="muted"
            label={t("nextPhoto")}
            disabled={index === photoCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </>
      )}
    </View>
  );
}
