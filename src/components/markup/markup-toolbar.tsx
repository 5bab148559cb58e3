import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MARKUP_COLORS, MARKUP_TOOLS, type MarkupTool } from "@/domain/markup";
import { MARKUP_PALETTE } from "@/domain/markup/draw-markup";
import { cn } from "../ui/class-names";
import { Icon, type IconName } from "../ui/icon";
import { PressableScale } from "../ui/pressable-scale";
import type { MarkupEditor } from "./use-markup-editor";

const TOOL_ICONS: Record<MarkupTool, IconName> = {
  arrow: "arrow-up",
  rectangle: "square-outline",
  circle: "ellipse-outline",
  freehand: "pencil",
  text: "text",
};

export function MarkupToolbar({ editor, disabled }: { editor: MarkupEditor; disabled: boolean }): ReactElement {
  const { t } = useTranslation("markup");
  return (
    <View className="rounded-card border-continuous bg-card px-1.5 pb-1 pt-1.5">
      <View className="flex-row gap-1.5">
        {MARKUP_TOOLS.map((tool) => {
          const isSelected = tool === editor.tool;
          return (
            <PressableScale
              key={tool}
              aria-label={t(`tools.${tool}`)}
              aria-selected={isSelected}
              disabled={disabled}
              onPress={() => editor.toggleTool(tool)}
              className={cn(
                "h-12 flex-1 items-center justify-center rounded-[13px] border-continuous",
                isSelected && "bg-primary",
              )}
            >
              <View style={tool === "arrow" && { transform: [{ rotate: "45deg" }] }}>
                <Icon name={TOOL_ICONS[tool]} size={24} tone={isSelected ? "onPrimary" : "foreground"} />
              </View>
            </PressableScale>
          );
        })}
      </View>
      <View role="radiogroup" aria-label={t("colors.label")} className="flex-row gap-1.5">
        {MARKUP_COLORS.map((color) => (
          <PressableScale
            key={color}
            role="radio"
            aria-label={t(`colors.${color}`)}
            aria-checked={color === editor.color}
            disabled={disabled}
            onPress={() => editor.setColor(color)}
            className="h-12 flex-1 items-center justify-center"
          >
            <View
              className={cn(
                "rounded-full border-2 p-[3px]",
                color === editor.color ? "border-foreground" : "border-transparent",
              )}
            >
              <View className="size-7 rounded-full" style={{ backgroundColor: MARKUP_PALETTE[color].ink }} />
            </View>
          </PressableScale>
        ))}
      </View>
    </View>
  );
}
