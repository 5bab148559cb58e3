import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { useStore } from "zustand";
import type { Photo } from "@/domain/photo";
import type { PhotoEdits } from "@/hooks/use-photo-edits";
import { IconButton } from "../ui/button";
import { cn } from "../ui/class-names";
import { Text } from "../ui/text";
import { TextInput, type TextInputHandle } from "../ui/text-field";

/** Grows to three lines and then scrolls, so that the photo keeps most of the screen. */
export function NoteField({ photo, edits }: { photo: Photo; edits: PhotoEdits }): ReactElement {
  const { t } = useTranslation(["markup", "common"]);
  const note = useStore(edits.store, (state) => state.notes[photo.id]) ?? photo.note ?? "";
  const input = useRef<TextInputHandle>(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => input.current?.focus()}
      className="rounded-card border-continuous bg-card px-3.5 py-2.5"
    >
      <Text aria-hidden variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
        {t("note.label")}
      </Text>
      <TextInput
        ref={input}
        aria-label={t("note.label")}
        placeholder={t("note.placeholder")}
        multiline
        autoCapitalize="sentences"
        keyboardAppearance="dark"
        value={note}
        onChangeText={(text) => edits.setNote(photo.id, text)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          void edits.saveEdits();
        }}
        className={cn("max-h-[72px]", isFocused && "mr-11")}
      />
      {isFocused && (
        <IconButton
          icon="checkmark"
          variant="primary"
          label={t("common:actions.done")}
          onPress={() => input.current?.blur()}
          className="absolute bottom-[9px] right-[9px]"
        />
      )}
    </Pressable>
  );
}
