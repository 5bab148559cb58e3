import type { ReactElement } from "react";
import { View } from "react-native";
import { getInitials } from "@/domain/customer-list";
import { cn } from "../ui/class-names";
import { Text } from "../ui/text";
import { TINT_CLASSES, type Tone } from "../ui/tone";

const AVATAR_TONES: Tone[] = ["info", "warning", "primary", "success"];

/** The same name always has the same tone. */
function getAvatarTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 997, 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? "info";
}

export function CustomerAvatar({ name, size = "row" }: { name: string; size?: "row" | "hero" }): ReactElement {
  const tone = getAvatarTone(name);
  const isHero = size === "hero";
  return (
    <View
      aria-hidden
      className={cn("items-center justify-center rounded-full", isHero ? "size-[88px]" : "size-10", TINT_CLASSES[tone])}
    >
      <Text variant={isHero ? "largeTitle" : "secondary"} weight="bold" tone={tone} maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
