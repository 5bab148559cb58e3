import type { ReactElement } from "react";
import { View } from "react-native";
import { IconTile, type IconName } from "../../ui/icon";
import { Text } from "../../ui/text";
import type { Tone } from "../../ui/tone";

interface StepIntroProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function StepIntro({ icon, tone, title, message }: StepIntroProps): ReactElement {
  return (
    <View className="items-center px-2 pb-2 pt-4">
      <IconTile name={icon} tone={tone} size="hero" />
      <Text role="heading" variant="title" className="mt-5 text-center">
        {title}
      </Text>
      <Text tone="muted" className="mt-2 text-center">
        {message}
      </Text>
    </View>
  );
}
