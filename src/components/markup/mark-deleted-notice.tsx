import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { TextButton } from "../ui/button";
import { Text } from "../ui/text";
import type { MarkupEditor } from "./use-markup-editor";

const NOTICE_DURATION_MS = 6000;

/** Used instead of a toast, which would cover the tools and could outlive the edit that it undoes. */
export function MarkDeletedNotice({ editor }: { editor: MarkupEditor }): ReactElement {
  const { t } = useTranslation(["markup", "common"]);
  const message = t("selection.deleted");
  const hideNotice = useEffectEvent(editor.endActivity);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => hideNotice(), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View className="min-h-12 flex-row items-center gap-3 rounded-2xl border-continuous bg-fill px-4 py-3">
      <Text variant="secondary" className="flex-1">
        {message}
      </Text>
      <TextButton label={t("common:actions.undo")} onPress={editor.undo} />
    </View>
  );
}
