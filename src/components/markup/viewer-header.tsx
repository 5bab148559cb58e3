import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Photo } from "@/domain/photo";
import { navigateBack } from "@/hooks/navigation";
import { useFormatter } from "@/hooks/use-language";
import { IconButton } from "../ui/button";
import { Text } from "../ui/text";
import type { MarkupEditor } from "./use-markup-editor";

interface ViewerHeaderProps {
  photo: Photo;
  index: number;
  photoCount: number;
  editor: MarkupEditor;
  menu: ReactNode;
}

export function ViewerHeader({ photo, index, photoCount, editor, menu }: ViewerHeaderProps): ReactElement {
  const { t } = useTranslation(["markup", "common"]);
  const { formatRelativeDate, formatDayMonth, formatTime } = useFormatter();
  const timeLabel = photo.takenAt
    ? `${formatRelativeDate(photo.takenAt)}, ${formatTime(photo.takenAt)}`
    : t("addedOn", { date: formatDayMonth(photo.addedAt) });

  return (
    <View className="min-h-[60px] flex-row items-center gap-1.5 px-4 pb-1">
      <IconButton icon="chevron-back" label={t("common:actions.back")} onPress={navigateBack} />
      <View className="flex-1 pl-1">
        <Text
          role="heading"
          weight="semibold"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          className="leading-[20px]"
        >
          {t("common:progress", { completedCount: index + 1, totalCount: photoCount })}
        </Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
          {timeLabel}
        </Text>
      </View>
      <IconButton icon="arrow-undo" label={t("common:actions.undo")} disabled={!editor.canUndo} onPress={editor.undo} />
      <IconButton icon="arrow-redo" label={t("redo")} disabled={!editor.canRedo} onPress={editor.redo} />
      {menu}
    </View>
  );
}
