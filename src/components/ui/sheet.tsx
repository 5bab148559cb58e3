import { memo, useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, useWindowDimensions, View } from "react-native";
import { GestureDetector, GestureHandlerRootView, usePanGesture } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { ScopedTheme, useUniwind } from "uniwind";
import { cn } from "./class-names";
import { Text } from "./text";
import { ToastHost } from "./toast-host";
import { SHEET_EXIT_DURATION_MS, useSheetPresence } from "./use-sheet-presence";

const ENTER_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: SHEET_EXIT_DURATION_MS, easing: Easing.in(Easing.quad) };
const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 900;

interface SheetProps {
  isOpen: boolean;
  /** The user asked to close it: by a drag, the backdrop or Android's back button. */
  onClose: () => void;
  /** The sheet has left the screen. Navigate, or open a picker or the share sheet, from here. */
  onClosed?: () => void;
  title: string;
  subtitle?: string;
  headerLeading?: ReactNode;
  headerTrailing?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** `scroll` fits the content. `fill` takes the full height without padding, for content with its own list. */
  layout?: "scroll" | "fill";
  children?: ReactNode;
}

/** Keeps the last children while `isFrozen`, so that a closing sheet does not show its owner's cleared state. */
const FrozenContent = memo(
  function FrozenContent({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

function SheetPanel(props: SheetProps): ReactElement {
  const { isOpen, onClose, title, subtitle, headerLeading, headerTrailing, footer, layout, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openProgress.set(isOpen ? withTiming(1, ENTER_TIMING) : withTiming(0, EXIT_TIMING));
  }, [isOpen, openProgress]);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => {
      "worklet";
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      "worklet";
      dragOffset.set(withTiming(0, { duration: 280 }));
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      }
    },
  });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <View className={cn("flex-1", !isOpen && "pointer-events-none")}>
      <Animated.View className="absolute inset-0 bg-black/45" style={backdropStyle} />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
        <Pressable
          role="button"
          aria-label={t("actions.close")}
          onPress={onClose}
          style={{ minHeight: insets.top + 24, flexGrow: layout === "fill" ? 0 : 1 }}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          className={cn("shrink rounded-t-sheet border-continuous bg-sheet", layout === "fill" && "grow")}
          style={[panelStyle, { paddingBottom: insets.bottom + (layout === "fill" && !footer ? 0 : 12) }]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="px-4 pb-3">
              <View className="mb-3 mt-2 h-[5px] w-9 self-center rounded-full bg-muted/35" />
              <FrozenContent isFrozen={!isOpen}>
                <View className="min-h-8 flex-row items-center gap-3">
                  {headerLeading}
                  <View className="flex-1">
                    <Text role="heading" variant="heading" numberOfLines={3}>
                      {title}
                    </Text>
                    {!!subtitle && (
                      <Text variant="secondary" tone="muted">
                        {subtitle}
                      </Text>
                    )}
                  </View>
                  {headerTrailing}
                </View>
              </FrozenContent>
            </View>
          </GestureDetector>
          <FrozenContent isFrozen={!isOpen}>
            {layout === "fill" ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4">
                {children}
              </ScrollView>
            )}
            {footer && <View className="gap-2.5 px-4 pt-3">{footer}</View>}
          </FrozenContent>
        </Animated.View>
      </KeyboardAvoidingView>
      {isOpen && <ToastHost edge="top" />}
    </View>
  );
}

/** A bottom sheet. Its children mount only while it shows. To stack a second sheet, render it among the children. */
export function Sheet(props: SheetProps): ReactElement | null {
  const isPresented = useSheetPresence(props.isOpen, props.onClosed);
  const { theme } = useUniwind();
  if (!isPresented) {
    return null;
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={props.onClose}>
      {/* A modal is a separate native root, so it needs its own gesture root and theme scope. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ScopedTheme theme={theme}>
          <SheetPanel {...props} />
        </ScopedTheme>
      </GestureHandlerRootView>
    </Modal>
  );
}
