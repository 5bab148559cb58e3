import type { ReactElement } from "react";
import { View } from "react-native";
import { Hero, type HeroProps } from "./hero";
import { Text } from "./text";
import { useIsWindowShort } from "./use-is-window-short";

/** A `Hero` above the controls of a step. A short window gets only its text, set smaller. */
export function StepHero(props: Omit<HeroProps, "className">): ReactElement {
  const isWindowShort = useIsWindowShort();
  if (!isWindowShort) {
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
