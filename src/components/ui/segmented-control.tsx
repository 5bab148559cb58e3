import type { ReactElement } from "react";
import { View } from "react-native";
import { cn } from "./class-names";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row rounded-xl border-continuous bg-fill p-0.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 7, bottom: 7 }}
            onPress={() => onChange(option.value)}
            className={cn(
              "min-h-[34px] min-w-12 shrink grow items-center justify-center rounded-[10px] border-continuous px-3",
              isSelected && "bg-raised shadow-sm",
            )}
          >
            <Text variant="secondary" weight={isSelected ? "semibold" : "medium"} maxFontSizeMultiplier={1.4}>
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}
