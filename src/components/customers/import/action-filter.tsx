import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IMPORT_ACTIONS, type ImportAction } from "@/domain/customer-import/import-preview";
import { useFormatter } from "@/hooks/use-language";
import { cn } from "../../ui/class-names";
import { PressableScale } from "../../ui/pressable-scale";
import { Text } from "../../ui/text";
import { ACTION_TONES } from "./action-tones";

const SELECTED_CLASSES: Record<ImportAction, string> = {
  new: "border-success bg-success-tint",
  update: "border-info bg-info-tint",
  error: "border-danger bg-danger-tint",
};

interface ActionFilterProps {
  counts: Record<ImportAction, number>;
  /** Null shows every row. */
  value: ImportAction | null;
  onChange: (value: ImportAction | null) => void;
}

/** The three counts. Each one toggles a filter. */
export function ActionFilter({ counts, value, onChange }: ActionFilterProps): ReactElement {
  const { t } = useTranslation("customers");
  const { formatNumber } = useFormatter();
  return (
    <View className="flex-row gap-2.5">
      {IMPORT_ACTIONS.map((action) => {
        const isSelected = action === value;
        const label = t(`import.actions.${action}`);
        return (
          <PressableScale
            key={action}
            aria-label={`${counts[action]} ${label}`}
            aria-selected={isSelected}
            onPress={() => onChange(isSelected ? null : action)}
            className={cn(
              "min-w-[26%] shrink grow rounded-card border-2 border-continuous p-2.5",
              isSelected ? SELECTED_CLASSES[action] : "border-transparent bg-card",
            )}
          >
            <Text
              variant="title"
              tone={counts[action] > 0 ? ACTION_TONES[action] : "muted"}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatNumber(counts[action])}
            </Text>
            <Text variant="secondary" tone="muted" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}
