import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Card } from "./card";
import { Text } from "./text";

interface ProgressCardProps {
  title: string;
  /** The count as text, such as "176 of 284". */
  detail?: string;
  /** 0 to 1. */
  fraction: number;
}

export function ProgressCard({ title, detail, fraction }: ProgressCardProps): ReactElement {
  const percentage = Math.round(Math.min(1, Math.max(0.02, fraction || 0)) * 100);
  const barStyle = useAnimatedStyle(() => ({ width: withTiming(`${percentage}%`, { duration: 200 }) }));
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="gap-2.5 p-3.5"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary" weight="semibold" className="shrink">
          {title}
        </Text>
        <Text variant="secondary" tone="muted" className="tabular-nums">
          {detail}
        </Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-fill">
        <Animated.View className="h-full rounded-full bg-primary" style={barStyle} />
      </View>
    </Card>
  );
}
