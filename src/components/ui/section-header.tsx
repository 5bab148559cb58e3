import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { cn } from "./class-names";
import { Text } from "./text";

interface SectionHeaderProps {
  title: string;
  /** `TextButton` actions at the trailing edge. */
  children?: ReactNode;
  className?: string;
}

export function SectionHeader({ title, children, className }: SectionHeaderProps): ReactElement {
  return (
    <View className={cn("-mb-1 mt-2 min-h-6 flex-row items-center gap-4 px-1", className)}>
      <Text role="heading" variant="caption" weight="semibold" tone="muted" className="shrink grow uppercase">
        {title}
      </Text>
      {children}
    </View>
  );
}
