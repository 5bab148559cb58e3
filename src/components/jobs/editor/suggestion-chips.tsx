import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { filterSuggestions } from "@/domain/job-form/suggestions";
import { PressableScale } from "../../ui/pressable-scale";
import { Text } from "../../ui/text";

interface SuggestionChipsProps {
  /** The most recently used first. */
  candidates: string[];
  query: string;
  onSelect: (text: string) => void;
}

/** Offers earlier values below a `TextField`. */
export function SuggestionChips({ candidates, query, onSelect }: SuggestionChipsProps): ReactElement | null {
  const { t } = useTranslation("editor");
  const suggestions = filterSuggestions(candidates, query);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerClassName="gap-2 px-3.5 pb-3 pt-1"
    >
      {suggestions.map((text) => (
        <PressableScale
          key={text}
          aria-label={t("suggestion", { text })}
          hitSlop={{ top: 4, bottom: 10 }}
          onPress={() => onSelect(text)}
          className="min-h-[34px] min-w-12 max-w-64 items-center justify-center rounded-full bg-primary-tint px-3"
        >
          <Text variant="secondary" weight="medium" tone="primary" numberOfLines={1}>
            {text}
          </Text>
        </PressableScale>
      ))}
    </ScrollView>
  );
}
