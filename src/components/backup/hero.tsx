import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { IconTile, type IconName } from "../ui/icon";
import { Text } from "../ui/text";
import type { Tone } from "../ui/tone";

/** Below this window height the icon would push the form off the screen. */
const MIN_HEIGHT_FOR_ICON = 640;

interface HeroProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function Hero({ icon, tone, title, message }: HeroProps): ReactElement {
  const hasIcon = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON;
  return (
    <View className="items-center px-2 pb-2 pt-2">
      {hasIcon && (
        <View className="mb-4">
          <IconTile name={icon} tone={tone} size="hero" />
        </View>
      )}
      <Text role="heading" variant={hasIcon ? "title" : "heading"} className="text-center">
        {title}
      </Text>
      <Text tone="muted" variant={hasIcon ? "body" : "secondary"} className="mt-1.5 text-center">
        {message}
      </Text>
    </View>
  );
}
