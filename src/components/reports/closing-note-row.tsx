import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Row } from "../ui/row";
import { Sheet } from "../ui/sheet";
import { TextInput } from "../ui/text-field";

const MAX_NOTE_LENGTH = 5000;
const EXCERPT_LENGTH = 60;

function getExcerpt(note: string): string {
  const characters = [...note.trim().replace(/\s+/g, " ")];
  return characters.slice(0, EXCERPT_LENGTH).join("") + (characters.length > EXCERPT_LENGTH ? "…" : "");
}

interface ClosingNoteRowProps {
  note: string;
  /** Called on every keystroke, so closing the sheet loses nothing. */
  onChange: (note: string) => void;
}

export function ClosingNoteRow({ note, onChange }: ClosingNoteRowProps): ReactElement {
  const { t } = useTranslation(["reports", "common"]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const excerpt = getExcerpt(note);
  return (
    <>
      <Row
        title={t("setup.closingNote")}
        subtitle={excerpt}
        value={excerpt === "" ? t("setup.add") : null}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t("setup.closingNote")}
        subtitle={t("setup.closingNoteHelp")}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label={t("common:actions.done")} onPress={() => setIsSheetOpen(false)} />}
      >
        <Card>
          <TextInput
            autoFocus
            multiline
            aria-label={t("setup.closingNote")}
            placeholder={t("setup.closingNotePlaceholder")}
            maxLength={MAX_NOTE_LENGTH}
            value={note}
            onChangeText={onChange}
            className="max-h-44 min-h-28 p-3.5"
          />
        </Card>
      </Sheet>
    </>
  );
}
