import type { ComponentProps, ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { cn } from "./class-names";

/** Space between the focused input and the keyboard; it clears a `BottomBar`. */
const KEYBOARD_CLEARANCE = 104;
const BAR_PADDING = 12;

/** The root of a screen. It clears the status bar; a `BottomBar` or the scroll view clears the home indicator. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: Math.max(insets.top, 8) }}>
      {children}
    </View>
  );
}

interface ScreenScrollViewProps extends ComponentProps<typeof KeyboardAwareScrollView> {
  /** Defaults to clearing the home indicator. Pass `useTabBarInset()` on a tab. */
  bottomInset?: number;
}

/** Scrolling content with the screen margin and gap. It keeps the focused input above the keyboard. */
export function ScreenScrollView({ bottomInset, children, ...props }: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset ?? insets.bottom + 16 }}
      {...props}
    >
      <View className="grow gap-3 px-4 pt-1">{children}</View>
    </KeyboardAwareScrollView>
  );
}

/** Holds the screen's primary action above the home indicator and the keyboard. */
export function BottomBar({ children, className }: { children: ReactNode; className?: string }): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, BAR_PADDING);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - BAR_PADDING }}>
      <View className={cn("gap-2.5 border-t border-border bg-card px-4 pt-3", className)} style={{ paddingBottom }}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}
