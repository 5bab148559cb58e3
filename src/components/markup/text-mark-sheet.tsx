import type { SkFont } from "@shopify/react-native-skia";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MAX_MARKUP_TEXT_LENGTH } from "@/domain/markup";
import { findUnsupportedCharacters } from "@/domain/markup/text-layout";
import { Button, TextButton } from "../ui/button";
import { RowGroup } from "../ui/card";
import { Sheet } from "../ui/sheet";
import { TextField } from "../ui/text-field";
import type { MarkupEditor } from "./use-markup-editor";

/** Dismissing the sheet keeps the text, as every other edit in the viewer is kept; only Cancel drops it. */
export function TextMarkSheet({ editor, font }: { editor: MarkupEditor; font: SkFont }): ReactElement {
  const { t } = useTranslation(["markup", "common"]);
  const [typedText, setTypedText] = useState<string | null>(null);
  const isEditing = editor.activity === "editingText";
  const value = typedText ?? (editor.selectedShape?.type === "text" ? editor.selectedShape.text : "");
  const text = value.normalize("NFC").replace(/\s+/g, " ").trim();

  function getError(): string | null {
    if (text.length > MAX_MARKUP_TEXT_LENGTH) {
      return t("text.tooLong", { maxLength: MAX_MARKUP_TEXT_LENGTH });
    }
    const characters = findUnsupportedCharacters(font, text);
    return characters.length > 0 ? t("text.unsupported", { characters: characters.join(" ") }) : null;
  }
  const error = getError();

  function commitText(): void {
    if (error === null) {
      setTypedText(null);
      editor.commitText(text);
    }
  }

  function cancelEditing(): void {
    setTypedText(null);
    editor.endActivity();
  }

  return (
    <Sheet
      isOpen={isEditing || editor.activity === "addingText"}
      onClose={commitText}
      title={t(isEditing ? "text.editTitle" : "text.addTitle")}
      headerTrailing={<TextButton label={t("common:actions.cancel")} onPress={cancelEditing} />}
      footer={<Button label={t("common:actions.done")} disabled={error !== null} onPress={commitText} />}
    >
      <RowGroup>
        <TextField
          label={t("text.label")}
          autoFocus
          multiline
          autoCapitalize="sentences"
          keyboardAppearance="dark"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          value={value}
          error={error}
          onChangeText={setTypedText}
          onSubmitEditing={commitText}
        />
      </RowGroup>
    </Sheet>
  );
}
