import type { ReactElement } from "react";
import { View } from "react-native";
import { cn } from "./class-names";
import { IconTile, type IconName } from "./icon";
import { Text } from "./text";
import type { Tone } from "./tone";

export interface HeroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  className?: string;
}

/** A large icon, a title and one sentence, centred. It introduces a step or a state. */
export function Hero({ icon, tone = "primary", title, message, className }: HeroProps): ReactElement {
  return (
    <View className={cn("items-center self-stretch", className)}>
      <IconTile name={icon} tone={tone} size="hero" />
      <Text role="heading" variant="title" className="mt-5 max-w-full text-center">
        {title}
      </Text>
      <Text tone="muted" className="mt-2 max-w-full text-center">
        {message}
      </Text>
    </View>
  );
}
