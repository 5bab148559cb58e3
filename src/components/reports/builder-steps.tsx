import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { cn } from "../ui/class-names";
import { Text } from "../ui/text";

const STEPS = ["setup", "preview", "sign", "finalise"] as const;

export function BuilderSteps({ currentStep }: { currentStep: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation("reports");
  const currentIndex = STEPS.indexOf(currentStep);
  return (
    <View
      accessible
      role="summary"
      aria-label={t("steps.position", {
        stepNumber: currentIndex + 1,
        stepCount: STEPS.length,
        name: t(`steps.${currentStep}`),
      })}
      className="flex-row gap-1.5 px-4 pb-2 pt-1"
    >
      {STEPS.map((step, index) => (
        <View key={step} className="shrink grow gap-1">
          <View className={cn("h-1 rounded-full", index <= currentIndex ? "bg-primary" : "bg-border")} />
          <Text
            variant="caption"
            weight={step === currentStep ? "semibold" : undefined}
            tone={step === currentStep ? "foreground" : "muted"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className="min-w-14"
          >
            {t(`steps.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
