import { useEffect, useRef, type ComponentRef, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { cn } from "./class-names";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

/** Keeps part of the previous pill visible when the selected one scrolls into view. */
const SCROLL_INSET = 72;

interface FilterPillsProps<Value extends string> {
  options: { value: Value; label: string; count?: number | string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Scrolls edge to edge, so place it in a container with the 16-point screen margin. */
export function FilterPills<Value extends string>({ options, value, onChange }: FilterPillsProps<Value>): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const pillOffsets = useRef(new Map<Value | null, number>());

  useEffect(() => {
    const offset = pillOffsets.current.get(value);
    if (offset !== undefined) {
      scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - SCROLL_INSET) });
    }
  }, [value]);

  return (
    <View className="-mx-4 -my-1.5">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-1.5"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <PressableScale
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              aria-label={option.count === undefined ? option.label : `${option.label} ${option.count}`}
              hitSlop={{ top: 6, bottom: 6 }}
              onLayout={(event) => pillOffsets.current.set(option.value, event.nativeEvent.layout.x)}
              onPress={() => onChange(option.value)}
              className={cn(
                "min-h-9 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full px-3.5",
                isSelected ? "bg-foreground" : "bg-card",
              )}
            >
              <Text variant="secondary" weight="medium" tone={isSelected ? "inverse" : "foreground"}>
                {option.label}
              </Text>
              {option.count !== undefined && (
                <Text
                  variant="secondary"
                  tone={isSelected ? "inverse" : "muted"}
                  className={cn(isSelected && "opacity-75")}
                >
                  {option.count}
                </Text>
              )}
            </PressableScale>
          );
        })}
      </ScrollView>
    </View>
  );
}
