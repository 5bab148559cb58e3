import { Checkbox as ExpoCheckbox } from "expo-checkbox";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useResolveClassNames } from "uniwind";
import { cn } from "./class-names";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

const CHECK_MARK_STYLE = { width: 18, height: 18 };

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  subtitle?: string;
  /** Shows the box alone; `label` is then read by screen readers only. */
  isLabelHidden?: boolean;
  disabled?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  subtitle,
  isLabelHidden = false,
  disabled,
}: CheckboxProps): ReactElement {
  const { color } = useResolveClassNames("text-primary");
  return (
    <PressableScale
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      className={cn("min-h-[52px] flex-row items-center gap-3 py-2 pl-3.5", isLabelHidden ? "pr-3" : "pr-3.5")}
    >
      <View
        aria-hidden
        className={cn(
          "pointer-events-none size-[26px] items-center justify-center rounded-lg border-continuous",
          isChecked ? "bg-primary" : "border-2 border-muted",
        )}
      >
        {isChecked && <ExpoCheckbox value color={color} style={CHECK_MARK_STYLE} />}
      </View>
      {!isLabelHidden && (
        <View className="flex-1">
          <Text>{label}</Text>
          {!!subtitle && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
      )}
    </PressableScale>
  );
}
