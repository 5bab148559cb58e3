import { useState, type ReactElement } from "react";
import { LANGUAGE_CODES, LANGUAGE_NAMES, type LanguageCode } from "@/domain/language";
import type { IconName } from "../ui/icon";
import { Row } from "../ui/row";
import { SelectSheet } from "../ui/select-sheet";

const LANGUAGE_OPTIONS = LANGUAGE_CODES.map((code) => ({ value: code, label: LANGUAGE_NAMES[code] }));

interface LanguageRowProps {
  icon: IconName;
  title: string;
  hint: string;
  value: LanguageCode;
  onChange: (language: LanguageCode) => void;
}

export function LanguageRow({ icon, title, hint, value, onChange }: LanguageRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row icon={icon} iconTone="info" title={title} value={LANGUAGE_NAMES[value]} onPress={() => setIsOpen(true)} />
      <SelectSheet
        isOpen={isOpen}
        title={title}
        subtitle={hint}
        options={LANGUAGE_OPTIONS}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
