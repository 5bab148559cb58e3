import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { playTapHaptic } from "./haptics";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.4;

export interface PressableScaleProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it scales and dims while pressed, and plays a light haptic. The role defaults to button. */
export function PressableScale({ onPress, disabled, style, ...props }: PressableScaleProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - (1 - PRESSED_OPACITY) * pressProgress.get(),
    transform: [{ scale: isMotionReduced ? 1 : 1 - (1 - PRESSED_SCALE) * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: 90 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: 140 }))}
      onPress={() => {
        playTapHaptic();
        onPress?.();
      }}
      style={[animatedStyle, style]}
      {...props}
    />
  );
}
