import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { Hero, type HeroProps } from "./hero";
import { Text } from "./text";

/** Below this window height the icon would push the step's controls off the screen. */
const MIN_HEIGHT_FOR_ICON = 640;

/** A `Hero` above the controls of a step. A short window gets only its text, set smaller. */
export function StepHero(props: Omit<HeroProps, "className">): ReactElement {
  const { height } = useWindowDimensions();
  if (height >= MIN_HEIGHT_FOR_ICON) {
    return <Hero {...props} className="p-2" />;
  }
  return (
    <View className="gap-1.5 p-2">
      <Text
        role="heading"
        variant="heading"
        tone={props.tone === "danger" ? "danger" : "foreground"}
        className="text-center"
      >
        {props.title}
      </Text>
      <Text tone="muted" variant="secondary" className="text-center">
        {props.message}
      </Text>
    </View>
  );
}
