import { useEffect, useId, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScopedTheme } from "uniwind";
import { hideToast, registerToastHost, useToastStore } from "@/store/toast-store";
import { IconButton, TextButton } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";

const TOAST_DURATION_MS = 6000;
/** Clears a tab bar or a bottom bar. */
const BOTTOM_OFFSET = 80;

/** A sheet uses the top edge, where the toast does not cover its fields. */
export function ToastHost({ edge = "bottom" }: { edge?: "top" | "bottom" }): ReactElement | null {
  const { t } = useTranslation();
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => registerToastHost(hostId), [hostId]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = toast.kind === "error" ? undefined : setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, kind, action } = toast;
  const position = edge === "top" ? { top: insets.top + 8 } : { bottom: Math.max(insets.bottom, 12) + BOTTOM_OFFSET };
  return (
    <KeyboardStickyView
      enabled={edge === "bottom"}
      offset={{ opened: insets.bottom }}
      style={{ position: "absolute", left: 16, right: 16, ...position }}
    >
      <ScopedTheme theme="dark">
        <Animated.View entering={FadeInDown.duration(180)}>
          <View
            role="alert"
            className="min-h-[52px] flex-row items-center gap-3 rounded-2xl border-continuous bg-fill px-4 py-3"
            style={{ boxShadow: "0 6px 24px rgba(0, 0, 0, 0.3)" }}
          >
            {kind === "error" && <Icon name="alert-circle" tone="danger" />}
            <Text variant="secondary" className="flex-1">
              {message}
            </Text>
            {action && (
              <TextButton
                label={action.label}
                onPress={() => {
                  hideToast();
                  action.onPress();
                }}
              />
            )}
            {kind === "error" && (
              <IconButton
                icon="close"
                variant="plain"
                tone="muted"
                label={t("actions.dismiss")}
                onPress={hideToast}
                className="-m-3"
              />
            )}
          </View>
        </Animated.View>
      </ScopedTheme>
    </KeyboardStickyView>
  );
}
