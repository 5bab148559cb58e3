import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { cn } from "./class-names";

interface SkeletonProps {
  className?: string;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ className, style }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return <Animated.View className={cn("rounded-card bg-fill", className)} style={[animatedStyle, style]} />;
}

interface SkeletonListProps {
  rowCount?: number;
  rowHeight?: number;
}

/** The loading state of a screen or list. It includes the screen margin. */
export function SkeletonList({ rowCount = 5, rowHeight = 64 }: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t("loading")} className="flex-1 gap-3 overflow-hidden px-4 pt-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} style={{ height: rowHeight }} />
      ))}
    </View>
  );
}
