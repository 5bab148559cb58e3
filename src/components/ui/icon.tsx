import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { withUniwind } from "uniwind";
import { cn } from "./class-names";
import { TEXT_TONE_CLASSES, TINT_CLASSES, type TextTone, type Tone } from "./tone";

export type IconName = keyof typeof Ionicons.glyphMap;

const StyledIonicons = withUniwind(Ionicons);

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Decorative: the control that contains it carries the accessibility label. */
export function Icon({ name, size = 22, tone = "foreground" }: IconProps): ReactElement {
  return <StyledIonicons aria-hidden name={name} size={size} className={TEXT_TONE_CLASSES[tone]} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: "row" | "hero";
}

export function IconTile({ name, tone = "muted", size = "row" }: IconTileProps): ReactElement {
  const isHero = size === "hero";
  return (
    <View
      className={cn(
        "items-center justify-center border-continuous",
        isHero ? "size-[88px] rounded-[26px]" : "size-[34px] rounded-[10px]",
        TINT_CLASSES[tone],
      )}
    >
      <Icon name={name} tone={tone} size={isHero ? 44 : 19} />
    </View>
  );
}
