import type { ReactElement } from "react";
import { View } from "react-native";
import { RowGroup } from "./card";
import { Icon } from "./icon";
import { PressableScale } from "./pressable-scale";
import { Sheet } from "./sheet";
import { Text } from "./text";

interface SelectSheetProps<Value> {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Picks one option, then closes. */
export function SelectSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup role="radiogroup">
        {options.map((option) => (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
            className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-2"
          >
            <View className="flex-1">
              <Text weight={option.value === value ? "semibold" : undefined}>{option.label}</Text>
              {!!option.description && (
                <Text variant="caption" tone="muted" numberOfLines={2}>
                  {option.description}
                </Text>
              )}
            </View>
            {option.value === value && <Icon name="checkmark-circle" tone="primary" />}
          </PressableScale>
        ))}
      </RowGroup>
    </Sheet>
  );
}
